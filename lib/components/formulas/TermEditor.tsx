import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatWeight, stepWeight } from '@/lib/nutrition/scores/formula';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';

import { getWeightTone } from './WeightBar';
import { WeightSlider } from './WeightSlider';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { playHaptic } from '../ui/playHaptic';
import { Tag } from '../ui/Tag';

interface Props {
  name: string;
  weight: number;
  isAvailable: boolean;
  onChange: (weight: number) => void;
  onRemove: () => void;
}

export function TermEditor({ name, weight, isAvailable, onChange, onRemove }: Props): ReactNode {
  function changeWeight(nextWeight: number): void {
    if (nextWeight === weight) return;
    playHaptic('step');
    onChange(nextWeight);
  }

  const renderStepper = (direction: 1 | -1): ReactNode => (
    <IconButton
      isOutlined
      icon={direction > 0 ? 'add' : 'remove'}
      label={`${direction > 0 ? 'Increase' : 'Decrease'} ${name} weight, now ${formatWeight(weight)}`}
      tone={weight === direction ? 'muted' : 'strong'}
      onPress={() => changeWeight(stepWeight(weight, direction))}
    />
  );

  return (
    <View style={styles.term}>
      <View style={layoutStyles.row}>
        <View style={[layoutStyles.fill, layoutStyles.spread, styles.heading]}>
          <AppText variant="name" tone="strong" style={layoutStyles.shrink}>
            {name}
          </AppText>
          {!isAvailable && <Tag text="Unavailable" tone="caution" />}
          <AppText variant="value" tone={getWeightTone(weight)} aria-live="polite">
            {formatWeight(weight)}
          </AppText>
        </View>
        <IconButton icon="close" label={`Remove ${name}`} tone="muted" onPress={onRemove} />
      </View>
      <View style={layoutStyles.row}>
        {renderStepper(-1)}
        <WeightSlider weight={weight} onChange={changeWeight} />
        {renderStepper(1)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  term: { padding: DENSE_PADDING, paddingTop: 2 },
  heading: { paddingLeft: spacing.xs },
});

import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatWeight, snapWeight, stepWeight, WEIGHT_STEP } from '@/lib/nutrition/scores/formula';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { useTheme } from '@/lib/theme/themeContext';
import { spacing, TOUCH_TARGET } from '@/lib/theme/tokens';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Panel } from '../ui/Panel';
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
  const theme = useTheme();
  const tone = weight > 0 ? 'good' : 'bad';

  function changeWeight(nextWeight: number): void {
    if (nextWeight === weight) return;
    playHaptic('step');
    onChange(nextWeight);
  }

  const renderStepButton = (direction: 1 | -1): ReactNode => (
    <IconButton
      isOutlined
      icon={direction > 0 ? 'add' : 'remove'}
      label={`${direction > 0 ? 'Increase' : 'Decrease'} ${name} weight, now ${formatWeight(weight)}`}
      tone={weight === direction ? 'muted' : 'strong'}
      onPress={() => changeWeight(stepWeight(weight, direction))}
    />
  );

  return (
    <Panel style={styles.card}>
      <View style={layoutStyles.row}>
        <View style={[layoutStyles.fill, layoutStyles.spread, styles.heading]}>
          <AppText variant="name" tone="strong" style={layoutStyles.shrink}>
            {name}
          </AppText>
          {!isAvailable && <Tag text="Unavailable" tone="caution" />}
          <AppText variant="value" tone={tone} aria-live="polite">
            {formatWeight(weight)}
          </AppText>
        </View>
        <IconButton icon="trash-outline" label={`Remove ${name}`} tone="muted" onPress={onRemove} />
      </View>
      <View style={layoutStyles.row}>
        {renderStepButton(-1)}
        {/* Keyboards and screen readers use the two buttons. */}
        <View aria-hidden style={layoutStyles.fill}>
          <Slider
            testID="weight-slider"
            minimumValue={-1}
            maximumValue={1}
            step={WEIGHT_STEP}
            value={weight}
            onValueChange={(value) => changeWeight(snapWeight(value, weight))}
            minimumTrackTintColor={theme.outline}
            maximumTrackTintColor={theme.outline}
            thumbTintColor={theme.text[tone]}
            style={styles.slider}
          />
        </View>
        {renderStepButton(1)}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.sm, paddingTop: 0 },
  heading: { paddingLeft: spacing.xs },
  slider: { height: TOUCH_TARGET },
});

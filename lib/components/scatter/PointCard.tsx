import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Food } from '@/lib/nutrition/food';
import { formatInteger } from '@/lib/nutrition/numbers';
import { listCoincidentFoods } from '@/lib/nutrition/scatter/scatterPlot';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { DENSE_PADDING, spacing, TOUCH_TARGET } from '@/lib/theme/tokens';

import { describePoint } from './describePlot';
import { PointFacts, type PointFactsProps } from './PointFacts';
import { IconButton } from '../ui/IconButton';
import { Panel } from '../ui/Panel';
import { TextButton } from '../ui/TextButton';
import { useAnnouncement } from '../ui/useAnnouncement';

interface Props extends PointFactsProps {
  /** Null closes the card. */
  onSelect: (food: Food | null) => void;
  onOpen: (food: Food) => void;
  onAddToCompare: (food: Food) => void;
}

/** The selected food. It steps through the foods at the same point, which no zoom can separate. */
export function PointCard({ onSelect, onOpen, onAddToCompare, ...factsProps }: Props): ReactNode {
  const styles = useStyles();
  const { plot, food } = factsProps;
  const foods = useMemo(() => listCoincidentFoods(plot, food), [plot, food]);
  const ordinal = foods.indexOf(food) + 1;
  const ordinalText = `${formatInteger(ordinal)} of ${formatInteger(foods.length)}`;
  useAnnouncement(describePoint(plot, food));
  return (
    <Panel isFlush testID="point-card" style={styles.card}>
      <View aria-live="polite" style={styles.facts}>
        <PointFacts {...factsProps} />
      </View>
      <View style={[layoutStyles.wrap, styles.actions]}>
        {foods.length > 1 && (
          <View style={styles.stepper}>
            <TextButton
              variant="captionStrong"
              text={ordinalText}
              label={`${ordinalText} at this point. Show the next`}
              icon="play-forward"
              onPress={() => onSelect(foods[ordinal % foods.length])}
            />
          </View>
        )}
        <TextButton text="Add to Compare" onPress={() => onAddToCompare(food)} />
        <TextButton
          text="Open"
          label={`Open ${food.title}`}
          icon="chevron-forward"
          onPress={() => onOpen(food)}
        />
      </View>
      <View style={styles.close}>
        <IconButton
          icon="close"
          label="Close the card"
          tone="muted"
          onPress={() => onSelect(null)}
        />
      </View>
    </Panel>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: {
    paddingTop: DENSE_PADDING,
    paddingHorizontal: DENSE_PADDING,
    borderColor: theme.outline,
    backgroundColor: theme.isDark ? theme.raised : theme.card,
    boxShadow: `0 6px 24px rgba(0, 0, 0, ${theme.isDark ? 0.6 : 0.18})`,
  },
  facts: { paddingRight: TOUCH_TARGET - spacing.lg },
  actions: { justifyContent: 'flex-end', columnGap: spacing.md },
  stepper: { flexGrow: 1, alignItems: 'flex-start' },
  close: { position: 'absolute', top: 0, right: 0 },
}));

import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Food } from '@/lib/nutrition/food';
import { DENSE_PADDING } from '@/lib/theme/tokens';

import { describePoint } from './describePlot';
import { PointFacts, type PointFactsProps } from './PointFacts';
import { LongPressCard } from '../ui/LongPressCard';
import { pendingStyles } from '../ui/PendingContent';

interface Props extends PointFactsProps {
  isStale: boolean;
  onOpen: (food: Food) => void;
  onAddToCompare: (food: Food) => void;
}

export const MarkedFoodRow = memo(function MarkedFoodRow({
  isStale,
  onOpen,
  onAddToCompare,
  ...factsProps
}: Props): ReactNode {
  const { plot, food } = factsProps;
  return (
    <LongPressCard
      label={describePoint(plot, food)}
      testID={`marked-row-${food.id}`}
      onPress={() => onOpen(food)}
      longPressLabel="Add to Compare"
      shortcutKey="c"
      onLongPress={() => onAddToCompare(food)}
      cardStyle={isStale && pendingStyles.stale}
      style={styles.content}
    >
      <PointFacts {...factsProps} />
    </LongPressCard>
  );
});

const styles = StyleSheet.create({ content: { gap: DENSE_PADDING, padding: DENSE_PADDING } });

import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Food } from '@/lib/nutrition/food';
import { DENSE_PADDING } from '@/lib/theme/tokens';

import { describePoint } from './describePlot';
import { PointFacts, type PointFactsProps } from './PointFacts';
import { LongPressTouchable } from '../ui/LongPressTouchable';
import { Panel } from '../ui/Panel';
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
    <View style={[styles.row, isStale && pendingStyles.stale]}>
      <LongPressTouchable
        label={describePoint(plot, food)}
        testID={`marked-row-${food.id}`}
        onPress={() => onOpen(food)}
        longPressLabel="Add to Compare"
        shortcutKey="c"
        onLongPress={() => onAddToCompare(food)}
      >
        <Panel style={styles.card}>
          <PointFacts {...factsProps} />
        </Panel>
      </LongPressTouchable>
    </View>
  );
});

const styles = StyleSheet.create({ row: { marginBottom: 6 }, card: { padding: DENSE_PADDING } });

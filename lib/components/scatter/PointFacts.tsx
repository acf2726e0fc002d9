import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeServing } from '@/lib/nutrition/basis';
import { FOOD_GROUP_LABELS, type Food } from '@/lib/nutrition/food';
import { joinDetails } from '@/lib/nutrition/joinDetails';
import { uncapitalizeName } from '@/lib/nutrition/nutrientNames';
import { formatQuantity } from '@/lib/nutrition/quantity';
import type { ScatterPlot } from '@/lib/nutrition/scatter/scatterPlot';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { getValueName } from './describePlot';
import { describeFood } from '../common/describeFood';
import { FoodIcon } from '../common/FoodIcon';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';

export interface PointFactsProps {
  plot: ScatterPlot;
  food: Food;
  getSourceLabel: (food: Food) => string | null;
  showsLocalName: boolean;
}

/** A plotted food's name and its two values. */
export function PointFacts({
  plot: { x, y, foods, getWarnings },
  food,
  getSourceLabel,
  showsLocalName,
}: PointFactsProps): ReactNode {
  const { isSingleColumn } = useLayout();
  const details = joinDetails([
    y.metric.partialFlags?.[food.index] === 1 && 'Partial data',
    x.subject.basis === 'serving' && describeServing(foods.get(food.index).serving),
    describeFood(food, showsLocalName),
    FOOD_GROUP_LABELS[food.group],
    getSourceLabel(food),
  ]);
  return (
    <View style={styles.container}>
      {!isSingleColumn && <FoodIcon food={food} />}
      <View style={layoutStyles.fill}>
        <AppText variant="name" tone="strong">
          {food.title}
        </AppText>
        <Caption>{details}</Caption>
        <View style={[layoutStyles.wrap, styles.values]}>
          {[y, x].map((axis) => (
            <AppText key={getValueName(axis)} tone="muted" style={layoutStyles.shrink}>
              <AppText variant="bodyStrong" tone="strong">
                {formatQuantity(axis.metric.getQuantity(food.index))}
              </AppText>{' '}
              {uncapitalizeName(getValueName(axis))}
            </AppText>
          ))}
        </View>
        <Caption variant="captionStrong" tone="caution">
          {joinDetails(getWarnings(food.index))}
        </Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', gap: DENSE_PADDING },
  values: { columnGap: DENSE_PADDING, paddingTop: 2 },
});

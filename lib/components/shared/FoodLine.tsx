import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FOOD_GROUP_LABELS, type Food } from '@/lib/nutrition/food';
import type { Quantity } from '@/lib/nutrition/quantity';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { describeFood, joinDetails } from './describeFood';
import { Caption } from '../ui/Caption';
import { HighlightedText, type TextSegment } from '../ui/HighlightedText';
import { QuantityText } from '../ui/QuantityText';
import { Tag } from '../ui/Tag';

function createPlainSegments(text: string): TextSegment[] {
  return [{ text, isMatch: false }];
}

interface Props {
  food: Food;
  quantity: Quantity | null;
  badge: string | null;
  /** A third line, such as the serving. */
  note?: string | null;
  /** Splits a name for highlighting. */
  splitText?: (text: string) => TextSegment[];
}

/** A food's title and details beside one value, as every list shows them. */
export function FoodLine({
  food,
  quantity,
  badge,
  note,
  splitText = createPlainSegments,
}: Props): ReactNode {
  const { isSingleColumn } = useLayout();
  const details = joinDetails([describeFood(food), FOOD_GROUP_LABELS[food.group]]);
  return (
    <View style={!isSingleColumn && styles.line}>
      <View style={!isSingleColumn && layoutStyles.fill}>
        <HighlightedText variant="name" tone="strong" segments={splitText(food.title)} />
        <HighlightedText variant="caption" tone="muted" segments={splitText(details)} />
        <Caption tone="body">{note}</Caption>
      </View>
      <View style={isSingleColumn ? layoutStyles.spread : styles.value}>
        {quantity && <QuantityText quantity={quantity} />}
        {badge !== null && <Tag text={badge} tone="muted" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm },
  value: { alignItems: 'flex-end' },
});

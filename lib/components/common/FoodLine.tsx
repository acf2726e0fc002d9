import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FOOD_GROUP_LABELS, type Food } from '@/lib/nutrition/food';
import type { Quantity } from '@/lib/nutrition/quantity';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { describeFood, joinDetails } from './describeFood';
import { HighlightedText, type TextSegment } from '../ui/HighlightedText';
import { QuantityText } from '../ui/QuantityText';
import { Tag } from '../ui/Tag';

function createPlainSegments(text: string): TextSegment[] {
  return [{ text, isMatch: false }];
}

interface Props {
  food: Food;
  quantity: Quantity | null;
  badge?: string | null;
  /** Precedes the details, such as the serving. */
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
  const textStyle = !isSingleColumn && layoutStyles.fill;
  const details = joinDetails([note ?? null, describeFood(food), FOOD_GROUP_LABELS[food.group]]);
  return (
    <View>
      <View style={!isSingleColumn && styles.line}>
        <HighlightedText
          variant="name"
          tone="strong"
          segments={splitText(food.title)}
          style={textStyle}
        />
        {quantity && <QuantityText quantity={quantity} />}
      </View>
      <View style={isSingleColumn ? styles.stacked : styles.line}>
        <HighlightedText
          variant="caption"
          tone="muted"
          segments={splitText(details)}
          style={textStyle}
        />
        {badge ? <Tag text={badge} tone="muted" /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stacked: { alignItems: 'flex-start' },
});

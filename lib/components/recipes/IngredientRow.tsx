import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describePortion } from '@/lib/nutrition/basis';
import { formatPortionWeight } from '@/lib/nutrition/detail/portion';
import type { Food, Serving } from '@/lib/nutrition/food';
import { joinDetails } from '@/lib/nutrition/joinDetails';
import { getMarkedSubtitle } from '@/lib/nutrition/own/ownTable';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING, radius, spacing, TOUCH_TARGET } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { FoodIcon } from '../common/FoodIcon';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface Props {
  food: Food;
  portion: Serving;
  onPress?: () => void;
}

export function IngredientRow({ food, portion, onPress }: Props): ReactNode {
  const { isSingleColumn } = useLayout();
  const weight = (
    <AppText variant="bodyStrong" tone="strong">
      {formatPortionWeight(portion)}
    </AppText>
  );
  const content = (
    <>
      {!isSingleColumn && <FoodIcon food={food} />}
      <View style={layoutStyles.fill}>
        <AppText variant="name" tone="strong">
          {food.title}
        </AppText>
        <Caption>{joinDetails([portion.label, getMarkedSubtitle(food)])}</Caption>
        {isSingleColumn && weight}
      </View>
      {!isSingleColumn && weight}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={`${food.name}, ${describePortion(portion)}`}
      style={styles.row}
      onPress={onPress}
    >
      {content}
      <Icon name="chevron-forward" tone="muted" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: DENSE_PADDING,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
});

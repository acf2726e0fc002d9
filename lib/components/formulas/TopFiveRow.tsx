import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinDetails } from '@/lib/nutrition/joinDetails';
import { getMarkedSubtitle } from '@/lib/nutrition/own/ownTable';
import { formatQuantity } from '@/lib/nutrition/quantity';
import type { RankedRow } from '@/lib/nutrition/ranking/rankedRow';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { useLayout } from '@/lib/theme/useLayout';

import { FoodIcon } from '../common/FoodIcon';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';

interface Props {
  row: RankedRow;
  iconSize: number;
}

export function TopFiveRow({ row, iconSize }: Props): ReactNode {
  const { isSingleColumn } = useLayout();
  const { rank, food, quantity, isPartial } = row;
  return (
    <View accessible style={layoutStyles.row}>
      <AppText variant="cellStrong" tone="muted">
        {rank}
      </AppText>
      {!isSingleColumn && <FoodIcon food={food} size={iconSize} />}
      <AppText
        variant="bodyStrong"
        tone="strong"
        numberOfLines={isSingleColumn ? undefined : 1}
        style={layoutStyles.fill}
      >
        {food.title}{' '}
        <Caption>{joinDetails([isPartial && 'Partial data', getMarkedSubtitle(food)])}</Caption>
      </AppText>
      <AppText variant="cellStrong" tone="strong">
        {formatQuantity(quantity)}
      </AppText>
    </View>
  );
}

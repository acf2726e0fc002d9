import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FOOD_GROUP_LABELS, type Food } from '@/lib/nutrition/food';
import type { TableDetails } from '@/lib/nutrition/table';
import { layoutStyles } from '@/lib/theme/layoutStyles';

import { joinDetails } from '../common/describeFood';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Tag } from '../ui/Tag';

interface Props {
  food: Food;
  tables: readonly TableDetails[];
}

export function FoodHeading({ food, tables }: Props): ReactNode {
  const table = tables.find(({ id }) => id === food.tableId);
  return (
    <View style={layoutStyles.tightStack}>
      <View>
        <AppText variant="title" tone="strong" headingLevel={2}>
          {food.title}
        </AppText>
        {food.name !== food.title && <AppText selectable>{food.name}</AppText>}
        {food.localName !== null && <AppText selectable>{food.localName}</AppText>}
        <Caption>
          {joinDetails([`${table?.shortName} no. ${food.sourceCode}`, food.category])}
        </Caption>
      </View>
      <View style={layoutStyles.tags}>
        <Tag text={FOOD_GROUP_LABELS[food.group]} />
        {food.isEveryday && <Tag text="Everyday food" tone="good" />}
        {food.isFortified && <Tag text="Fortified" tone="caution" />}
      </View>
    </View>
  );
}

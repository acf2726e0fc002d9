import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FOOD_GROUP_LABELS, type Food } from '@/lib/nutrition/food';
import { joinDetails } from '@/lib/nutrition/joinDetails';
import { isOwnFood } from '@/lib/nutrition/own/ownTable';
import type { TableDetails } from '@/lib/nutrition/table';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { FoodIcon } from '../common/FoodIcon';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';

/** A longer title is set smaller, so that it leaves the first view to the values. */
const MAX_LARGE_TITLE_LENGTHS = { regular: 17, compact: 12 };

interface Props {
  food: Food;
  tables: readonly TableDetails[];
  /** Replaces the source's name for the user's own food. */
  ownFoodBar: ReactNode;
}

export function FoodHeading({ food, tables, ownFoodBar }: Props): ReactNode {
  const { isSingleColumn, isCompact } = useLayout();
  const table = tables.find(({ id }) => id === food.tableId);
  const maxLargeLength = MAX_LARGE_TITLE_LENGTHS[isCompact ? 'compact' : 'regular'];
  const hasEnglishName = /^[ -~]/.test(food.name);
  const titleVariant = food.title.length > maxLargeLength ? 'value' : 'title';
  const source = isOwnFood(food) ? food.category : `${table?.shortName} no. ${food.sourceCode}`;
  return (
    <View style={!isOwnFood(food) && layoutStyles.tightStack}>
      <View style={styles.titleRow}>
        {!isSingleColumn && <FoodIcon food={food} size={56} />}
        <View style={layoutStyles.fill}>
          <AppText variant={titleVariant} tone="strong" headingLevel={2} style={styles.title}>
            {food.title}
          </AppText>
          <Caption>
            {joinDetails([FOOD_GROUP_LABELS[food.group], food.isFortified && 'Fortified', source])}
          </Caption>
        </View>
      </View>
      {isOwnFood(food) ? (
        ownFoodBar
      ) : (
        <AppText variant="small" selectable>
          {joinDetails([!hasEnglishName && food.subtitle, food.name, food.localName])}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: DENSE_PADDING },
  title: { fontVariant: ['proportional-nums'] },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useOwnFood } from '@/hooks/useOwnFood';
import { Caption } from '@/lib/components/ui/Caption';
import { Tag } from '@/lib/components/ui/Tag';
import { TextButton } from '@/lib/components/ui/TextButton';
import type { FoodProfile } from '@/lib/nutrition/food';
import { OWN_TABLE } from '@/lib/nutrition/own/ownTable';
import { layoutStyles } from '@/lib/theme/layoutStyles';

import { useAppNavigation } from '../navigation/useAppNavigation';

/** Marks a food or recipe as the user's, and opens its editor. */
export function OwnFoodBar({ food }: { food: FoodProfile }): ReactNode {
  const { openFoodEditor, openRecipe } = useAppNavigation();
  const record = useOwnFood(food);
  const hasEstimates = [...food.values.values()].some(({ origin }) => origin === 'estimated');
  return (
    <View style={layoutStyles.spread}>
      <View style={[layoutStyles.wrap, layoutStyles.shrink]}>
        <Tag text={OWN_TABLE.shortName} />
        <Caption>{hasEstimates ? '≈ marks an estimate' : null}</Caption>
      </View>
      <TextButton
        text={record ? 'Edit food' : 'Edit recipe'}
        icon="create-outline"
        onPress={() => (record ? openFoodEditor : openRecipe)(food.sourceCode)}
      />
    </View>
  );
}

import type { ReactNode } from 'react';

import { TextButton } from '@/lib/components/ui/TextButton';
import type { Food } from '@/lib/nutrition/food';
import { isOwnFood } from '@/lib/nutrition/own/ownTable';

import { NEW_FOOD_ID } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function CopyFoodButton({ food }: { food: Food }): ReactNode {
  const { openFoodEditor } = useAppNavigation();
  return (
    <TextButton
      text={isOwnFood(food) ? 'Copy as a new food' : 'Copy to My foods'}
      icon="copy-outline"
      onPress={() => openFoodEditor(NEW_FOOD_ID, { copy: food.id })}
    />
  );
}

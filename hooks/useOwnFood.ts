import type { Food } from '@/lib/nutrition/food';
import { isOwnFood } from '@/lib/nutrition/own/ownTable';
import { useUserDataStore } from '@/lib/state/userDataStore';
import type { UserFood } from '@/lib/user/records/ownFoodKind';

/** Returns the record of `food`, or undefined for a table's food or a recipe. */
export function useOwnFood(food: Food): UserFood | undefined {
  return useUserDataStore((data) =>
    isOwnFood(food) ? data.ownFoods.find(({ id }) => id === food.sourceCode) : undefined
  );
}

import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { formatOwnFoodId } from '@/lib/nutrition/own/ownTable';
import { EMPTY_RECIPE } from '@/lib/nutrition/recipes/recipe';
import { addUserFoods } from '@/lib/state/userCatalog';
import type { UserRecipe } from '@/lib/user/records/recipeKind';

import { createTimestamp, createUserData, createUuid } from '../user/userRecords';

let recipeCount = 0;

export function createRecipe(
  name: string,
  gramsByFoodId: Record<string, number>,
  overrides?: Partial<UserRecipe>
): UserRecipe {
  return {
    ...EMPTY_RECIPE,
    id: createUuid(7000 + ++recipeCount),
    name,
    ingredients: Object.entries(gramsByFoodId).map(([foodId, grams]) => ({
      foodId,
      name: foodId,
      grams,
      measure: null,
    })),
    createdAt: createTimestamp(recipeCount),
    updatedAt: createTimestamp(recipeCount),
    ...overrides,
  };
}

export function getFoodId({ id }: { id: string }): string {
  return formatOwnFoodId(id);
}

export function addRecipes(catalog: FoodRepository, ...recipes: UserRecipe[]): FoodRepository {
  return addUserFoods(catalog, createUserData({ recipes }));
}

/** Loads the first of `recipes` as a food. */
export async function loadRecipeFood(catalog: FoodRepository, ...recipes: UserRecipe[]) {
  return (await addRecipes(catalog, ...recipes).get(getFoodId(recipes[0])))!;
}

import type { FoodProfile } from '@/lib/nutrition/food';
import { formatNameList } from '@/lib/nutrition/formatNameList';
import { formatOwnFoodId } from '@/lib/nutrition/own/ownTable';
import { createFoodSnapshot } from '@/lib/nutrition/recipes/foodSnapshot';
import { listRecipesUsing, sortByDependency } from '@/lib/nutrition/recipes/recipeGraph';

import type { UserRecipe } from './records/recipeKind';
import { EMPTY_USER_DATA, type UserData } from './userData';
import type { UserChange } from './userStore';

/** Returns `roots` with the recipes and own foods that they need, and nothing else of `data`. */
export function selectRecipeData(data: UserData, roots: readonly UserRecipe[]): UserData {
  const recipes = sortByDependency(data.recipes, roots);
  const foodIds = new Set(
    recipes.flatMap(({ ingredients }) => ingredients.map(({ foodId }) => foodId))
  );
  const ownFoods = data.ownFoods.filter(({ id }) => foodIds.has(formatOwnFoodId(id)));
  return { ...EMPTY_USER_DATA, ownFoods, recipes };
}

/** Lists the changes that copy `food` into each recipe that uses it, so that it can be deleted. */
export function listSnapshotChanges(
  recipes: readonly UserRecipe[],
  food: FoodProfile
): UserChange[] {
  const snapshot = createFoodSnapshot(food);
  return listRecipesUsing(recipes, food.id).map((recipe) => {
    const ingredients = recipe.ingredients.map((ingredient) =>
      ingredient.foodId === food.id ? { ...ingredient, name: food.title, snapshot } : ingredient
    );
    return { type: 'put', kind: 'recipes', record: { ...recipe, ingredients } };
  });
}

/** Tells the user what deleting the food `foodId` means for their recipes. */
export function describeDependentRecipes(recipes: readonly UserRecipe[], foodId: string): string {
  const names = listRecipesUsing(recipes, foodId).map(({ name }) => name);
  if (names.length === 0) return 'No recipe uses it.';
  return names.length === 1
    ? `The recipe ${formatNameList(names)} uses it, and will keep a copy of its values.`
    : `The recipes ${formatNameList(names)} use it, and will keep a copy of its values.`;
}

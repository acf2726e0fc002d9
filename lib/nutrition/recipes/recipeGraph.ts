import type { Recipe } from './recipe';
import { formatOwnFoodId } from '../own/ownTable';

/**
 * Lists `roots` and the recipes nested in them, each after those that it uses. A restore can join
 * two versions into a cycle; there, one recipe precedes a recipe that it uses.
 */
export function sortByDependency<T extends Recipe>(
  recipes: readonly T[],
  roots: readonly T[] = recipes
): T[] {
  const recipesByFoodId = new Map(recipes.map((recipe) => [formatOwnFoodId(recipe.id), recipe]));
  const visitedRecipes = new Set<T>();
  const sortedRecipes = new Set<T>();
  // An explicit stack, because a file can nest recipes deeper than the call stack allows.
  const stack = [...roots].reverse();
  while (stack.length > 0) {
    const recipe = stack[stack.length - 1];
    visitedRecipes.add(recipe);
    const unvisitedRecipe = recipe.ingredients
      .map(({ foodId }) => recipesByFoodId.get(foodId))
      .find((nested) => nested !== undefined && !visitedRecipes.has(nested));
    if (unvisitedRecipe) {
      stack.push(unvisitedRecipe);
    } else {
      sortedRecipes.add(recipe);
      stack.pop();
    }
  }
  return [...sortedRecipes];
}

/** Lists the recipes that have `foodId` as one of their own ingredients. */
export function listRecipesUsing<T extends Recipe>(recipes: readonly T[], foodId: string): T[] {
  return recipes.filter(({ ingredients }) => ingredients.some((item) => item.foodId === foodId));
}

/** Lists the food ids that would form a cycle in the recipe `recipeId`: it and its dependents. */
export function listCircularFoodIds(recipes: readonly Recipe[], recipeId: string): string[] {
  const foodIds = new Set([formatOwnFoodId(recipeId)]);
  // Iteration also visits the ids that are added during it.
  for (const foodId of foodIds) {
    listRecipesUsing(recipes, foodId).forEach(({ id }) => foodIds.add(formatOwnFoodId(id)));
  }
  return [...foodIds];
}

import { createFallbackProfile } from './foodSnapshot';
import type { Recipe, RecipeIngredient } from './recipe';
import { createRecipeProfile } from './recipeFood';
import type { FoodProfile } from '../food';

export interface ProfileSource {
  get(foodId: string): Promise<FoodProfile | null>;
}

/** A recipe with its ingredients' foods, and the food that they make together. */
export interface ResolvedRecipe {
  recipe: Recipe;
  /** One for each ingredient. */
  foods: readonly FoodProfile[];
  profile: FoodProfile;
}

export function loadIngredientFoods(
  source: ProfileSource,
  ingredients: readonly RecipeIngredient[]
): Promise<FoodProfile[]> {
  return Promise.all(
    ingredients.map(
      async (ingredient) =>
        (await source.get(ingredient.foodId)) ?? createFallbackProfile(ingredient)
    )
  );
}

export async function resolveRecipe(
  source: ProfileSource,
  recipe: Recipe
): Promise<ResolvedRecipe> {
  const foods = await loadIngredientFoods(source, recipe.ingredients);
  return { recipe, foods, profile: createRecipeProfile(recipe, foods) };
}

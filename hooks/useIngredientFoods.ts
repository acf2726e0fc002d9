import { useCallback } from 'react';

import type { FoodProfile } from '@/lib/nutrition/food';
import type { RecipeIngredient } from '@/lib/nutrition/recipes/recipe';
import { loadIngredientFoods } from '@/lib/nutrition/recipes/resolveRecipe';

import { useCatalog } from './useCatalog';
import { useCatalogQuery } from './useCatalogQuery';

interface LoadedIngredients {
  ingredients: RecipeIngredient[];
  /** One for each ingredient. */
  foods: readonly FoodProfile[];
}

const NO_INGREDIENTS: LoadedIngredients = { ingredients: [], foods: [] };

/** Until the foods of `ingredients` are loaded, it returns the previous ingredients with theirs. */
export function useIngredientFoods(ingredients: RecipeIngredient[]): LoadedIngredients {
  const { repository } = useCatalog();
  const runQuery = useCallback(
    async () => ({ ingredients, foods: await loadIngredientFoods(repository, ingredients) }),
    [repository, ingredients]
  );
  return useCatalogQuery(runQuery).data ?? NO_INGREDIENTS;
}

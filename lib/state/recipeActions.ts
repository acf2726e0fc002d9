import {
  appendIngredient,
  MAX_INGREDIENT_COUNT,
  recipeDraftSchema,
  type RecipeDraft,
  type RecipeIngredient,
} from '@/lib/nutrition/recipes/recipe';
import { listOtherNames } from '@/lib/nutrition/recordName';
import type { UserRecipe } from '@/lib/user/records/recipeKind';

import { dismissToast, showToast, showUndoToast } from './toastStore';
import { commitChanges, createTimestamp, useUserDataStore } from './userDataStore';

const FULL_RECIPE_MESSAGE = `A recipe holds at most ${MAX_INGREDIENT_COUNT} ingredients and 100 kg.`;

/** Lists the names that the recipe `id` may not take. */
export function listOtherRecipeNames(id: string): string[] {
  const { recipes } = useUserDataStore.getState();
  return listOtherNames(recipes, id);
}

/** Creates or replaces the recipe `id`, so that a repeated call makes no second recipe. */
export async function saveRecipe(id: string, draft: RecipeDraft): Promise<void> {
  const existing = useUserDataStore.getState().recipes.find((recipe) => recipe.id === id);
  const updatedAt = createTimestamp();
  const createdAt = existing?.createdAt ?? updatedAt;
  const record = { id, ...recipeDraftSchema.parse(draft), createdAt, updatedAt };
  await commitChanges([{ type: 'put', kind: 'recipes', record }]);
  // The Undo of an earlier addition would overwrite this version.
  dismissToast();
}

/** Adds to a saved recipe, and offers Undo. */
export async function addToRecipe(recipe: UserRecipe, ingredient: RecipeIngredient): Promise<void> {
  const extendedRecipe = appendIngredient(recipe, ingredient);
  if (!recipeDraftSchema.safeParse(extendedRecipe).success) {
    showToast(FULL_RECIPE_MESSAGE);
    return;
  }
  await saveRecipe(recipe.id, extendedRecipe);
  showUndoToast(`Added ${ingredient.name} to “${recipe.name}”.`, () =>
    saveRecipe(recipe.id, recipe)
  );
}

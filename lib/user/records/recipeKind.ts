import { z } from 'zod';

import { describePortion } from '@/lib/nutrition/basis';
import { SCOPE_LABELS } from '@/lib/nutrition/recipes/describeBalance';
import { getIngredientPortion, recipeDraftSchema } from '@/lib/nutrition/recipes/recipe';
import { sortByDependency } from '@/lib/nutrition/recipes/recipeGraph';

import { timestampSchema } from './fieldSchemas';
import { mapFoodId } from './mapFoodId';
import type { RecordKind } from './recordKind';
import { repairNames } from './repairNames';
import { createVersionMerge } from '../merge/createVersionMerge';

const schema = z.lazy(() =>
  z.object({
    id: z.guid(),
    ...recipeDraftSchema.shape,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
);

export type UserRecipe = z.infer<typeof schema>;

const mergeVersions = createVersionMerge<UserRecipe>({
  selfReferenceKind: 'recipes',
  listContent: ({ ingredients, servingCount, cookedGrams, scope }) => [
    ['ingredients', ingredients.map(({ foodId, grams, measure }) => [foodId, grams, measure])],
    ...Object.entries({ servingCount, cookedGrams, scope }),
  ],
  mapReferences: (recipe, getDeviceKey) => ({
    ...recipe,
    ingredients: recipe.ingredients.map((ingredient) => ({
      ...ingredient,
      foodId: mapFoodId(ingredient.foodId, getDeviceKey),
    })),
  }),
});

export const recipeKind: RecordKind<UserRecipe> = {
  schema,
  getKey: (recipe) => recipe.id,
  getSortKey: (recipe) => recipe.createdAt,
  mergeRecords: (currentRecipes, incomingRecipes, context) =>
    mergeVersions(currentRecipes, sortByDependency(incomingRecipes), context),
  repairRecords: (recipes) => repairNames(recipes, 'Untitled recipe'),
  firstBackupVersion: 2,

  noun: 'recipe',
  getLabel: (recipe) => recipe.name,
  describeFields: ({ name, ingredients, servingCount, cookedGrams, scope }) =>
    new Map([
      ['Name', name],
      ['Servings', String(servingCount)],
      ['Cooked weight', cookedGrams === null ? 'None' : `${cookedGrams} g`],
      ['Taken as', SCOPE_LABELS[scope]],
      ...ingredients.map((ingredient, index): [string, string] => [
        `Ingredient ${index + 1}`,
        `${ingredient.name}, ${describePortion(getIngredientPortion(ingredient))}`,
      ]),
    ]),
  listRawFields: ({ ingredients }) =>
    new Map(ingredients.map(({ foodId }, index) => [`Ingredient ${index + 1}`, foodId])),
};

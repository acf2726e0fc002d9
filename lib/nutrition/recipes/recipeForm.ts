import { z } from 'zod';

import { recipeDraftSchema, type RecipeDraft } from './recipe';
import { parseCookedWeight, parseServingCount } from './recipeYield';
import { createTextSchema } from '../createTextSchema';
import { formatEditableNumber, type NumberLocale } from '../parseNumber';
import { createNameSchema } from '../recordName';

/** A recipe in the editor, with its two numbers as typed. */
export interface RecipeFormValues extends Pick<RecipeDraft, 'name' | 'ingredients' | 'scope'> {
  servingCount: string;
  cookedGrams: string;
}

interface FormContext {
  usedNames: readonly string[];
  circularFoodIds: readonly string[];
  minimumCookedGrams: number;
  locale: NumberLocale;
}

export function formatFormValues(recipe: RecipeDraft, locale: NumberLocale): RecipeFormValues {
  const { name, ingredients, scope, servingCount, cookedGrams } = recipe;
  return {
    name,
    ingredients,
    scope,
    servingCount: formatEditableNumber(servingCount, locale),
    cookedGrams: cookedGrams === null ? '' : formatEditableNumber(cookedGrams, locale),
  };
}

export function createRecipeFormSchema({
  usedNames,
  circularFoodIds,
  minimumCookedGrams,
  locale,
}: FormContext): z.ZodType<RecipeDraft, RecipeFormValues> {
  return recipeDraftSchema.extend({
    name: createNameSchema(usedNames, 'recipe'),
    ingredients: recipeDraftSchema.shape.ingredients.superRefine((ingredients, context) => {
      const circular = ingredients.find(({ foodId }) => circularFoodIds.includes(foodId));
      if (circular) context.addIssue(`Remove “${circular.name}”: it contains this recipe.`);
    }),
    servingCount: createTextSchema<number>((text) => parseServingCount(text, locale)),
    cookedGrams: createTextSchema<number | null>((text) =>
      parseCookedWeight(text, minimumCookedGrams, locale)
    ),
  });
}

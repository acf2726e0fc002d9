import { z } from 'zod';

import { FOOD_GROUPS, type Food, type Serving } from '../food';
import { HAZARDS, INGREDIENTS } from '../foodLabels';
import { sumValues } from '../numbers';
import { VALUE_ORIGINS } from '../nutrient';
import { isOwnFood } from '../own/ownTable';
import { storedNameSchema } from '../recordName';

export const MAX_INGREDIENT_COUNT = 100;
export const MAX_SERVING_COUNT = 1000;
export const MAX_RECIPE_WEIGHT_G = 100_000;

/** What one serving is measured as: a meal, or all of a day's food. */
export const RECIPE_SCOPES = ['meal', 'day'] as const;
export type RecipeScope = (typeof RECIPE_SCOPES)[number];

const weightSchema = z.number().positive().max(MAX_RECIPE_WEIGHT_G);

const snapshotSchema = z.object({
  group: z.enum(FOOD_GROUPS),
  contains: z.array(z.enum(INGREDIENTS)).readonly(),
  mayContain: z.array(z.enum(INGREDIENTS)).readonly(),
  hazards: z.array(z.enum(HAZARDS)).readonly(),
  isFortified: z.boolean(),
  values: z.record(
    z.string(),
    z.object({
      amount: z.number().nonnegative(),
      origin: z.enum(VALUE_ORIGINS),
      isLowerBound: z.boolean().optional(),
    })
  ),
});

const ingredientSchema = z.object({
  foodId: z.string().min(1),
  /** The food's title when it was added. It is displayed only if the food is unavailable. */
  name: z.string().min(1),
  grams: weightSchema,
  /** The household measure that `grams` was entered as. */
  measure: z.string().nullable(),
  /** The food as it was when the user deleted it. A food with `foodId` takes precedence. */
  snapshot: snapshotSchema.optional(),
});

export const recipeDraftSchema = z.object({
  name: storedNameSchema,
  ingredients: z
    .array(ingredientSchema)
    .min(1, 'Add at least one ingredient.')
    .max(MAX_INGREDIENT_COUNT, `A recipe holds at most ${MAX_INGREDIENT_COUNT} ingredients.`),
  servingCount: z.number().positive().max(MAX_SERVING_COUNT),
  cookedGrams: weightSchema.nullable(),
  scope: z.enum(RECIPE_SCOPES),
});

export type FoodSnapshot = z.infer<typeof snapshotSchema>;
export type RecipeIngredient = z.infer<typeof ingredientSchema>;
export type RecipeDraft = z.infer<typeof recipeDraftSchema>;

export interface Recipe extends RecipeDraft {
  id: string;
}

export const EMPTY_RECIPE: RecipeDraft = {
  name: '',
  ingredients: [],
  servingCount: 1,
  cookedGrams: null,
  scope: 'meal',
};

/** Returns the recipe that `food` is, if it is one. */
export function findRecipe<T extends Recipe>(recipes: readonly T[], food: Food): T | undefined {
  return isOwnFood(food) ? recipes.find(({ id }) => id === food.sourceCode) : undefined;
}

export function createIngredient(food: Food, { label, grams }: Serving): RecipeIngredient {
  return { foodId: food.id, name: food.title, grams, measure: label };
}

export function getIngredientPortion({ measure, grams }: RecipeIngredient): Serving {
  return { label: measure, grams };
}

export function getUncookedGrams({ ingredients }: Pick<RecipeDraft, 'ingredients'>): number {
  return sumValues(ingredients.map(({ grams }) => grams));
}

export function getTotalGrams(recipe: RecipeDraft): number {
  return recipe.cookedGrams ?? getUncookedGrams(recipe);
}

/** Adds to the finished dish: a cooked weight grows by the ingredient's, so no water is displaced. */
export function appendIngredient<T extends RecipeDraft>(
  recipe: T,
  ingredient: RecipeIngredient
): T {
  const { ingredients, cookedGrams } = recipe;
  return {
    ...recipe,
    ingredients: [...ingredients, ingredient],
    cookedGrams: cookedGrams === null ? null : cookedGrams + ingredient.grams,
  };
}

import { getTotalGrams, type Recipe, type RecipeDraft } from './recipe';
import { sumIngredients, sumNutrient } from './sumIngredients';
import type { FoodProfile, Measure } from '../food';
import { formatCount } from '../numbers';
import { getExactAmount } from '../nutrient';
import { createLayerFood, type LayerFood } from '../own/foodLayer';

const RECIPE_CATEGORY = 'My recipes';
/** The `Food.index` of a food that is in no repository, and so in no column. */
export const UNLISTED_INDEX = -1;

export const COOKING_LOSS_NOTE =
  'A change in weight is counted as water. Vitamins lost in cooking are not modelled.';

const MEASURE_GRAMS_DIGITS = 4;

/** The fields of an ingredient that decide those of its recipe. */
export type IngredientFood = Omit<
  LayerFood,
  'sourceCode' | 'name' | 'subtitle' | 'category' | 'serving'
>;

function createMeasure(label: string, grams: number): Measure {
  return { label, grams: Number(grams.toPrecision(MEASURE_GRAMS_DIGITS)) };
}

function getServingMeasure(recipe: RecipeDraft): Measure {
  return createMeasure('1 serving', getTotalGrams(recipe) / recipe.servingCount);
}

function listDistinct<T>(
  foods: readonly IngredientFood[],
  listItems: (food: IngredientFood) => readonly T[]
): T[] {
  const items = new Set<T>();
  for (const food of foods) listItems(food).forEach((item) => items.add(item));
  return [...items];
}

function findSharedValue<Key extends keyof IngredientFood>(
  foods: readonly IngredientFood[],
  key: Key
): IngredientFood[Key] | undefined {
  const value = foods.at(0)?.[key];
  return foods.every((food) => food[key] === value) ? value : undefined;
}

/** Describes `recipe` as a food, without loading any values. `foods` has one for each ingredient. */
export function createRecipeFood(recipe: Recipe, foods: readonly IngredientFood[]): LayerFood {
  function sumField(nutrientId: string, field: 'moistureG' | 'energyKcal'): number | null {
    const values = foods.map(({ [field]: amount }) => (amount === null ? undefined : { amount }));
    return getExactAmount(sumNutrient(recipe, nutrientId, values));
  }

  const contains = listDistinct(foods, (food) => food.contains);
  const mayContain = listDistinct(foods, (food) => food.mayContain);
  return {
    sourceCode: recipe.id,
    name: recipe.name,
    subtitle: `Recipe, ${formatCount(foods.length, 'ingredient')}`,
    group: findSharedValue(foods, 'group') ?? 'other',
    category: RECIPE_CATEGORY,
    family: findSharedValue(foods, 'family') ?? 'Prepared dishes',
    serving: getServingMeasure(recipe),
    contains,
    mayContain: mayContain.filter((ingredient) => !contains.includes(ingredient)),
    // A cooked weight does not show that every ingredient is cooked, so it removes no hazard.
    hazards: listDistinct(foods, (food) => food.hazards),
    isFortified: foods.some((food) => food.isFortified),
    moistureG: sumField('water', 'moistureG'),
    energyKcal: sumField('energy', 'energyKcal'),
  };
}

export function createRecipeProfile(recipe: Recipe, foods: readonly FoodProfile[]): FoodProfile {
  return {
    ...createLayerFood(createRecipeFood(recipe, foods), UNLISTED_INDEX),
    aliasList: [],
    measures: [getServingMeasure(recipe), createMeasure('1 whole recipe', getTotalGrams(recipe))],
    values: sumIngredients(recipe, foods),
    withheldValues: new Map(),
  };
}

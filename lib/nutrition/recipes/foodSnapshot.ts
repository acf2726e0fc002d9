import { getIngredientPortion, type FoodSnapshot, type RecipeIngredient } from './recipe';
import { UNLISTED_INDEX } from './recipeFood';
import { UNMAPPED_FAMILY } from '../families';
import type { FoodProfile } from '../food';
import { INGREDIENTS } from '../foodLabels';
import { getExactAmount } from '../nutrient';
import { createLayerFood } from '../own/foodLayer';

const UNKNOWN_FOOD: FoodSnapshot = {
  group: 'other',
  contains: [],
  mayContain: INGREDIENTS,
  hazards: [],
  isFortified: false,
  values: {},
};

/** Returns all that a recipe takes from `food`. */
export function createFoodSnapshot(food: FoodProfile): FoodSnapshot {
  const { group, contains, mayContain, hazards, isFortified } = food;
  const values = Object.fromEntries(
    Array.from(food.values, ([nutrientId, { amount, origin, isLowerBound }]) => [
      nutrientId,
      isLowerBound ? { amount, origin, isLowerBound } : { amount, origin },
    ])
  );
  return { group, contains, mayContain, hazards, isFortified, values };
}

/** Substitutes for a food that the repository lacks: its snapshot, or else a food with no values. */
export function createFallbackProfile(ingredient: RecipeIngredient): FoodProfile {
  const { values, ...labels } = ingredient.snapshot ?? UNKNOWN_FOOD;
  const food = createLayerFood(
    {
      ...labels,
      sourceCode: ingredient.foodId,
      name: ingredient.name,
      subtitle: ingredient.snapshot ? 'Deleted, with its values kept here' : 'Unavailable',
      category: '',
      family: UNMAPPED_FAMILY,
      serving: getIngredientPortion(ingredient),
      moistureG: getExactAmount(values.water),
      energyKcal: getExactAmount(values.energy),
    },
    UNLISTED_INDEX
  );
  return {
    ...food,
    id: ingredient.foodId,
    aliasList: [],
    measures: [],
    values: new Map(
      Object.entries(values).map(([id, value]) => [id, { ...value, sampleCount: null }])
    ),
    withheldValues: new Map(),
  };
}

import { getTotalGrams, getUncookedGrams, type RecipeDraft } from './recipe';
import { scaleToPortion } from '../basis';
import type { Food, FoodProfile } from '../food';
import { formatNameList } from '../formatNameList';
import type { BoundedAmount, NutrientValue } from '../nutrient';

const MAX_NAMED_INGREDIENT_COUNT = 5;
/** More digits than any source has, so rounding removes only floating-point error. */
const TOTAL_DIGITS = 12;

/**
 * Returns a nutrient's amount per 100 g of the finished recipe, from one of `values` for each
 * ingredient. It is a lower bound if some ingredient lacks a value, and undefined if all do.
 */
export function sumNutrient(
  recipe: RecipeDraft,
  nutrientId: string,
  values: readonly (BoundedAmount | undefined)[]
): NutrientValue | undefined {
  if (values.every((value) => value === undefined)) return undefined;
  const totalGrams = getTotalGrams(recipe);
  // The weight that cooking adds or removes is water.
  let total = nutrientId === 'water' ? totalGrams - getUncookedGrams(recipe) : 0;
  values.forEach((value, index) => {
    if (value) total += scaleToPortion(value.amount, recipe.ingredients[index].grams);
  });
  return {
    amount: Number(((100 * Math.max(0, total)) / totalGrams).toPrecision(TOTAL_DIGITS)),
    origin: values.some((value) => value?.origin === 'estimated') ? 'estimated' : 'recipe',
    sampleCount: null,
    isLowerBound: values.some((value) => value === undefined || value.isLowerBound),
  };
}

function formatTitles(foods: readonly Food[]): string {
  const titles = new Set(foods.map(({ title }) => title));
  return formatNameList([...titles], MAX_NAMED_INGREDIENT_COUNT);
}

function computeValue(
  recipe: RecipeDraft,
  foods: readonly FoodProfile[],
  nutrientId: string
): NutrientValue | undefined {
  const values = foods.map((food) => food.values.get(nutrientId));
  const total = sumNutrient(recipe, nutrientId, values);
  const unmeasuredFoods = foods.filter((_, index) => !values[index]);
  const partialFoods = foods.filter((_, index) => values[index]?.isLowerBound);
  const estimatedFoods = foods.filter((_, index) => values[index]?.origin === 'estimated');
  const sentences = [
    unmeasuredFoods.length > 0 && `No value for ${formatTitles(unmeasuredFoods)}.`,
    partialFoods.length > 0 && `Only partly known for ${formatTitles(partialFoods)}.`,
    estimatedFoods.length > 0 && `Estimated for ${formatTitles(estimatedFoods)}.`,
  ];
  return (
    total && {
      ...total,
      note: sentences.filter(Boolean).join(' ') || undefined,
    }
  );
}

/** Returns the recipe's values per 100 g. `foods` has one food for each ingredient. */
export function sumIngredients(
  recipe: RecipeDraft,
  foods: readonly FoodProfile[]
): Map<string, NutrientValue> {
  const values = new Map<string, NutrientValue>();
  for (const nutrientId of new Set(foods.flatMap((food) => [...food.values.keys()]))) {
    const value = computeValue(recipe, foods, nutrientId);
    if (value) values.set(nutrientId, value);
  }
  return values;
}

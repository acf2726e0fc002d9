import { MAX_RECIPE_WEIGHT_G, MAX_SERVING_COUNT, type RecipeIngredient } from './recipe';
import { scaleToPortion } from '../basis';
import { MACRO_IDS } from '../detail/composition';
import { getMinimumAmount, type FoodProfile } from '../food';
import { formatInteger, formatNumber, isAtLeast, sumValues } from '../numbers';
import { parseAmount } from '../parseAmount';
import { parseNumber, type NumberLocale, type ParsedNumber } from '../parseNumber';

type ParsedCookedWeight = ParsedNumber | { value: null; error?: never };

export function parseServingCount(text: string, locale: NumberLocale): ParsedNumber {
  const { value } = parseNumber(text, locale);
  if (value !== undefined && value >= 1 && value <= MAX_SERVING_COUNT) return { value };
  return { error: `Type a number from 1 to ${formatInteger(MAX_SERVING_COUNT)}.` };
}

/** Per 100 g. Without a moisture value, the known macronutrients are the minimum. */
function getMinimumDryMatter(food: FoodProfile): number {
  if (food.moistureG !== null) return 100 - food.moistureG;
  return sumValues(MACRO_IDS.flatMap((id) => getMinimumAmount(food, id) ?? []));
}

/** Returns the weight that remains if all the water evaporates. */
export function getMinimumCookedGrams(
  ingredients: readonly RecipeIngredient[],
  foods: readonly FoodProfile[]
): number {
  return sumValues(
    foods.map((food, index) => scaleToPortion(getMinimumDryMatter(food), ingredients[index].grams))
  );
}

/** An empty `text` gives null, which means that cooking does not change the weight. */
export function parseCookedWeight(
  text: string,
  minimumGrams: number,
  locale: NumberLocale
): ParsedCookedWeight {
  if (text.trim() === '') return { value: null };
  const parsed = parseAmount(text, 'g', locale);
  if (parsed.error !== undefined) return parsed;
  if (parsed.value === 0 || parsed.value > MAX_RECIPE_WEIGHT_G) {
    return { error: `Type more than 0 g and at most ${formatInteger(MAX_RECIPE_WEIGHT_G)} g.` };
  }
  if (!isAtLeast(parsed.value, minimumGrams)) {
    return { error: `Even without water, this weighs ${formatNumber(minimumGrams)} g.` };
  }
  return parsed;
}

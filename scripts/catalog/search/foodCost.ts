import type { Food } from '@/lib/nutrition/food';

export type SearchableFood = Food & {
  aliasList: readonly string[];
};

const BRANDED_COST = 50;
const UNCOMMON_FOOD_COST = 7;
const NON_SURVEY_FOOD_COST = 6;
// Together these cost less than a cooking word, so a raw food ranks above its cooked variants.
const UNCOMMON_VARIANT_COST = 2;
const NON_SURVEY_VARIANT_COST = 2;
/** For an English query, a food that its source named in English is the likelier match. */
const NON_ENGLISH_SOURCE_COST = 36;

/** Costs by the source's category name. The first match applies. */
const CATEGORY_COSTS: readonly (readonly [RegExp, number])[] = [
  [/baby/i, 80],
  [/native/i, 45],
  [/fast food|restaurant|meals/i, 12],
  [/snacks|sweets|soups|luncheon/i, 6],
];

/** Returns how unlikely a person is to mean each of `foods`, whatever the query. */
export function listFoodCosts(foods: readonly SearchableFood[]): number[] {
  const everydayGroups = collectVariantGroups(foods.filter((food) => food.isEveryday));
  const surveyGroups = collectVariantGroups(foods.filter((food) => food.commonness === 'staple'));
  return foods.map(
    (food) =>
      getCategoryCost(food.category) +
      (food.formTags.includes('branded') ? BRANDED_COST : 0) +
      (everydayGroups.has(food.variantGroup) ? 0 : UNCOMMON_FOOD_COST) +
      (surveyGroups.has(food.variantGroup) ? 0 : NON_SURVEY_FOOD_COST) +
      (food.isEveryday ? 0 : UNCOMMON_VARIANT_COST) +
      (food.formOrder === 0 ? 0 : NON_SURVEY_VARIANT_COST) +
      (hasEnglishSourceName(food) ? 0 : NON_ENGLISH_SOURCE_COST)
  );
}

export function hasEnglishSourceName(food: Food): boolean {
  return food.localName === null && /^[ -~]/.test(food.name);
}

function collectVariantGroups(foods: readonly SearchableFood[]): Set<number> {
  return new Set(foods.map((food) => food.variantGroup));
}

function getCategoryCost(category: string): number {
  return CATEGORY_COSTS.find(([pattern]) => pattern.test(category))?.[1] ?? 0;
}

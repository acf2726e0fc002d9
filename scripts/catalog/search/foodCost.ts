import type { Food } from '@/lib/nutrition/food';

export type SearchableFood = Food & {
  aliasList: readonly string[];
  isBranded: boolean;
  isSurveyFood: boolean;
};

const BRANDED_COST = 40;
const UNCOMMON_COST = 8;
const NON_SURVEY_COST = 9;
/** A translated name is weaker evidence than a name written in the query's language. */
const TRANSLATED_NAME_COST = 24;

/** Costs by the source's category name. The first match applies. */
const CATEGORY_COSTS: readonly (readonly [RegExp, number])[] = [
  [/baby/i, 80],
  [/native/i, 45],
  [/fast food|restaurant|meals/i, 12],
  [/snacks|sweets|soups|luncheon/i, 6],
];

/** Returns how unlikely a person is to mean `food`, whatever the query. */
export function getFoodCost(food: SearchableFood): number {
  const categoryCost = CATEGORY_COSTS.find(([pattern]) => pattern.test(food.category))?.[1] ?? 0;
  return (
    categoryCost +
    (food.isBranded ? BRANDED_COST : 0) +
    (food.isEveryday ? 0 : UNCOMMON_COST) +
    (food.isSurveyFood ? 0 : NON_SURVEY_COST) +
    (food.localName === null ? 0 : TRANSLATED_NAME_COST)
  );
}

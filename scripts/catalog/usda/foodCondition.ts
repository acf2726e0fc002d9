import type { UsdaFood } from './usdaFood';
import { containsAny, normalizeText, startsWithAny } from './wordList';

/** Comma-separated lower-case phrases. Each matches whole words, singular or plural. */
type PhraseList = string;

/** A food satisfies a condition if it satisfies every field that is present. */
export interface FoodCondition {
  /** The name starts with one of these phrases. */
  starts?: PhraseList;
  /** The name contains one of these phrases. */
  has?: PhraseList;
  /** The name also contains one of these phrases. */
  alsoHas?: PhraseList;
  /** The name contains none of these phrases. */
  lacks?: PhraseList;
  /** Exclusive upper bounds per 100 g, by nutrient id. A value that is not measured fails. */
  below?: Readonly<Record<string, number>>;
  /** Exclusive lower bounds per 100 g, by nutrient id. A value that is not measured fails. */
  above?: Readonly<Record<string, number>>;
}

function matchesName(name: string, { starts, has, alsoHas, lacks }: FoodCondition): boolean {
  return (
    (!starts || startsWithAny(name, starts)) &&
    (!has || containsAny(name, has)) &&
    (!alsoHas || containsAny(name, alsoHas)) &&
    (!lacks || !containsAny(name, lacks))
  );
}

function matchesValues(food: UsdaFood, { below = {}, above = {} }: FoodCondition): boolean {
  // Every comparison with NaN is false, so a value that is not measured satisfies no bound.
  const getAmount = (nutrientId: string): number => food.values.get(nutrientId)?.amount ?? NaN;
  return (
    Object.entries(below).every(([nutrientId, bound]) => getAmount(nutrientId) < bound) &&
    Object.entries(above).every(([nutrientId, bound]) => getAmount(nutrientId) > bound)
  );
}

/** Returns the first of `rules` whose condition `food` satisfies. */
export function findRule<Rule extends FoodCondition>(
  food: UsdaFood,
  rules: readonly Rule[]
): Rule | undefined {
  // A remark such as "(includes sourdough)" names other foods, so it must not match.
  const name = normalizeText(food.name.replace(/\(includes? [^)]*\)/gi, ''));
  return rules.find((rule) => matchesName(name, rule) && matchesValues(food, rule));
}

import type { UsdaFood } from './usdaFood';

/** Comma-separated lower-case phrases. Each matches whole words, with an optional plural "s". */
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

const phraseCache = new Map<PhraseList, string[]>();

/** Returns the words of `text` in lower case, separated by single spaces. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^a-z0-9%]+/g, ' ')
    .trim();
}

/** Returns each phrase and its plural, padded with spaces so that only whole words match. */
function getPhrases(phraseList: PhraseList): string[] {
  let phrases = phraseCache.get(phraseList);
  if (!phrases) {
    phrases = phraseList
      .split(',')
      .map(normalizeText)
      .flatMap((phrase) => [` ${phrase} `, ` ${phrase}s `]);
    phraseCache.set(phraseList, phrases);
  }
  return phrases;
}

function matchesName(name: string, { starts, has, alsoHas, lacks }: FoodCondition): boolean {
  const containsAny = (phraseList: PhraseList): boolean =>
    getPhrases(phraseList).some((phrase) => name.includes(phrase));
  return (
    (!starts || getPhrases(starts).some((phrase) => name.startsWith(phrase))) &&
    (!has || containsAny(has)) &&
    (!alsoHas || containsAny(alsoHas)) &&
    (!lacks || !containsAny(lacks))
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
  const name = ` ${normalizeText(food.name.replace(/\(includes? [^)]*\)/gi, ''))} `;
  return rules.find((rule) => matchesName(name, rule) && matchesValues(food, rule));
}

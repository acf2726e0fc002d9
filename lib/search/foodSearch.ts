import type { Food } from '@/lib/nutrition/food';

import type { SearchIndex } from './scoreDocuments';
import { parseQuery, searchDocuments } from './searchDocuments';

export interface FoodSearchResult {
  /** All matches, best first. */
  foods: readonly Food[];
  /** Set when the results are for a corrected spelling. */
  correctedQuery: string | null;
  /** The terms to pass to `splitByMatches`. */
  matchedTerms: readonly string[];
}

export type FoodSearch = (
  query: string,
  isIncluded: (food: Food) => boolean
) => Promise<FoodSearchResult>;

/** A normalized source code with an optional table id, such as "1123" or "usda 01123". */
const FOOD_NUMBER = /^([a-z]*) ?(\d+)$/;

/**
 * Returns a search over `foods`, which must be in the order that the index was built in. Every
 * query, even an empty one, calls `getIndex`.
 */
export function createFoodSearch(
  foods: readonly Food[],
  getIndex: () => Promise<SearchIndex>
): FoodSearch {
  return async function searchFoods(query, isIncluded) {
    const result = findFoods(foods, await getIndex(), query);
    const includedFoods = result.foods.filter((food) => isIncluded(food));
    return {
      foods: includedFoods,
      correctedQuery: includedFoods.length > 0 ? result.correctedQuery : null,
      matchedTerms: result.matchedTerms,
    };
  };
}

function findFoods(foods: readonly Food[], index: SearchIndex, query: string): FoodSearchResult {
  const words = parseQuery(query);
  if (words.length === 0) {
    return { foods: findByPunctuation(foods, query), correctedQuery: null, matchedTerms: [] };
  }
  const { documentIndexes, correctedQuery, matchedTerms } = searchDocuments(index, words);
  const nameMatches = documentIndexes.map((documentIndex) => foods[documentIndex]);
  const numberMatches = findByNumber(foods, words).sort(
    (first, second) => index.baseCosts[first.index] - index.baseCosts[second.index]
  );
  if (numberMatches.length === 0) return { foods: nameMatches, correctedQuery, matchedTerms };
  if (correctedQuery !== null) {
    return { foods: numberMatches, correctedQuery: null, matchedTerms: [] };
  }
  const allMatches = Array.from(new Set([...numberMatches, ...nameMatches]));
  return { foods: allMatches, correctedQuery: null, matchedTerms };
}

/** The index holds no punctuation, so a query such as "%" is matched against the names. */
function findByPunctuation(foods: readonly Food[], query: string): Food[] {
  const text = query.trim();
  return text === '' ? [] : foods.filter((food) => food.name.includes(text));
}

/** The query may omit the leading zeros of a source code. */
function findByNumber(foods: readonly Food[], words: readonly string[]): Food[] {
  const match = FOOD_NUMBER.exec(words.join(' '));
  if (match === null) return [];
  const [, tableId, digits] = match;
  return foods.filter(
    (food) =>
      (tableId === '' || food.tableId === tableId) &&
      food.sourceCode === digits.padStart(food.sourceCode.length, '0')
  );
}

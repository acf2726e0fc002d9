import type { Food } from '@/lib/nutrition/food';

import { normalizeText } from './normalizeText';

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

export function createFoodSearch(
  foods: readonly Food[],
  readIndexPart: (partKey: string) => Promise<string>
): FoodSearch {
  let loadedTexts: string[] | null = null;
  return async (query, isIncluded) => {
    const texts = (loadedTexts ??= (await readIndexPart('texts')).split('\n'));
    const matchedTerms = normalizeText(query.slice(0, 200)).split(' ').filter(Boolean);
    const isMatch = (food: Food): boolean =>
      matchedTerms.length > 0 && matchedTerms.every((term) => texts[food.index].includes(term));
    return { foods: foods.filter(isMatch).filter(isIncluded), correctedQuery: null, matchedTerms };
  };
}

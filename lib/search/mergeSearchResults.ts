import type { FoodSearchResult } from './searchFoods';

/**
 * Merges the results of one query in two indexes. Matches are merged only if they are for the same
 * reading of the query; otherwise the reading that is closer to what was typed wins.
 */
export function mergeSearchResults(
  first: FoodSearchResult,
  second: FoodSearchResult
): FoodSearchResult {
  if (second.matches.length === 0) {
    if (first.matches.length > 0) return first;
    return { ...first, suggestions: [...second.suggestions, ...first.suggestions] };
  }
  if (first.matches.length === 0) return second;
  if ((first.amount === null) !== (second.amount === null)) return first.amount ? second : first;
  if (first.correctedQuery !== second.correctedQuery) {
    return second.correctedQuery === null ? second : first;
  }
  const matches = [...second.matches, ...first.matches].sort((a, b) => a.cost - b.cost);
  return { ...first, matches };
}

import { useCallback } from 'react';

import { preloadRankingFields } from '@/lib/catalog/preloadRankingFields';
import type { FoodProfile } from '@/lib/nutrition/food';
import { EMPTY_CRITERIA } from '@/lib/search/searchCriteria';
import { preloadComparedFoods } from '@/lib/state/compareStore';

import { useCatalog } from './useCatalog';
import { useCatalogQuery } from './useCatalogQuery';
import { useSearchResults, type SearchResults } from './useSearchResults';

/** Every edition has several matches for this query. */
const SAMPLE_CRITERIA = { ...EMPTY_CRITERIA, query: 'milk' };

interface PreloadSample {
  results: SearchResults;
  foods: [FoodProfile, FoodProfile];
}

/** Runs one query of each common kind, and returns a search's results with two of its foods. */
export function usePreloadSample(): PreloadSample | null | undefined {
  const { repository } = useCatalog();
  const results = useSearchResults(SAMPLE_CRITERIA).data;
  const loadSample = useCallback(async (): Promise<PreloadSample | null> => {
    if (!results?.foodResult) return null;
    preloadComparedFoods();
    await preloadRankingFields(repository);
    const matches = results.foodResult.matches.slice(0, 2);
    const [first, second] = await Promise.all(matches.map(({ food }) => repository.get(food.id)));
    return first && second ? { results, foods: [first, second] } : null;
  }, [repository, results]);
  return useCatalogQuery(loadSample).data;
}

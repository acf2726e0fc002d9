import { useCallback, useEffect } from 'react';

import { readValue } from '@/lib/nutrition/column';
import { MACRO_IDS, type CompositionPart } from '@/lib/nutrition/detail/composition';
import type { Food } from '@/lib/nutrition/food';
import type { FoodSearchResult } from '@/lib/search/foodSearch';
import type { SearchCriteria } from '@/lib/search/searchCriteria';
import { verifyCatalog } from '@/lib/state/startupStore';

import { useCatalog } from './useCatalog';
import { useCatalogQuery, type QueryState } from './useCatalogQuery';
import { useDebouncedValue } from './useDebouncedValue';

const DEBOUNCE_MS = 150;

export interface SearchResults {
  /** Null for an empty query. */
  matches: FoodSearchResult | null;
  getMacros(food: Food): CompositionPart[];
}

export function useSearchResults(criteria: SearchCriteria): QueryState<SearchResults> {
  const { repository } = useCatalog();
  const { groups, tableIds } = criteria;
  const query = useDebouncedValue(criteria.query.trim(), DEBOUNCE_MS);

  useEffect(() => {
    // An empty query loads the index, so that it is ready for the first keystroke.
    repository.search('', []).catch(verifyCatalog);
  }, [repository]);

  const runQuery = useCallback(async (): Promise<SearchResults> => {
    const [matches, columns] = await Promise.all([
      query === '' ? null : repository.search(query, groups, tableIds),
      Promise.all(MACRO_IDS.map((id) => repository.loadColumn(id))),
    ]);
    const getMacros = (food: Food): CompositionPart[] =>
      MACRO_IDS.map((id, index) => ({ id, grams: readValue(columns[index].amounts, food.index) }));
    return { matches, getMacros };
  }, [repository, query, groups, tableIds]);

  return useCatalogQuery(runQuery);
}

import { useCallback, useMemo, useState } from 'react';

import { readValue } from '@/lib/nutrition/column';
import { MACRO_IDS, type CompositionPart } from '@/lib/nutrition/detail/composition';
import type { Food } from '@/lib/nutrition/food';
import { useValueAfterPaint } from '@/lib/scheduling/useValueAfterPaint';
import { createNutrientSearch, type NutrientRequest } from '@/lib/search/nutrientSearch';
import type { SearchCriteria } from '@/lib/search/searchCriteria';
import type { FoodSearchResult } from '@/lib/search/searchFoods';
import { useUserDataStore } from '@/lib/state/userDataStore';

import { useCatalog } from './useCatalog';
import { useCatalogQuery, type QueryState } from './useCatalogQuery';
import { useDebouncedValue } from './useDebouncedValue';
import { useHomeTables } from './useHomeTables';

const DEBOUNCE_MS = 150;

export interface SearchResults {
  /** The criteria that these results are for. */
  criteria: SearchCriteria;
  /** Null for an empty query. */
  foodResult: FoodSearchResult | null;
  nutrientRequest: NutrientRequest | null;
  /** Finds a food as it was when `getMacros` was loaded, since a later edit can change indexes. */
  findFood(foodId: string): Food | undefined;
  getMacros(food: Food): CompositionPart[];
}

/** Searches once a keystroke is painted, and returns the results once the debounce has elapsed. */
export function useSearchResults(criteria: SearchCriteria): QueryState<SearchResults> {
  const { repository, nutrients, findFood } = useCatalog();
  const { country } = useHomeTables();
  const { groups, tableIds, isFavouritesOnly } = criteria;
  const typedQuery = criteria.query.trim();
  const isTyping = useDebouncedValue(typedQuery, DEBOUNCE_MS) !== typedQuery;
  const query = useValueAfterPaint(typedQuery, typedQuery);
  const favourites = useUserDataStore((data) => (isFavouritesOnly ? data.favourites : undefined));
  const searchNutrients = useMemo(() => createNutrientSearch(nutrients), [nutrients]);

  const runQuery = useCallback(async (): Promise<SearchResults> => {
    const foodIds = favourites && new Set(favourites.map(({ foodId }) => foodId));
    const [foodResult, columns] = await Promise.all([
      query === '' ? null : repository.search(query, groups, { tableIds, foodIds, country }),
      Promise.all(MACRO_IDS.map((id) => repository.loadColumn(id))),
    ]);
    const nutrientRequest = foodResult && searchNutrients(query, foodResult);
    return {
      criteria: { query, groups, tableIds, isFavouritesOnly },
      // Under a ranking of iron, "Infant formula, low iron" would read as a source of it.
      foodResult:
        foodResult && nutrientRequest
          ? {
              ...foodResult,
              matches: foodResult.matches.filter(({ isNamed }) => isNamed),
              suggestions: [],
            }
          : foodResult,
      nutrientRequest,
      findFood,
      getMacros: (food) =>
        MACRO_IDS.map((id, index) => ({
          id,
          grams: readValue(columns[index].amounts, food.index),
        })),
    };
  }, [
    repository,
    findFood,
    searchNutrients,
    query,
    groups,
    tableIds,
    isFavouritesOnly,
    favourites,
    country,
  ]);

  const latest = useCatalogQuery(runQuery);
  const isCurrent = !latest.isPending && query === typedQuery;
  const [data, setData] = useState(latest.data);
  if (isCurrent && !isTyping && data !== latest.data) setData(latest.data);
  return { data, isPending: !isCurrent && !isTyping };
}

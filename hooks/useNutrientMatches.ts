import { useMemo } from 'react';

import { createNameSearch } from '@/lib/search/nameSearch';

import { useCatalog } from './useCatalog';

/** Returns the ids of the nutrients that match `query`, or null if it is blank. */
export function useNutrientMatches(query: string): ReadonlySet<string> | null {
  const { nutrients } = useCatalog();
  const searchNutrients = useMemo(() => createNameSearch(nutrients), [nutrients]);
  return useMemo(() => {
    if (query.trim() === '') return null;
    return new Set(searchNutrients(query).items.map((nutrient) => nutrient.id));
  }, [searchNutrients, query]);
}

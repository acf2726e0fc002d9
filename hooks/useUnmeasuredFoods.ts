import { useCallback } from 'react';

import type { Food } from '@/lib/nutrition/food';
import type { Ranking } from '@/lib/nutrition/ranking/ranking';

import { useCatalog } from './useCatalog';
import { useCatalogQuery } from './useCatalogQuery';

/** Gives the foods that `ranking` left out as not measured and that match `query`, if there is one. */
export function useUnmeasuredFoods(ranking: Ranking, query: string): Food[] | undefined {
  const { repository } = useCatalog();
  const runQuery = useCallback(async () => {
    const { foods } = query.trim() === '' ? ranking : await repository.search(query, []);
    const indexes = new Set(ranking.unmeasuredIndexes);
    return foods.filter((food) => indexes.has(food.index));
  }, [repository, ranking, query]);
  return useCatalogQuery(runQuery).data;
}

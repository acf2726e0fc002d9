import { useCallback } from 'react';

import type { CompareView } from '@/lib/nutrition/compare/compareView';
import { loadComparison, type Comparison } from '@/lib/nutrition/compare/comparison';

import { useCatalog } from './useCatalog';
import { useCatalogQuery, type QueryState } from './useCatalogQuery';
import { useSetting } from './useSetting';

/** The result is null unless both slots hold a known food. */
export function useComparison({ foodIds, basis }: CompareView): QueryState<Comparison | null> {
  const { repository } = useCatalog();
  const energyUnit = useSetting('energyUnit');

  const runQuery = useCallback(async () => {
    if (foodIds.A === null || foodIds.B === null) return null;
    const [A, B] = await Promise.all([repository.get(foodIds.A), repository.get(foodIds.B)]);
    return A && B && loadComparison(repository, { A, B }, basis, energyUnit);
  }, [repository, foodIds.A, foodIds.B, basis, energyUnit]);

  return useCatalogQuery(runQuery);
}

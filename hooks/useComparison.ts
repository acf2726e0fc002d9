import { useCallback, useMemo } from 'react';

import { formatCompareParams, type CompareView } from '@/lib/nutrition/compare/compareView';
import { loadComparison, type Comparison } from '@/lib/nutrition/compare/comparison';
import { applyCompareParams, useCompareStore } from '@/lib/state/compareStore';

import { useCatalog } from './useCatalog';
import { useCatalogQuery } from './useCatalogQuery';
import { useMirroredParams } from './useLinkParams';
import { useSetting } from './useSetting';

/** `comparison` is null until both slots hold a food and its values have loaded. */
export function useComparison(): { view: CompareView; comparison: Comparison | null } {
  const { repository } = useCatalog();
  const energyUnit = useSetting('energyUnit');
  const view = useCompareStore();
  const { foodIds, basis } = view;

  const params = useMemo(() => formatCompareParams(view), [view]);
  useMirroredParams(params, applyCompareParams);

  const runQuery = useCallback(async () => {
    if (foodIds.A === null || foodIds.B === null) return null;
    const [A, B] = await Promise.all([repository.get(foodIds.A), repository.get(foodIds.B)]);
    return A && B && loadComparison(repository, { A, B }, basis, energyUnit);
  }, [repository, foodIds.A, foodIds.B, basis, energyUnit]);

  return { view, comparison: useCatalogQuery(runQuery).data ?? null };
}

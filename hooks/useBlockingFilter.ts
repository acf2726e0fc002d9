import { useCallback } from 'react';

import { rankBySubject } from '@/lib/catalog/rankBySubject';
import type { ActiveFilter } from '@/lib/nutrition/ranking/activeFilters';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';

import { useActiveFilters } from './useActiveFilters';
import { useCatalog } from './useCatalog';
import { useCatalogQuery } from './useCatalogQuery';
import { useRankingOptions } from './useRankingOptions';

export interface BlockingFilter extends ActiveFilter {
  /** How many foods are ranked without this filter. */
  foodCount: number;
}

/**
 * For an empty ranking, finds the filter whose removal brings back the most foods. Gives null if
 * removing one is not enough, and undefined while loading.
 */
export function useBlockingFilter({
  view,
  subject,
}: RankingResult): BlockingFilter | null | undefined {
  const { repository } = useCatalog();
  const activeFilters = useActiveFilters(view);
  const options = useRankingOptions(view);

  const runQuery = useCallback(async () => {
    let best: BlockingFilter | null = null;
    for (const filter of activeFilters) {
      const ranking = await rankBySubject(repository, subject, view.basis, {
        ...options,
        ...filter.removal,
      });
      const foodCount = ranking.foodIndexes.length;
      if (foodCount > (best?.foodCount ?? 0)) best = { ...filter, foodCount };
    }
    return best;
  }, [repository, activeFilters, view.basis, subject, options]);

  return useCatalogQuery(runQuery).data;
}

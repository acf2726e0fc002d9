import { useCallback, useMemo } from 'react';

import { rankCachedFoods, rankFoods } from '@/lib/nutrition/ranking/rankFoods';
import { createRankingQuery, type RankingQuery } from '@/lib/nutrition/ranking/rankingQuery';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';
import type { RankingView } from '@/lib/nutrition/ranking/rankingView';

import { useCatalog } from './useCatalog';
import { useCatalogQuery } from './useCatalogQuery';
import { useRankingContext } from './useRankingContext';

export interface RankingState {
  query: RankingQuery;
  /** Belongs to an earlier query while `isPending` is true. */
  result: RankingResult | undefined;
  isPending: boolean;
}

export function useRanking(view: RankingView, focusedFoodIndex?: number): RankingState {
  const { repository } = useCatalog();
  const context = useRankingContext(view);
  const query = useMemo(
    () => createRankingQuery(view, { ...context, focusedFoodIndex }),
    [view, context, focusedFoodIndex]
  );
  const loadResult = useCallback(() => rankFoods(repository, query), [repository, query]);
  const { data: result, isPending } = useCatalogQuery(loadResult, () =>
    rankCachedFoods(repository, query)
  );
  return useMemo(() => ({ query, result, isPending }), [query, result, isPending]);
}

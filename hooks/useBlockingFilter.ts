import { useCallback } from 'react';

import { findBlockingFilter, type BlockingFilter } from '@/lib/nutrition/ranking/blockingFilters';
import type { RankingQuery } from '@/lib/nutrition/ranking/rankingQuery';

import { useCatalog } from './useCatalog';
import { useCatalogQuery, type QueryState } from './useCatalogQuery';

export function useBlockingFilter(query: RankingQuery): QueryState<BlockingFilter | null> {
  const { repository } = useCatalog();
  return useCatalogQuery(
    useCallback(() => findBlockingFilter(repository, query), [repository, query])
  );
}

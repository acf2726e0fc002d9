import { useCallback, useMemo } from 'react';

import { rankBySubject } from '@/lib/catalog/rankBySubject';
import type { ActiveFilter } from '@/lib/nutrition/ranking/activeFilters';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';
import {
  describeSubjectBasis,
  getSubject,
  type RankingSubject,
} from '@/lib/nutrition/ranking/rankingSubject';
import type { RankingView } from '@/lib/nutrition/ranking/rankingView';
import { formatViewParams } from '@/lib/nutrition/ranking/viewParams';
import { applyRankingParams, useRankingStore } from '@/lib/state/rankingStore';
import { useUserDataStore } from '@/lib/state/userDataStore';

import { useActiveFilters } from './useActiveFilters';
import { useCatalog } from './useCatalog';
import { useCatalogQuery } from './useCatalogQuery';
import { useMirroredParams } from './useLinkParams';
import { useRankingOptions } from './useRankingOptions';

export interface RankingState {
  view: RankingView;
  subject: RankingSubject;
  activeFilters: readonly ActiveFilter[];
  /** Lags behind `view` while a new ranking is computed. */
  result: RankingResult | undefined;
}

export function useRanking(): RankingState {
  const { repository, nutrients } = useCatalog();
  const view = useRankingStore((state) => state.view);
  const formulas = useUserDataStore((data) => data.formulas);
  const options = useRankingOptions(view);
  const activeFilters = useActiveFilters(view);

  const params = useMemo(() => formatViewParams(view), [view]);
  useMirroredParams(params, applyRankingParams);

  const subject = useMemo(
    () => getSubject(view.target, nutrients, formulas),
    [view.target, nutrients, formulas]
  );
  const loadResult = useCallback(
    async (): Promise<RankingResult> => ({
      ranking: await rankBySubject(repository, subject, view.basis, options),
      view,
      subject,
      basisText: describeSubjectBasis(subject, view.basis, options.energyUnit),
      isPerServing: view.basis === 'serving' && subject.kind !== 'score',
    }),
    [repository, subject, view, options]
  );

  return { view, subject, activeFilters, result: useCatalogQuery(loadResult).data };
}

import type { LinkParams } from '@/lib/nutrition/linkParams';
import { createRankingQuery } from '@/lib/nutrition/ranking/rankingQuery';
import { describeSubject } from '@/lib/nutrition/ranking/rankingSubject';
import { parseTargetParams } from '@/lib/nutrition/ranking/rankingTarget';
import { DEFAULT_VIEW } from '@/lib/nutrition/ranking/rankingView';
import { parseViewParams } from '@/lib/nutrition/ranking/viewParams';
import { getViewContext } from '@/lib/state/rankingStore';
import { useUserDataStore } from '@/lib/state/userDataStore';

import { useRankingContext } from './useRankingContext';

export interface ViewDescription {
  description: string;
  /** False if the formula or nutrient to rank by is absent. */
  hasTarget: boolean;
  /** False if any parameter cannot be applied. */
  isAvailable: boolean;
}

/** Returns a function that describes the view that stored parameters stand for. */
export function useViewDescriber(): (params: LinkParams) => ViewDescription {
  const context = useRankingContext(DEFAULT_VIEW);
  const formulas = useUserDataStore((data) => data.formulas);

  return (params) => {
    const viewContext = getViewContext();
    const { view, ignoredParams } = parseViewParams(params, viewContext);
    const { subject, activeFilters } = createRankingQuery(view, { ...context, formulas });
    const hasTarget = parseTargetParams(params, viewContext) !== undefined;
    const parts = [
      hasTarget && describeSubject(subject),
      view.order === 'asc' && 'Lowest first',
      ...activeFilters.map((filter) => filter.label),
    ];
    const description = parts.filter(Boolean).join(' · ');
    return { description, hasTarget, isAvailable: hasTarget && ignoredParams.length === 0 };
  };
}

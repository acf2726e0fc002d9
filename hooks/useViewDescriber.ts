import { joinDetails } from '@/lib/nutrition/joinDetails';
import type { LinkParams } from '@/lib/nutrition/linkParams';
import { uncapitalizeName } from '@/lib/nutrition/nutrientNames';
import { describeLifeStage } from '@/lib/nutrition/person/standards/lifeStages';
import { createRankingQuery } from '@/lib/nutrition/ranking/rankingQuery';
import { describeSubject } from '@/lib/nutrition/ranking/rankingSubject';
import { parseTargetParams } from '@/lib/nutrition/ranking/rankingTarget';
import { DEFAULT_VIEW } from '@/lib/nutrition/ranking/rankingView';
import { parseViewParams } from '@/lib/nutrition/ranking/viewParams';
import { isChartView } from '@/lib/nutrition/scatter/chartView';
import { resolveSecondAxis } from '@/lib/nutrition/scatter/secondAxis';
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
    const query = createRankingQuery(view, { ...context, formulas });
    const { subject, activeFilters } = query;
    const hasTarget = parseTargetParams(params, viewContext) !== undefined;
    const parts = [
      hasTarget && describeSubject(subject),
      isChartView(view) &&
        `Chart against ${uncapitalizeName(resolveSecondAxis(query).nutrient.name)}`,
      view.stageId !== null && describeLifeStage(view.stageId),
      view.order === 'asc' && 'Lowest first',
      ...activeFilters.map((filter) => filter.label),
    ];
    const description = joinDetails(parts);
    return { description, hasTarget, isAvailable: hasTarget && ignoredParams.length === 0 };
  };
}

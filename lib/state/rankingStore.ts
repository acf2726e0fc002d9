import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { LinkParams } from '@/lib/nutrition/linkParams';
import { OWN_TABLE } from '@/lib/nutrition/own/ownTable';
import type { ViewContext } from '@/lib/nutrition/ranking/paramCodecs';
import { loadRankingInputs } from '@/lib/nutrition/ranking/rankFoods';
import { createDefaultContext, createRankingQuery } from '@/lib/nutrition/ranking/rankingQuery';
import {
  INITIAL_VIEW,
  type RankingTarget,
  type RankingView,
} from '@/lib/nutrition/ranking/rankingView';
import { changeView, selectTarget, type ViewUpdate } from '@/lib/nutrition/ranking/viewChanges';
import { formatViewParams, parseViewParams } from '@/lib/nutrition/ranking/viewParams';
import { getChartChanges } from '@/lib/nutrition/scatter/chartView';
import { runAfterPaint } from '@/lib/scheduling/runAfterPaint';
import { getSetting } from '@/lib/user/userData';

import { selectActivePerson } from './activePerson';
import { selectCatalog, useServicesStore } from './services';
import { saveSetting, useUserDataStore } from './userDataStore';

/** The view of the Rankings tab. A ranking that is pushed above another screen has its own. */
export const useRankingStore = create<{ view: RankingView }>(() => ({ view: INITIAL_VIEW }));

export function getViewContext(): ViewContext {
  const { nutrients, tables, categories } = selectCatalog(useServicesStore.getState());
  const data = useUserDataStore.getState();
  return {
    nutrients,
    formulas: data.formulas,
    tableIds: [...tables, OWN_TABLE].map((table) => table.id),
    categories,
    defaultBasis: getSetting(data, 'defaultBasis'),
  };
}

export function getRankingParams(): Record<string, string> {
  return formatViewParams(useRankingStore.getState().view);
}

export function restoreRankingView(): void {
  const params = getSetting(useUserDataStore.getState(), 'rankingView');
  const context = getViewContext();
  const view =
    Object.keys(params).length === 0
      ? { ...INITIAL_VIEW, basis: context.defaultBasis }
      : parseViewParams(params, context).view;
  useRankingStore.setState({ view });
}

export async function preloadRankingInputs(): Promise<void> {
  const catalog = selectCatalog(useServicesStore.getState());
  const data = useUserDataStore.getState();
  const query = createRankingQuery(useRankingStore.getState().view, {
    ...createDefaultContext(catalog.nutrients, catalog.tables),
    formulas: data.formulas,
    person: selectActivePerson(data, catalog),
  });
  await loadRankingInputs(catalog.repository, query);
}

/** Applies `update` at once, and stores the view in the background. */
export function updateRankingView(update: ViewUpdate): void {
  const previousView = useRankingStore.getState().view;
  const view = changeView(previousView, update);
  useRankingStore.setState({ view });
  runAfterPaint(() => {
    const params = formatViewParams(view);
    if (!shallow(params, formatViewParams(previousView))) saveSetting('rankingView', params);
  });
}

export function selectRankingTarget(target: RankingTarget): void {
  updateRankingView((view) => selectTarget(view, target));
}

/** Replaces the whole view, and returns the parts of `params` that were not applied. */
export function applyRankingParams(params: LinkParams): string[] {
  const { view, ignoredParams } = parseViewParams(params, getViewContext());
  updateRankingView(view);
  return ignoredParams;
}

/** Returns the list that selecting a nutrient in the tab would open. The tab does not change. */
export function createNutrientView(nutrientId: string): RankingView {
  const view = selectTarget(useRankingStore.getState().view, { kind: 'nutrient', id: nutrientId });
  return { ...view, ...getChartChanges(view, false) };
}

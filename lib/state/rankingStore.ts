import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { LinkParams } from '@/lib/nutrition/linkParams';
import {
  changeView,
  DEFAULT_VIEW,
  type RankingTarget,
  type RankingView,
} from '@/lib/nutrition/ranking/rankingView';
import {
  formatViewParams,
  parseViewParams,
  type ViewContext,
} from '@/lib/nutrition/ranking/viewParams';
import { getSetting } from '@/lib/user/userData';

import { selectCatalog, useServicesStore } from './services';
import { commitChanges, createTimestamp, saveSetting, useUserDataStore } from './userDataStore';

export const useRankingStore = create<{ view: RankingView }>(() => ({ view: DEFAULT_VIEW }));

export function getViewContext(): ViewContext {
  const { nutrients, tables, tableNamesByCategory } = selectCatalog(useServicesStore.getState());
  const data = useUserDataStore.getState();
  return {
    nutrientIds: nutrients.map((nutrient) => nutrient.id),
    tableIds: tables.map((table) => table.id),
    categories: [...tableNamesByCategory.keys()],
    formulaIds: data.formulas.map((formula) => formula.id),
    defaultBasis: getSetting(data, 'defaultBasis'),
  };
}

export function getRankingParams(): Record<string, string> {
  return formatViewParams(useRankingStore.getState().view);
}

export function restoreRankingView(): void {
  const params = getSetting(useUserDataStore.getState(), 'rankingView');
  useRankingStore.setState({ view: parseViewParams(params, getViewContext()) });
}

/** Applies `changes` at once, and stores the view in the background. */
export function updateRankingView(changes: Partial<RankingView>): void {
  const previousParams = getRankingParams();
  useRankingStore.setState(({ view }) => ({ view: changeView(view, changes) }));
  const params = getRankingParams();
  if (!shallow(params, previousParams)) saveSetting('rankingView', params);
}

export function selectRankingTarget(target: RankingTarget): void {
  updateRankingView(target.kind === 'nutrient' ? { target } : { target, order: 'desc' });
}

export function applyRankingParams(params: LinkParams): void {
  updateRankingView(parseViewParams(params, getViewContext()));
}

export function saveCurrentRanking(name: string): Promise<void> {
  const params = getRankingParams();
  const savedRanking = { id: randomUUID(), name, params, createdAt: createTimestamp() };
  return commitChanges([{ type: 'putSavedRanking', savedRanking }]);
}

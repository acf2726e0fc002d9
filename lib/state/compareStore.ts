import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { Basis } from '@/lib/nutrition/basis';
import {
  formatCompareParams,
  parseCompareLink,
  parseCompareParams,
  SLOTS,
  type CompareView,
  type Slot,
} from '@/lib/nutrition/compare/compareView';
import type { LinkParams } from '@/lib/nutrition/linkParams';
import { getSetting } from '@/lib/user/userData';

import { selectCatalog, useServicesStore } from './services';
import { saveSetting, useUserDataStore } from './userDataStore';

function getDefaultBasis(): Basis {
  return getSetting(useUserDataStore.getState(), 'defaultBasis');
}

function parseView(params: LinkParams): CompareView {
  return parseCompareParams(params, getDefaultBasis());
}

export function readCompareLink(params: LinkParams): ReturnType<typeof parseCompareLink> {
  return parseCompareLink(params, getDefaultBasis());
}

/** Returns a new view of two foods on the default basis. The store is unchanged. */
export function createCompareView(foodAId: string, foodBId: string): CompareView {
  return parseView({ a: foodAId, b: foodBId });
}

export const useCompareStore = create<CompareView>(() => parseView({}));

function getCompareParams(): Record<string, string> {
  return formatCompareParams(useCompareStore.getState());
}

export function restoreCompareView(): void {
  useCompareStore.setState(parseView(getSetting(useUserDataStore.getState(), 'compareView')));
}

/** Applies `changes` at once, and stores the view in the background. */
export function updateCompareView(changes: Partial<CompareView>): void {
  const previousParams = getCompareParams();
  useCompareStore.setState(changes);
  const params = getCompareParams();
  if (!shallow(params, previousParams)) saveSetting('compareView', params);
}

/** Returns the parameters that were not applied. */
export function applyCompareParams(params: LinkParams): string[] {
  const { view, ignoredParams } = readCompareLink(params);
  updateCompareView(view);
  return ignoredParams;
}

/** Fills slot A, else fills or replaces slot B. A food that is already in a slot stays there. */
export function addToComparison(foodId: string): { slot: Slot; wasPresent: boolean } {
  const { foodIds } = useCompareStore.getState();
  const currentSlot = SLOTS.find((slot) => foodIds[slot] === foodId);
  if (currentSlot) return { slot: currentSlot, wasPresent: true };

  const { findFood } = selectCatalog(useServicesStore.getState());
  const slot = foodIds.A !== null && findFood(foodIds.A) ? 'B' : 'A';
  updateCompareView({ foodIds: { ...foodIds, [slot]: foodId } });
  return { slot, wasPresent: false };
}

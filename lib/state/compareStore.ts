import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import {
  formatCompareParams,
  parseCompareParams,
  SLOTS,
  type CompareView,
  type Slot,
} from '@/lib/nutrition/compare/compareView';
import type { LinkParams } from '@/lib/nutrition/linkParams';
import { getSetting } from '@/lib/user/userData';

import { selectCatalog, useServicesStore } from './services';
import { saveSetting, useUserDataStore } from './userDataStore';

function parseView(params: LinkParams): CompareView {
  return parseCompareParams(params, getSetting(useUserDataStore.getState(), 'defaultBasis'));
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

export function applyCompareParams(params: LinkParams): void {
  updateCompareView(parseView(params));
}

export function setSlotFood(slot: Slot, foodId: string): void {
  updateCompareView({ foodIds: { ...useCompareStore.getState().foodIds, [slot]: foodId } });
}

export function swapSlots(): void {
  const { foodIds } = useCompareStore.getState();
  updateCompareView({ foodIds: { A: foodIds.B, B: foodIds.A } });
}

/** Fills slot A, else fills or replaces slot B. A food that is already in a slot stays there. */
export function addToComparison(foodId: string): { slot: Slot; wasPresent: boolean } {
  const { foodIds } = useCompareStore.getState();
  const currentSlot = SLOTS.find((slot) => foodIds[slot] === foodId);
  if (currentSlot) return { slot: currentSlot, wasPresent: true };

  const { findFood } = selectCatalog(useServicesStore.getState());
  const slot = foodIds.A !== null && findFood(foodIds.A) ? 'B' : 'A';
  setSlotFood(slot, foodId);
  return { slot, wasPresent: false };
}

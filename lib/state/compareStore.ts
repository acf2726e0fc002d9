import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { preloadProfiles } from '@/lib/catalog/preloadProfiles';
import { formatCompareParams, parseCompareLink } from '@/lib/nutrition/compare/compareParams';
import {
  fillSlot,
  findFreeSlot,
  listFoodIds,
  SLOTS,
  type CompareView,
  type CompareViewUpdate,
} from '@/lib/nutrition/compare/compareView';
import type { Food } from '@/lib/nutrition/food';
import type { LinkParams } from '@/lib/nutrition/linkParams';
import { findNutrient } from '@/lib/nutrition/nutrientNames';
import { getSetting } from '@/lib/user/userData';

import { selectCatalog, useServicesStore } from './services';
import { showToast } from './toastStore';
import { saveSetting, useUserDataStore } from './userDataStore';

function hasFood(foodId: string): boolean {
  return selectCatalog(useServicesStore.getState()).findFood(foodId) !== undefined;
}

function hasNutrient(nutrientId: string): boolean {
  const { nutrients } = selectCatalog(useServicesStore.getState());
  return findNutrient(nutrients, nutrientId) !== undefined;
}

export function readCompareLink(params: LinkParams): ReturnType<typeof parseCompareLink> {
  const defaultBasis = getSetting(useUserDataStore.getState(), 'defaultBasis');
  return parseCompareLink(params, { defaultBasis, hasFood, hasNutrient });
}

/** Returns a new view of two foods on the default basis. The store is unchanged. */
export function createCompareView(foodAId: string, foodBId: string): CompareView {
  return readCompareLink({ a: foodAId, b: foodBId }).view;
}

export const useCompareStore = create<CompareView>(() => readCompareLink({}).view);

function getCompareParams(): Record<string, string> {
  return formatCompareParams(useCompareStore.getState());
}

export function restoreCompareView(): void {
  const params = getSetting(useUserDataStore.getState(), 'compareView');
  useCompareStore.setState(readCompareLink(params).view);
}

/** Applies `update` at once, and stores the view in the background. */
export function updateCompareView(update: Partial<CompareView> | CompareViewUpdate): void {
  const previousParams = getCompareParams();
  useCompareStore.setState(update);
  const params = getCompareParams();
  if (!shallow(params, previousParams)) saveSetting('compareView', params);
}

/** Returns the parameters that were not applied. */
export function applyCompareParams(params: LinkParams): string[] {
  const { view, ignoredParams } = readCompareLink(params);
  updateCompareView(view);
  return ignoredParams;
}

export function preloadComparedFoods(): void {
  const { repository } = selectCatalog(useServicesStore.getState());
  preloadProfiles(repository, listFoodIds(useCompareStore.getState()));
}

/** Puts `food` in the first free slot, replacing none, and reports the outcome in a toast. */
export function addToComparison(food: Food, onOpenCompare: () => void): void {
  const view = useCompareStore.getState();
  const currentSlot = SLOTS.find((_, index) => view.entries[index]?.foodId === food.id);
  const freeSlot = findFreeSlot(view, hasFood);
  const action = { label: 'Open Compare', onPress: onOpenCompare };
  if (currentSlot) {
    showToast(`${food.title} is already food ${currentSlot}.`, action);
  } else if (freeSlot) {
    updateCompareView(fillSlot(view, freeSlot, food.id));
    preloadComparedFoods();
    showToast(`${food.title} is now food ${freeSlot}.`, action);
  } else {
    showToast('Compare is full with six foods. Remove one first.', action);
  }
}

import { useCallback } from 'react';

import type { Food } from '@/lib/nutrition/food';
import { addToComparison } from '@/lib/state/compareStore';

import { useAppNavigation } from '../navigation/useAppNavigation';

/** Returns a function that puts a food in a Compare slot, and offers to open Compare. */
export function useAddToCompare(): (food: Food) => void {
  const { openTab } = useAppNavigation();
  return useCallback((food) => addToComparison(food, () => openTab('Compare')), [openTab]);
}

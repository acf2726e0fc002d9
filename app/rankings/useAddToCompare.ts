import { useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Food } from '@/lib/nutrition/food';
import { addToComparison, useCompareStore } from '@/lib/state/compareStore';

import { useAppNavigation } from '../navigation/useAppNavigation';

/**
 * Returns a function that puts a food in a Compare slot, and offers to open Compare. From a pushed
 * screen, Compare is pushed too, so that Back returns there.
 */
export function useAddToCompare(): (food: Food) => void {
  const { openTab, pushComparison } = useAppNavigation();
  const isTab = useRoute().name === 'Rankings';
  return useCallback(
    (food) =>
      addToComparison(food, () =>
        isTab ? openTab('Compare') : pushComparison(useCompareStore.getState())
      ),
    [isTab, openTab, pushComparison]
  );
}

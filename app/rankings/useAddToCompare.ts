import { useCallback } from 'react';

import type { Food } from '@/lib/nutrition/food';
import { addToComparison } from '@/lib/state/compareStore';
import { showToast } from '@/lib/state/toastStore';

import { useAppNavigation } from '../navigation/useAppNavigation';

/** Returns a function that puts a food in a Compare slot, and offers to open Compare. */
export function useAddToCompare(): (food: Food) => void {
  const { openTab } = useAppNavigation();
  return useCallback(
    (food) => {
      const { slot, wasPresent } = addToComparison(food.id);
      showToast(`${food.title} is ${wasPresent ? 'already' : 'now'} food ${slot}.`, {
        label: 'Open Compare',
        onPress: () => openTab('Compare'),
      });
    },
    [openTab]
  );
}

import { useCallback } from 'react';

import type { SwapGoal } from '@/lib/nutrition/detail/swapGoals';
import { loadSwaps, type Swap } from '@/lib/nutrition/detail/swaps';
import type { Food } from '@/lib/nutrition/food';

import { useCatalog } from './useCatalog';
import { useCatalogQuery } from './useCatalogQuery';
import { useHomeTables } from './useHomeTables';

/** Gives undefined until the swaps for this `goal` have loaded. */
export function useSwaps(food: Food, goal: SwapGoal): Swap[] | undefined {
  const { repository } = useCatalog();
  const { tableIds } = useHomeTables();
  const runQuery = useCallback(() => {
    const canOffer = ({ tableId }: Food): boolean =>
      tableId === food.tableId || tableIds.includes(tableId);
    return loadSwaps(repository, food, goal, canOffer);
  }, [repository, food, goal, tableIds]);
  const { data, isPending } = useCatalogQuery(runQuery);
  return isPending ? undefined : data;
}

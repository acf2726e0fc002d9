import { useCallback } from 'react';

import { loadSwaps, type Swap, type SwapGoal } from '@/lib/nutrition/detail/swaps';
import type { Food } from '@/lib/nutrition/food';

import { useCatalog } from './useCatalog';
import { useCatalogQuery } from './useCatalogQuery';

/** Gives undefined until the swaps for this `goal` have loaded. */
export function useSwaps(food: Food, goal: SwapGoal): Swap[] | undefined {
  const { repository } = useCatalog();
  const runQuery = useCallback(() => loadSwaps(repository, food, goal), [repository, food, goal]);
  const { data, isPending } = useCatalogQuery(runQuery);
  return isPending ? undefined : data;
}

import { useCallback } from 'react';

import { loadPersonalSwaps, type PersonalSwaps } from '@/lib/nutrition/detail/personalSwaps';
import type { SwapGoal } from '@/lib/nutrition/detail/swapGoals';
import type { Food } from '@/lib/nutrition/food';
import type { Person } from '@/lib/nutrition/person/person';

import { useCatalog } from './useCatalog';
import { useCatalogQuery } from './useCatalogQuery';
import { useHomeTables } from './useHomeTables';
import { useProfilePreload } from './useProfilePreload';

/** Gives undefined until the swaps for this `goal` have loaded. */
export function useSwaps(food: Food, goal: SwapGoal, person: Person): PersonalSwaps | undefined {
  const { repository } = useCatalog();
  const { tableIds } = useHomeTables();
  const runQuery = useCallback(() => {
    const canOffer = ({ tableId }: Food): boolean =>
      tableId === food.tableId || tableIds.includes(tableId);
    return loadPersonalSwaps(repository, food, goal, person, canOffer);
  }, [repository, food, goal, person, tableIds]);
  const { data, isPending } = useCatalogQuery(runQuery);
  useProfilePreload((maxCount) => data?.swaps.slice(0, maxCount).map((swap) => swap.food.id) ?? []);
  return isPending ? undefined : data;
}

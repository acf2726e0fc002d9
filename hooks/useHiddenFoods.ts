import { useMemo } from 'react';

import type { Food } from '@/lib/nutrition/food';
import { selectActiveProfile } from '@/lib/state/activePerson';
import { useUserDataStore } from '@/lib/state/userDataStore';
import { listHiddenFoods, type HiddenFood } from '@/lib/user/records/hiddenFoodKind';

import { useCatalog } from './useCatalog';

export interface HiddenFoodEntry {
  record: HiddenFood;
  /** Undefined if the catalog lacks the food. */
  food: Food | undefined;
}

/** Lists the foods that are hidden for the active person, the latest first. */
export function useHiddenFoods(): HiddenFoodEntry[] {
  const { findFood } = useCatalog();
  const records = useUserDataStore((data) => data.hiddenFoods);
  const profileId = useUserDataStore((data) => selectActiveProfile(data)?.id);
  return useMemo(
    () =>
      listHiddenFoods(records, profileId).map((record) => ({
        record,
        food: findFood(record.foodId),
      })),
    [records, profileId, findFood]
  );
}

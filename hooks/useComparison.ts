import { useCallback } from 'react';

import { MIN_SLOT_COUNT, SLOTS, type CompareView } from '@/lib/nutrition/compare/compareView';
import { createComparison, type Comparison } from '@/lib/nutrition/compare/comparison';
import type { FoodProfile } from '@/lib/nutrition/food';
import { scaleFoodServing } from '@/lib/nutrition/person/servingScale';

import { useCatalog } from './useCatalog';
import { useCatalogQuery, type QueryState } from './useCatalogQuery';
import { usePerson } from './usePerson';
import { useSetting } from './useSetting';

/** The result is null unless at least two slots hold an available food. */
export function useComparison({ entries, basis }: CompareView): QueryState<Comparison | null> {
  const { repository, nutrients } = useCatalog();
  const energyUnit = useSetting('energyUnit');
  const person = usePerson();

  const compareProfiles = useCallback(
    (profiles: readonly (FoodProfile | null)[]) => {
      const slots = profiles.flatMap((profile, index) =>
        profile
          ? {
              slot: SLOTS[index],
              profile: scaleFoodServing(profile, person),
              portion: entries[index]?.portion ?? null,
            }
          : []
      );
      if (slots.length < MIN_SLOT_COUNT) return null;
      return createComparison(nutrients, slots, basis, energyUnit, person);
    },
    [nutrients, entries, basis, energyUnit, person]
  );
  const runQuery = useCallback(async () => {
    const requests = entries.map((entry) => entry && repository.get(entry.foodId));
    return compareProfiles(await Promise.all(requests));
  }, [repository, entries, compareProfiles]);

  return useCatalogQuery(runQuery, () => {
    const profiles = entries.map((entry) => entry && repository.findCachedProfile(entry.foodId));
    const areCached = profiles.every((profile) => profile !== undefined);
    return areCached ? compareProfiles(profiles) : undefined;
  });
}

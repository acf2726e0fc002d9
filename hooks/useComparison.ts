import { useCallback, useMemo } from 'react';

import type { FilledSlot } from '@/lib/nutrition/compare/comparedFood';
import { MIN_SLOT_COUNT, SLOTS, type CompareView } from '@/lib/nutrition/compare/compareView';
import { createComparison, type Comparison } from '@/lib/nutrition/compare/comparison';
import type { FoodProfile } from '@/lib/nutrition/food';
import type { Person } from '@/lib/nutrition/person/person';
import { scaleFoodServing } from '@/lib/nutrition/person/servingScale';

import { useCatalog } from './useCatalog';
import { useCatalogQuery, type QueryState } from './useCatalogQuery';
import { usePerson } from './usePerson';
import { useSetting } from './useSetting';

/** `profiles` has an item for each of `entries`, which is null if the slot has no available food. */
function listFilledSlots(
  entries: CompareView['entries'],
  profiles: readonly (FoodProfile | null)[],
  person: Person
): FilledSlot[] {
  return profiles.flatMap((profile, index) =>
    profile
      ? {
          slot: SLOTS[index],
          profile: scaleFoodServing(profile, person),
          portion: entries[index]?.portion ?? null,
        }
      : []
  );
}

function useFilledSlots(entries: CompareView['entries'], person: Person): QueryState<FilledSlot[]> {
  const { repository } = useCatalog();
  const loadSlots = useCallback(async () => {
    const requests = entries.map((entry) => entry && repository.get(entry.foodId));
    return listFilledSlots(entries, await Promise.all(requests), person);
  }, [repository, entries, person]);

  return useCatalogQuery(loadSlots, () => {
    const profiles = entries.map((entry) => entry && repository.findCachedProfile(entry.foodId));
    const areCached = profiles.every((profile) => profile !== undefined);
    return areCached ? listFilledSlots(entries, profiles, person) : undefined;
  });
}

/** The result is null unless at least two slots hold an available food. */
export function useComparison({ entries, basis }: CompareView): QueryState<Comparison | null> {
  const { nutrients } = useCatalog();
  const energyUnit = useSetting('energyUnit');
  const person = usePerson();
  const { data: slots, isPending } = useFilledSlots(entries, person);
  const comparison = useMemo(
    () =>
      slots && slots.length >= MIN_SLOT_COUNT
        ? createComparison(nutrients, slots, basis, energyUnit, person)
        : null,
    [nutrients, slots, basis, energyUnit, person]
  );
  return { data: comparison, isPending };
}

import { useCallback } from 'react';

import type { FoodRepository } from '@/lib/catalog/foodRepository';
import type { FilledSlot } from '@/lib/nutrition/compare/comparedFood';
import { MIN_SLOT_COUNT, SLOTS, type CompareView } from '@/lib/nutrition/compare/compareView';
import { loadComparison, type Comparison } from '@/lib/nutrition/compare/comparison';
import type { Person } from '@/lib/nutrition/person/person';
import { scaleFoodServing } from '@/lib/nutrition/person/servingScale';

import { useCatalog } from './useCatalog';
import { useCatalogQuery, type QueryState } from './useCatalogQuery';
import { usePerson } from './usePerson';
import { useSetting } from './useSetting';

async function loadFilledSlots(
  repository: FoodRepository,
  entries: CompareView['entries'],
  person: Person
): Promise<FilledSlot[]> {
  const profiles = await Promise.all(entries.map((entry) => entry && repository.get(entry.foodId)));
  return profiles.flatMap((profile, index) =>
    profile
      ? [
          {
            slot: SLOTS[index],
            profile: scaleFoodServing(profile, person),
            portion: entries[index]?.portion ?? null,
          },
        ]
      : []
  );
}

/** The result is null unless at least two slots hold an available food. */
export function useComparison({ entries, basis }: CompareView): QueryState<Comparison | null> {
  const { repository } = useCatalog();
  const energyUnit = useSetting('energyUnit');
  const person = usePerson();

  const runQuery = useCallback(async () => {
    const slots = await loadFilledSlots(repository, entries, person);
    if (slots.length < MIN_SLOT_COUNT) return null;
    return loadComparison(repository, slots, basis, energyUnit, person);
  }, [repository, entries, basis, energyUnit, person]);

  return useCatalogQuery(runQuery);
}

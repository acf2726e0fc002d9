import { useCallback } from 'react';

import type { FoodRepository } from '@/lib/catalog/foodRepository';
import type { FilledSlot } from '@/lib/nutrition/compare/comparedFood';
import { MIN_SLOT_COUNT, SLOTS, type CompareView } from '@/lib/nutrition/compare/compareView';
import { loadComparison, type Comparison } from '@/lib/nutrition/compare/comparison';

import { useCatalog } from './useCatalog';
import { useCatalogQuery, type QueryState } from './useCatalogQuery';
import { useSetting } from './useSetting';

async function loadFilledSlots(
  repository: FoodRepository,
  entries: CompareView['entries']
): Promise<FilledSlot[]> {
  const profiles = await Promise.all(entries.map((entry) => entry && repository.get(entry.foodId)));
  return profiles.flatMap((profile, index) =>
    profile ? [{ slot: SLOTS[index], profile, portion: entries[index]?.portion ?? null }] : []
  );
}

/** The result is null unless at least two slots hold an available food. */
export function useComparison({ entries, basis }: CompareView): QueryState<Comparison | null> {
  const { repository } = useCatalog();
  const energyUnit = useSetting('energyUnit');

  const runQuery = useCallback(async () => {
    const slots = await loadFilledSlots(repository, entries);
    if (slots.length < MIN_SLOT_COUNT) return null;
    return loadComparison(repository, slots, basis, energyUnit);
  }, [repository, entries, basis, energyUnit]);

  return useCatalogQuery(runQuery);
}

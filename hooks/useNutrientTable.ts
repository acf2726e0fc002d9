import { useMemo } from 'react';

import { createNutrientTable, type NutrientTable } from '@/lib/nutrition/detail/nutrientTable';
import type { FoodProfile, Serving } from '@/lib/nutrition/food';

import { useCatalog } from './useCatalog';
import { useDailyTargets } from './useDailyTargets';
import { useSetting } from './useSetting';

export function useNutrientTable(food: FoodProfile, { label, grams }: Serving): NutrientTable {
  const { nutrients } = useCatalog();
  const targets = useDailyTargets();
  const energyUnit = useSetting('energyUnit');
  return useMemo(
    () => createNutrientTable(food, { label, grams }, { nutrients, targets, energyUnit }),
    [food, label, grams, nutrients, targets, energyUnit]
  );
}

import { useMemo } from 'react';

import { createNutrientTable, type NutrientTable } from '@/lib/nutrition/detail/nutrientTable';
import type { FoodProfile, Serving } from '@/lib/nutrition/food';
import type { Person } from '@/lib/nutrition/person/person';

import { useCatalog } from './useCatalog';
import { useSetting } from './useSetting';

export function useNutrientTable(
  food: FoodProfile,
  { label, grams }: Serving,
  person: Person
): NutrientTable {
  const { nutrients } = useCatalog();
  const energyUnit = useSetting('energyUnit');
  return useMemo(
    () => createNutrientTable(food, { label, grams }, { nutrients, person, energyUnit }),
    [food, label, grams, nutrients, person, energyUnit]
  );
}

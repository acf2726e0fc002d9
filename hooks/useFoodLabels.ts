import { useMemo } from 'react';

import type { Food } from '@/lib/nutrition/food';

import { useCatalog } from './useCatalog';
import { useHomeTables } from './useHomeTables';

interface FoodLabels {
  getSourceLabel: (food: Food) => string | null;
  showsLocalName: boolean;
}

/** A list names sources only if it mixes countries, and shows Korean names only to Korea's users. */
export function useFoodLabels(foodIndexes: readonly number[] | undefined): FoodLabels {
  const catalog = useCatalog();
  const { country } = useHomeTables();
  return useMemo(() => {
    const foods = catalog.repository.listFoods();
    // A pending list can still hold the index of a food that the user has deleted.
    const listedFoods = foodIndexes?.map((index) => foods[index]).filter(Boolean) ?? [];
    const isMixed = catalog.hasMixedCountries(listedFoods);
    return {
      getSourceLabel: (food) => catalog.getSourceLabel(food, isMixed),
      showsLocalName: country === 'KR',
    };
  }, [catalog, country, foodIndexes]);
}

import { useMemo } from 'react';

import type { Food } from '@/lib/nutrition/food';
import type { Ranking } from '@/lib/nutrition/ranking/ranking';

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
    const tableIds = catalog.repository.foods.getField('tableId');
    const listedTables = catalog.tables.filter(({ id }) =>
      foodIndexes?.some((index) => tableIds[index] === id)
    );
    const isMixed = catalog.hasMixedCountries(listedTables.map(({ id }) => ({ tableId: id })));
    return {
      getSourceLabel: (food) => catalog.getSourceLabel(food, isMixed),
      showsLocalName: country === 'KR',
    };
  }, [catalog, country, foodIndexes]);
}

export function useRankingLabels(ranking: Ranking | undefined): FoodLabels {
  return useFoodLabels(ranking?.listFoodIndexes());
}

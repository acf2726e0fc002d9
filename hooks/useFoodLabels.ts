import { useMemo } from 'react';

import type { Food } from '@/lib/nutrition/food';
import { hasDifferentValues, mapField } from '@/lib/nutrition/foodField';
import type { Ranking } from '@/lib/nutrition/ranking/ranking';

import { useCatalog } from './useCatalog';
import { useHomeTables } from './useHomeTables';

interface FoodLabels {
  getSourceLabel: (food: Food) => string | null;
  showsLocalName: boolean;
}

/** A list names sources only if it mixes countries, and shows Korean names only to Korea's users. */
export function useFoodLabels(foodIndexes: ArrayLike<number> | undefined): FoodLabels {
  const catalog = useCatalog();
  const { country } = useHomeTables();
  return useMemo(() => {
    const countries = mapField(
      catalog.repository.foods.getField('tableId'),
      (tableId) => catalog.tables.find(({ id }) => id === tableId)?.country
    );
    const isMixed = hasDifferentValues(foodIndexes ?? [], countries);
    return {
      getSourceLabel: (food) => catalog.getSourceLabel(food, isMixed),
      showsLocalName: country === 'KR',
    };
  }, [catalog, country, foodIndexes]);
}

export function useRankingLabels(ranking: Ranking | undefined): FoodLabels {
  return useFoodLabels(ranking?.rowIndexes);
}

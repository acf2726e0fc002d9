import { useCallback } from 'react';

import type { Food } from '@/lib/nutrition/food';
import { loadFoodStanding, type FoodStanding } from '@/lib/nutrition/ranking/foodStanding';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';

import { useCatalog } from './useCatalog';
import { useCatalogQuery, type QueryState } from './useCatalogQuery';

export function useFoodStanding(result: RankingResult, food: Food): QueryState<FoodStanding> {
  const { repository } = useCatalog();
  return useCatalogQuery(
    useCallback(() => loadFoodStanding(repository, result, food), [repository, result, food])
  );
}

import { useCallback } from 'react';

import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { createDerivedValue } from '@/lib/nutrition/assembleFood';
import { readValue } from '@/lib/nutrition/column';
import { reconstructSimilarFood, type SimilarFood } from '@/lib/nutrition/own/borrowEstimates';
import type { OwnFoodContent } from '@/lib/nutrition/own/ownFood';

import { useCatalog } from './useCatalog';
import { useCatalogQuery } from './useCatalogQuery';

interface SimilarFoodState {
  /** Null while it loads. */
  similarFood: SimilarFood | null;
  loadSimilarFood: () => Promise<SimilarFood | null>;
}

/** Adds vitamin A in IU, which published scores read and profiles leave out. */
async function loadFood(repository: FoodRepository, id: string): Promise<SimilarFood | null> {
  const [food, column] = await Promise.all([
    repository.get(id),
    repository.loadColumn('vitamin-a-iu'),
  ]);
  const amount = food && readValue(column.amounts, food.index);
  if (!food || amount === null) return food;
  return { ...food, values: new Map(food.values).set('vitamin-a-iu', createDerivedValue(amount)) };
}

/** Loads the food that fills the gaps. If it is gone, what `saved` borrowed from it stands in. */
export function useSimilarFood(
  foodId: string | null,
  saved: OwnFoodContent | undefined
): SimilarFoodState {
  const { repository, nutrients } = useCatalog();
  const loadSimilarFood = useCallback(async () => {
    if (foodId === null) return null;
    return (
      (await loadFood(repository, foodId)) ??
      (saved ? reconstructSimilarFood(saved, nutrients) : null)
    );
  }, [repository, nutrients, foodId, saved]);
  const { data } = useCatalogQuery(loadSimilarFood);
  return { similarFood: data?.id === foodId ? data : null, loadSimilarFood };
}

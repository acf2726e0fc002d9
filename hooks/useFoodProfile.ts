import { useCallback, useEffect, useMemo } from 'react';

import type { FoodProfile } from '@/lib/nutrition/food';
import type { Person } from '@/lib/nutrition/person/person';
import { scaleFoodServing } from '@/lib/nutrition/person/servingScale';
import { runAfterPaint } from '@/lib/scheduling/runAfterPaint';
import { recordFoodView } from '@/lib/state/userDataStore';

import { useCatalog } from './useCatalog';
import { useCatalogQuery } from './useCatalogQuery';

/**
 * Loads a food with the person's serving, and records the view. Gives undefined while loading, and
 * null for an unknown id.
 */
export function useFoodProfile(foodId: string, person: Person): FoodProfile | null | undefined {
  const { repository } = useCatalog();
  const runQuery = useCallback(() => repository.get(foodId), [repository, foodId]);
  const { data, isPending } = useCatalogQuery(runQuery, () => repository.findCachedProfile(foodId));
  const isLoaded = data?.id === foodId;
  // The food stays on screen while it reloads after a change to the user's foods.
  const food = isPending && !isLoaded ? undefined : data;
  useEffect(() => {
    if (isLoaded) runAfterPaint(() => recordFoodView(foodId));
  }, [isLoaded, foodId]);
  return useMemo(() => food && scaleFoodServing(food, person), [food, person]);
}

import { BASES } from '@/lib/nutrition/basis';
import type { FoodProfile, Serving } from '@/lib/nutrition/food';
import type { Nutrient } from '@/lib/nutrition/nutrient';

import type { DataRequest } from './dataRequest';

/** A food's screen names every nutrient, measured or not, so all are columns by default. */
export function createFoodDataRequest(
  food: FoodProfile,
  portion: Serving,
  nutrients: readonly Nutrient[]
): DataRequest {
  return {
    nameParts: [`${food.title} ${food.subtitle}`],
    rowCount: 1,
    listRows: () => [{ food: { ...food, serving: portion }, rank: null }],
    bases: BASES,
    basis: 'eaten',
    viewColumns: nutrients.map(({ id }) => ({ nutrientId: id, basis: 'eaten' })),
  };
}

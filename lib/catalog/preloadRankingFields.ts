import { BASES } from '@/lib/nutrition/basis';
import { FOOD_GROUPS } from '@/lib/nutrition/food';
import { yieldToEventLoop } from '@/lib/scheduling/yieldToEventLoop';

import type { FoodRepository } from './foodRepository';

/** Ranks once on each basis, which decodes the fields that a change of basis or group reads. */
export async function preloadRankingFields(repository: FoodRepository): Promise<void> {
  for (const basis of BASES) {
    await yieldToEventLoop();
    await repository.rank('protein', basis, [FOOD_GROUPS[0]]);
  }
}

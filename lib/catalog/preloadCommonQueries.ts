import { BASES } from '@/lib/nutrition/basis';
import { MACRO_IDS } from '@/lib/nutrition/detail/composition';
import { FOOD_GROUPS } from '@/lib/nutrition/food';
import { loadColumns } from '@/lib/nutrition/loadedColumns';
import { yieldToEventLoop } from '@/lib/scheduling/yieldToEventLoop';

import type { FoodRepository } from './foodRepository';

/** Loads and decodes, in short tasks, what the first change of a ranking and the first search read. */
export async function preloadCommonQueries(repository: FoodRepository): Promise<void> {
  await loadColumns(repository, MACRO_IDS);
  for (const basis of BASES) {
    await yieldToEventLoop();
    await repository.rank('protein', basis, [FOOD_GROUPS[0]]);
  }
  // An empty query loads the index.
  await repository.search('', []);
}

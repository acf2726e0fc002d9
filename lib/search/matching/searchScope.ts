import type { Food } from '@/lib/nutrition/food';
import type { FoodList } from '@/lib/nutrition/foodList';

import type { SearchIndex } from '../indexing/searchIndex';

export interface SearchScope {
  index: SearchIndex;
  /** The foods that `index` was built from, by `Food.index`. */
  foods: FoodList;
  isIncluded: (food: Food) => boolean;
  /** A form from another table is selected only if none of these fits the query. */
  preferredTableIds: readonly string[];
}

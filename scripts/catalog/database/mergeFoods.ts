import { assembleFood, compareFoodNames } from '@/lib/nutrition/assembleFood';
import type { Food } from '@/lib/nutrition/food';

import type { SourceFood, SourceTable } from '../source';

/** A source's food with the fields that the build assigns, and with derived values. */
export type CatalogFood = Food & SourceFood;

/** Returns the foods of all `tables`, sorted by name. */
export function mergeFoods(tables: readonly SourceTable[]): CatalogFood[] {
  const foods = tables.flatMap((table) =>
    table.foods.map((food) => ({
      ...food,
      id: `${table.details.id}-${food.sourceCode}`,
      tableId: table.details.id,
    }))
  );
  foods.sort(compareFoodNames);

  const variantGroups = new Map<string, number>();
  return foods.map((food, index) => {
    const variantGroup = variantGroups.get(food.genericId) ?? variantGroups.size;
    variantGroups.set(food.genericId, variantGroup);
    return assembleFood(food, { index, variantGroup });
  });
}

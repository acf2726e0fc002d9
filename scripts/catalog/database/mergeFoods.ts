import { deriveAmounts } from '@/lib/nutrition/derivedNutrients';
import type { Food } from '@/lib/nutrition/food';
import type { NutrientValue } from '@/lib/nutrition/nutrient';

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
  foods.sort(
    (a, b) =>
      compareCodeUnits(a.name.toLowerCase(), b.name.toLowerCase()) || compareCodeUnits(a.id, b.id)
  );

  const variantGroups = new Map<string, number>();
  return foods.map((food, index) => {
    const variantGroup = variantGroups.get(food.genericId) ?? variantGroups.size;
    variantGroups.set(food.genericId, variantGroup);
    return {
      ...food,
      index,
      variantGroup,
      moistureG: food.values.get('water')?.amount ?? null,
      energyKcal: food.values.get('energy')?.amount ?? null,
      values: addDerivedValues(food),
    };
  });
}

/** Unlike `localeCompare`, this gives the same order for every locale and ICU version. */
function compareCodeUnits(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

function addDerivedValues(food: SourceFood): Map<string, NutrientValue> {
  const values = new Map(food.values);
  for (const [nutrientId, amount] of deriveAmounts(food)) {
    values.set(nutrientId, { amount, origin: 'derived', sampleCount: null });
  }
  return values;
}

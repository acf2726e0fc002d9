import type { SQLiteDatabase } from 'expo-sqlite';

import type { FoodIndexes } from '@/lib/nutrition/foodIndexes';
import type { Nutrient, NutrientValue } from '@/lib/nutrition/nutrient';

import { decodeOrigin, NO_VALUE_ORIGIN } from './schema';

export interface ValueRow {
  food_index: number;
  origins: string;
  amounts: string;
  sample_counts: string | null;
}

/** Expands a JSON array of a food's measured values to one for each nutrient, with NaN between. */
function expandValues(text: string, origins: string): Float64Array {
  const measuredValues = JSON.parse(text) as number[];
  const count = origins.length;
  const values = new Float64Array(count).fill(NaN);
  for (let columnIndex = 0, valueIndex = 0; columnIndex < count; columnIndex++) {
    if (origins[columnIndex] !== NO_VALUE_ORIGIN)
      values[columnIndex] = measuredValues[valueIndex++];
  }
  return values;
}

/** `nutrients` are all the listed ones, in display order. */
export function parseFoodValues(
  row: ValueRow,
  nutrients: readonly Nutrient[]
): Map<string, NutrientValue> {
  const { origins } = row;
  const amounts = expandValues(row.amounts, origins);
  const sampleCounts = row.sample_counts === null ? [] : expandValues(row.sample_counts, origins);
  const values = new Map<string, NutrientValue>();
  nutrients.forEach(({ id }, columnIndex) => {
    if (origins[columnIndex] === NO_VALUE_ORIGIN) return;
    values.set(id, {
      amount: amounts[columnIndex],
      origin: decodeOrigin(origins[columnIndex]),
      sampleCount: sampleCounts[columnIndex] || null,
    });
  });
  return values;
}

export async function readFoodAmounts(
  database: SQLiteDatabase,
  foodIndexes: FoodIndexes,
  nutrients: readonly Nutrient[]
): Promise<Record<string, Float64Array>> {
  const rows = await database.getAllAsync<Omit<ValueRow, 'sample_counts'>>(
    `SELECT food_index, origins, amounts FROM food_value
     WHERE food_index IN (SELECT value FROM json_each(?))`,
    `[${foodIndexes.join()}]`
  );
  const columns = nutrients.map(() => new Float64Array(foodIndexes.length).fill(NaN));
  for (const row of rows) {
    const position = foodIndexes.indexOf(row.food_index);
    const amounts = expandValues(row.amounts, row.origins);
    for (let columnIndex = 0; columnIndex < columns.length; columnIndex++) {
      columns[columnIndex][position] = amounts[columnIndex];
    }
  }
  return Object.fromEntries(nutrients.map(({ id }, columnIndex) => [id, columns[columnIndex]]));
}

import type { SQLiteDatabase } from 'expo-sqlite';

import type { NutrientColumn } from '@/lib/nutrition/column';
import type { NutrientValue } from '@/lib/nutrition/nutrient';

import { BLOCK_SIZE, decodeOrigin, encodeOrigin, formatValuePath, NO_VALUE_ORIGIN } from './schema';

const NO_VALUE_CODE = NO_VALUE_ORIGIN.charCodeAt(0);
const TRACE_CODE = encodeOrigin('trace').charCodeAt(0);

type ColumnBlock = [blockIndex: number, origins: string, amounts: number[]];

// Concatenation gives one JSON text without SQLite parsing or escaping the amounts.
const COLUMN_QUERY = `
  SELECT group_concat('[' || block_index || ',"' || origins || '",' || amounts || ']') AS blocks
  FROM value_block WHERE nutrient_id = ? AND max_serving_amount >= ?`;

const OFFSET_SQL = `food_index % ${BLOCK_SIZE}`;

const FOOD_VALUES_QUERY = `
  SELECT nutrient_id,
    json_extract(amounts, ${formatValuePath(OFFSET_SQL)}) AS amount,
    substr(origins, ${OFFSET_SQL} + 1, 1) AS origin,
    json_extract(sample_counts, ${formatValuePath(OFFSET_SQL)}) AS sample_count
  FROM food CROSS JOIN value_block
  WHERE food.id = ? AND block_index = food_index / ${BLOCK_SIZE}
    AND nutrient_id IN (SELECT id FROM nutrient) AND origin <> '${NO_VALUE_ORIGIN}'`;

/** Skips each block in which no food's serving has `minServingAmount`. */
export async function readColumn(
  database: SQLiteDatabase,
  nutrientId: string,
  foodCount: number,
  minServingAmount = 0
): Promise<NutrientColumn> {
  const [{ blocks }] = await database.getAllAsync<{ blocks: string | null }>(
    COLUMN_QUERY,
    nutrientId,
    minServingAmount
  );

  const amounts = new Float64Array(foodCount).fill(NaN);
  const traceIndexes = new Set<number>();
  for (const [blockIndex, origins, blockAmounts] of JSON.parse(
    `[${blocks ?? ''}]`
  ) as ColumnBlock[]) {
    const startIndex = blockIndex * BLOCK_SIZE;
    let valueIndex = 0;
    for (let offset = 0; offset < origins.length; offset++) {
      const originCode = origins.charCodeAt(offset);
      if (originCode === NO_VALUE_CODE) continue;
      amounts[startIndex + offset] = blockAmounts[valueIndex++];
      if (originCode === TRACE_CODE) traceIndexes.add(startIndex + offset);
    }
  }
  return { amounts, traceIndexes };
}

export async function readFoodValues(
  database: SQLiteDatabase,
  foodId: string
): Promise<Map<string, NutrientValue>> {
  const rows = await database.getAllAsync<{
    nutrient_id: string;
    amount: number;
    origin: string;
    sample_count: number | null;
  }>(FOOD_VALUES_QUERY, foodId);
  return new Map(
    rows.map((row) => [
      row.nutrient_id,
      {
        amount: row.amount,
        origin: decodeOrigin(row.origin),
        sampleCount: row.sample_count || null,
      },
    ])
  );
}

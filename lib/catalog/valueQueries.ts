import type { SQLiteDatabase } from 'expo-sqlite';

import type { NutrientColumn } from '@/lib/nutrition/column';
import type { NutrientValue } from '@/lib/nutrition/nutrient';

import { BLOCK_SIZE, decodeOrigin, encodeOrigin, formatValuePath, NO_VALUE_ORIGIN } from './schema';

const NO_VALUE_CODE = NO_VALUE_ORIGIN.charCodeAt(0);
const TRACE_CODE = encodeOrigin('trace').charCodeAt(0);

type ColumnBlock = [blockIndex: number, origins: string, amounts: number[]];

// Concatenation gives one JSON text without SQLite parsing or escaping the amounts.
const COLUMNS_QUERY = `
  SELECT (
    SELECT '[' || group_concat('[' || block_index || ',"' || origins || '",' || amounts || ']') || ']'
    FROM value_block
    WHERE nutrient_id = json_extract(request.value, '$.nutrientId')
      AND max_serving_amount >= json_extract(request.value, '$.minServingAmount')
  ) AS blocks
  FROM json_each(?) AS request`;

const OFFSET_SQL = `food_index % ${BLOCK_SIZE}`;

const FOOD_VALUES_QUERY = `
  SELECT nutrient_id,
    json_extract(amounts, ${formatValuePath(OFFSET_SQL)}) AS amount,
    substr(origins, ${OFFSET_SQL} + 1, 1) AS origin,
    json_extract(sample_counts, ${formatValuePath(OFFSET_SQL)}) AS sample_count
  FROM food CROSS JOIN value_block
  WHERE food.id = ? AND block_index = food_index / ${BLOCK_SIZE}
    AND nutrient_id IN (SELECT id FROM nutrient) AND origin <> '${NO_VALUE_ORIGIN}'`;

export interface ColumnRequest {
  nutrientId: string;
  /** Each block in which no food's serving has this amount is skipped. */
  minServingAmount: number;
}

function parseColumn(blocksText: string, foodCount: number): NutrientColumn {
  const amounts = new Float64Array(foodCount).fill(NaN);
  const traceIndexes = new Set<number>();
  for (const [blockIndex, origins, blockAmounts] of JSON.parse(blocksText) as ColumnBlock[]) {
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

/** Reads one column for each of `requests`, in one query. */
export async function readColumns(
  database: SQLiteDatabase,
  requests: readonly ColumnRequest[],
  foodCount: number
): Promise<NutrientColumn[]> {
  const rows = await database.getAllAsync<{ blocks: string | null }>(
    COLUMNS_QUERY,
    JSON.stringify(requests)
  );
  return rows.map(({ blocks }) => parseColumn(blocks ?? '[]', foodCount));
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

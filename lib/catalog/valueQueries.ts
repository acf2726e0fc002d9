import type { SQLiteDatabase } from 'expo-sqlite';

import type { NutrientColumn } from '@/lib/nutrition/column';
import { VALUE_ORIGINS, type NutrientValue } from '@/lib/nutrition/nutrient';

import { BLOCK_SIZE } from './schema';

const TRACE_ORIGIN = String(VALUE_ORIGINS.indexOf('trace'));

const COLUMN_QUERY = `
  SELECT block_index, amounts, iif(instr(origins, '${TRACE_ORIGIN}'), origins, '') AS trace_origins
  FROM value_block WHERE nutrient_id = ?`;

const FOOD_VALUES_QUERY = `
  SELECT nutrient_id,
    json_extract(amounts, $path) AS amount,
    substr(origins, $offset + 1, 1) AS origin,
    json_extract(sample_counts, $path) AS sample_count
  FROM value_block
  WHERE block_index = $block AND nutrient_id IN (SELECT id FROM nutrient) AND amount IS NOT NULL`;

export async function readColumn(
  database: SQLiteDatabase,
  nutrientId: string,
  foodCount: number
): Promise<NutrientColumn> {
  const blocks = await database.getAllAsync<{
    block_index: number;
    amounts: string;
    trace_origins: string;
  }>(COLUMN_QUERY, nutrientId);

  const amounts = new Float64Array(foodCount).fill(NaN);
  const traceIndexes = new Set<number>();
  for (const block of blocks) {
    const startIndex = block.block_index * BLOCK_SIZE;
    const blockAmounts = JSON.parse(block.amounts) as (number | null)[];
    for (let offset = 0; offset < blockAmounts.length; offset++) {
      amounts[startIndex + offset] = blockAmounts[offset] ?? NaN;
    }
    for (let offset = 0; offset < block.trace_origins.length; offset++) {
      if (block.trace_origins[offset] === TRACE_ORIGIN) traceIndexes.add(startIndex + offset);
    }
  }
  return { amounts, traceIndexes };
}

export async function readFoodValues(
  database: SQLiteDatabase,
  foodIndex: number
): Promise<Map<string, NutrientValue>> {
  const offset = foodIndex % BLOCK_SIZE;
  const rows = await database.getAllAsync<{
    nutrient_id: string;
    amount: number;
    origin: string;
    sample_count: number;
  }>(FOOD_VALUES_QUERY, {
    $block: Math.floor(foodIndex / BLOCK_SIZE),
    $offset: offset,
    $path: `$[${offset}]`,
  });
  return new Map(
    rows.map((row) => [
      row.nutrient_id,
      {
        amount: row.amount,
        origin: VALUE_ORIGINS[Number(row.origin)],
        sampleCount: row.sample_count > 0 ? row.sample_count : null,
      },
    ])
  );
}

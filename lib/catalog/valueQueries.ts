import type { SQLiteDatabase } from 'expo-sqlite';

import type { NutrientColumn } from '@/lib/nutrition/column';
import { VALUE_ORIGINS, type NutrientValue } from '@/lib/nutrition/nutrient';

import { BLOCK_SIZE } from './schema';

const TRACE_ORIGIN = String(VALUE_ORIGINS.indexOf('trace'));

/** `origins` is empty for a block without a trace value. */
type ColumnBlock = [blockIndex: number, amountsJson: string, origins: string];

const COLUMN_QUERY = `
  SELECT json_group_array(json_array(
    block_index, amounts, iif(instr(origins, '${TRACE_ORIGIN}'), origins, '')
  )) AS json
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
  const [{ json }] = await database.getAllAsync<{ json: string }>(COLUMN_QUERY, nutrientId);

  const amounts = new Float64Array(foodCount).fill(NaN);
  const traceIndexes = new Set<number>();
  for (const [blockIndex, amountsJson, origins] of JSON.parse(json) as ColumnBlock[]) {
    const startIndex = blockIndex * BLOCK_SIZE;
    const blockAmounts = JSON.parse(amountsJson) as (number | null)[];
    for (let offset = 0; offset < blockAmounts.length; offset++) {
      amounts[startIndex + offset] = blockAmounts[offset] ?? NaN;
    }
    for (let offset = 0; offset < origins.length; offset++) {
      if (origins[offset] === TRACE_ORIGIN) traceIndexes.add(startIndex + offset);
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

import type { SQLiteDatabase } from 'expo-sqlite';

import type { FoodAmount, NutrientColumn } from '@/lib/nutrition/column';

import { FIRST_VALUE_CODE } from './schema';

interface ColumnRow {
  nutrient_id: string;
  amounts: string;
  codes: string;
  trace_indexes: string;
}

/** Returns one row of `table`, or undefined, for each of `nutrientIds`. */
async function readNutrientRows<Row extends { nutrient_id: string }>(
  database: SQLiteDatabase,
  table: 'value_column' | 'top_amounts',
  nutrientIds: readonly string[]
): Promise<(Row | undefined)[]> {
  const rows = await database.getAllAsync<Row>(
    `SELECT * FROM ${table} WHERE nutrient_id IN (SELECT value FROM json_each(?))`,
    JSON.stringify(nutrientIds)
  );
  return nutrientIds.map((id) => rows.find((row) => row.nutrient_id === id));
}

function parseColumn(row: ColumnRow): NutrientColumn {
  const distinctAmounts = JSON.parse(row.amounts) as number[];
  const amountsByCharCode = new Float64Array(FIRST_VALUE_CODE + distinctAmounts.length);
  amountsByCharCode.set(distinctAmounts, FIRST_VALUE_CODE);
  amountsByCharCode[FIRST_VALUE_CODE] = NaN;

  const { codes } = row;
  const count = codes.length;
  const amounts = new Float64Array(count);
  for (let index = 0; index < count; index++) {
    amounts[index] = amountsByCharCode[codes.charCodeAt(index)];
  }
  return { amounts, traceIndexes: new Set(JSON.parse(row.trace_indexes) as number[]) };
}

/** Reads one column for each of `nutrientIds`, in one query. */
export async function readColumns(
  database: SQLiteDatabase,
  nutrientIds: readonly string[],
  foodCount: number
): Promise<NutrientColumn[]> {
  const rows = await readNutrientRows<ColumnRow>(database, 'value_column', nutrientIds);
  return rows.map((row) =>
    row
      ? parseColumn(row)
      : { amounts: new Float64Array(foodCount).fill(NaN), traceIndexes: new Set() }
  );
}

/** Reads, for each of `nutrientIds`, the foods with the most in a serving. */
export async function readTopAmounts(
  database: SQLiteDatabase,
  nutrientIds: readonly string[]
): Promise<FoodAmount[][]> {
  const rows = await readNutrientRows<{ nutrient_id: string; food_amounts: string }>(
    database,
    'top_amounts',
    nutrientIds
  );
  return rows.map((row) => (row ? (JSON.parse(row.food_amounts) as FoodAmount[]) : []));
}

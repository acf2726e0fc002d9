import type { SQLiteDatabase } from 'expo-sqlite';

import type { Food, FoodGroup, FoodProfile } from '@/lib/nutrition/food';

import { readFoodValues } from './valueQueries';

type FoodRow = [
  tableId: string,
  sourceCode: string,
  name: string,
  title: string,
  subtitle: string,
  localName: string | null,
  group: FoodGroup,
  category: string,
  family: string,
  variantGroup: number,
  moistureG: number | null,
  energyKcal: number | null,
  servingLabel: string | null,
  servingG: number,
  isEveryday: number,
  isPlant: number,
  isFortified: number,
  isProduce: number,
];

// One JSON text crosses from SQLite to JavaScript several times faster than thousands of rows.
const FOODS_QUERY = `
  SELECT json_group_array(json_array(
    table_id, source_code, name, title, subtitle, local_name, food_group, category, family,
    variant_group, moisture_g, energy_kcal, serving_label, serving_g,
    is_everyday, is_plant, is_fortified, is_produce
  )) AS json
  FROM (SELECT * FROM food ORDER BY food_index)`;

function createFood(row: FoodRow, index: number): Food {
  return {
    id: `${row[0]}-${row[1]}`,
    index,
    tableId: row[0],
    sourceCode: row[1],
    name: row[2],
    title: row[3],
    subtitle: row[4],
    localName: row[5],
    group: row[6],
    category: row[7],
    family: row[8],
    variantGroup: row[9],
    moistureG: row[10],
    energyKcal: row[11],
    serving: { label: row[12], grams: row[13] },
    isEveryday: row[14] === 1,
    isPlant: row[15] === 1,
    isFortified: row[16] === 1,
    isProduce: row[17] === 1,
  };
}

export async function readFoods(database: SQLiteDatabase): Promise<Food[]> {
  const [{ json }] = await database.getAllAsync<{ json: string }>(FOODS_QUERY);
  return (JSON.parse(json) as FoodRow[]).map(createFood);
}

export async function readFoodProfile(
  database: SQLiteDatabase,
  foods: readonly Food[],
  id: string
): Promise<FoodProfile | null> {
  const row = await database.getFirstAsync<{
    food_index: number;
    alias_list: string;
    measures: string;
  }>('SELECT food_index, alias_list, measures FROM food WHERE id = ?', id);
  if (!row) return null;
  return {
    ...foods[row.food_index],
    aliasList: JSON.parse(row.alias_list) as FoodProfile['aliasList'],
    measures: JSON.parse(row.measures) as FoodProfile['measures'],
    values: await readFoodValues(database, row.food_index),
  };
}

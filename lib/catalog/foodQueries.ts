import type { SQLiteDatabase } from 'expo-sqlite';

import type { Family } from '@/lib/nutrition/families';
import type { Food, FoodGroup, FoodProfile } from '@/lib/nutrition/food';
import { FORM_TAGS, HAZARDS, INGREDIENTS, type Commonness } from '@/lib/nutrition/foodLabels';
import { createLabelMaskDecoder } from '@/lib/nutrition/labelMasks';
import type { WithheldValue } from '@/lib/nutrition/nutrient';

import { readFoodValues } from './valueQueries';

type GenericFoodRow = [id: string, title: string, localTitle: string | null, family: Family];

type FoodRow = [
  tableId: string,
  sourceCode: string,
  name: string,
  subtitle: string,
  localName: string | null,
  group: FoodGroup,
  category: string,
  variantGroup: number,
  formOrder: number,
  commonness: Commonness,
  formTags: number,
  contains: number,
  mayContain: number,
  hazards: number,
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
  SELECT (
    SELECT json_group_array(json_array(id, title, local_title, family))
    FROM (SELECT * FROM generic_food ORDER BY variant_group)
  ) AS generic_foods, (
    SELECT json_group_array(json_array(
      table_id, source_code, name, subtitle, local_name, food_group, category, variant_group,
      form_order, commonness, form_tags, contains, may_contain, hazards, moisture_g, energy_kcal,
      serving_label, serving_g, is_everyday, is_plant, is_fortified, is_produce
    ))
    FROM (SELECT * FROM food ORDER BY food_index)
  ) AS foods`;

const decodeFormTags = createLabelMaskDecoder(FORM_TAGS);
const decodeIngredients = createLabelMaskDecoder(INGREDIENTS);
const decodeHazards = createLabelMaskDecoder(HAZARDS);

function createFood(row: FoodRow, generic: GenericFoodRow, index: number): Food {
  return {
    id: `${row[0]}-${row[1]}`,
    index,
    genericId: generic[0],
    title: generic[1],
    localTitle: generic[2],
    family: generic[3],
    tableId: row[0],
    sourceCode: row[1],
    name: row[2],
    subtitle: row[3],
    localName: row[4],
    group: row[5],
    category: row[6],
    variantGroup: row[7],
    formOrder: row[8],
    commonness: row[9],
    formTags: decodeFormTags(row[10]),
    contains: decodeIngredients(row[11]),
    mayContain: decodeIngredients(row[12]),
    hazards: decodeHazards(row[13]),
    moistureG: row[14],
    energyKcal: row[15],
    serving: { label: row[16], grams: row[17] },
    isEveryday: row[18] === 1,
    isPlant: row[19] === 1,
    isFortified: row[20] === 1,
    isProduce: row[21] === 1,
  };
}

export async function readFoods(database: SQLiteDatabase): Promise<Food[]> {
  const [json] = await database.getAllAsync<{ generic_foods: string; foods: string }>(FOODS_QUERY);
  const genericRows = JSON.parse(json.generic_foods) as GenericFoodRow[];
  const foodRows = JSON.parse(json.foods) as FoodRow[];
  return foodRows.map((row, index) => createFood(row, genericRows[row[7]], index));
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
    withheld_values: string;
  }>('SELECT food_index, alias_list, measures, withheld_values FROM food WHERE id = ?', id);
  if (!row) return null;
  return {
    ...foods[row.food_index],
    aliasList: JSON.parse(row.alias_list) as FoodProfile['aliasList'],
    measures: JSON.parse(row.measures) as FoodProfile['measures'],
    values: await readFoodValues(database, row.food_index),
    withheldValues: new Map(JSON.parse(row.withheld_values) as [string, WithheldValue][]),
  };
}

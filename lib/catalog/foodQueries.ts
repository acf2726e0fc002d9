import type { SQLiteDatabase } from 'expo-sqlite';

import type { Food, FoodProfile } from '@/lib/nutrition/food';
import { createLazyFoodList, type FoodList } from '@/lib/nutrition/foodList';
import type { WithheldValue } from '@/lib/nutrition/nutrient';

import { FIRST_VALUE_CODE, type STORED_FOOD_FIELDS } from './schema';
import { readFoodValues } from './valueQueries';

interface FieldRow {
  name: string;
  field_values: string;
  codes: string | null;
}

interface ProfileRow {
  food_index: number;
  alias_list: string;
  measures: string;
  withheld_values: string;
}

type FieldReaders = {
  [Key in 'index' | (typeof STORED_FOOD_FIELDS)[number]]: (index: number) => Food[Key];
};

function createFood(readers: FieldReaders, index: number): Food {
  return {
    index,
    id: readers.id(index),
    tableId: readers.tableId(index),
    sourceCode: readers.sourceCode(index),
    name: readers.name(index),
    genericId: readers.genericId(index),
    title: readers.title(index),
    localTitle: readers.localTitle(index),
    subtitle: readers.subtitle(index),
    localName: readers.localName(index),
    group: readers.group(index),
    category: readers.category(index),
    family: readers.family(index),
    commonness: readers.commonness(index),
    variantGroup: readers.variantGroup(index),
    formOrder: readers.formOrder(index),
    formTags: readers.formTags(index),
    contains: readers.contains(index),
    mayContain: readers.mayContain(index),
    hazards: readers.hazards(index),
    moistureG: readers.moistureG(index),
    energyKcal: readers.energyKcal(index),
    serving: readers.serving(index),
    isEveryday: readers.isEveryday(index),
    isPlant: readers.isPlant(index),
    isFortified: readers.isFortified(index),
    isProduce: readers.isProduce(index),
  };
}

function parseField({ name, field_values, codes }: FieldRow): {
  name: string;
  foodCount: number;
  readValue: (index: number) => unknown;
} {
  const values = JSON.parse(field_values) as unknown[];
  return {
    name,
    foodCount: (codes ?? values).length,
    readValue: (index) =>
      values[codes === null ? index : codes.charCodeAt(index) - FIRST_VALUE_CODE],
  };
}

export async function readFoods(database: SQLiteDatabase): Promise<FoodList> {
  const rows = await database.getAllAsync<FieldRow>('SELECT * FROM food_field');
  const fields = rows.map(parseField);
  const readers = Object.fromEntries([
    ['index', (index: number) => index],
    ...fields.map((field) => [field.name, field.readValue]),
  ]) as FieldReaders;
  const indexes: number[] = [];
  for (let index = 0; index < fields[0].foodCount; index++) indexes[index] = index;
  return createLazyFoodList(
    indexes.length,
    (index) => createFood(readers, index),
    (key) => (key === 'index' ? indexes : indexes.map<Food[keyof Food]>(readers[key])),
    (key, index) => readers[key](index)
  );
}

export async function readFoodProfile(
  database: SQLiteDatabase,
  foods: FoodList,
  id: string
): Promise<FoodProfile | null> {
  const [row, values] = await Promise.all([
    database.getFirstAsync<ProfileRow>(
      'SELECT food_index, alias_list, measures, withheld_values FROM food WHERE id = ?',
      id
    ),
    readFoodValues(database, id),
  ]);
  if (!row) return null;
  return {
    ...foods.get(row.food_index),
    aliasList: JSON.parse(row.alias_list) as FoodProfile['aliasList'],
    measures: JSON.parse(row.measures) as FoodProfile['measures'],
    values,
    withheldValues: new Map(JSON.parse(row.withheld_values) as [string, WithheldValue][]),
  };
}

import type { SQLiteDatabase } from 'expo-sqlite';

import type { ColumnSource } from '@/lib/nutrition/column';
import type { Food, FoodProfile } from '@/lib/nutrition/food';
import { mapField, type FoodField } from '@/lib/nutrition/foodField';
import { createLazyFoodList, type FieldKey, type FoodList } from '@/lib/nutrition/foodList';
import type { WithheldValue } from '@/lib/nutrition/nutrient';

import { openStoredField, type FieldRow } from './storedField';
import { parseFoodValues, type ValueRow } from './valueQueries';

interface ProfileRow extends ValueRow {
  alias_list: string;
  measures: string;
  withheld_values: string;
}

type FoodFields = { [Key in FieldKey]: FoodField<Food[Key]> };

const PROFILES_QUERY = `
  SELECT food_value.*, alias_list, measures, withheld_values
  FROM food JOIN food_value USING (food_index)
  WHERE id IN (SELECT value FROM json_each(?))`;

function createFood(fields: FoodFields, index: number): Food {
  return {
    index,
    id: fields.id.readValue(index),
    tableId: fields.tableId.readValue(index),
    sourceCode: fields.sourceCode.readValue(index),
    name: fields.name.readValue(index),
    genericId: fields.genericId.readValue(index),
    title: fields.title.readValue(index),
    localTitle: fields.localTitle.readValue(index),
    subtitle: fields.subtitle.readValue(index),
    localName: fields.localName.readValue(index),
    group: fields.group.readValue(index),
    category: fields.category.readValue(index),
    family: fields.family.readValue(index),
    commonness: fields.commonness.readValue(index),
    variantGroup: fields.variantGroup.readValue(index),
    formOrder: fields.formOrder.readValue(index),
    formTags: fields.formTags.readValue(index),
    contains: fields.contains.readValue(index),
    mayContain: fields.mayContain.readValue(index),
    hazards: fields.hazards.readValue(index),
    moistureG: fields.moistureG.readValue(index),
    energyKcal: fields.energyKcal.readValue(index),
    serving: fields.serving.readValue(index),
    isEveryday: fields.isEveryday.readValue(index),
    isPlant: fields.isPlant.readValue(index),
    isFortified: fields.isFortified.readValue(index),
    isProduce: fields.isProduce.readValue(index),
  };
}

export async function readFoods(database: SQLiteDatabase): Promise<FoodList> {
  const rows = await database.getAllAsync<FieldRow>('SELECT * FROM food_field');
  const fields = Object.fromEntries(
    rows.map((row) => [row.name, openStoredField(row)])
  ) as FoodFields;
  fields.sourceCode = mapField(fields.id, (id) => id.slice(id.indexOf('-') + 1));
  return createLazyFoodList(
    rows[0].food_count,
    (index) => createFood(fields, index),
    (key) => fields[key]
  );
}

function parseProfile(row: ProfileRow, { foods, nutrients }: ColumnSource): FoodProfile {
  return {
    ...foods.get(row.food_index),
    aliasList: JSON.parse(row.alias_list) as FoodProfile['aliasList'],
    measures: JSON.parse(row.measures) as FoodProfile['measures'],
    values: parseFoodValues(row, nutrients()),
    withheldValues: new Map(JSON.parse(row.withheld_values) as [string, WithheldValue][]),
  };
}

/** Reads one profile for each of `ids`, or null for an unknown one, in one query. */
export async function readFoodProfiles(
  database: SQLiteDatabase,
  source: ColumnSource,
  ids: readonly string[]
): Promise<(FoodProfile | null)[]> {
  const rows = await database.getAllAsync<ProfileRow>(PROFILES_QUERY, JSON.stringify(ids));
  const profiles = rows.map((row) => parseProfile(row, source));
  return ids.map((id) => profiles.find((profile) => profile.id === id) ?? null);
}

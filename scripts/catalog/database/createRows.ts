import type { SqlValue } from 'sql.js';

import { FIELD_CHUNK_SIZE, MAX_CODED_VALUE_COUNT, STORED_FOOD_FIELDS } from '@/lib/catalog/schema';
import { formatChunkedArray } from '@/lib/nutrition/chunkedArray';
import { FORM_TAGS, HAZARDS, INGREDIENTS } from '@/lib/nutrition/foodLabels';
import { encodeLabelMask } from '@/lib/nutrition/labelMasks';
import type { Nutrient } from '@/lib/nutrition/nutrient';

import { encodeCodes } from './encodeCodes';
import type { CatalogFood } from './mergeFoods';

/** Values by column name. */
export type Row = Record<string, SqlValue>;

export function createGenericFoodRows(foods: readonly CatalogFood[]): Row[] {
  const foodsByGroup = new Map(foods.map((food) => [food.variantGroup, food]));
  return [...foodsByGroup.values()].map((food) => ({
    variant_group: food.variantGroup,
    id: food.genericId,
    title: food.title,
    local_title: food.localTitle,
    family: food.family,
  }));
}

export function createFoodRows(foods: readonly CatalogFood[]): Row[] {
  return foods.map((food) => ({
    food_index: food.index,
    table_id: food.tableId,
    source_code: food.sourceCode,
    name: food.name,
    subtitle: food.subtitle,
    local_name: food.localName,
    food_group: food.group,
    category: food.category,
    variant_group: food.variantGroup,
    form_order: food.formOrder,
    commonness: food.commonness,
    form_tags: encodeLabelMask(FORM_TAGS, food.formTags),
    contains: encodeLabelMask(INGREDIENTS, food.contains),
    may_contain: encodeLabelMask(INGREDIENTS, food.mayContain),
    hazards: encodeLabelMask(HAZARDS, food.hazards),
    moisture_g: food.moistureG,
    energy_kcal: food.energyKcal,
    serving_label: food.serving.label,
    serving_g: food.serving.grams,
    is_everyday: Number(food.isEveryday),
    is_plant: Number(food.isPlant),
    is_fortified: Number(food.isFortified),
    is_produce: Number(food.isProduce),
    alias_list: JSON.stringify(food.aliasList),
    measures: JSON.stringify(food.measures),
    withheld_values: JSON.stringify([...food.withheldValues]),
    id: food.id,
  }));
}

/** One character outside ASCII makes an engine decode and hold a whole text at two bytes each. */
function formatAsciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[^ -~]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`
  );
}

/** Uses a dictionary for a field whose values mostly repeat. */
function encodeField(valueTexts: readonly string[]): Row {
  const distinctTexts = [...new Set(valueTexts)];
  if (distinctTexts.length > Math.min(valueTexts.length / 2, MAX_CODED_VALUE_COUNT)) {
    return { field_values: formatChunkedArray(valueTexts, FIELD_CHUNK_SIZE), codes: null };
  }
  return {
    field_values: formatChunkedArray(distinctTexts, FIELD_CHUNK_SIZE),
    codes: encodeCodes(valueTexts, distinctTexts),
  };
}

export function createFoodFieldRows(foods: readonly CatalogFood[]): Row[] {
  return STORED_FOOD_FIELDS.map((name) => ({
    name,
    food_count: foods.length,
    ...encodeField(foods.map((food) => formatAsciiJson(food[name]))),
  }));
}

export function createNutrientRows(nutrients: readonly Nutrient[]): Row[] {
  return nutrients.map((nutrient, index) => ({
    display_order: index,
    id: nutrient.id,
    name: nutrient.name,
    category: nutrient.category,
    unit: nutrient.unit,
    synonyms: JSON.stringify(nutrient.synonyms),
    is_radar_axis: Number(nutrient.isRadarAxis),
    radar_scales: nutrient.radarScales ? JSON.stringify(nutrient.radarScales) : null,
    is_compare_core: Number(nutrient.isCompareCore),
    derivation: nutrient.derivation,
    food_count: nutrient.foodCount,
  }));
}

export function createSearchIndexRows(parts: Record<string, string>): Row[] {
  return Object.entries(parts).map(([partKey, content]) => ({ part_key: partKey, content }));
}

import type { SqlValue } from 'sql.js';

import {
  BLOCK_SIZE,
  encodeOrigin,
  FIRST_VALUE_CODE,
  MAX_CODED_VALUE_COUNT,
  NO_VALUE_ORIGIN,
  STORED_FOOD_FIELDS,
} from '@/lib/catalog/schema';
import { scaleToPortion } from '@/lib/nutrition/basis';
import { FORM_TAGS, HAZARDS, INGREDIENTS } from '@/lib/nutrition/foodLabels';
import { encodeLabelMask } from '@/lib/nutrition/labelMasks';
import type { Nutrient } from '@/lib/nutrition/nutrient';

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

/** Uses a dictionary for a field whose values mostly repeat. */
function encodeField(valueTexts: readonly string[]): Row {
  const distinctTexts = [...new Set(valueTexts)];
  if (distinctTexts.length > Math.min(valueTexts.length / 2, MAX_CODED_VALUE_COUNT)) {
    return { field_values: `[${valueTexts.join()}]`, codes: null };
  }
  const codesByText = new Map(
    distinctTexts.map((text, index) => [text, String.fromCharCode(FIRST_VALUE_CODE + index)])
  );
  return {
    field_values: `[${distinctTexts.join()}]`,
    codes: valueTexts.map((text) => codesByText.get(text)).join(''),
  };
}

export function createFoodFieldRows(foods: readonly CatalogFood[]): Row[] {
  return STORED_FOOD_FIELDS.map((name) => ({
    name,
    ...encodeField(foods.map((food) => JSON.stringify(food[name]))),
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

/** Omits a block in which no food has a value. */
export function createValueBlockRows(nutrientId: string, foods: readonly CatalogFood[]): Row[] {
  const rows: Row[] = [];
  for (let startIndex = 0; startIndex < foods.length; startIndex += BLOCK_SIZE) {
    const blockFoods = foods.slice(startIndex, startIndex + BLOCK_SIZE);
    const values = blockFoods.map((food) => food.values.get(nutrientId));
    const measuredValues = values.filter((value) => value !== undefined);
    if (measuredValues.length === 0) continue;
    const sampleCounts = measuredValues.map((value) => value.sampleCount ?? 0);
    const servingAmounts = values.flatMap((value, offset) =>
      value ? scaleToPortion(value.amount, blockFoods[offset].serving.grams) : []
    );
    rows.push({
      nutrient_id: nutrientId,
      block_index: startIndex / BLOCK_SIZE,
      max_serving_amount: Math.max(0, ...servingAmounts),
      origins: values
        .map((value) => (value ? encodeOrigin(value.origin) : NO_VALUE_ORIGIN))
        .join(''),
      amounts: JSON.stringify(measuredValues.map((value) => value.amount)),
      sample_counts: sampleCounts.some((count) => count > 0) ? JSON.stringify(sampleCounts) : null,
    });
  }
  return rows;
}

export function createSearchIndexRows(parts: Record<string, string>): Row[] {
  return Object.entries(parts).map(([partKey, content]) => ({ part_key: partKey, content }));
}

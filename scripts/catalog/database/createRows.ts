import type { SqlValue } from 'sql.js';

import { BLOCK_SIZE, NO_VALUE_ORIGIN } from '@/lib/catalog/schema';
import { VALUE_ORIGINS, type Nutrient } from '@/lib/nutrition/nutrient';

import type { CatalogFood } from './mergeFoods';

/** Values by column name. */
export type Row = Record<string, SqlValue>;

export function createFoodRows(foods: readonly CatalogFood[]): Row[] {
  return foods.map((food) => ({
    food_index: food.index,
    table_id: food.tableId,
    source_code: food.sourceCode,
    name: food.name,
    title: food.title,
    subtitle: food.subtitle,
    local_name: food.localName,
    food_group: food.group,
    category: food.category,
    family: food.family,
    variant_group: food.variantGroup,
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
    id: food.id,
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
    is_compare_core: Number(nutrient.isCompareCore),
    derivation: nutrient.derivation,
    food_count: nutrient.foodCount,
  }));
}

/** Omits a block in which no food has a value. */
export function createValueBlockRows(nutrientId: string, foods: readonly CatalogFood[]): Row[] {
  const rows: Row[] = [];
  for (let startIndex = 0; startIndex < foods.length; startIndex += BLOCK_SIZE) {
    const values = foods
      .slice(startIndex, startIndex + BLOCK_SIZE)
      .map((food) => food.values.get(nutrientId));
    if (values.every((value) => value === undefined)) continue;
    rows.push({
      nutrient_id: nutrientId,
      block_index: startIndex / BLOCK_SIZE,
      amounts: JSON.stringify(values.map((value) => value?.amount ?? null)),
      origins: values
        .map((value) => (value ? VALUE_ORIGINS.indexOf(value.origin) : NO_VALUE_ORIGIN))
        .join(''),
      sample_counts: JSON.stringify(values.map((value) => value?.sampleCount ?? 0)),
    });
  }
  return rows;
}

export function createSearchIndexRows(parts: ReadonlyMap<string, string>): Row[] {
  return [...parts].map(([partKey, content]) => ({ part_key: partKey, content }));
}

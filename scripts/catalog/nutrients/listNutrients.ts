import { computeRadarScales } from '@/lib/nutrition/compare/computeRadarScales';
import type { Nutrient } from '@/lib/nutrition/nutrient';

import { BASE_NUTRIENTS } from './baseNutrients';
import { DERIVED_NUTRIENT_DEFINITIONS } from './derivedNutrientDefinitions';
import { KOREAN_NAMES } from './koreanNames';
import { orderNutrients } from './orderNutrients';
import type { CatalogFood } from '../database/mergeFoods';
import type { SourceTable } from '../source';

/** Returns the nutrients of `tables` in display order, without those that none of `foods` has. */
export function listNutrients(
  tables: readonly SourceTable[],
  foods: readonly CatalogFood[]
): Nutrient[] {
  // Tables may share a definition object.
  const extraNutrients = new Set(tables.flatMap((table) => table.extraNutrients));
  return orderNutrients(BASE_NUTRIENTS, [...DERIVED_NUTRIENT_DEFINITIONS, ...extraNutrients])
    .map((definition) => ({
      id: definition.id,
      name: definition.name,
      category: definition.category,
      unit: definition.unit,
      synonyms: [...(definition.synonyms ?? []), ...(KOREAN_NAMES[definition.id] ?? [])],
      isRadarAxis: definition.isRadarAxis ?? false,
      radarScales: definition.isRadarAxis ? computeRadarScales(foods, definition) : undefined,
      isCompareCore: definition.isCompareCore ?? false,
      derivation: definition.derivation ?? null,
      foodCount: foods.filter((food) => food.values.has(definition.id)).length,
    }))
    .filter((nutrient) => nutrient.foodCount > 0);
}

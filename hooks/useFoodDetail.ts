import { useCallback, useMemo } from 'react';

import {
  createNutrientTableRow,
  type NutrientTableRow,
} from '@/lib/nutrition/detail/nutrientTable';
import { resolvePortion } from '@/lib/nutrition/detail/portion';
import { loadStandouts, type Standout } from '@/lib/nutrition/detail/standouts';
import type { FoodProfile, Serving } from '@/lib/nutrition/food';

import { useCatalog } from './useCatalog';
import { useCatalogQuery } from './useCatalogQuery';
import { useLinkParams } from './useLinkParams';
import { useSetting } from './useSetting';

interface FoodDetail {
  portion: Serving;
  rows: NutrientTableRow[];
  /** Undefined while loading. */
  standouts: Standout[] | undefined;
}

export function useFoodDetail(food: FoodProfile): FoodDetail {
  const { repository, nutrients } = useCatalog();
  const energyUnit = useSetting('energyUnit');
  const params = useLinkParams();
  const portion = resolvePortion(food, params.grams, params.measure);
  const { grams } = portion;

  const rows = useMemo(
    () => nutrients.map((nutrient) => createNutrientTableRow(food, nutrient, grams, energyUnit)),
    [nutrients, food, grams, energyUnit]
  );
  const runQuery = useCallback(() => loadStandouts(repository, food), [repository, food]);
  return { portion, rows, standouts: useCatalogQuery(runQuery).data };
}

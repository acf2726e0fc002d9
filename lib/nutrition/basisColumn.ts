import QuickLRU from 'quick-lru';

import { getDryMatter, getDryMatterFactor, type Basis } from './basis';
import { getMinimumAmounts, type NutrientColumn } from './column';
import { mapField, type FoodField } from './foodField';
import type { FoodList } from './foodList';
import type { LoadedColumns } from './loadedColumns';
import type { Nutrient, NutrientUnit } from './nutrient';

/** Enough for a formula's terms, so that a change of one weight converts nothing. */
const CONVERTED_CACHE_SIZE = 8;

type ScaledBasis = Exclude<Basis, 'eaten'>;

export interface BasisColumn extends NutrientColumn {
  /** `amounts` on one basis. NaN where not measured or where the basis excludes the food. */
  values: Float64Array;
  /** `values` with the lower bounds in it. */
  minimumValues: Float64Array;
}

interface BasisCache {
  fields: Record<ScaledBasis, FoodField<number>>;
  convertedAmounts: QuickLRU<string, Float64Array>;
}

const cachesByFoods = new WeakMap<FoodList, BasisCache>();

function getBasisCache(foods: FoodList): BasisCache {
  const cache = cachesByFoods.get(foods) ?? {
    fields: {
      dry: mapField(foods.getField('moistureG'), getDryMatter),
      kcal: mapField(foods.getField('energyKcal'), (energyKcal) => energyKcal || NaN),
      serving: mapField(foods.getField('serving'), (serving) => serving.grams),
    },
    convertedAmounts: new QuickLRU<string, Float64Array>({ maxSize: CONVERTED_CACHE_SIZE }),
  };
  cachesByFoods.set(foods, cache);
  return cache;
}

/** Returns each food's dry matter, energy or serving weight. NaN if `basis` excludes the food. */
export function getBasisField(foods: FoodList, basis: ScaledBasis): FoodField<number> {
  return getBasisCache(foods).fields[basis];
}

/** Equals `convertToBasis` of each food. A call for each would double the time on Hermes. */
function convertAmounts(
  amounts: Float64Array,
  unit: NutrientUnit,
  foods: FoodList,
  basis: ScaledBasis
): Float64Array {
  const field = getBasisField(foods, basis);
  const basisAmounts = field.listValues();
  const codes = field.listCodes();
  const count = foods.length;
  const values = new Float64Array(count);
  if (basis === 'serving') {
    for (let index = 0; index < count; index++) {
      values[index] = (amounts[index] * basisAmounts[codes[index]]) / 100;
    }
    return values;
  }
  const factor = basis === 'dry' ? getDryMatterFactor(unit) : 1;
  for (let index = 0; index < count; index++) {
    values[index] = ((amounts[index] * factor) / basisAmounts[codes[index]]) * 100;
  }
  return values;
}

export function getBasisColumn(
  { foods, getColumn }: LoadedColumns,
  nutrient: Nutrient,
  basis: Basis
): BasisColumn {
  const column = getColumn(nutrient.id);
  if (basis === 'eaten') {
    return { ...column, values: column.amounts, minimumValues: getMinimumAmounts(column) };
  }

  const { convertedAmounts } = getBasisCache(foods);
  const cacheKey = `${nutrient.id} ${basis}`;
  const minimumValues =
    convertedAmounts.get(cacheKey) ??
    convertAmounts(getMinimumAmounts(column), nutrient.unit, foods, basis);
  convertedAmounts.set(cacheKey, minimumValues);

  const values = column.lowerBounds?.size ? minimumValues.slice() : minimumValues;
  for (const index of column.lowerBounds?.keys() ?? []) values[index] = NaN;
  return { ...column, values, minimumValues };
}

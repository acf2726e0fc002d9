import { convertToBasis, type Basis } from './basis';
import type { ColumnSource, NutrientColumn } from './column';
import { findNutrient } from './nutrientNames';

export interface BasisColumn extends NutrientColumn {
  /** `amounts` on one basis. NaN where not measured or where the basis excludes the food. */
  values: Float64Array;
}

export async function loadBasisColumn(
  source: ColumnSource,
  nutrientId: string,
  basis: Basis
): Promise<BasisColumn> {
  const column = await source.loadColumn(nutrientId);
  const nutrient = findNutrient(source.nutrients(), nutrientId);
  if (!nutrient || basis === 'eaten') return { ...column, values: column.amounts };

  const foods = source.listFoods();
  const values = new Float64Array(foods.length);
  for (let index = 0; index < foods.length; index++) {
    values[index] = convertToBasis(column.amounts[index], nutrient.unit, foods[index], basis);
  }
  return { ...column, values };
}

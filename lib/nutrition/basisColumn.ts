import { createBasisConverter, type Basis } from './basis';
import { getMinimumAmounts, type ColumnSource, type NutrientColumn } from './column';
import { findNutrient } from './nutrientNames';

export interface BasisColumn extends NutrientColumn {
  /** `amounts` on one basis. NaN where not measured or where the basis excludes the food. */
  values: Float64Array;
  /** `values` with the lower bounds in it. */
  minimumValues: Float64Array;
}

export async function loadBasisColumn(
  source: ColumnSource,
  nutrientId: string,
  basis: Basis
): Promise<BasisColumn> {
  const column = await source.loadColumn(nutrientId);
  const nutrient = findNutrient(source.nutrients(), nutrientId);
  const minimumAmounts = getMinimumAmounts(column);
  if (!nutrient || basis === 'eaten') {
    return { ...column, values: column.amounts, minimumValues: minimumAmounts };
  }

  const convertAmount = createBasisConverter(source.foods, nutrient.unit, basis);
  const foodCount = minimumAmounts.length;
  const minimumValues = new Float64Array(foodCount);
  for (let index = 0; index < foodCount; index++) {
    minimumValues[index] = convertAmount(minimumAmounts[index], index);
  }
  const values = column.lowerBounds?.size ? minimumValues.slice() : minimumValues;
  for (const index of column.lowerBounds?.keys() ?? []) values[index] = NaN;
  return { ...column, values, minimumValues };
}

import { convertToBasis, type Basis } from './basis';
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

  const foods = source.listFoods();
  const minimumValues = new Float64Array(foods.length);
  for (let index = 0; index < foods.length; index++) {
    minimumValues[index] = convertToBasis(
      minimumAmounts[index],
      nutrient.unit,
      foods[index],
      basis
    );
  }
  const values = column.lowerBounds?.size ? minimumValues.slice() : minimumValues;
  for (const index of column.lowerBounds?.keys() ?? []) values[index] = NaN;
  return { ...column, values, minimumValues };
}

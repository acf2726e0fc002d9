import { describeBasisOfUnit, type Basis } from '../basis';
import { getBasisColumn, type BasisColumn } from '../basisColumn';
import type { ColumnSource } from '../column';
import type { LoadedColumns } from '../loadedColumns';
import type { Nutrient } from '../nutrient';
import { createQuantity, getDisplayUnit, type Quantity } from '../quantity';
import type { EnergyUnit } from '../units';

/** One nutrient on one basis, for every food. */
export interface AmountColumn extends BasisColumn {
  nutrient: Nutrient;
  basis: Basis;
  /** Follows an amount, such as "per serving". */
  basisText: string;
  getQuantity(foodIndex: number): Quantity;
}

/** Lists the columns that `getAmountColumn` reads besides the nutrient's own. */
export function listBasisColumnIds(
  { hasEstimates }: Pick<ColumnSource, 'hasEstimates'>,
  basis: Basis | null
): string[] {
  // A dry-matter value is an estimate if the food's water is one.
  return basis === 'dry' && hasEstimates ? ['water'] : [];
}

export function getAmountColumn(
  columns: LoadedColumns,
  nutrient: Nutrient,
  basis: Basis,
  energyUnit: EnergyUnit
): AmountColumn {
  const column = getBasisColumn(columns, nutrient, basis);
  const { minimumValues, traceIndexes, lowerBounds, estimatedIndexes } = column;
  const water = listBasisColumnIds(columns, basis).map(columns.getColumn).pop();
  const unit = getDisplayUnit(nutrient.unit, basis, energyUnit);
  return {
    ...column,
    nutrient,
    basis,
    basisText: describeBasisOfUnit(basis, unit, energyUnit),
    getQuantity: (index) => ({
      ...createQuantity(minimumValues[index], nutrient, basis, energyUnit, traceIndexes.has(index)),
      isLowerBound: lowerBounds?.has(index),
      isEstimated: estimatedIndexes?.has(index) || water?.estimatedIndexes?.has(index),
    }),
  };
}

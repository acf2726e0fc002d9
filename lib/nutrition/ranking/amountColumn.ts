import { describeBasisOfUnit, type Basis } from '../basis';
import { loadBasisColumn, type BasisColumn } from '../basisColumn';
import type { ColumnSource } from '../column';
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

export async function loadAmountColumn(
  source: ColumnSource,
  nutrient: Nutrient,
  basis: Basis,
  energyUnit: EnergyUnit
): Promise<AmountColumn> {
  const column = await loadBasisColumn(source, nutrient.id, basis);
  const { minimumValues, traceIndexes, lowerBounds, estimatedIndexes } = column;
  // Only a source with the user's foods has estimates, and so needs the water column.
  const water = basis === 'dry' && estimatedIndexes ? await source.loadColumn('water') : null;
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

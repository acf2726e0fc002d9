import type { Basis } from '../basis';
import { loadBasisColumn } from '../basisColumn';
import type { ColumnSource } from '../column';
import type { Nutrient } from '../nutrient';
import { createQuantity } from '../quantity';
import type { EnergyUnit } from '../units';
import type { MetricEvaluator } from './metric';

export async function loadNutrientMetric(
  source: ColumnSource,
  nutrient: Nutrient,
  basis: Basis,
  energyUnit: EnergyUnit
): Promise<MetricEvaluator> {
  const { amounts, values, traceIndexes } = await loadBasisColumn(source, nutrient.id, basis);
  return (foodIndexes) => ({
    values,
    foodIndexes: foodIndexes.filter((index) => !Number.isNaN(values[index])),
    unmeasuredIndexes: foodIndexes.filter((index) => Number.isNaN(amounts[index])),
    partialFlags: null,
    getQuantity: (index) =>
      createQuantity(values[index], nutrient, basis, energyUnit, traceIndexes.has(index)),
    getScoreParts: () => [],
    getWarnings: () => [],
  });
}

import { getAllowedBasis, hasBasis, type Basis } from '../basis';
import { loadBasisColumn } from '../basisColumn';
import { readValue, type ColumnSource } from '../column';
import { findNutrient, getNutrientName } from '../nutrientNames';
import { createQuantity, createScoreQuantity } from '../quantity';
import { computeCompositeScores } from '../scores/compositeScore';
import type { FormulaTerm } from '../scores/formula';
import type { EnergyUnit } from '../units';
import { loadHighNutrientWarnings } from './highNutrientWarnings';
import type { MetricEvaluator, ScorePart } from './metric';

/** Water has no dry-matter basis, so there its term uses the amount as eaten. */
function getTermBasis(nutrientId: string, basis: Basis): Basis {
  return basis === 'dry' ? getAllowedBasis(nutrientId, basis) : basis;
}

export async function loadFormulaMetric(
  source: ColumnSource,
  terms: readonly FormulaTerm[],
  basis: Basis,
  energyUnit: EnergyUnit
): Promise<MetricEvaluator> {
  const foods = source.listFoods();
  const nutrients = source.nutrients();
  const penalisedIds = terms.filter((term) => term.weight < 0).map((term) => term.nutrientId);
  const [columns, getWarnings] = await Promise.all([
    Promise.all(
      terms.map((term) =>
        loadBasisColumn(source, term.nutrientId, getTermBasis(term.nutrientId, basis))
      )
    ),
    loadHighNutrientWarnings(source, penalisedIds),
  ]);

  function createScorePart(termIndex: number, foodIndex: number, points: number): ScorePart {
    const { nutrientId, weight } = terms[termIndex];
    const { values, traceIndexes } = columns[termIndex];
    const nutrient = findNutrient(nutrients, nutrientId);
    const value = readValue(values, foodIndex);
    const amount =
      nutrient && value !== null
        ? createQuantity(
            value,
            nutrient,
            getTermBasis(nutrientId, basis),
            energyUnit,
            traceIndexes.has(foodIndex)
          )
        : null;
    return { label: getNutrientName(nutrients, nutrientId), amount, weight, points };
  }

  return (selectedIndexes) => {
    const foodIndexes =
      basis === 'eaten'
        ? selectedIndexes
        : selectedIndexes.filter((index) => hasBasis(foods[index], basis));
    const termColumns = terms.map((term, index) => ({ ...term, values: columns[index].values }));
    const result = computeCompositeScores(termColumns, foodIndexes, foods.length);
    return {
      values: result.scores,
      foodIndexes,
      unmeasuredIndexes: [],
      partialFlags: result.partialFlags,
      getQuantity: (index) => createScoreQuantity(result.scores[index]),
      getScoreParts: (index) =>
        result
          .getPoints(index)
          .map((points, termIndex) => createScorePart(termIndex, index, points)),
      getWarnings,
    };
  };
}

import type { ColumnSource } from '../column';
import { SOURCE_DIGITS } from '../numbers';
import { createScoreQuantity } from '../quantity';
import { loadHighNutrientWarnings } from './highNutrientWarnings';
import type { MetricEvaluator, ScorePart } from './metric';
import {
  computePublishedScore,
  computeTermResults,
  listScoreInputs,
  type AmountReader,
  type PublishedScore,
} from '../scores/publishedScore';

export async function loadPublishedScoreMetric(
  source: ColumnSource,
  score: PublishedScore
): Promise<MetricEvaluator> {
  const foods = source.listFoods();
  const inputIds = listScoreInputs(score);
  const [columns, getWarnings] = await Promise.all([
    Promise.all(inputIds.map((id) => source.loadColumn(id))),
    loadHighNutrientWarnings(source, score.penalisedNutrientIds),
  ]);
  const amountsById = Object.fromEntries(inputIds.map((id, index) => [id, columns[index].amounts]));

  function createReader(foodIndex: number): AmountReader {
    return (nutrientId) => amountsById[nutrientId][foodIndex];
  }

  function getScoreParts(foodIndex: number): ScorePart[] {
    return computeTermResults(score, createReader(foodIndex)).map(({ term, amount, points }) => ({
      label: term.label,
      amount: { value: amount, unit: term.unit, significantDigits: SOURCE_DIGITS, isTrace: false },
      weight: null,
      points,
    }));
  }

  return (selectedIndexes) => {
    const values = new Float64Array(foods.length);
    const foodIndexes: number[] = [];
    const unmeasuredIndexes: number[] = [];
    for (const index of selectedIndexes) {
      const readAmount = createReader(index);
      if (!score.isInScope(foods[index], readAmount)) continue;
      values[index] = computePublishedScore(score, readAmount);
      (Number.isNaN(values[index]) ? unmeasuredIndexes : foodIndexes).push(index);
    }
    return {
      values,
      foodIndexes,
      unmeasuredIndexes,
      partialFlags: null,
      getQuantity: (index) => createScoreQuantity(values[index]),
      getScoreParts,
      getWarnings,
    };
  };
}

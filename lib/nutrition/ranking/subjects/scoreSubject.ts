import { loadHighNutrientWarnings } from './highNutrientWarnings';
import { describeBasis } from '../../basis';
import type { ColumnSource } from '../../column';
import { SOURCE_DIGITS } from '../../numbers';
import { createScoreQuantity, SCORE_UNIT } from '../../quantity';
import {
  computePublishedScore,
  computeTermResults,
  listScoreInputs,
  type AmountReader,
  type PublishedScore,
} from '../../scores/publishedScore';
import type { Exclusion, MetricEvaluator } from '../metric';
import type { RankingSubject, SubjectContext } from '../rankingSubject';
import {
  createMinimumBreakdown,
  createSummedBreakdown,
  type ScoreBreakdown,
} from '../scoreBreakdown';

function describeScoreBasis(score: PublishedScore, { energyUnit }: SubjectContext): string {
  return score.baseNutrientId === 'energy'
    ? describeBasis('kcal', energyUnit)
    : 'per gram of protein';
}

function createBreakdown(
  score: PublishedScore,
  readAmount: AmountReader,
  context: SubjectContext
): ScoreBreakdown {
  const value = computePublishedScore(score, readAmount);
  const parts = computeTermResults(score, readAmount).map(({ term, amount, points }) => ({
    label: term.label,
    amount: { value: amount, unit: term.unit, significantDigits: SOURCE_DIGITS, isTrace: false },
    weight: null,
    points,
  }));
  return {
    ...(score.aggregation === 'minimum'
      ? createMinimumBreakdown(parts, value)
      : createSummedBreakdown(parts, value, score.maxScore)),
    note: `Amounts are per 100 g, and points ${describeScoreBasis(score, context)}.`,
  };
}

async function loadScoreMetric(
  source: ColumnSource,
  score: PublishedScore,
  context: SubjectContext
): Promise<MetricEvaluator> {
  const { foods } = source;
  const inputIds = listScoreInputs(score);
  const [columns, getWarnings] = await Promise.all([
    Promise.all(inputIds.map((id) => source.loadColumn(id))),
    loadHighNutrientWarnings(source, score.penalisedNutrientIds, context.person.targets),
  ]);
  const amountsById = Object.fromEntries(inputIds.map((id, index) => [id, columns[index].amounts]));
  const requiredInputs = score.terms.flatMap(({ label, nutrientIds }) =>
    nutrientIds.map((id) => ({ name: label, ...columns[inputIds.indexOf(id)] }))
  );

  function createReader(foodIndex: number): AmountReader {
    return (nutrientId) => amountsById[nutrientId][foodIndex];
  }

  const energies = foods.getField('energyKcal');
  const produceFlags = foods.getField('isProduce');
  // A ranking asks about a food again when it lists the omissions.
  const scopeResults = new Array<boolean | null>(foods.length).fill(null);
  const exclusion: Exclusion = {
    summary: 'outside this score',
    explanation: score.scopeNote,
    appliesTo: (index) =>
      !(scopeResults[index] ??= score.isInScope(
        { energyKcal: energies[index], isProduce: produceFlags[index] },
        createReader(index)
      )),
  };

  return (foodIndexes) => {
    const values = new Float64Array(foods.length);
    for (const index of foodIndexes) {
      values[index] = exclusion.appliesTo(index)
        ? NaN
        : computePublishedScore(score, createReader(index));
    }
    return {
      values,
      requiredInputs,
      exclusion,
      getQuantity: (index) => createScoreQuantity(values[index]),
      getBreakdown: (index) => createBreakdown(score, createReader(index), context),
      getWarnings,
    };
  };
}

export function createScoreSubject(score: PublishedScore, context: SubjectContext): RankingSubject {
  return {
    name: score.name,
    valueName: 'Score',
    unit: SCORE_UNIT,
    bases: [],
    basis: null,
    basisText: describeScoreBasis(score, context),
    basisNote: `${score.measure}, ${describeScoreBasis(score, context)}`,
    inputIds: [score.baseNutrientId, ...score.terms.flatMap((term) => term.nutrientIds)],
    summary: score.summary,
    method: [score.explanation, `Source: ${score.citation}.`],
    loadMetric: (source) => loadScoreMetric(source, score, context),
  };
}

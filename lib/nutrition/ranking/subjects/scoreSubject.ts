import { createHighNutrientWarnings } from './highNutrientWarnings';
import { describeBasis } from '../../basis';
import { listDailyShareInputs } from '../../dailyShare';
import type { FoodIndexes } from '../../foodIndexes';
import type { LoadedColumns } from '../../loadedColumns';
import { SOURCE_DIGITS } from '../../numbers';
import { createScoreQuantity, SCORE_UNIT } from '../../quantity';
import {
  computePublishedScore,
  computeTermResults,
  listScoreInputs,
  type AmountReader,
  type PublishedScore,
} from '../../scores/publishedScore';
import { getScoreColumn } from '../../scores/scoreColumn';
import type { Metric } from '../metric';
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

function evaluateScore(
  columns: LoadedColumns,
  foodIndexes: FoodIndexes,
  score: PublishedScore,
  context: SubjectContext
): Metric {
  const { values, isOutOfScope } = getScoreColumn(columns, foodIndexes, score);
  return {
    values,
    requiredInputs: score.terms.flatMap(({ label, nutrientIds }) =>
      nutrientIds.map((id) => ({ name: label, ...columns.getColumn(id) }))
    ),
    exclusion: {
      summary: 'outside this score',
      explanation: score.scopeNote,
      appliesTo: isOutOfScope,
    },
    getQuantity: (index) => createScoreQuantity(values[index]),
    getBreakdown: (index) =>
      createBreakdown(score, (id) => columns.getColumn(id).amounts[index], context),
    getWarnings: createHighNutrientWarnings(
      columns,
      score.penalisedNutrientIds,
      context.person.targets
    ),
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
    columnIds: [
      ...listScoreInputs(score),
      ...score.penalisedNutrientIds.flatMap(listDailyShareInputs),
    ],
    evaluateMetric: (columns, foodIndexes) => evaluateScore(columns, foodIndexes, score, context),
  };
}

import { createBasisExclusion, selectByBasis } from './basisExclusion';
import { createHighNutrientWarnings } from './highNutrientWarnings';
import { BASES, describeBasis, describeServing, getAllowedBasis, type Basis } from '../../basis';
import { listDailyShareInputs } from '../../dailyShare';
import type { Food } from '../../food';
import type { FoodIndexes } from '../../foodIndexes';
import type { LoadedColumns } from '../../loadedColumns';
import type { Nutrient } from '../../nutrient';
import { findNutrient, getNutrientName, joinNames } from '../../nutrientNames';
import { createScoreQuantity, SCORE_UNIT } from '../../quantity';
import { computeCompositeScores } from '../../scores/compositeScore';
import { formatWeight, type Formula, type FormulaTerm } from '../../scores/formula';
import { findPreset } from '../../scores/presets';
import type { EnergyUnit } from '../../units';
import { getAmountColumn } from '../amountColumn';
import type { Metric } from '../metric';
import type { RankingSubject, SubjectContext } from '../rankingSubject';
import { createSummedBreakdown, type ScorePart } from '../scoreBreakdown';

const SCALING_NOTE =
  'Scores run from −100 to 100 and are relative to the foods listed: each nutrient is scaled from ' +
  'the lowest to the highest among them, so another filter or basis changes the score.';

/** Water has no dry-matter basis, so there its term uses the amount as eaten. */
function getTermBasis(nutrientId: string, basis: Basis): Basis {
  return basis === 'dry' ? getAllowedBasis(nutrientId, basis) : basis;
}

function describeAmounts(food: Food, basis: Basis, energyUnit: EnergyUnit): string {
  if (basis === 'serving') return `Amounts are per ${describeServing(food.serving)}.`;
  if (basis === 'dry') return 'Amounts are on a dry matter basis.';
  return `Amounts are ${describeBasis(basis, energyUnit)}.`;
}

function listPenalisedIds(terms: readonly FormulaTerm[]): string[] {
  return terms.filter((term) => term.weight < 0).map((term) => term.nutrientId);
}

function evaluateFormula(
  source: LoadedColumns,
  foodIndexes: FoodIndexes,
  terms: readonly FormulaTerm[],
  basis: Basis,
  { nutrients, energyUnit, person }: SubjectContext
): Metric {
  const { foods } = source;
  const columns = terms.map(({ nutrientId }) => {
    const nutrient = findNutrient(nutrients, nutrientId);
    const termBasis = getTermBasis(nutrientId, basis);
    return nutrient && getAmountColumn(source, nutrient, termBasis, energyUnit);
  });
  const termColumns = terms.map((term, termIndex) => ({
    ...term,
    // A lower bound earns the points of its known part, but a penalty cannot rest on it.
    values:
      columns[termIndex]?.[term.weight > 0 ? 'minimumValues' : 'values'] ??
      new Float64Array(foods.length).fill(NaN),
  }));

  function listScoreParts(foodIndex: number, points: readonly number[]): ScorePart[] {
    return termColumns.map(({ nutrientId, weight }, termIndex) => {
      const column = columns[termIndex];
      const hasAmount = column && !Number.isNaN(column.minimumValues[foodIndex]);
      const amount = hasAmount ? column.getQuantity(foodIndex) : null;
      const label = getNutrientName(nutrients, nutrientId);
      return { label, amount, weight, points: points[termIndex] };
    });
  }

  const scoredIndexes = selectByBasis(foods, foodIndexes, basis);
  const result = computeCompositeScores(termColumns, scoredIndexes, foods.length);
  for (const column of columns) {
    for (const index of column?.lowerBounds?.keys() ?? []) result.partialFlags[index] = 1;
  }
  return {
    values: result.scores,
    requiredInputs: [],
    exclusion: createBasisExclusion(foods, basis),
    isRelative: true,
    partialFlags: result.partialFlags,
    getQuantity: (index) => createScoreQuantity(result.scores[index]),
    getBreakdown: (index) => ({
      ...createSummedBreakdown(
        listScoreParts(index, result.getPoints(index)),
        result.scores[index]
      ),
      note: describeAmounts(foods.get(index), basis, energyUnit),
    }),
    getWarnings: createHighNutrientWarnings(source, listPenalisedIds(terms), person.targets),
  };
}

function summarizeTerms(terms: readonly FormulaTerm[], nutrients: readonly Nutrient[]): string {
  const describeTerms = (prefix: string, sign: number): string[] => {
    const names = terms
      .filter((term) => Math.sign(term.weight) === sign)
      .map((term) => getNutrientName(nutrients, term.nutrientId));
    return names.length > 0 ? [`${prefix} ${joinNames(names, 'and')}`] : [];
  };
  const clauses = [...describeTerms('more', 1), ...describeTerms('less', -1)];
  return `A higher score means ${clauses.join(', and ')}.`;
}

export function createFormulaSubject(
  { id, name, terms }: Formula,
  basis: Basis,
  context: SubjectContext
): RankingSubject {
  const inputIds = terms.map((term) => term.nutrientId);
  const weights = terms.map(
    (term) => `${getNutrientName(context.nutrients, term.nutrientId)} ${formatWeight(term.weight)}`
  );
  return {
    name,
    valueName: 'Score',
    unit: SCORE_UNIT,
    bases: BASES,
    basis,
    basisText: describeBasis(basis, context.energyUnit),
    inputIds,
    summary: summarizeTerms(terms, context.nutrients),
    method: [`Weights: ${weights.join(', ')}.`, SCALING_NOTE],
    limits: findPreset(id)?.limits,
    columnIds: [...inputIds, ...listPenalisedIds(terms).flatMap(listDailyShareInputs)],
    evaluateMetric: (columns, foodIndexes) =>
      evaluateFormula(columns, foodIndexes, terms, basis, context),
  };
}

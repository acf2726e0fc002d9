import { createBasisExclusion } from './basisExclusion';
import { describeBasis, describeServing, type Basis } from '../../basis';
import { getMinimumAmounts } from '../../column';
import { describeDailyShare, listDailyShareInputs } from '../../dailyShare';
import type { FoodIndexes } from '../../foodIndexes';
import type { LoadedColumns } from '../../loadedColumns';
import { getNutrientName, getShortName, joinNames } from '../../nutrientNames';
import {
  computePersonalScores,
  computeTermPoints,
  getPortionFactors,
  listScoreTerms,
  type ScoreTerm,
  type TermColumn,
} from '../../person/personalScore';
import { isAlwaysCeiling } from '../../person/profile';
import { createQuantity, createScoreQuantity, SCORE_UNIT } from '../../quantity';
import type { Exclusion, Metric } from '../metric';
import type { RankingSubject, SubjectContext } from '../rankingSubject';
import { createSummedBreakdown, type ScorePart } from '../scoreBreakdown';

/** With more goals, nearly every food lacks some, so only the breakdown names them. */
const MAX_GOAL_COUNT_FOR_WARNING = 8;

const METHOD = [
  'The score is the mean share of your daily targets, each capped at 100%, less the mean share of your daily limits.',
  'A value that is not measured earns nothing. A food that lacks the value of a limit is listed as partial data. Energy, water, carbohydrate, fat and amino acids count only if you pick them.',
  'The everyday list leaves out a food if one serving passes an upper level or a limit in the profile.',
];

const NO_SODIUM_CEILING_CAUTION =
  'Salty foods lose no points, as this person has no sodium limit. Set one in the profile.';

const NO_GOAL_EXCLUSION: Exclusion = {
  summary: 'without a target to meet',
  explanation:
    'This person has no target for any of these nutrients. Set some in the profile, or choose another standard there.',
  appliesTo: () => true,
};

interface ScoreOptions extends ReturnType<typeof listScoreTerms> {
  basis: 'kcal' | 'serving';
  caution: string | null;
}

/** Takes a food's equivalents where they are known, as `getDailyShare` does. */
function getTermColumn({ getColumn }: LoadedColumns, term: ScoreTerm): TermColumn {
  const [column, equivalents] = listDailyShareInputs(term.nutrient.id).map(getColumn);
  const { lowerBounds } = column;
  const amounts = getMinimumAmounts(column);
  if (!equivalents) return { ...term, lowerBounds, amounts };
  return {
    ...term,
    lowerBounds,
    amounts: equivalents.amounts.map((amount, index) =>
      Number.isNaN(amount) ? amounts[index] : amount
    ),
  };
}

function createScorePart(
  column: TermColumn,
  amount: number,
  isLowerBound: boolean,
  { energyUnit }: SubjectContext
): ScorePart {
  const { nutrient, target } = column;
  const part = { label: nutrient.name, weight: null, points: computeTermPoints(column, amount) };
  if (Number.isNaN(amount)) {
    return {
      ...part,
      amount: null,
      note: target.isCeiling ? 'the true score may be lower' : 'earns nothing',
    };
  }
  const percent = (amount / target.amount) * 100;
  const shareText = describeDailyShare({
    percent,
    isCeiling: target.isCeiling,
    isLowerBound,
  });
  return {
    ...part,
    amount: { ...createQuantity(amount, nutrient, 'serving', energyUnit), isLowerBound },
    note: percent > 100 && !target.isCeiling ? `${shareText}, counted as 100%` : shareText,
  };
}

function evaluatePersonalScore(
  source: LoadedColumns,
  foodIndexes: FoodIndexes,
  { goals, ceilings, basis, caution }: ScoreOptions,
  context: SubjectContext
): Metric {
  const { foods } = source;
  const columns = [...ceilings, ...goals].map((term) => getTermColumn(source, term));

  /** The ceilings come first, then the goals by their points, with the unmeasured ones last. */
  function listScoreParts(foodIndex: number): ScorePart[] {
    const factor = getPortionFactors(foods, basis).readValue(foodIndex);
    const parts = columns.map((column) =>
      createScorePart(
        column,
        column.amounts[foodIndex] * factor,
        column.lowerBounds?.has(foodIndex) ?? false,
        context
      )
    );
    const getSortKey = ({ amount, points }: ScorePart): number => (amount ? points : -1);
    const goalParts = parts
      .slice(ceilings.length)
      .sort((first, second) => getSortKey(second) - getSortKey(first));
    return [...parts.slice(0, ceilings.length), ...goalParts];
  }

  function getWarnings(foodIndex: number): string[] {
    if (goals.length > MAX_GOAL_COUNT_FOR_WARNING) return [];
    const names = columns
      .filter(({ amounts }) => Number.isNaN(amounts[foodIndex]))
      .map(({ nutrient }) => getShortName(nutrient));
    return names.length > 0 ? [`No value for ${joinNames(names, 'or')}`] : [];
  }

  const { values, partialFlags } = computePersonalScores(foods, foodIndexes, columns, basis);
  if (goals.length === 0) values.fill(NaN);
  return {
    values,
    partialFlags,
    requiredInputs: [],
    exclusion: goals.length === 0 ? NO_GOAL_EXCLUSION : createBasisExclusion(foods, basis),
    getQuantity: (index) => createScoreQuantity(values[index]),
    getBreakdown: (index) => ({
      ...createSummedBreakdown(listScoreParts(index), values[index]),
      note: `Amounts are per ${basis === 'kcal' ? '100 kcal' : describeServing(foods.get(index).serving)}.`,
    }),
    getWarnings,
    getCaution: () => (goals.length === 0 ? NO_GOAL_EXCLUSION.explanation : caution),
  };
}

/** An empty `nutrientIds` scores all of the person's goals. */
export function createPersonalSubject(
  nutrientIds: readonly string[],
  selectedBasis: Basis,
  context: SubjectContext
): RankingSubject {
  const { person, nutrients, energyUnit } = context;
  const basis = selectedBasis === 'serving' ? 'serving' : 'kcal';
  const { goals, ceilings } = listScoreTerms(person.targets, nutrients, nutrientIds);
  const joinTermNames = (terms: readonly ScoreTerm[]): string =>
    joinNames(
      terms.map(({ nutrient }) => getShortName(nutrient)),
      'and'
    );
  const ignoredNames = nutrientIds
    .filter((id) => !goals.some(({ nutrient }) => nutrient.id === id))
    .map((id) => getNutrientName(nutrients, id));
  const hasSodiumCeiling = [...person.targets.byNutrientId.keys()].some(isAlwaysCeiling);
  const cautions = [
    ...(ignoredNames.length > 0
      ? [`No points are given for ${joinNames(ignoredNames, 'or')}: there is no target to reach.`]
      : []),
    ...(hasSodiumCeiling ? [] : [NO_SODIUM_CEILING_CAUTION]),
  ];
  const caution = cautions.join(' ') || null;
  const goalText =
    nutrientIds.length > 0 && goals.length > 0 ? `your ${joinTermNames(goals)}` : 'what you need';
  const ceilingText = ceilings.length > 0 ? `, with the least ${joinTermNames(ceilings)}` : '';
  const inputIds = [...goals, ...ceilings].map(({ nutrient }) => nutrient.id);
  return {
    name: 'Best for you',
    valueName: 'Score',
    unit: SCORE_UNIT,
    bases: ['kcal', 'serving'],
    basis,
    basisText: describeBasis(basis, energyUnit),
    inputIds,
    summary: `The most of ${goalText}${ceilingText}.`,
    method: [...METHOD, `A day is measured by ${person.targets.description}.`],
    selectedNutrientIds: nutrientIds,
    isRecommendation: true,
    columnIds: inputIds.flatMap(listDailyShareInputs),
    evaluateMetric: (columns, foodIndexes) =>
      evaluatePersonalScore(columns, foodIndexes, { goals, ceilings, basis, caution }, context),
  };
}

import type { RecipeScope } from './recipe';
import { scaleToPortion } from '../basis';
import { getCountedValue } from '../dailyShare';
import type { FoodProfile } from '../food';
import { isAtLeast } from '../numbers';
import type { Nutrient } from '../nutrient';
import { findNutrient } from '../nutrientNames';
import type { Person } from '../person/person';
import { listGoalNutrients, listScoreTerms } from '../person/personalScore';

/** The part of the day's targets and ceilings that applies. Upper levels always apply whole. */
const DAY_FRACTIONS: Record<RecipeScope, number> = { meal: 1 / 3, day: 1 };

/** A `reference` is energy, water, carbohydrate or fat, which no suggestion aims to add. */
export type TargetKind = 'goal' | 'reference' | 'ceiling' | 'upper-level';

export type BalanceStatus = 'lacking' | 'met' | 'within' | 'over' | 'unknown';

/** One serving's amount of a nutrient, against one target. */
export interface BalanceRow {
  nutrient: Nutrient;
  kind: TargetKind;
  /** For the scope, in the nutrient's unit. */
  targetAmount: number;
  /** Null if no ingredient has a value. */
  amount: number | null;
  isLowerBound: boolean;
  isEstimated: boolean;
  status: BalanceStatus;
  /** Names the ingredients that lack a value or have an estimate. */
  note: string | null;
}

export function isMaximum({ kind }: Pick<BalanceRow, 'kind'>): boolean {
  return kind === 'ceiling' || kind === 'upper-level';
}

function getStatus(row: Omit<BalanceRow, 'status'>): BalanceStatus {
  const { amount, targetAmount, isLowerBound } = row;
  if (amount === null) return 'unknown';
  if (isMaximum(row)) {
    if (!isAtLeast(targetAmount, amount)) return 'over';
    return isLowerBound ? 'unknown' : 'within';
  }
  if (isAtLeast(amount, targetAmount)) return 'met';
  return isLowerBound ? 'unknown' : 'lacking';
}

/** Measures one serving of `food` against each of the person's targets, ceilings and upper levels. */
export function computeBalance(
  food: FoodProfile,
  scope: RecipeScope,
  person: Person,
  nutrients: readonly Nutrient[]
): BalanceRow[] {
  function createRow(nutrient: Nutrient, kind: TargetKind, targetAmount: number): BalanceRow {
    const value =
      kind === 'upper-level'
        ? food.values.get(nutrient.id)
        : getCountedValue(nutrient.id, (id) => food.values.get(id));
    const row = {
      nutrient,
      kind,
      targetAmount,
      amount: value ? scaleToPortion(value.amount, food.serving.grams) : null,
      isLowerBound: value?.isLowerBound ?? false,
      isEstimated: value?.origin === 'estimated',
      note: value?.note ?? null,
    };
    return { ...row, status: getStatus(row) };
  }

  const { targets, maximums } = person;
  const fraction = DAY_FRACTIONS[scope];
  const allGoalIds = listGoalNutrients(targets, nutrients).map(({ id }) => id);
  const { goals, ceilings } = listScoreTerms(targets, nutrients, allGoalIds);
  const scoredIds = listScoreTerms(targets, nutrients, []).goals.map(({ nutrient }) => nutrient.id);
  return [
    ...goals.map(({ nutrient, target }) => {
      const kind = scoredIds.includes(nutrient.id) ? 'goal' : 'reference';
      return createRow(nutrient, kind, target.amount * fraction);
    }),
    ...ceilings.map(({ nutrient, target }) =>
      createRow(nutrient, 'ceiling', target.amount * fraction)
    ),
    ...maximums.flatMap(({ nutrientId, amount, kind }) => {
      const nutrient = findNutrient(nutrients, nutrientId);
      return nutrient && kind === 'upper-level' ? createRow(nutrient, kind, amount) : [];
    }),
  ];
}

/** Returns the amount ÷ the target, which is 0 without an amount. */
export function getTargetFraction({ amount, targetAmount }: BalanceRow): number {
  return amount === null ? 0 : amount / targetAmount;
}

/** Lists the goals that are known to be missed, the furthest first. An unknown amount is no gap. */
export function listGaps(rows: readonly BalanceRow[]): BalanceRow[] {
  return rows
    .filter(({ kind, status }) => kind === 'goal' && status === 'lacking')
    .sort((first, second) => getTargetFraction(first) - getTargetFraction(second));
}

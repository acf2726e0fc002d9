import { createBasisConverter, scaleTo100Kcal, scaleToPortion } from '../basis';
import { listDailyShareInputs, type DailyTarget, type DailyTargets } from '../dailyShare';
import type { Food } from '../food';
import type { FoodList } from '../foodList';
import { isDefaultGoal } from '../isDefaultGoal';
import type { Nutrient } from '../nutrient';

export const PERSONAL_SCORE_ID = 'best-for-you';

export interface ScoreTerm {
  nutrient: Nutrient;
  target: DailyTarget;
  /** The points for a whole day's amount. Negative for a ceiling. */
  fullPoints: number;
}

/** A term with its amounts per 100 g, indexed by `Food.index`. NaN is not measured. */
export interface TermColumn extends ScoreTerm {
  amounts: Float64Array;
  /** Has the index of each amount that is only a lower bound. */
  lowerBounds?: ReadonlyMap<number, number>;
}

/** Lists the catalog's nutrients that have a target, without the equivalents that repeat one. */
function listTargetedNutrients(
  { byNutrientId }: DailyTargets,
  nutrients: readonly Nutrient[]
): Omit<ScoreTerm, 'fullPoints'>[] {
  const equivalentIds = [...byNutrientId.keys()].flatMap((id) => listDailyShareInputs(id).slice(1));
  return nutrients.flatMap((nutrient) => {
    const target = byNutrientId.get(nutrient.id);
    return target && !equivalentIds.includes(nutrient.id) ? [{ nutrient, target }] : [];
  });
}

/** Lists the nutrients that the score can be narrowed to. */
export function listGoalNutrients(
  targets: DailyTargets,
  nutrients: readonly Nutrient[]
): Nutrient[] {
  return listTargetedNutrients(targets, nutrients)
    .filter(({ target }) => !target.isCeiling)
    .map(({ nutrient }) => nutrient);
}

/** Lists the goals among `selectedIds`, or all if it is empty, and every ceiling. */
export function listScoreTerms(
  targets: DailyTargets,
  nutrients: readonly Nutrient[],
  selectedIds: readonly string[]
): { goals: ScoreTerm[]; ceilings: ScoreTerm[] } {
  const isSelected = (nutrient: Nutrient): boolean =>
    selectedIds.length > 0 ? selectedIds.includes(nutrient.id) : isDefaultGoal(nutrient);
  const terms = listTargetedNutrients(targets, nutrients);
  const goals = terms.filter(({ nutrient, target }) => !target.isCeiling && isSelected(nutrient));
  const ceilings = terms.filter(({ target }) => target.isCeiling);
  return {
    goals: goals.map((term) => ({ ...term, fullPoints: 100 / goals.length })),
    ceilings: ceilings.map((term) => ({ ...term, fullPoints: -100 / ceilings.length })),
  };
}

/** Returns the amount eaten ÷ 100 g, or NaN for 100 kcal of a food without energy. */
export function getPortionFactor(food: Food, basis: 'kcal' | 'serving'): number {
  return basis === 'kcal'
    ? scaleTo100Kcal(1, food.energyKcal)
    : scaleToPortion(1, food.serving.grams);
}

/** A goal's share is capped at one day, and an `amount` of NaN gives no points. */
export function computeTermPoints({ target, fullPoints }: ScoreTerm, amount: number): number {
  if (Number.isNaN(amount)) return 0;
  const share = amount / target.amount;
  return fullPoints * (target.isCeiling ? share : Math.min(1, share));
}

/** Both results are indexed by `Food.index`. A food is partial if it lacks a ceiling's value. */
export function computePersonalScores(
  foods: FoodList,
  foodIndexes: readonly number[],
  columns: readonly TermColumn[],
  basis: 'kcal' | 'serving'
): { values: Float64Array; partialFlags: Uint8Array } {
  const values = new Float64Array(foods.length);
  const partialFlags = new Uint8Array(foods.length);
  const convertAmount = createBasisConverter(foods, 'g', basis);
  for (const foodIndex of foodIndexes) {
    const factor = convertAmount(1, foodIndex);
    let score = Number.isNaN(factor) ? NaN : 0;
    for (let columnIndex = 0; columnIndex < columns.length; columnIndex++) {
      const column = columns[columnIndex];
      const amount = column.amounts[foodIndex];
      score += computeTermPoints(column, amount * factor);
      if (column.target.isCeiling && (Number.isNaN(amount) || column.lowerBounds?.has(foodIndex))) {
        partialFlags[foodIndex] = 1;
      }
    }
    values[foodIndex] = score;
  }
  return { values, partialFlags };
}

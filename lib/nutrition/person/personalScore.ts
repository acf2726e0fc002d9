import { scaleTo100Kcal, scaleToPortion } from '../basis';
import { listDailyShareInputs, type DailyTarget, type DailyTargets } from '../dailyShare';
import { mapField, selectByField, type FoodField } from '../foodField';
import { setFlags, type FoodIndexes } from '../foodIndexes';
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

/** Returns each food's amount eaten ÷ 100 g, which is NaN for 100 kcal of a food without energy. */
export function getPortionFactors(foods: FoodList, basis: 'kcal' | 'serving'): FoodField<number> {
  return basis === 'kcal'
    ? mapField(foods.getField('energyKcal'), (energyKcal) => scaleTo100Kcal(1, energyKcal))
    : mapField(foods.getField('serving'), ({ grams }) => scaleToPortion(1, grams));
}

/** A goal's share is capped at one day, and an `amount` of NaN gives no points. */
export function computeTermPoints({ target, fullPoints }: ScoreTerm, amount: number): number {
  const share = amount / target.amount;
  return amount >= 0 ? fullPoints * (share > 1 && !target.isCeiling ? 1 : share) : 0;
}

/** Both results are indexed by `Food.index`. A food is partial if it lacks a ceiling's value. */
export function computePersonalScores(
  foods: FoodList,
  foodIndexes: FoodIndexes,
  columns: readonly TermColumn[],
  basis: 'kcal' | 'serving'
): { values: Float64Array; partialFlags: Uint8Array } {
  const values = new Float64Array(foods.length);
  const partialFlags = new Uint8Array(foods.length);
  const factorField = getPortionFactors(foods, basis);
  const factors = factorField.listValues();
  const factorCodes = factorField.listCodes();
  const count = foodIndexes.length;
  for (const column of columns) {
    const { amounts, lowerBounds } = column;
    const { isCeiling } = column.target;
    for (let position = 0; position < count; position++) {
      const index = foodIndexes[position];
      const amount = amounts[index];
      if (amount >= 0)
        values[index] += computeTermPoints(column, amount * factors[factorCodes[index]]);
      else if (isCeiling) partialFlags[index] = 1;
    }
    if (isCeiling && lowerBounds) setFlags(partialFlags, [...lowerBounds.keys()]);
  }
  for (const index of selectByField(foodIndexes, factorField, Number.isNaN)) values[index] = NaN;
  return { values, partialFlags };
}

import type { OwnFoodContent } from './ownFood';
import { PART_RULES, WEIGHT_PART_IDS } from './partRules';
import { readOwnValue, readOwnValues, type OwnValueSource } from './readOwnValue';
import { isDerivedNutrient } from '../derivedNutrients';
import { getParentId } from '../detail/nutrientParents';
import type { FoodProfile } from '../food';
import { sumValues } from '../numbers';
import type { Nutrient, NutrientValue } from '../nutrient';
import { findNutrient } from '../nutrientNames';

export type SimilarFood = Pick<
  FoodProfile,
  'id' | 'name' | 'family' | 'hazards' | 'isFortified' | 'values'
>;

type Estimates = Record<string, number>;
type AmountReader = (nutrientId: string) => number | undefined;

/** Salt and net carbs follow from other values, and sweetening differs between similar foods. */
const UNBORROWED_IDS = ['salt', 'net-carbs', 'added-sugars'];
const ESTIMATE_DIGITS = 4;
/** A table measures a whole and its parts separately, so the parts can exceed it slightly. */
const PARTS_TOLERANCE = 1.02;

/** Lists the nutrients that `nutrientId` is a part or a form of, the closest first. */
function listWholeIds(nutrientId: string, nutrients: readonly Nutrient[]): string[] {
  if (nutrientId === 'vitamin-a-iu') return ['vitamin-a'];
  const category = findNutrient(nutrients, nutrientId)?.category;
  if (category === 'amino-acid') return ['protein'];
  const parentId = category === 'other' ? undefined : getParentId(nutrientId);
  return [...(parentId ? [parentId] : []), ...(category === 'fatty-acid' ? ['fat'] : [])];
}

function canBorrow(nutrientId: string, { origin, isLowerBound }: NutrientValue): boolean {
  if (isLowerBound || UNBORROWED_IDS.includes(nutrientId)) return false;
  return !(origin === 'derived' && isDerivedNutrient(nutrientId));
}

/** Scales the estimated ones of `partIds` down to what the entered ones leave of `whole`. */
function fitParts(
  estimates: Estimates,
  whole: number,
  partIds: readonly string[],
  readEntered: AmountReader
): void {
  const estimatedIds = partIds.filter((id) => id in estimates);
  const estimatedSum = sumValues(estimatedIds.map((id) => estimates[id]));
  const enteredSum = sumValues(partIds.map((id) => readEntered(id) ?? 0));
  if (estimatedSum === 0 || enteredSum + estimatedSum <= whole * PARTS_TOLERANCE) return;
  for (const id of estimatedIds) estimates[id] *= Math.max(0, whole - enteredSum) / estimatedSum;
}

/** Changes the estimates that would contradict the entered amounts. */
function fitEstimates(estimates: Estimates, food: OwnValueSource, readEntered: AmountReader): void {
  // Borrowed fiber adds to a carbohydrate that excludes it, and so is not limited by it.
  const rules = PART_RULES.filter(([wholeId]) => wholeId in food.amounts || wholeId in estimates);
  for (const [wholeId, partIds] of rules) {
    const whole = readEntered(wholeId) ?? estimates[wholeId];
    if (whole === undefined) continue;
    const enteredSum = sumValues(partIds.map((id) => readEntered(id) ?? 0));
    if (wholeId in estimates && whole < enteredSum) delete estimates[wholeId];
    else fitParts(estimates, whole, partIds, readEntered);
  }
  fitParts(estimates, 100, WEIGHT_PART_IDS, readEntered);
}

/**
 * Borrows the values that `food` lacks. A part is scaled to the food's own amount of its whole, such
 * as amino acids to its protein and fatty acids to its fat.
 */
export function borrowEstimates(
  food: OwnValueSource,
  { id, name, family, hazards, isFortified, values }: SimilarFood,
  nutrients: readonly Nutrient[]
): NonNullable<OwnFoodContent['similarFood']> {
  const unfilledFood = { ...food, similarFood: undefined };
  const readEntered: AmountReader = (nutrientId) => readOwnValue(unfilledFood, nutrientId)?.amount;

  /** Not finite if the similar food has none of the whole to scale from. */
  function getScale(nutrientId: string): number {
    const scales = listWholeIds(nutrientId, nutrients).flatMap((wholeId) => {
      const [whole, similarWhole] = [readEntered(wholeId), values.get(wholeId)?.amount];
      if (whole === undefined) return [];
      return whole === similarWhole ? 1 : whole / (similarWhole ?? NaN);
    });
    return scales.length === 0 ? 1 : (scales.find(Number.isFinite) ?? NaN);
  }

  const estimates: Estimates = {};
  for (const [nutrientId, value] of values) {
    if (readEntered(nutrientId) !== undefined || !canBorrow(nutrientId, value)) continue;
    const amount = value.amount * getScale(nutrientId);
    if (Number.isFinite(amount)) estimates[nutrientId] = amount;
  }
  fitEstimates(estimates, food, readEntered);
  for (const [nutrientId, amount] of Object.entries(estimates)) {
    estimates[nutrientId] = Number(amount.toPrecision(ESTIMATE_DIGITS));
  }
  return { id, name, family, hazards: [...hazards], isFortified, estimates };
}

/** Returns a stand-in for the food that `food` borrowed from, made of the values that `food` has. */
export function reconstructSimilarFood(
  food: OwnValueSource,
  nutrients: readonly Nutrient[]
): SimilarFood | null {
  return food.similarFood ? { ...food.similarFood, values: readOwnValues(food, nutrients) } : null;
}

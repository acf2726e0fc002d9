import { convertToBasis, scaleToPortion } from '../basis';
import { computeQuantile } from '../computeQuantile';
import { getAmount, type FoodProfile } from '../food';
import type { Nutrient } from '../nutrient';
import { COMPARE_BASES, getEqualProteinGrams, type CompareBasis } from './compareBasis';

const SCALE_QUANTILE = 0.95;

/** Returns the nutrient's 95th percentile on each basis on which any of `foods` has a value. */
export function computeRadarScales(
  foods: readonly FoodProfile[],
  { id, unit }: Pick<Nutrient, 'id' | 'unit'>
): Record<string, number> {
  function getValue(food: FoodProfile, basis: CompareBasis): number {
    const amount = getAmount(food, id) ?? NaN;
    return basis === 'protein'
      ? scaleToPortion(amount, getEqualProteinGrams(getAmount(food, 'protein')))
      : convertToBasis(amount, unit, food, basis);
  }
  const entries = COMPARE_BASES.map((basis) => {
    const values = Float64Array.from(foods, (food) => getValue(food, basis));
    return [basis, computeQuantile(values, SCALE_QUANTILE)] as const;
  });
  return Object.fromEntries(entries.filter(([, scale]) => !Number.isNaN(scale)));
}

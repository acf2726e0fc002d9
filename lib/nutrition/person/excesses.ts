import type { DailyMaximum } from './person';
import type { FoodMark } from './restrictions';
import { scaleToPortion } from '../basis';
import { formatNumber, isTie, SOURCE_DIGITS } from '../numbers';
import type { Nutrient } from '../nutrient';
import { findNutrient, getShortName, joinNames } from '../nutrientNames';

/** From this share of an upper level in one portion, the rest of a day's food is likely to pass it. */
export const NEAR_UPPER_LEVEL_SHARE = 0.9;

const KIND_PHRASES = {
  'upper-level': 'is over the daily upper level',
  ceiling: 'is over your daily limit',
  'near-upper-level': 'is close to the daily upper level',
};

/** A daily maximum that one portion passes, or an upper level that it nearly does. */
export interface Excess {
  kind: keyof typeof KIND_PHRASES;
  maximum: DailyMaximum;
  /** The portion's amount, in the nutrient's unit. */
  amount: number;
}

export function passesMaximum({ kind }: Excess): boolean {
  return kind !== 'near-upper-level';
}

/** `amount` is that of one portion. NaN, which is not measured, has no excess. */
export function findExcess(maximum: DailyMaximum, amount: number): Excess | undefined {
  if (amount > maximum.amount && !isTie(amount, maximum.amount)) {
    return { kind: maximum.kind, maximum, amount };
  }
  const isNear =
    maximum.kind === 'upper-level' && amount >= maximum.amount * NEAR_UPPER_LEVEL_SHARE;
  return isNear ? { kind: 'near-upper-level', maximum, amount } : undefined;
}

/** `readAmount` gives a nutrient's amount per 100 g, or null if it is not measured. */
export function listExcesses(
  maximums: readonly DailyMaximum[],
  grams: number,
  readAmount: (nutrientId: string) => number | null
): Excess[] {
  return maximums.flatMap(
    (maximum) =>
      findExcess(maximum, scaleToPortion(readAmount(maximum.nutrientId) ?? NaN, grams)) ?? []
  );
}

/** Vitamin A's upper level applies to retinol, a name that few users know. */
export function getMaximumName(nutrient: Nutrient): string {
  return nutrient.id === 'retinol' ? 'Vitamin A (retinol)' : getShortName(nutrient);
}

function describeExcess({ maximum, amount }: Excess, nutrient: Nutrient): string {
  const maximumText = `${formatNumber(maximum.amount, SOURCE_DIGITS)} ${nutrient.unit}`;
  return `${getMaximumName(nutrient)}: ${formatNumber(amount)} ${nutrient.unit}, against ${maximumText} a day.`;
}

/** Returns one mark for each kind among `excesses`. */
export function listExcessMarks(
  excesses: readonly Excess[],
  nutrients: readonly Nutrient[],
  portionName: string
): FoodMark[] {
  if (excesses.length === 0) return [];
  return Object.entries(KIND_PHRASES).flatMap(([kind, phrase]) => {
    const entries = excesses.flatMap((excess) => {
      const nutrient = excess.kind === kind && findNutrient(nutrients, excess.maximum.nutrientId);
      return nutrient ? [{ excess, nutrient }] : [];
    });
    if (entries.length === 0) return [];
    const names = entries.map(({ nutrient }) => getMaximumName(nutrient));
    return {
      text: `${portionName} ${phrase} for ${joinNames(names, 'and')}`,
      detail: entries.map(({ excess, nutrient }) => describeExcess(excess, nutrient)).join(' '),
    };
  });
}

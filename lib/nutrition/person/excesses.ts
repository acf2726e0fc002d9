import type { DailyMaximum, Person } from './person';
import type { FoodMark } from './restrictions';
import { scaleToPortion } from '../basis';
import { formatNumber, isAtLeast, SOURCE_DIGITS } from '../numbers';
import type { Nutrient } from '../nutrient';
import { findNutrient, getShortName, joinNames } from '../nutrientNames';

const KIND_NAMES = { 'upper-level': 'the daily upper level', ceiling: 'your daily limit' };

/** A daily maximum that one portion passes. */
export interface Excess {
  maximum: DailyMaximum;
  /** The portion's amount, in the nutrient's unit. */
  amount: number;
}

/** `readAmount` gives a nutrient's amount per 100 g, or null if it is not measured. */
export function listExcesses(
  { maximums }: Person,
  grams: number,
  readAmount: (nutrientId: string) => number | null
): Excess[] {
  return maximums.flatMap((maximum) => {
    const amountPer100g = readAmount(maximum.nutrientId);
    if (amountPer100g === null) return [];
    const amount = scaleToPortion(amountPer100g, grams);
    return isAtLeast(maximum.amount, amount) ? [] : [{ maximum, amount }];
  });
}

/** Vitamin A's upper level applies to retinol, a name that few users know. */
export function getMaximumName(nutrient: Nutrient): string {
  return nutrient.id === 'retinol' ? 'Vitamin A (retinol)' : getShortName(nutrient);
}

/** Returns one mark for the upper levels among `excesses`, and one for the ceilings. */
export function listExcessMarks(
  excesses: readonly Excess[],
  nutrients: readonly Nutrient[],
  portionName: string
): FoodMark[] {
  return Object.entries(KIND_NAMES).flatMap(([kind, kindName]) => {
    const entries = excesses.flatMap(({ maximum, amount }) => {
      const nutrient = maximum.kind === kind && findNutrient(nutrients, maximum.nutrientId);
      if (!nutrient) return [];
      const name = getMaximumName(nutrient);
      const maximumText = `${formatNumber(maximum.amount, SOURCE_DIGITS)} ${nutrient.unit}`;
      return [
        {
          name,
          sentence: `${name}: ${formatNumber(amount)} ${nutrient.unit}, against ${maximumText} a day.`,
        },
      ];
    });
    if (entries.length === 0) return [];
    const names = joinNames(
      entries.map(({ name }) => name),
      'and'
    );
    return [
      {
        text: `${portionName} is over ${kindName} for ${names}`,
        detail: entries.map(({ sentence }) => sentence).join(' '),
      },
    ];
  });
}

import { describeBasisOfUnit, type Basis } from '../basis';
import { isAtLeast, SOURCE_DIGITS } from '../numbers';
import type { Nutrient } from '../nutrient';
import { findNutrient, getNutrientName } from '../nutrientNames';
import { createQuantity, formatQuantity } from '../quantity';
import type { EnergyUnit } from '../units';

export const LIMIT_BOUNDS = ['min', 'max'] as const;
export type LimitBound = (typeof LIMIT_BOUNDS)[number];

export const MAX_LIMIT_AMOUNT = 1_000_000;

/** An inclusive "at least" or "at most" condition on its own basis. */
export interface Limit {
  nutrientId: string;
  bound: LimitBound;
  /** In the nutrient's unit, or a percentage for a mass on the dry basis. Energy is in kcal. */
  amount: number;
  basis: Basis;
}

export function meetsLimit(value: number, { bound, amount }: Limit): boolean {
  return bound === 'min' ? isAtLeast(value, amount) : isAtLeast(amount, value);
}

export function getLimitKey({ nutrientId, bound, basis }: Limit): string {
  return `${nutrientId}:${bound}:${basis}`;
}

/** Appends `limit`, replacing one that differs only in its amount. */
export function addLimit(limits: readonly Limit[], limit: Limit): Limit[] {
  return [...limits.filter((other) => getLimitKey(other) !== getLimitKey(limit)), limit];
}

export function describeLimit(
  limit: Limit,
  nutrients: readonly Nutrient[],
  energyUnit: EnergyUnit
): string {
  const nutrient = findNutrient(nutrients, limit.nutrientId);
  if (!nutrient) return `${getNutrientName(nutrients, limit.nutrientId)} limit (unavailable)`;
  const quantity = createQuantity(limit.amount, nutrient, limit.basis, energyUnit);
  return [
    nutrient.name,
    limit.bound === 'min' ? '≥' : '≤',
    formatQuantity({ ...quantity, significantDigits: SOURCE_DIGITS }),
    describeBasisOfUnit(limit.basis, quantity.unit, energyUnit),
  ].join(' ');
}

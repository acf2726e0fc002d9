import { describeBasisOfUnit, type Basis } from '../basis';
import { formatInteger, isAtLeast, SOURCE_DIGITS } from '../numbers';
import type { Nutrient } from '../nutrient';
import { getNutrient } from '../nutrientNames';
import { parseAmount, type ParsedAmount } from '../parseAmount';
import { formatEditableNumber, type NumberLocale } from '../parseNumber';
import { createQuantity, formatQuantity } from '../quantity';
import { convertEnergy, type EnergyUnit } from '../units';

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

/** Tests whether two limits differ at most in their amounts. */
function isSameCondition(first: Limit, second: Limit): boolean {
  return (
    first.nutrientId === second.nutrientId &&
    first.bound === second.bound &&
    first.basis === second.basis
  );
}

/** Appends `limit`, replacing one that differs only in its amount. */
export function addLimit(limits: readonly Limit[], limit: Limit): Limit[] {
  return [...limits.filter((other) => !isSameCondition(other, limit)), limit];
}

/** Reinserts a removed `limit` at `index`, unless the same condition has been set since. */
export function restoreLimit(
  limits: readonly Limit[],
  limit: Limit,
  index: number
): readonly Limit[] {
  if (limits.some((other) => isSameCondition(other, limit))) return limits;
  return [...limits.slice(0, index), limit, ...limits.slice(index)];
}

export function describeLimit(
  limit: Limit,
  nutrients: readonly Nutrient[],
  energyUnit: EnergyUnit
): string {
  const nutrient = getNutrient(nutrients, limit.nutrientId);
  const quantity = createQuantity(limit.amount, nutrient, limit.basis, energyUnit);
  return [
    nutrient.name,
    limit.bound === 'min' ? '≥' : '≤',
    formatQuantity({ ...quantity, significantDigits: SOURCE_DIGITS }),
    describeBasisOfUnit(limit.basis, quantity.unit, energyUnit),
  ].join(' ');
}

/** The factor from a stored amount to `displayUnit`. Only energy has a second unit. */
function getDisplayFactor(displayUnit: string): number {
  return displayUnit === 'kJ' ? convertEnergy(1, 'kJ') : 1;
}

export function formatLimitAmount(
  amount: number,
  displayUnit: string,
  locale: NumberLocale
): string {
  return formatEditableNumber(amount * getDisplayFactor(displayUnit), locale);
}

/** Parses an amount typed in `displayUnit` into a limit's `amount`. */
export function parseLimitAmount(
  text: string,
  displayUnit: string,
  locale: NumberLocale
): ParsedAmount {
  const parsed = parseAmount(text, displayUnit, locale);
  if (parsed.error !== undefined) return parsed;
  if (parsed.value > MAX_LIMIT_AMOUNT) {
    return { error: `An amount is at most ${formatInteger(MAX_LIMIT_AMOUNT)}.` };
  }
  return { value: parsed.value / getDisplayFactor(displayUnit) };
}

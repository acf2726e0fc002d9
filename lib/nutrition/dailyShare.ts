import { scaleToPortion } from './basis';
import { formatInteger } from './numbers';
import type { BoundedAmount } from './nutrient';

export interface DailyTarget {
  /** In the nutrient's unit. */
  amount: number;
  /** True for an amount to stay under, false for one to reach. */
  isCeiling: boolean;
}

/** What one person needs in a day. */
export interface DailyTargets {
  /** Completes the sentence "A day is measured by …". */
  description: string;
  byNutrientId: ReadonlyMap<string, DailyTarget>;
}

export interface DailyShare {
  percent: number;
  isCeiling: boolean;
  /** True if a part of what counts toward the target is not measured. */
  isLowerBound: boolean;
}

/** An amount is "high" from this share of the day (21 CFR 101.54). */
export const HIGH_SHARE_PERCENT = 20;

/** Nutrients whose target is stated in equivalents, which include what the body makes. */
const EQUIVALENT_IDS = new Map([['niacin', 'niacin-equivalents']]);

/** Returns the nutrients whose amounts `getDailyShare` reads for `nutrientId`. */
export function listDailyShareInputs(nutrientId: string): string[] {
  const equivalentId = EQUIVALENT_IDS.get(nutrientId);
  return equivalentId ? [nutrientId, equivalentId] : [nutrientId];
}

/** Returns what counts toward the target of `nutrientId`: its equivalents, if it has any. */
export function getCountedValue<Value extends BoundedAmount>(
  nutrientId: string,
  readValue: (nutrientId: string) => Value | undefined
): Value | undefined {
  const value = readValue(nutrientId);
  const equivalentId = EQUIVALENT_IDS.get(nutrientId);
  if (equivalentId === undefined) return value;
  const equivalents = readValue(equivalentId);
  if (!value) return equivalents;
  if (!equivalents) return { ...value, isLowerBound: true };
  if (!equivalents.isLowerBound) return equivalents;
  return { ...equivalents, amount: Math.max(equivalents.amount, value.amount) };
}

/**
 * Returns the share of the day's target that `grams` of a food supply, or null if there is no target
 * or no value. `readValue` gives a nutrient's value per 100 g, or undefined if it is not measured.
 */
export function getDailyShare(
  targets: DailyTargets,
  nutrientId: string,
  grams: number,
  readValue: (nutrientId: string) => BoundedAmount | undefined
): DailyShare | null {
  const target = targets.byNutrientId.get(EQUIVALENT_IDS.get(nutrientId) ?? nutrientId);
  const value = target && getCountedValue(nutrientId, readValue);
  if (!value) return null;
  return {
    percent: (scaleToPortion(value.amount, grams) / target.amount) * 100,
    isCeiling: target.isCeiling,
    isLowerBound: value.isLowerBound ?? false,
  };
}

/** Returns, for example, "16%", "<1%" or, for a lower bound, "16%+". */
export function formatDailyShare({ percent, isLowerBound }: DailyShare): string {
  if (percent > 0 && percent < 1 && !isLowerBound) return '<1%';
  return `${formatInteger(Math.round(percent))}%${isLowerBound ? '+' : ''}`;
}

/** Returns, for example, "16% of your day" or "40% of your daily limit". */
export function describeDailyShare(share: DailyShare): string {
  return `${formatDailyShare(share)} of your ${share.isCeiling ? 'daily limit' : 'day'}`;
}

/** Returns the footnote for a list of `shares`, which is empty if they are all null. */
export function explainDailyShares(
  targets: DailyTargets,
  shares: readonly (DailyShare | null)[]
): string {
  if (shares.every((share) => share === null)) return '';
  const lowerBoundNote = shares.some((share) => share?.isLowerBound)
    ? ' A share with a + is a minimum, since a part of what counts toward it is not measured.'
    : '';
  return `A day is measured by ${targets.description}.${lowerBoundNote}`;
}

import { formatInteger } from './numbers';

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

/**
 * Returns the share of the day's target that an amount eaten supplies, or null if there is no
 * target or no value. `readAmount` gives a nutrient's amount eaten, or null if it is not measured.
 */
export function getDailyShare(
  targets: DailyTargets,
  nutrientId: string,
  readAmount: (nutrientId: string) => number | null
): DailyShare | null {
  const countedId = EQUIVALENT_IDS.get(nutrientId) ?? nutrientId;
  const target = targets.byNutrientId.get(countedId);
  if (!target) return null;
  const countedAmount = readAmount(countedId);
  const amount = countedAmount ?? readAmount(nutrientId);
  if (amount === null) return null;
  return {
    percent: (amount / target.amount) * 100,
    isCeiling: target.isCeiling,
    isLowerBound: countedAmount === null,
  };
}

/** Returns, for example, "16%", "<1%" or, for a lower bound, "16%+". */
export function formatDailyShare({ percent, isLowerBound }: DailyShare): string {
  if (percent > 0 && percent < 1) return '<1%';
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
    ? ' A share with a + is a minimum, since the body also makes that nutrient from protein.'
    : '';
  return `A day is measured by ${targets.description}.${lowerBoundNote}`;
}

import { formatNumber, isAtLeast } from '../numbers';
import { MISSING_VALUE_TEXT } from '../quantity';

const SIGNIFICANT_PERCENT = 10;
const MIN_DISPLAYED_PERCENT = 0.1;

export function computeDifferencePercent(first: number, second: number): number {
  const larger = Math.max(first, second);
  return larger === 0 ? 0 : (Math.abs(first - second) / larger) * 100;
}

export function isSignificant(differencePercent: number | null): boolean {
  return differencePercent !== null && isAtLeast(differencePercent, SIGNIFICANT_PERCENT);
}

export function formatDifference(differencePercent: number | null): string {
  if (differencePercent === null) return MISSING_VALUE_TEXT;
  if (differencePercent > 0 && differencePercent < MIN_DISPLAYED_PERCENT) {
    return `<${MIN_DISPLAYED_PERCENT}%`;
  }
  // A difference that the 10% filter hides must not be rounded up to 10%.
  const maxPercent = isSignificant(differencePercent) ? 100 : SIGNIFICANT_PERCENT - 0.01;
  return `${formatNumber(Math.min(differencePercent, maxPercent))}%`;
}

/** Returns text such as "3.2× the iron". A percentage would be confused with the difference. */
export function describeIncrease(larger: number, smaller: number, nutrientName: string): string {
  if (smaller === 0) return `more ${nutrientName}`;
  const ratio = larger / smaller;
  return `${formatNumber(ratio, ratio < 1.1 ? 3 : 2)}× the ${nutrientName}`;
}

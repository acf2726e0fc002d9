export const DERIVED_DIGITS = 3;
export const SOURCE_DIGITS = 6;
const TIE_DIGITS = 9;
/** Values whose relative difference is larger cannot round to the same `TIE_DIGITS` digits. */
export const MAX_TIE_DIFFERENCE = 1e-7;
const MAX_DECIMALS = 20;

/** Returns how many decimals show `significantDigits` digits of `value`. */
export function countDecimals(value: number, significantDigits: number): number {
  const exponent = Number(value.toExponential(significantDigits - 1).split('e')[1]);
  return Math.min(MAX_DECIMALS, Math.max(0, significantDigits - 1 - exponent));
}

/** Formats without an exponent, thousands separators or trailing zeros. */
export function formatPlainNumber(value: number, significantDigits: number): string {
  const rounded = Number(value.toPrecision(significantDigits));
  const text = rounded.toFixed(countDecimals(value, significantDigits));
  return text.includes('.') ? text.replace(/\.?0+$/, '') : text;
}

/** Formats for display, with thousands separators. */
export function formatNumber(value: number, significantDigits = DERIVED_DIGITS): string {
  const [integerPart, fractionPart] = formatPlainNumber(value, significantDigits).split('.');
  const groupedInteger = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  return fractionPart ? `${groupedInteger}.${fractionPart}` : groupedInteger;
}

export function formatInteger(value: number): string {
  return formatNumber(value, TIE_DIGITS);
}

/** Returns, for example, "1 food" or "1,200 foods". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Tests equality to nine significant digits, so that floating-point error splits no tie. */
export function isTie(first: number, second: number): boolean {
  if (first === second) return true;
  // toPrecision is slow, so only close values reach it.
  const ratio = first / second;
  if (ratio < 1 - MAX_TIE_DIFFERENCE || ratio > 1 + MAX_TIE_DIFFERENCE) return false;
  return first.toPrecision(TIE_DIGITS) === second.toPrecision(TIE_DIGITS);
}

/** Tests `value >= threshold`, allowing for floating-point error. False if either is NaN. */
export function isAtLeast(value: number, threshold: number): boolean {
  return value >= threshold || (value < threshold && isTie(value, threshold));
}

/** Rounds `parts` to `decimals` by largest remainder, so that they sum to `roundedTotal`. */
export function roundToTotal(
  parts: readonly number[],
  roundedTotal: number,
  decimals: number
): number[] {
  const scale = 10 ** decimals;
  const steps = parts.map((part) => Math.floor(part * scale));
  const missingStepCount = Math.round(roundedTotal * scale) - sumValues(steps);
  const indexesByRemainder = parts
    .map((part, index) => ({ index, remainder: part * scale - steps[index] }))
    .sort((first, second) => second.remainder - first.remainder);
  for (const { index } of indexesByRemainder.slice(0, Math.max(0, missingStepCount))) {
    steps[index] += 1;
  }
  return steps.map((step) => step / scale);
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

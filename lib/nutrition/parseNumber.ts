import { normalizeDigits, numericQuantity } from 'numeric-quantity';

import { formatPlainNumber, SOURCE_DIGITS } from './numbers';

export type ParsedNumber = { value: number; error?: never } | { value?: never; error: string };

/** The separators of a locale, as expo-localization reports them. Null is unknown. */
export interface NumberLocale {
  decimalSeparator: string | null;
  digitGroupingSeparator: string | null;
}

export const UNKNOWN_LOCALE: NumberLocale = {
  decimalSeparator: null,
  digitGroupingSeparator: null,
};

/** One separator before three digits, which can be a decimal or a grouping separator. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED_NUMBER = /^[1-9]\d{0,2}([.,'’ ])\d{3}(\1\d{3})*((?!\1)[.,]\d+)?$/;
const DECIMAL_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION = /^(\d+ )?\d+ ?[/⁄] ?\d+$|^(\d+ ?)?[¼-¾⅐-⅞]$/;

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

function parseAmbiguousNumber(text: string, separator: string, locale: NumberLocale): ParsedNumber {
  const asDecimal = parseDecimal(text);
  const asInteger = Number(text.replace(separator, ''));
  if (separator === locale.decimalSeparator) return { value: asDecimal };
  if (separator === locale.digitGroupingSeparator) return { value: asInteger };
  return { error: `“${text}” can be read two ways. Type ${asInteger} or ${asDecimal}.` };
}

/** Returns NaN if `text` is not a number. */
function parseUnambiguousNumber(text: string): number {
  const groupingSeparator = GROUPED_NUMBER.exec(text)?.[1];
  if (groupingSeparator) return parseDecimal(text.split(groupingSeparator).join(''));
  if (DECIMAL_NUMBER.test(text)) return parseDecimal(text);
  return FRACTION.test(text) ? numericQuantity(text, { round: false }) : NaN;
}

/**
 * Parses a typed non-negative decimal or fraction, with either decimal separator. `locale` only
 * decides between the two readings of a number such as "1,500".
 */
export function parseNumber(input: string, locale: NumberLocale): ParsedNumber {
  const text = normalizeDigits(input).trim().replace(/\s+/g, ' ');
  if (/^[-−]/.test(text)) return { error: 'An amount cannot be negative.' };

  const ambiguousSeparator = AMBIGUOUS_NUMBER.exec(text)?.[1];
  if (ambiguousSeparator) return parseAmbiguousNumber(text, ambiguousSeparator, locale);

  const value = parseUnambiguousNumber(text);
  if (Number.isFinite(value)) return { value };
  return { error: `“${text}” is not a plain number. Type one such as 1.5 or 1/2.` };
}

/** Formats a field's initial text so that `parseNumber` reads it back as `value` in `locale`. */
export function formatEditableNumber(value: number, locale: NumberLocale): string {
  const decimalSeparator = locale.decimalSeparator === ',' ? ',' : '.';
  return formatPlainNumber(value, SOURCE_DIGITS).replace('.', decimalSeparator);
}

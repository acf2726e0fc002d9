import type { EnteredAmount } from './ownFood';
import { roundAmount, VITAMIN_D_IU_PER_MCG } from './readOwnValue';
import { getDailyIntakePercent } from '../dailyValues';
import type { Nutrient } from '../nutrient';
import { splitAmount } from '../parseAmount';
import { parseNumber, type NumberLocale, type ParsedNumber } from '../parseNumber';
import { convertTypedUnit } from '../typedUnits';

export type ParsedEntry =
  { value: EnteredAmount; error?: never } | { value?: never; error: string };

export interface AmountField {
  nutrient: Pick<Nutrient, 'id' | 'unit'>;
  /** The unit of a bare number. */
  unit: string;
  /** The amount that is 100%, in the nutrient's unit. */
  percentBase?: number;
}

const TRACE_PATTERN = /^(traces?|tr\.?|미량)$/i;
const LESS_THAN_PATTERN = /^([<＜≤]|less than)\s*|\s*미만$/i;
const PERCENT_PATTERN = /^%\s*(dv|ri|nrv|di)?$/i;
/** The kcal in "1046 kJ / 250 kcal", and the weight in "260 mg 20%". */
const PREFERRED_FIGURE_PATTERNS = [/kJ[\s/(]+(.+?al)\)?$/i, /^(.+?g)[\s(]+[\d.,]+\s*%/i];
const EQUIVALENTS_SUFFIX = / (RAE|DFE|NE)$/i;

/** A bound above this share of a day, or this many grams, says too little to count as a trace. */
const MAX_TRACE_PERCENT = 5;
const MAX_TRACE_G = 1;

const AMBIGUOUS_IU_MESSAGES: Partial<Record<string, string>> = {
  'vitamin-a':
    'IU of vitamin A depend on its form. Give mcg: IU × 0.3 for retinol, or × 0.05 for carotene in plants.',
  'vitamin-e':
    'IU of vitamin E depend on its form. Give mg: IU × 0.67 if it is natural, or × 0.45 if synthetic.',
};

/** Returns the size of one `unitText` in the nutrient's unit. */
export function parseUnitSize(
  unitText: string,
  { nutrient, percentBase }: Omit<AmountField, 'unit'>
): ParsedNumber {
  if (PERCENT_PATTERN.test(unitText)) {
    if (percentBase !== undefined) return { value: percentBase / 100 };
    return { error: `There is no daily amount to take this percentage of. Give ${nutrient.unit}.` };
  }
  if (/^i\.?u\.?$/i.test(unitText)) {
    if (nutrient.id.startsWith('vitamin-d')) return { value: 1 / VITAMIN_D_IU_PER_MCG };
    const error = AMBIGUOUS_IU_MESSAGES[nutrient.id];
    if (error) return { error };
  }
  const value = convertTypedUnit(1, unitText.replace(EQUIVALENTS_SUFFIX, ''), nutrient.unit);
  return value === null
    ? { error: `“${unitText}” cannot be converted to ${nutrient.unit}.` }
    : { value };
}

function isTraceBound(bound: number, { id, unit }: AmountField['nutrient']): boolean {
  const percent = getDailyIntakePercent(id, bound) ?? 0;
  return percent <= MAX_TRACE_PERCENT && (convertTypedUnit(bound, unit, 'g') ?? 0) <= MAX_TRACE_G;
}

/** Parses a figure as labels print it, such as "3", "20%", "400 IU", "<0.5" or "trace". */
export function parseEnteredAmount(
  input: string,
  field: AmountField,
  locale: NumberLocale
): ParsedEntry {
  const text = input.trim();
  if (TRACE_PATTERN.test(text)) return { value: 'trace' };
  const figure =
    PREFERRED_FIGURE_PATTERNS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean) ?? text;
  const { numberText, unitText } = splitAmount(figure.replace(LESS_THAN_PATTERN, ''));
  if (numberText === '' || /\d/.test(unitText)) {
    return { error: `“${text}” is not an amount such as 1.5, <0.5 or trace.` };
  }
  const count = parseNumber(numberText, locale);
  if (count.error !== undefined) return count;
  const unitSize = parseUnitSize(unitText || field.unit, field);
  if (unitSize.error !== undefined) return unitSize;

  const value = roundAmount(count.value * unitSize.value);
  if (!LESS_THAN_PATTERN.test(figure)) return { value };
  if (isTraceBound(value, field.nutrient)) return { value: 'trace' };
  return { error: `“${text}” is too much for a trace. Give the amount, or leave it empty.` };
}

import { formatNumber } from '../numbers';
import {
  formatQuantityPrefix,
  LOWER_BOUND_SIGN,
  MIN_READABLE_MG,
  MISSING_VALUE_TEXT,
  type Quantity,
} from '../quantity';
import { MIN_SLOT_COUNT } from './compareView';
import type { ComparisonRow } from './comparisonRow';

const MIN_READABLE_VALUE = 0.1;
/** A figure of this many characters, such as 0.0561, fits in the narrowest column. */
const MAX_FITTING_LENGTH = 6;
const UNIT_STEP = 1000;

const MASS_UNITS = ['g', 'mg', 'mcg'];
/** 1% of dry matter is 1 g in 100 g of it. */
const DRY_MATTER_UNITS = ['%', 'mg per 100 g dry', 'mcg per 100 g dry'];

export interface RowTexts {
  /** The unit that the whole row is shown in. */
  unit: string;
  /** Each food's value without the unit, in slot order. */
  numbers: string[];
  /** The same values with the unit. */
  amounts: string[];
}

/** Returns the row's own unit, then each smaller one that it can be shown in. */
function listCandidateUnits({ unit, cells }: ComparisonRow): string[] {
  if (MASS_UNITS.includes(unit)) return MASS_UNITS.slice(MASS_UNITS.indexOf(unit));
  // Only a table of two foods has room for a percentage such as 0.00000373.
  return unit === '%' && cells.length > MIN_SLOT_COUNT ? DRY_MATTER_UNITS : [unit];
}

function formatValue(quantity: Quantity | null, scale: number, suffix = ''): string {
  if (quantity === null) return MISSING_VALUE_TEXT;
  if (quantity.isTrace) return 'Trace';
  const prefix = quantity.isLowerBound ? LOWER_BOUND_SIGN : formatQuantityPrefix(quantity);
  return prefix + formatNumber(quantity.value * scale, quantity.significantDigits) + suffix;
}

/**
 * Formats a row in one unit. That is the nutrient's own, unless half of the values are tiny, or one
 * is too tiny to fit, and a smaller unit shortens the longest figure.
 */
export function formatRow(row: ComparisonRow): RowTexts {
  const quantities = row.cells.map((cell) => cell.quantity);
  const positiveQuantities = quantities.flatMap((quantity) => (quantity?.value ? quantity : []));
  const countTinyValues = (factor: number): number =>
    positiveQuantities.filter(({ value }) => value * factor < MIN_READABLE_VALUE).length;
  const getMaxLength = (factor: number): number =>
    Math.max(...positiveQuantities.map((quantity) => formatValue(quantity, factor).length));

  const staysInMilligrams =
    row.unit === 'mg' &&
    positiveQuantities.some(({ value }) => value >= MIN_READABLE_MG) &&
    (quantities.length === MIN_SLOT_COUNT || getMaxLength(1) <= MAX_FITTING_LENGTH);
  const [ownUnit, ...smallerUnits] = staysInMilligrams ? [row.unit] : listCandidateUnits(row);
  let unit = ownUnit;
  let scale = 1;
  for (const smallerUnit of smallerUnits) {
    const tinyCount = countTinyValues(scale);
    const isMostlyReadable = tinyCount < positiveQuantities.length / 2;
    if (tinyCount === 0 || (isMostlyReadable && getMaxLength(scale) <= MAX_FITTING_LENGTH)) break;
    if (getMaxLength(scale * UNIT_STEP) >= getMaxLength(scale)) break;
    unit = smallerUnit;
    scale *= UNIT_STEP;
  }

  const suffix = unit === '%' ? unit : ` ${unit}`;
  return {
    unit,
    numbers: quantities.map((quantity) => formatValue(quantity, scale)),
    amounts: quantities.map((quantity) => formatValue(quantity, scale, suffix)),
  };
}

import type { NutrientValue } from '@/lib/nutrition/nutrient';

import { type Cell, createCellError } from './cell';

const NOT_MEASURED = '-';
const TRACE = 'tr';
const DECIMAL_PATTERN = /^(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/;
/** More digits than RDA publishes, and few enough to remove binary floating-point error. */
const SIGNIFICANT_DIGITS = 12;

/** Parses a value and multiplies it by `unitFactor`. Returns null if it is not measured. */
export function parseValueCell(cell: Cell, unitFactor: number): NutrientValue | null {
  const text = String(cell.content);
  if (text === NOT_MEASURED) return null;

  const isBracketed = text.startsWith('(') && text.endsWith(')');
  const valueText = isBracketed ? text.slice(1, -1) : text;
  if (valueText.toLowerCase() === TRACE) return { amount: 0, origin: 'trace', sampleCount: null };
  if (!DECIMAL_PATTERN.test(valueText)) {
    throw createCellError(cell, 'expected a non-negative number, "(number)", "Tr" or "-"');
  }
  const amount = Number(valueText.replaceAll(',', '')) * unitFactor;
  return {
    amount: Number(amount.toPrecision(SIGNIFICANT_DIGITS)),
    origin: isBracketed ? 'calculated' : 'unrecorded',
    sampleCount: null,
  };
}

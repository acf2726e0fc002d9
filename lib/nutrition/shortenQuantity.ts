import { DERIVED_DIGITS } from './numbers';
import { formatQuantityUnit, type Quantity } from './quantity';

/** Sources give three decimals, so a fraction of the next smaller unit is false precision. */
const SMALLER_UNIT_DIGITS = 2;

function countIntegerDigits(value: number): number {
  return Math.abs(value).toFixed(0).length;
}

/** Limits the digits for a list: 33.92 g displays as 33.9 g and 0.0208 g as 21 mg. */
export function shortenQuantity(quantity: Quantity): Quantity {
  const { value, unit, significantDigits } = quantity;
  const displayUnit = formatQuantityUnit(quantity).trim();
  const maxDigits =
    displayUnit !== '' && displayUnit !== unit
      ? Math.max(SMALLER_UNIT_DIGITS, countIntegerDigits(value * 1000))
      : Math.max(DERIVED_DIGITS, countIntegerDigits(value));
  return { ...quantity, significantDigits: Math.min(significantDigits, maxDigits) };
}

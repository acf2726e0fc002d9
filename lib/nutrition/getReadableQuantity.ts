import type { Quantity } from './quantity';

const SMALLER_UNITS: Partial<Record<string, string>> = { g: 'mg', mg: 'mcg' };
const MIN_READABLE_VALUE = 0.1;
/** The sources give at most three decimals, so an amount below 0.1 has at most two digits. */
const SMALL_AMOUNT_DIGITS = 2;

/** Converts a mass below 0.1 to a smaller unit for display: 0.0208 g becomes 21 mg. */
export function getReadableQuantity(quantity: Quantity): Quantity {
  const unit = SMALLER_UNITS[quantity.unit];
  if (!unit || quantity.value === 0 || quantity.value >= MIN_READABLE_VALUE) return quantity;
  const value = quantity.value * 1000;
  return getReadableQuantity({ ...quantity, value, unit, significantDigits: SMALL_AMOUNT_DIGITS });
}

import type { LabelLine } from './labelFormats';
import type { LabelReading } from './readLabelForm';
import { scaleToPortion } from '../../basis';
import { formatNumber } from '../../numbers';
import { splitAmount } from '../../parseAmount';
import { readOwnValue } from '../readOwnValue';

const NOTE_DIGITS = 4;

/** Says how a line is understood, where that is not simply the number in `text`. */
export function describeLine(
  { key, nutrient, unit }: LabelLine,
  text: string,
  { labelAmounts, food, weights }: LabelReading
): string | null {
  const formatAmount = (id: string): string =>
    formatNumber(
      readOwnValue({ amounts: labelAmounts, group: food.group }, id)?.amount ?? 0,
      NOTE_DIGITS
    );

  if (text.trim() === '') {
    const estimate = food.similarFood?.estimates[key];
    if (estimate === undefined || !weights.basisGrams) return null;
    return `Estimated: ${formatNumber(scaleToPortion(estimate, weights.basisGrams))} ${unit}`;
  }
  const amount = labelAmounts[nutrient.id];
  if (amount === undefined || (unit === 'kJ' && food.label?.lines.energy)) return null;
  if (amount === 'trace') return 'Ranks as 0';
  if (key === 'salt') return `${formatAmount('sodium')} mg of sodium`;
  if (nutrient.id === 'net-carbs') {
    return 'fiber' in labelAmounts
      ? `${formatAmount('carbohydrate')} g with the fibre`
      : 'Without fibre';
  }
  const typedUnit = splitAmount(text).unitText || unit;
  return typedUnit === nutrient.unit ? null : `${formatAmount(nutrient.id)} ${nutrient.unit}`;
}

import { isTie } from '../numbers';
import type { SortOrder } from './rankingView';

/**
 * Sorts `foodIndexes` by their `values`, keeping tied foods in input order. The values are sorted
 * without a comparator, which is several times faster, and each food then takes the next free
 * position in its value's tie.
 */
export function sortByValue(
  foodIndexes: readonly number[],
  values: Float64Array,
  order: SortOrder
): number[] {
  const count = foodIndexes.length;
  const sortedValues = new Float64Array(count);
  for (let position = 0; position < count; position++) {
    sortedValues[position] = values[foodIndexes[position]];
  }
  sortedValues.sort();
  if (order === 'desc') sortedValues.reverse();

  const tieStartByValue = new Map<number, number>();
  let tieStart = 0;
  for (let position = 1; position < count; position++) {
    const value = sortedValues[position];
    const previousValue = sortedValues[position - 1];
    if (value === previousValue) continue;
    if (!isTie(value, previousValue)) tieStart = position;
    tieStartByValue.set(value, tieStart);
  }

  const sortedIndexes = foodIndexes.slice();
  const filledCounts = new Uint32Array(count);
  for (let position = 0; position < count; position++) {
    const foodIndex = foodIndexes[position];
    // The first value has no entry: its tie starts at 0.
    const start = tieStartByValue.get(values[foodIndex]) ?? 0;
    sortedIndexes[start + filledCounts[start]++] = foodIndex;
  }
  return sortedIndexes;
}

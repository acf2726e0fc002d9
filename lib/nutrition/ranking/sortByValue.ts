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

  const tieByValue = new Map<number, { nextPosition: number }>();
  let tie = { nextPosition: 0 };
  for (let position = 0; position < count; position++) {
    const value = sortedValues[position];
    if (position > 0 && value === sortedValues[position - 1]) continue;
    if (position > 0 && !isTie(value, sortedValues[position - 1])) tie = { nextPosition: position };
    tieByValue.set(value, tie);
  }

  const sortedIndexes = [...foodIndexes];
  for (const foodIndex of foodIndexes) {
    const foodTie = tieByValue.get(values[foodIndex]);
    if (foodTie) sortedIndexes[foodTie.nextPosition++] = foodIndex;
  }
  return sortedIndexes;
}

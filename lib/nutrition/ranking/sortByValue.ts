import type { FoodIndexes } from '../foodIndexes';
import { isTie } from '../numbers';
import type { SortOrder } from './rankingView';

const KEY_BITS = 30;
const DIGIT_BITS = 10;
const SIGN_BIT = 1 << 31;

/** Returns integers that rise with `sign` × each food's value, rounded to about six digits. */
function createSortKeys(foodIndexes: FoodIndexes, values: Float64Array, sign: number): Int32Array {
  const count = foodIndexes.length;
  const roundedValues = new Float32Array(count);
  const keys = new Int32Array(roundedValues.buffer);
  for (let position = 0; position < count; position++) {
    // Adding 0 turns −0 into 0. A float's bits rise with its magnitude.
    roundedValues[position] = sign * values[foodIndexes[position]] + 0;
    const bits = keys[position];
    keys[position] = (bits < 0 ? ~bits : bits | SIGN_BIT) >>> (32 - KEY_BITS);
  }
  return keys;
}

/** One pass of a radix sort: a stable counting sort by the digit at `shift`. */
function sortByDigit(positions: Int32Array, keys: Int32Array, shift: number): Int32Array {
  const count = keys.length;
  const mask = (1 << DIGIT_BITS) - 1;
  const offsets = new Int32Array(mask + 2);
  for (let index = 0; index < count; index++) offsets[((keys[index] >> shift) & mask) + 1]++;
  for (let digit = 0; digit < mask; digit++) offsets[digit + 1] += offsets[digit];
  const sortedPositions = new Int32Array(count);
  for (let index = 0; index < count; index++) {
    const position = positions[index];
    sortedPositions[offsets[(keys[position] >> shift) & mask]++] = position;
  }
  return sortedPositions;
}

function sortPositions(keys: Int32Array): Int32Array {
  const count = keys.length;
  let positions: Int32Array = new Int32Array(count);
  for (let position = 0; position < count; position++) positions[position] = position;
  for (let shift = 0; shift < KEY_BITS; shift += DIGIT_BITS) {
    positions = sortByDigit(positions, keys, shift);
  }
  return positions;
}

/**
 * Sorts `foodIndexes` by their `values`, keeping tied foods in input order. A comparator is several
 * times slower than a radix sort, so it orders only the runs of values too close for their keys.
 */
export function sortByValue(
  foodIndexes: FoodIndexes,
  values: Float64Array,
  order: SortOrder
): number[] {
  const count = foodIndexes.length;
  const sign = order === 'desc' ? -1 : 1;
  const keys = createSortKeys(foodIndexes, values, sign);
  const positions = sortPositions(keys);

  function comparePositions(first: number, second: number): number {
    const firstValue = values[foodIndexes[first]];
    const secondValue = values[foodIndexes[second]];
    return isTie(firstValue, secondValue) ? first - second : sign * (firstValue - secondValue);
  }

  const sortedIndexes = new Array<number>(count);

  function sortRun(start: number, end: number): void {
    const run = positions.subarray(start, end).sort(comparePositions);
    run.forEach((position, offset) => (sortedIndexes[start + offset] = foodIndexes[position]));
  }

  let runStart = 0;
  let isRunUniform = true;
  let previousKey = -2;
  for (let index = 0; index < count; index++) {
    const position = positions[index];
    const key = keys[position];
    const foodIndex = foodIndexes[position];
    sortedIndexes[index] = foodIndex;
    if (key - previousKey > 1) {
      if (!isRunUniform) sortRun(runStart, index);
      runStart = index;
      isRunUniform = true;
    } else if (values[foodIndex] !== values[sortedIndexes[runStart]]) {
      isRunUniform = false;
    }
    previousKey = key;
  }
  if (!isRunUniform) sortRun(runStart, count);
  return sortedIndexes;
}

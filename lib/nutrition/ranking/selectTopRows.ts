import type { FoodIndexes } from '../foodIndexes';
import { isTie, MAX_TIE_DIFFERENCE } from '../numbers';
import type { SortOrder } from './rankingView';

/** The foods up to the one at some position in sorted order, which is called the boundary. */
export interface TopRows {
  /** The foods that outrank the boundary, in input order. */
  leadingIndexes: FoodIndexes;
  /** The boundary and all that tie with it. Their input order is also their sorted order. */
  tiedIndexes: FoodIndexes;
  /** The extremes of the whole input. */
  bestValue: number;
  worstValue: number;
}

/** Inserts `key` into the descending `keys`, and drops the last. */
function insertKey(keys: Float64Array, key: number): void {
  let slot = keys.length - 1;
  for (; slot > 0 && keys[slot - 1] < key; slot--) keys[slot] = keys[slot - 1];
  keys[slot] = key;
}

/** Finds at least the first `minCount` of `foodIndexes` in sorted order, in one pass over them. */
export function selectTopRows(
  foodIndexes: FoodIndexes,
  values: Float64Array,
  order: SortOrder,
  minCount: number
): TopRows {
  // A key is a value with the sign that makes the best one the largest.
  const sign = order === 'desc' ? 1 : -1;
  const count = foodIndexes.length;
  const bestKeys = new Float64Array(minCount).fill(-Infinity);
  const candidates = new Int32Array(count);
  let candidateCount = 0;
  let boundaryKey = -Infinity;
  let minCandidateKey = -Infinity;
  let worstKey = Infinity;
  for (let position = 0; position < count; position++) {
    const index = foodIndexes[position];
    const key = sign * values[index];
    if (key < worstKey) worstKey = key;
    if (key < minCandidateKey) continue;
    candidates[candidateCount++] = index;
    if (key <= boundaryKey) continue;
    insertKey(bestKeys, key);
    boundaryKey = bestKeys[minCount - 1];
    minCandidateKey = boundaryKey - Math.abs(boundaryKey) * MAX_TIE_DIFFERENCE;
  }

  const leadingIndexes: number[] = [];
  const tiedIndexes = new Int32Array(candidateCount);
  let tiedCount = 0;
  for (let position = 0; position < candidateCount; position++) {
    const index = candidates[position];
    const key = sign * values[index];
    if (key === boundaryKey || isTie(key, boundaryKey)) tiedIndexes[tiedCount++] = index;
    else if (key > boundaryKey) leadingIndexes.push(index);
  }
  return {
    leadingIndexes: new Int32Array(leadingIndexes),
    tiedIndexes: tiedIndexes.subarray(0, tiedCount),
    bestValue: sign * bestKeys[0],
    worstValue: sign * worstKey,
  };
}

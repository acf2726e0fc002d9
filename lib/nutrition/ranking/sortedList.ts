import { createLazyValue } from '../createLazyValue';
import { concatIndexes, type FoodIndexes } from '../foodIndexes';
import { isTie } from '../numbers';
import type { SortOrder } from './rankingView';
import { selectTopRows } from './selectTopRows';
import { sortByValue } from './sortByValue';

/** More rows than a list mounts before it is scrolled. */
export const TOP_ROW_COUNT = 32;

export interface ValueRange {
  minimum: number;
  maximum: number;
}

/** Foods in order of value. Only the top rows are sorted, until a later position is read. */
export interface SortedList {
  rowCount: number;
  getFoodIndex(position: number): number;
  /** Tied rows share a rank: 1, 1, 3. */
  getRank(position: number): number;
  /** Returns the food at every position, and so sorts the whole list. */
  listFoodIndexes(): readonly number[];
  /** How many rows share the first rank. */
  leadingTieCount: number;
  valueRange: ValueRange;
}

function assignRanks(sortedIndexes: readonly number[], values: Float64Array): Uint32Array {
  const count = sortedIndexes.length;
  const ranks = new Uint32Array(count);
  let rank = 1;
  let previousValue = values[sortedIndexes[0]];
  for (let position = 0; position < count; position++) {
    const value = values[sortedIndexes[position]];
    if (value !== previousValue && !isTie(value, previousValue)) rank = position + 1;
    ranks[position] = rank;
    previousValue = value;
  }
  return ranks;
}

/** All of `foodIndexes` must have a value. Tied foods keep their input order. */
export function createSortedList(
  foodIndexes: FoodIndexes,
  values: Float64Array,
  order: SortOrder
): SortedList {
  const topRows = selectTopRows(foodIndexes, values, order, TOP_ROW_COUNT);
  const { tiedIndexes, bestValue, worstValue } = topRows;
  const leadingIndexes = sortByValue(topRows.leadingIndexes, values, order);
  const topIndexes = concatIndexes(new Int32Array(leadingIndexes), tiedIndexes);
  const topRanks = new Uint32Array(topIndexes.length).fill(leadingIndexes.length + 1);
  topRanks.set(assignRanks(leadingIndexes, values));

  const listFoodIndexes = createLazyValue(() => sortByValue(foodIndexes, values, order));
  const listRanks = createLazyValue(() => assignRanks(listFoodIndexes(), values));
  return {
    rowCount: foodIndexes.length,
    getFoodIndex: (position) => topIndexes[position] ?? listFoodIndexes()[position],
    getRank: (position) => topRanks[position] ?? listRanks()[position],
    listFoodIndexes,
    leadingTieCount: topRanks.lastIndexOf(1) + 1,
    valueRange:
      order === 'desc'
        ? { minimum: worstValue, maximum: bestValue }
        : { minimum: bestValue, maximum: worstValue },
  };
}

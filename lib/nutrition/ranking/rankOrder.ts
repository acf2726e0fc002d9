import { isTie } from '../numbers';
import type { Metric } from './metric';
import type { RankingView } from './rankingView';
import { sortByValue } from './sortByValue';

export interface ValueRange {
  minimum: number;
  maximum: number;
}

/** A sorted list of foods. Rows become objects only when they are displayed. */
export interface RankOrder {
  rowCount: number;
  getFoodIndex(position: number): number;
  /** Tied rows share a rank: 1, 1, 3. */
  getRank(position: number): number;
  /** Returns the food at every position. */
  listFoodIndexes(): readonly number[];
  /** The first position to display, which is past the leading tie if that is skipped. */
  firstPosition: number;
  /** The position where a separate list of partial-data foods starts, or null if there is none. */
  partialPosition: number | null;
  partialCount: number;
  /** How many rows share the first rank. */
  leadingTieCount: number;
  valueRange: ValueRange;
}

/** Each of the one or two lists is sorted, so its extreme values are at its ends. */
function listEndValues(
  foodIndexes: readonly number[],
  values: Float64Array,
  partialPosition: number | null
): number[] {
  if (foodIndexes.length === 0) return [];
  const endPositions = [0, foodIndexes.length - 1];
  if (partialPosition !== null) endPositions.push(partialPosition - 1, partialPosition);
  return endPositions.map((position) => values[foodIndexes[position]]);
}

function assignRanks(
  foodIndexes: readonly number[],
  values: Float64Array,
  partialPosition: number | null
): Uint32Array {
  const count = foodIndexes.length;
  const ranks = new Uint32Array(count);
  let rank = 1;
  let previousValue = values[foodIndexes[0]];
  for (let position = 0; position < count; position++) {
    const value = values[foodIndexes[position]];
    const isTied = value === previousValue || isTie(value, previousValue);
    if (!isTied || position === partialPosition) rank = position + 1;
    ranks[position] = rank;
    previousValue = value;
  }
  return ranks;
}

/** Sorts and ranks `rowIndexes`, which are in name order and all have a value. */
export function createRankOrder(
  rowIndexes: readonly number[],
  { values, partialFlags }: Metric,
  options: Pick<RankingView, 'order' | 'mergePartial' | 'skipLeadingTie'>
): RankOrder {
  const sortedIndexes = sortByValue(rowIndexes, values, options.order);
  const partialIndexes = partialFlags ? sortedIndexes.filter((index) => partialFlags[index]) : [];
  const partialCount = partialIndexes.length;
  const foodIndexes =
    partialFlags && !options.mergePartial
      ? sortedIndexes.filter((index) => !partialFlags[index]).concat(partialIndexes)
      : sortedIndexes;

  const completeCount = foodIndexes.length - partialCount;
  const hasTwoLists = !options.mergePartial && partialCount > 0 && completeCount > 0;
  const partialPosition = hasTwoLists ? completeCount : null;
  const ranks = assignRanks(foodIndexes, values, partialPosition);
  const leadingTieCount = ranks.lastIndexOf(1) + 1;
  const canSkipTie = leadingTieCount > 1 && leadingTieCount < foodIndexes.length;
  const endValues = listEndValues(foodIndexes, values, partialPosition);

  return {
    rowCount: foodIndexes.length,
    getFoodIndex: (position) => foodIndexes[position],
    getRank: (position) => ranks[position],
    listFoodIndexes: () => foodIndexes,
    firstPosition: options.skipLeadingTie && canSkipTie ? leadingTieCount : 0,
    partialPosition,
    partialCount,
    leadingTieCount,
    valueRange: { minimum: Math.min(...endValues), maximum: Math.max(...endValues) },
  };
}

import { createLazyValue } from '../createLazyValue';
import { partitionByFlag, type FoodIndexes } from '../foodIndexes';
import type { Metric } from './metric';
import type { RankingView } from './rankingView';
import { createSortedList, type SortedList } from './sortedList';

/** A ranking's rows, which become objects only when they are displayed. */
export interface RankOrder extends SortedList {
  /** The first position to display, which is past the leading tie if that is skipped. */
  firstPosition: number;
  /** The position where a separate list of partial-data foods starts, or null if there is none. */
  partialPosition: number | null;
  partialCount: number;
}

/** `first` must have a row. The ranks of `second` continue from its last position. */
function concatLists(first: SortedList, second: SortedList): SortedList {
  const offset = first.rowCount;
  return {
    rowCount: offset + second.rowCount,
    getFoodIndex: (position) =>
      position < offset ? first.getFoodIndex(position) : second.getFoodIndex(position - offset),
    getRank: (position) =>
      position < offset ? first.getRank(position) : offset + second.getRank(position - offset),
    listFoodIndexes: createLazyValue(() =>
      first.listFoodIndexes().concat(second.listFoodIndexes())
    ),
    leadingTieCount: first.leadingTieCount,
    valueRange: {
      minimum: Math.min(first.valueRange.minimum, second.valueRange.minimum),
      maximum: Math.max(first.valueRange.maximum, second.valueRange.maximum),
    },
  };
}

/** Ranks `rowIndexes`, which are in name order and all have a value. */
export function createRankOrder(
  rowIndexes: FoodIndexes,
  { values, partialFlags }: Metric,
  options: Pick<RankingView, 'order' | 'mergePartial' | 'skipLeadingTie'>
): RankOrder {
  const sortRows = (indexes: FoodIndexes): SortedList =>
    createSortedList(indexes, values, options.order);
  const [partialIndexes, completeIndexes] = partitionByFlag(rowIndexes, partialFlags);
  const hasTwoLists =
    !options.mergePartial && partialIndexes.length > 0 && completeIndexes.length > 0;
  const list = hasTwoLists
    ? concatLists(sortRows(completeIndexes), sortRows(partialIndexes))
    : sortRows(rowIndexes);
  const canSkipTie = list.leadingTieCount > 1 && list.leadingTieCount < list.rowCount;

  return {
    ...list,
    firstPosition: options.skipLeadingTie && canSkipTie ? list.leadingTieCount : 0,
    partialPosition: hasTwoLists ? completeIndexes.length : null,
    partialCount: partialIndexes.length,
  };
}

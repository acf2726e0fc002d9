import type { Food } from '../food';
import { isTie } from '../numbers';
import type { Metric } from './metric';
import type { RankingView } from './rankingView';
import { sortByValue } from './sortByValue';

export type OrderOptions = Pick<
  RankingView,
  'order' | 'groupVariants' | 'mergePartial' | 'skipLeadingTie'
>;

/** A sorted list of foods as parallel arrays. Rows become objects only when they are displayed. */
export interface Ranking {
  foods: readonly Food[];
  metric: Metric;
  /** The food at each position. With grouped variants, each group's best-ranked form. */
  foodIndexes: readonly number[];
  /** The shared rank at each position: 1, 1, 3. */
  ranks: Uint32Array;
  /** The first position to display, which is past the leading tie if that is skipped. */
  firstPosition: number;
  /** The position where a separate list of partial-data foods starts, or null if there is none. */
  partialPosition: number | null;
  partialCount: number;
  /** How many rows share the first rank. */
  leadingTieCount: number;
  /** The largest absolute value, which fills a bar. */
  maxMagnitude: number;
  /** Every ranked form by `Food.variantGroup`, in ranking order. Empty unless variants are grouped. */
  formsByGroup: ReadonlyMap<number, readonly number[]>;
  /** The foods left out because a value is not measured, in no particular order. */
  unmeasuredIndexes: readonly number[];
}

function movePartialLast(foodIndexes: readonly number[], partialFlags: Uint8Array): number[] {
  const completeIndexes = foodIndexes.filter((index) => partialFlags[index] === 0);
  return completeIndexes.concat(foodIndexes.filter((index) => partialFlags[index] === 1));
}

/** Each of the one or two lists is sorted, so its extreme values are at its ends. */
function getMaxMagnitude(
  foodIndexes: readonly number[],
  values: Float64Array,
  partialPosition: number | null
): number {
  if (foodIndexes.length === 0) return 0;
  const endPositions = [0, foodIndexes.length - 1];
  if (partialPosition !== null) endPositions.push(partialPosition - 1, partialPosition);
  return Math.max(...endPositions.map((position) => Math.abs(values[foodIndexes[position]])));
}

function groupForms(foods: readonly Food[], foodIndexes: readonly number[]): Map<number, number[]> {
  const formsByGroup = new Map<number, number[]>();
  for (const foodIndex of foodIndexes) {
    const { variantGroup } = foods[foodIndex];
    const forms = formsByGroup.get(variantGroup);
    if (forms) forms.push(foodIndex);
    else formsByGroup.set(variantGroup, [foodIndex]);
  }
  return formsByGroup;
}

function assignRanks(
  foodIndexes: readonly number[],
  values: Float64Array,
  partialPosition: number | null
): Uint32Array {
  const ranks = new Uint32Array(foodIndexes.length);
  for (let position = 0; position < foodIndexes.length; position++) {
    const sharesRank =
      position > 0 &&
      position !== partialPosition &&
      isTie(values[foodIndexes[position]], values[foodIndexes[position - 1]]);
    ranks[position] = sharesRank ? ranks[position - 1] : position + 1;
  }
  return ranks;
}

export function createRanking(
  foods: readonly Food[],
  metric: Metric,
  options: OrderOptions,
  unmeasuredIndexes: readonly number[]
): Ranking {
  const { values, partialFlags } = metric;
  const sortedIndexes = sortByValue(metric.foodIndexes, values, options.order);
  const orderedIndexes =
    partialFlags && !options.mergePartial
      ? movePartialLast(sortedIndexes, partialFlags)
      : sortedIndexes;

  const formsByGroup = groupForms(foods, options.groupVariants ? orderedIndexes : []);
  const foodIndexes = options.groupVariants
    ? Array.from(formsByGroup.values(), (forms) => forms[0])
    : orderedIndexes;

  const partialCount = partialFlags
    ? foodIndexes.filter((index) => partialFlags[index] === 1).length
    : 0;
  const completeCount = foodIndexes.length - partialCount;
  const hasTwoLists = !options.mergePartial && partialCount > 0 && completeCount > 0;
  const partialPosition = hasTwoLists ? completeCount : null;
  const ranks = assignRanks(foodIndexes, values, partialPosition);
  const leadingTieCount = ranks.lastIndexOf(1) + 1;
  const canSkipTie = leadingTieCount > 1 && leadingTieCount < foodIndexes.length;

  return {
    foods,
    metric,
    foodIndexes,
    ranks,
    firstPosition: options.skipLeadingTie && canSkipTie ? leadingTieCount : 0,
    partialPosition,
    partialCount,
    leadingTieCount,
    maxMagnitude: getMaxMagnitude(foodIndexes, values, partialPosition),
    formsByGroup,
    unmeasuredIndexes,
  };
}

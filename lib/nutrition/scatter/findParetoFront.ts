import { isTie } from '../numbers';
import type { SortOrder } from '../ranking/rankingView';

/**
 * Returns the foods that no other dominates, in their input order. A food dominates another if it
 * is better on one value and at least as good on the other.
 *
 * @param foodIndexes Sorted by `firstValues`, best first.
 */
export function findParetoFront(
  foodIndexes: readonly number[],
  firstValues: Float64Array,
  secondValues: Float64Array,
  secondOrder: SortOrder
): number[] {
  const sign = secondOrder === 'desc' ? 1 : -1;
  /** Each entry holds the foods that share both values. */
  const front: number[][] = [];
  foodIndexes.forEach((index) => {
    if (front.length === 0) {
      front.push([index]);
      return;
    }
    const bestIndexes = front[front.length - 1];
    const bestIndex = bestIndexes[0];
    if (isTie(secondValues[index], secondValues[bestIndex])) {
      if (isTie(firstValues[index], firstValues[bestIndex])) bestIndexes.push(index);
    } else if (sign * secondValues[index] > sign * secondValues[bestIndex]) {
      if (isTie(firstValues[index], firstValues[bestIndex])) front.pop();
      front.push([index]);
    }
  });
  return front.flat();
}

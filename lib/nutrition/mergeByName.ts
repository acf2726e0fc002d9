import { compareFoodNames } from './assembleFood';
import type { Food } from './food';
import type { FoodList } from './foodList';

/**
 * Inserts `addedIndexes` into `sortedIndexes`, which are in name order. A binary search compares
 * few names of the sorted list.
 */
export function mergeByName(
  foods: FoodList,
  sortedIndexes: readonly number[],
  addedIndexes: readonly number[]
): number[] {
  const ids = foods.getField('id');
  const names = foods.getField('name');

  function findInsertionPosition(food: Food, start: number): number {
    let low = start;
    let high = sortedIndexes.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      const index = sortedIndexes[middle];
      if (compareFoodNames({ id: ids[index], name: names[index] }, food) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  const indexes: number[] = [];
  let position = 0;
  for (const food of addedIndexes.map(foods.get).sort(compareFoodNames)) {
    const end = findInsertionPosition(food, position);
    while (position < end) indexes.push(sortedIndexes[position++]);
    indexes.push(food.index);
  }
  return indexes.concat(sortedIndexes.slice(position));
}

import { compareFoodNames } from './assembleFood';
import type { Food } from './food';

function findInsertionPosition(sortedFoods: readonly Food[], food: Food, start: number): number {
  let low = start;
  let high = sortedFoods.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compareFoodNames(sortedFoods[middle], food) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Merges two lists that are in name order. A binary search compares few names of the longer one. */
export function mergeByName(longList: readonly Food[], shortList: readonly Food[]): Food[] {
  const foods: Food[] = [];
  let position = 0;
  for (const food of shortList) {
    const end = findInsertionPosition(longList, food, position);
    while (position < end) foods.push(longList[position++]);
    foods.push(food);
  }
  return foods.concat(longList.slice(position));
}

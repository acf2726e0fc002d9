import { compareFoodNames, getNameSortKey } from './assembleFood';
import type { Food } from './food';
import type { FoodIndexes } from './foodIndexes';
import type { FoodList } from './foodList';

type NameEntry = Pick<Food, 'index' | 'id' | 'name'>;

/**
 * Inserts `addedIndexes` into `sortedIndexes`, which are in name order. Each insertion narrows the
 * binary search of its neighbours, so few names of the sorted list are read.
 */
export function mergeByName(
  foods: FoodList,
  sortedIndexes: FoodIndexes,
  addedIndexes: FoodIndexes
): FoodIndexes {
  const readName = foods.getField('name').readValue;
  const readId = foods.getField('id').readValue;
  const readEntry = (index: number): NameEntry => ({
    index,
    id: readId(index),
    name: getNameSortKey(readName(index)),
  });

  function findInsertionPosition(food: NameEntry, start: number, end: number): number {
    let low = start;
    let high = end;
    while (low < high) {
      const middle = (low + high) >>> 1;
      const index = sortedIndexes[middle];
      const middleName = getNameSortKey(readName(index));
      const isBefore =
        middleName === food.name
          ? compareFoodNames(readEntry(index), food) < 0
          : middleName < food.name;
      if (isBefore) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  const addedFoods = Array.from(addedIndexes, readEntry).sort(compareFoodNames);
  const indexes = new Int32Array(sortedIndexes.length + addedFoods.length);

  /** Merges a range of `addedFoods` with the range of `sortedIndexes` in which they all belong. */
  function mergeRanges(addedStart: number, addedEnd: number, start: number, end: number): void {
    if (addedStart === addedEnd) {
      indexes.set(sortedIndexes.subarray(start, end), start + addedStart);
      return;
    }
    const addedMiddle = (addedStart + addedEnd) >>> 1;
    const position = findInsertionPosition(addedFoods[addedMiddle], start, end);
    indexes[position + addedMiddle] = addedFoods[addedMiddle].index;
    mergeRanges(addedStart, addedMiddle, start, position);
    mergeRanges(addedMiddle + 1, addedEnd, position, end);
  }

  mergeRanges(0, addedFoods.length, 0, sortedIndexes.length);
  return indexes;
}

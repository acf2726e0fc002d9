import { compareFoodNames, getNameSortKey } from './assembleFood';
import type { Food } from './food';
import type { FoodIndexes } from './foodIndexes';
import type { FoodList } from './foodList';

type NameEntry = Pick<Food, 'index' | 'id' | 'name'>;

/**
 * Inserts `addedIndexes` into `sortedIndexes`, which are in name order. A binary search reads few
 * names of the sorted list.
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
    name: readName(index),
  });

  function findInsertionPosition(food: NameEntry): number {
    const sortKey = getNameSortKey(food.name);
    // Searches over the same range visit the same first positions, whose names are already parsed.
    let low = 0;
    let high = sortedIndexes.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      const index = sortedIndexes[middle];
      const middleKey = getNameSortKey(readName(index));
      const isBefore =
        middleKey === sortKey ? compareFoodNames(readEntry(index), food) < 0 : middleKey < sortKey;
      if (isBefore) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  const indexes = new Int32Array(sortedIndexes.length + addedIndexes.length);
  let start = 0;
  Array.from(addedIndexes, readEntry)
    .sort(compareFoodNames)
    .forEach((food, insertedCount) => {
      const end = findInsertionPosition(food);
      indexes.set(sortedIndexes.subarray(start, end), start + insertedCount);
      indexes[end + insertedCount] = food.index;
      start = end;
    });
  indexes.set(sortedIndexes.subarray(start), start + addedIndexes.length);
  return indexes;
}

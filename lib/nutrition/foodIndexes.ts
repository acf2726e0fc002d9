/**
 * A list of `Food.index` values, which is never modified. On Hermes, appending to a plain array or
 * calling a function costs several times as much as a step of these loops.
 */
export type FoodIndexes = Int32Array;

/** Both parts keep the order of the input. */
type Partition = [matching: FoodIndexes, others: FoodIndexes];

export const NO_INDEXES: FoodIndexes = new Int32Array(0);

export function createIndexRange(count: number, firstIndex = 0): FoodIndexes {
  const indexes = new Int32Array(count);
  for (let position = 0; position < count; position++) indexes[position] = firstIndex + position;
  return indexes;
}

export function concatIndexes(...lists: FoodIndexes[]): FoodIndexes {
  const indexes = new Int32Array(lists.reduce((count, list) => count + list.length, 0));
  let offset = 0;
  for (const list of lists) {
    indexes.set(list, offset);
    offset += list.length;
  }
  return indexes;
}

export function setFlags(flags: Uint8Array, indexes: ArrayLike<number>, flag = 1): void {
  const count = indexes.length;
  for (let position = 0; position < count; position++) flags[indexes[position]] = flag;
}

/** Returns flags with 1 at each of `indexes`, or undefined if there are none. */
export function createFlags(indexes: ArrayLike<number>, foodCount: number): Uint8Array | undefined {
  if (indexes.length === 0) return undefined;
  const flags = new Uint8Array(foodCount);
  setFlags(flags, indexes);
  return flags;
}

/** Separates the foods whose flag is not 0. Without `flags`, no food matches. */
export function partitionByFlag(indexes: FoodIndexes, flags: Uint8Array | undefined): Partition {
  return flags ? partitionByMinimum(indexes, flags, 1) : [NO_INDEXES, indexes];
}

/** Separates the foods whose value is not NaN. */
export function partitionByValue(indexes: FoodIndexes, values: Float64Array): Partition {
  return partitionByMinimum(indexes, values, -Infinity);
}

function partitionByMinimum(
  indexes: FoodIndexes,
  values: Uint8Array | Float64Array,
  minimum: number
): Partition {
  const count = indexes.length;
  const matching = new Int32Array(count);
  const others = new Int32Array(count);
  let otherCount = 0;
  for (let position = 0; position < count; position++) {
    const index = indexes[position];
    if (values[index] >= minimum) matching[position - otherCount] = index;
    else others[otherCount++] = index;
  }
  return [matching.subarray(0, count - otherCount), others.subarray(0, otherCount)];
}

export function partitionByTest(
  indexes: FoodIndexes,
  isMatch: (foodIndex: number) => boolean,
  foodCount: number
): Partition {
  const count = indexes.length;
  const flags = new Uint8Array(foodCount);
  for (let position = 0; position < count; position++) {
    const index = indexes[position];
    if (isMatch(index)) flags[index] = 1;
  }
  return partitionByFlag(indexes, flags);
}

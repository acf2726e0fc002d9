import { createLazyValue } from './createLazyValue';
import { concatIndexes, type FoodIndexes } from './foodIndexes';

/** One field of every food, as a dictionary, so that a pass handles a repeated value only once. */
export interface FoodField<Value> {
  /** Reads one food's value, without decoding the others. */
  readValue(position: number): Value;
  /** Returns the dictionary, which can hold a value more than once. */
  listValues(): readonly Value[];
  /** Returns each food's offset in the dictionary. */
  listCodes(): Int32Array;
}

/** The results of a test. A value that is not yet tested has 0. */
const INCLUDED = 1;
const EXCLUDED = 2;

/** Builds the dictionary on first use, by calling `readValue` for each of `length` positions. */
export function createComputedField<Value>(
  length: number,
  readValue: (position: number) => Value
): FoodField<Value> {
  const getDictionary = createLazyValue(() => {
    const codesByValue = new Map<Value, number>();
    const codes = new Int32Array(length);
    for (let position = 0; position < length; position++) {
      const value = readValue(position);
      codes[position] = codesByValue.get(value) ?? codesByValue.size;
      codesByValue.set(value, codes[position]);
    }
    return { values: [...codesByValue.keys()], codes };
  });
  return {
    readValue,
    listValues: () => getDictionary().values,
    listCodes: () => getDictionary().codes,
  };
}

export function mapField<Value, Result>(
  field: FoodField<Value>,
  mapValue: (value: Value) => Result
): FoodField<Result> {
  return {
    readValue: (position) => mapValue(field.readValue(position)),
    listValues: createLazyValue(() => field.listValues().map(mapValue)),
    listCodes: field.listCodes,
  };
}

export function concatFields<Value>(
  first: FoodField<Value>,
  second: FoodField<Value>,
  firstLength: number
): FoodField<Value> {
  return {
    readValue: (position) =>
      position < firstLength ? first.readValue(position) : second.readValue(position - firstLength),
    listValues: createLazyValue(() => first.listValues().concat(second.listValues())),
    listCodes: createLazyValue(() => {
      const codeOffset = first.listValues().length;
      const secondCodes = second.listCodes().map((code) => codeOffset + code);
      return concatIndexes(first.listCodes(), secondCodes);
    }),
  };
}

/** Keeps those of `indexes` whose value passes `isIncluded`. */
export function selectByField<Value>(
  indexes: FoodIndexes,
  field: FoodField<Value>,
  isIncluded: (value: Value) => boolean
): FoodIndexes {
  const values = field.listValues();
  const codes = field.listCodes();
  const results = new Uint8Array(values.length);
  const count = indexes.length;
  const selectedIndexes = new Int32Array(count);
  let selectedCount = 0;
  for (let position = 0; position < count; position++) {
    const index = indexes[position];
    const code = codes[index];
    const result = (results[code] ||= isIncluded(values[code]) ? INCLUDED : EXCLUDED);
    if (result === INCLUDED) selectedIndexes[selectedCount++] = index;
  }
  return selectedIndexes.subarray(0, selectedCount);
}

/** Tests whether two of the foods at `indexes` have different values, ignoring undefined. */
export function hasDifferentValues<Value>(
  indexes: ArrayLike<number>,
  field: FoodField<Value | undefined>
): boolean {
  const values = field.listValues();
  const codes = field.listCodes();
  const count = indexes.length;
  let firstValue: Value | undefined;
  for (let position = 0; position < count; position++) {
    const value = values[codes[indexes[position]]];
    if (value === firstValue || value === undefined) continue;
    if (firstValue !== undefined) return true;
    firstValue = value;
  }
  return false;
}

import { createLazyValue } from './createLazyValue';
import type { Food } from './food';
import { concatFields, createComputedField, selectByField, type FoodField } from './foodField';
import { createIndexRange, type FoodIndexes } from './foodIndexes';

/** For a smaller share of the foods, reading each one's value costs less than decoding the field. */
const MAX_DIRECT_READ_SHARE = 1 / 16;

export type FieldKey = Exclude<keyof Food, 'index'>;

/** For each field, a test that a food's value must pass. False stands for no test. */
export type FieldTests = { [Key in FieldKey]?: ((value: Food[Key]) => boolean) | false };

/** Foods by position. A pass over many reads their fields, so that it creates no `Food` objects. */
export interface FoodList {
  length: number;
  /** Returns the same object on every call. */
  get(position: number): Food;
  getField<Key extends FieldKey>(key: Key): FoodField<Food[Key]>;
  /** Returns every position, in order. */
  listIndexes(): FoodIndexes;
}

/** Calls `createFood` and `createField` on the first use of each food and field. */
export function createLazyFoodList(
  length: number,
  createFood: FoodList['get'],
  createField: (key: FieldKey) => FoodField<unknown>
): FoodList {
  const foodsByPosition = new Map<number, Food>();
  const fields: Partial<Record<FieldKey, FoodField<unknown>>> = {};
  return {
    length,
    get(position) {
      let food = foodsByPosition.get(position);
      if (!food) foodsByPosition.set(position, (food = createFood(position)));
      return food;
    },
    getField: <Key extends FieldKey>(key: Key) =>
      (fields[key] ??= createField(key)) as FoodField<Food[Key]>,
    listIndexes: createLazyValue(() => createIndexRange(length)),
  };
}

export function createFoodList(foods: readonly Food[]): FoodList {
  return createLazyFoodList(
    foods.length,
    (position) => foods[position],
    (key) => createComputedField(foods.length, (position) => foods[position][key])
  );
}

export function concatFoodLists(first: FoodList, second: FoodList): FoodList {
  return createLazyFoodList(
    first.length + second.length,
    (position) =>
      position < first.length ? first.get(position) : second.get(position - first.length),
    (key) => concatFields(first.getField(key), second.getField(key), first.length)
  );
}

/** Keeps those of `indexes` that pass all `tests`, which run in the order of their keys. */
export function selectByFields(
  foods: FoodList,
  tests: FieldTests,
  indexes = foods.listIndexes()
): FoodIndexes {
  function applyTest<Key extends FieldKey>(candidates: FoodIndexes, key: Key): FoodIndexes {
    const isIncluded = tests[key];
    if (!isIncluded) return candidates;
    const field = foods.getField(key);
    return candidates.length < foods.length * MAX_DIRECT_READ_SHARE
      ? candidates.filter((index) => isIncluded(field.readValue(index)))
      : selectByField(candidates, field, isIncluded);
  }
  return (Object.keys(tests) as FieldKey[]).reduce(applyTest, indexes);
}

export function passesFieldTests(food: Food, tests: FieldTests): boolean {
  function passesTest<Key extends FieldKey>(key: Key): boolean {
    const isIncluded = tests[key];
    return !isIncluded || isIncluded(food[key]);
  }
  return (Object.keys(tests) as FieldKey[]).every(passesTest);
}

export function listFoodsAt(foods: FoodList, indexes: FoodIndexes): Food[] {
  return Array.from(indexes, (index) => foods.get(index));
}

export function filterFoods(foods: FoodList, tests: FieldTests): Food[] {
  return listFoodsAt(foods, selectByFields(foods, tests));
}

export function listAllFoods(foods: FoodList): Food[] {
  return listFoodsAt(foods, foods.listIndexes());
}

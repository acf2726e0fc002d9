import type { Food } from './food';

/** Foods by position. A pass over many reads their fields, so that it creates no `Food` objects. */
export interface FoodList {
  length: number;
  /** Returns the same object on every call. */
  get(position: number): Food;
  /** Returns one field of every food. */
  getField<Key extends keyof Food>(key: Key): readonly Food[Key][];
  /** Returns one field of one food. For a small share of the foods it costs less than `getField`. */
  readField<Key extends keyof Food>(key: Key, position: number): Food[Key];
}

/** Calls `createFood` and `createField` on the first use of each food and field. */
export function createLazyFoodList(
  length: number,
  createFood: FoodList['get'],
  createField: (key: keyof Food) => readonly Food[keyof Food][],
  readField: FoodList['readField'] = (key, position) => createFood(position)[key]
): FoodList {
  const foods = new Array<Food | null>(length).fill(null);
  const fields: Partial<Record<keyof Food, readonly unknown[]>> = {};
  return {
    length,
    readField,
    get: (position) => (foods[position] ??= createFood(position)),
    getField: <Key extends keyof Food>(key: Key) =>
      (fields[key] ??= createField(key)) as readonly Food[Key][],
  };
}

export function createFoodList(foods: readonly Food[]): FoodList {
  return createLazyFoodList(
    foods.length,
    (position) => foods[position],
    (key) => foods.map((food) => food[key])
  );
}

export function concatFoodLists(first: FoodList, second: FoodList): FoodList {
  return createLazyFoodList(
    first.length + second.length,
    (position) =>
      position < first.length ? first.get(position) : second.get(position - first.length),
    (key) => first.getField(key).concat(second.getField(key)),
    (key, position) =>
      position < first.length
        ? first.readField(key, position)
        : second.readField(key, position - first.length)
  );
}

/** Lists the foods whose field `key` passes `isIncluded`. */
export function filterByField<Key extends keyof Food>(
  foods: FoodList,
  key: Key,
  isIncluded: (value: Food[Key], position: number) => boolean
): Food[] {
  const includedFoods: Food[] = [];
  foods.getField(key).forEach((value, position) => {
    if (isIncluded(value, position)) includedFoods.push(foods.get(position));
  });
  return includedFoods;
}

export function listAllFoods(foods: FoodList): Food[] {
  return Array.from({ length: foods.length }, (_, position) => foods.get(position));
}

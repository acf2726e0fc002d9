import type { Food } from '../food';

/** Returns a cache with one entry for each food list and key, which lives as long as both do. */
export function createFoodListCache<Value>(): (
  foods: readonly Food[],
  key: object,
  computeValue: () => Value
) => Value {
  const cachesByFoods = new WeakMap<readonly Food[], WeakMap<object, Value>>();
  return (foods, key, computeValue) => {
    const cache = cachesByFoods.get(foods) ?? new WeakMap<object, Value>();
    const value = cache.get(key) ?? computeValue();
    cachesByFoods.set(foods, cache.set(key, value));
    return value;
  };
}

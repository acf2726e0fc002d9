import type { FoodList } from '../foodList';

/** Returns a cache with one entry for each food list and key, which lives as long as both do. */
export function createFoodListCache<Value>(): (
  foods: FoodList,
  key: object,
  computeValue: () => Value
) => Value {
  const cachesByFoods = new WeakMap<FoodList, WeakMap<object, Value>>();
  return (foods, key, computeValue) => {
    const cache = cachesByFoods.get(foods) ?? new WeakMap<object, Value>();
    const value = cache.get(key) ?? computeValue();
    cachesByFoods.set(foods, cache.set(key, value));
    return value;
  };
}

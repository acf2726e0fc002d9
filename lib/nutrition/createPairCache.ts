/** Returns a cache with one entry for each pair of objects, which lives as long as both do. */
export function createPairCache<Value>(): (
  firstKey: object,
  secondKey: object,
  computeValue: () => Value
) => Value {
  const cachesByFirstKey = new WeakMap<object, WeakMap<object, Value>>();
  return (firstKey, secondKey, computeValue) => {
    const cache = cachesByFirstKey.get(firstKey) ?? new WeakMap<object, Value>();
    const value = cache.get(secondKey) ?? computeValue();
    cachesByFirstKey.set(firstKey, cache.set(secondKey, value));
    return value;
  };
}

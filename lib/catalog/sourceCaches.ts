import QuickLRU from 'quick-lru';

import type { RankingSource } from '@/lib/nutrition/ranking/selectFoods';

import type { FoodRepository } from './foodRepository';

/** QuickLRU retains at least this many entries, and at most twice as many. */
const COLUMN_CACHE_SIZE = 48;
const WORD_MATCH_CACHE_SIZE = 3;
const PROFILE_CACHE_SIZE = 24;

interface CacheEntry<Value> {
  promise: Promise<Value>;
  value?: Value;
}

interface CachedLoader<Request, Value> {
  load(request: Request): Promise<Value>;
  /** Returns undefined unless a load has resolved. */
  findCached(request: Request): Value | undefined;
}

/** Puts a bounded cache before `loadValue`. A failed load is not cached. */
function createCachedLoader<Request, Value>(
  loadValue: (request: Request) => Promise<Value>,
  getKey: (request: Request) => string,
  maxSize: number
): CachedLoader<Request, Value> {
  const cache = new QuickLRU<string, CacheEntry<Value>>({ maxSize });
  return {
    load(request) {
      const key = getKey(request);
      const cachedEntry = cache.get(key);
      if (cachedEntry) return cachedEntry.promise;
      const entry: CacheEntry<Value> = { promise: loadValue(request) };
      cache.set(key, entry);
      entry.promise.then(
        (value) => (entry.value = value),
        () => cache.delete(key)
      );
      return entry.promise;
    },
    findCached: (request) => cache.get(getKey(request))?.value,
  };
}

export function cacheColumns(
  loadColumn: RankingSource['loadColumn']
): Pick<RankingSource, 'loadColumn' | 'findCachedColumn'> {
  const { load, findCached } = createCachedLoader(loadColumn, (id) => id, COLUMN_CACHE_SIZE);
  return { loadColumn: load, findCachedColumn: findCached };
}

export function cacheWordMatches(
  filterByWords: RankingSource['filterByWords']
): Pick<RankingSource, 'filterByWords' | 'findCachedWordMatches'> {
  const { load, findCached } = createCachedLoader(
    filterByWords,
    ({ requiredWords, excludedWords }) => JSON.stringify([requiredWords, excludedWords]),
    WORD_MATCH_CACHE_SIZE
  );
  return { filterByWords: load, findCachedWordMatches: findCached };
}

export function cacheProfiles(
  loadProfile: FoodRepository['get']
): Pick<FoodRepository, 'get' | 'findCachedProfile'> {
  const { load, findCached } = createCachedLoader(loadProfile, (id) => id, PROFILE_CACHE_SIZE);
  return { get: load, findCachedProfile: findCached };
}

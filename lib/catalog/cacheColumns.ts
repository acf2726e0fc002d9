import QuickLRU from 'quick-lru';

import type { ColumnSource, NutrientColumn } from '@/lib/nutrition/column';

type LoadColumn = ColumnSource['loadColumn'];

/** QuickLRU retains at least this many entries, and at most twice as many. */
const COLUMN_CACHE_SIZE = 48;

/** Puts a bounded cache before `loadColumn`. A failed load is not cached. */
export function cacheColumns(loadColumn: LoadColumn): LoadColumn {
  const cache = new QuickLRU<string, Promise<NutrientColumn>>({ maxSize: COLUMN_CACHE_SIZE });
  return (nutrientId) => {
    const cachedColumn = cache.get(nutrientId);
    if (cachedColumn) return cachedColumn;
    const column = loadColumn(nutrientId);
    cache.set(nutrientId, column);
    column.catch(() => cache.delete(nutrientId));
    return column;
  };
}

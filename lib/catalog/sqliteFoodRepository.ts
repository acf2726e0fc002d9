import type { SQLiteDatabase } from 'expo-sqlite';
import QuickLRU from 'quick-lru';

import type { ColumnSource, NutrientColumn } from '@/lib/nutrition/column';

import { readFoodProfile, readFoods } from './foodQueries';
import { createQueryMethods, type FoodRepository } from './foodRepository';
import { readDetails, readIndexPart, readNutrients } from './metadataQueries';
import { readColumn } from './valueQueries';

/** QuickLRU retains at least this many entries, and at most twice as many. */
const COLUMN_CACHE_SIZE = 32;

export async function createSqliteFoodRepository(
  database: SQLiteDatabase
): Promise<FoodRepository> {
  const [foods, nutrients, details] = await Promise.all([
    readFoods(database),
    readNutrients(database),
    readDetails(database),
  ]);
  const columnCache = new QuickLRU<string, Promise<NutrientColumn>>({ maxSize: COLUMN_CACHE_SIZE });

  function loadColumn(nutrientId: string): Promise<NutrientColumn> {
    const cachedColumn = columnCache.get(nutrientId);
    if (cachedColumn) return cachedColumn;
    const column = readColumn(database, nutrientId, foods.length);
    columnCache.set(nutrientId, column);
    column.catch(() => columnCache.delete(nutrientId));
    return column;
  }

  const source: ColumnSource = { listFoods: () => foods, nutrients: () => nutrients, loadColumn };
  return {
    ...source,
    ...createQueryMethods(source, details.tables, (partKey) => readIndexPart(database, partKey)),
    get: (id) => readFoodProfile(database, foods, id),
    getDetails: () => details,
  };
}

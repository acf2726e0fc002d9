import DataLoader from 'dataloader';
import type { SQLiteDatabase } from 'expo-sqlite';

import type { ColumnSource } from '@/lib/nutrition/column';

import { cacheColumns } from './cacheColumns';
import { readFoodProfile, readFoods } from './foodQueries';
import { createQueryMethods, type FoodRepository } from './foodRepository';
import { readDetails, readIndexPart, readNutrients } from './metadataQueries';
import { readColumns, type ColumnRequest } from './valueQueries';

/** Bounds the time for which one query's result blocks the JavaScript thread. */
const MAX_COLUMNS_PER_QUERY = 8;

export async function createSqliteFoodRepository(
  database: SQLiteDatabase
): Promise<FoodRepository> {
  const [foods, nutrients, details] = await Promise.all([
    readFoods(database),
    readNutrients(database),
    readDetails(database),
  ]);
  const columnLoader = new DataLoader(
    (requests: readonly ColumnRequest[]) => readColumns(database, requests, foods.length),
    {
      cache: false,
      maxBatchSize: MAX_COLUMNS_PER_QUERY,
      batchScheduleFn: (dispatchBatch) => void Promise.resolve().then(dispatchBatch),
    }
  );
  const loadColumn = cacheColumns((nutrientId) =>
    columnLoader.load({ nutrientId, minServingAmount: 0 })
  );
  const source: ColumnSource = {
    foods,
    nutrients: () => nutrients,
    loadColumn,
    loadSparseColumn: (nutrientId, minServingAmount) =>
      columnLoader.load({ nutrientId, minServingAmount }),
  };
  return {
    ...source,
    ...createQueryMethods(source, details.tables, (partKey) => readIndexPart(database, partKey)),
    get: (id) => readFoodProfile(database, foods, id),
    getDetails: () => details,
  };
}

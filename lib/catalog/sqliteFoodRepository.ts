import DataLoader from 'dataloader';
import type { SQLiteDatabase } from 'expo-sqlite';

import type { ColumnSource } from '@/lib/nutrition/column';
import { createHighAmountTest, findHighAmounts } from '@/lib/nutrition/highAmounts';
import type { CatalogDetails } from '@/lib/nutrition/table';

import { readColumns, readTopAmounts } from './columnQueries';
import { readFoodProfiles, readFoods } from './foodQueries';
import { createQueryMethods, type FoodRepository } from './foodRepository';
import { readDetails, readIndexPart, readNutrients } from './metadataQueries';
import { TOP_AMOUNT_COUNT } from './schema';
import { cacheColumns, cacheProfiles } from './sourceCaches';
import { readFoodAmounts } from './valueQueries';

/** Bounds the time for which one query's result blocks the JavaScript thread. */
const MAX_IDS_PER_QUERY = 24;

/** Returns a loader whose calls within one task share a call of `readBatch`. */
function createBatchLoader<Value>(
  readBatch: (ids: readonly string[]) => Promise<Value[]>
): (id: string) => Promise<Value> {
  const loader = new DataLoader(readBatch, {
    cache: false,
    maxBatchSize: MAX_IDS_PER_QUERY,
    batchScheduleFn: (dispatchBatch) => void Promise.resolve().then(dispatchBatch),
  });
  return (id) => loader.load(id);
}

export async function createSqliteFoodRepository(
  database: SQLiteDatabase,
  loadedDetails?: CatalogDetails
): Promise<FoodRepository> {
  const [foods, nutrients, details] = await Promise.all([
    readFoods(database),
    readNutrients(database),
    loadedDetails ?? readDetails(database),
  ]);
  const loadTopAmounts = createBatchLoader((ids) => readTopAmounts(database, ids));
  const source: ColumnSource = {
    foods,
    nutrients: () => nutrients,
    hasEstimates: false,
    ...cacheColumns(createBatchLoader((ids) => readColumns(database, ids, foods.length))),
    async loadHighAmounts(nutrientId, minServingAmount) {
      const topAmounts = await loadTopAmounts(nutrientId);
      const isHighAmount = createHighAmountTest(foods, minServingAmount);
      const highCount = topAmounts.findIndex(([index, amount]) => !isHighAmount(index, amount));
      if (highCount >= 0) return topAmounts.slice(0, highCount);
      if (topAmounts.length < TOP_AMOUNT_COUNT) return topAmounts;
      return findHighAmounts(foods, await source.loadColumn(nutrientId), minServingAmount);
    },
    loadFoodAmounts: (foodIndexes) => readFoodAmounts(database, foodIndexes, nutrients),
  };
  return {
    ...source,
    ...createQueryMethods(source, details.tables, (partKey) => readIndexPart(database, partKey)),
    ...cacheProfiles(createBatchLoader((ids) => readFoodProfiles(database, source, ids))),
    getDetails: () => details,
  };
}

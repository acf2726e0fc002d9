import type { SQLiteDatabase } from 'expo-sqlite';

import type { ColumnSource } from '@/lib/nutrition/column';

import { cacheColumns } from './cacheColumns';
import { readFoodProfile, readFoods } from './foodQueries';
import { createQueryMethods, type FoodRepository } from './foodRepository';
import { readDetails, readIndexPart, readNutrients } from './metadataQueries';
import { readColumn } from './valueQueries';

export async function createSqliteFoodRepository(
  database: SQLiteDatabase
): Promise<FoodRepository> {
  const [foods, nutrients, details] = await Promise.all([
    readFoods(database),
    readNutrients(database),
    readDetails(database),
  ]);
  const loadColumn = cacheColumns((nutrientId) => readColumn(database, nutrientId, foods.length));
  const source: ColumnSource = {
    foods,
    nutrients: () => nutrients,
    loadColumn,
    loadSparseColumn: (nutrientId, minServingAmount) =>
      readColumn(database, nutrientId, foods.length, minServingAmount),
  };
  return {
    ...source,
    ...createQueryMethods(source, details.tables, (partKey) => readIndexPart(database, partKey)),
    get: (id) => readFoodProfile(database, foods, id),
    getDetails: () => details,
  };
}

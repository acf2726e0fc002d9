import { createQueryMethods, type FoodRepository } from '@/lib/catalog/foodRepository';
import { createColumn, type ColumnSource } from '@/lib/nutrition/column';
import { createFoodList } from '@/lib/nutrition/foodList';
import { buildFoodIndex } from '@/lib/search/indexing/buildFoodIndex';
import { mergeFoods } from '@/scripts/catalog/database/mergeFoods';
import { listNutrients } from '@/scripts/catalog/nutrients/listNutrients';
import type { SourceTable } from '@/scripts/catalog/source';

export function createMemoryFoodRepository(table: SourceTable): FoodRepository {
  const foods = mergeFoods([table]);
  const nutrients = listNutrients([table], foods);
  const indexParts = buildFoodIndex(foods);

  const loadColumn: ColumnSource['loadColumn'] = async (id) =>
    createColumn(foods.map((food) => food.values.get(id)));
  const source: ColumnSource = {
    foods: createFoodList(foods),
    nutrients: () => nutrients,
    loadColumn,
    loadSparseColumn: loadColumn,
  };
  return {
    ...source,
    ...createQueryMethods(source, [table.details], async (partKey) => indexParts[partKey]),
    get: async (id) => foods.find((food) => food.id === id) ?? null,
    getDetails: () => ({ version: 'stand-in', tables: [table.details] }),
  };
}

import { createQueryMethods, type FoodRepository } from '@/lib/catalog/foodRepository';
import type { ColumnSource } from '@/lib/nutrition/column';
import { buildFoodIndex } from '@/lib/search/indexing/buildFoodIndex';
import { mergeFoods } from '@/scripts/catalog/database/mergeFoods';
import { listNutrients } from '@/scripts/catalog/nutrients/listNutrients';
import type { SourceTable } from '@/scripts/catalog/source';

export function createMemoryFoodRepository(table: SourceTable): FoodRepository {
  const foods = mergeFoods([table]);
  const nutrients = listNutrients([table], foods);
  const indexParts = buildFoodIndex(foods);

  const source: ColumnSource = {
    listFoods: () => foods,
    nutrients: () => nutrients,
    async loadColumn(nutrientId) {
      const traceFoods = foods.filter((food) => food.values.get(nutrientId)?.origin === 'trace');
      return {
        amounts: Float64Array.from(foods, (food) => food.values.get(nutrientId)?.amount ?? NaN),
        traceIndexes: new Set(traceFoods.map((food) => food.index)),
      };
    },
  };
  return {
    ...source,
    ...createQueryMethods(source, [table.details], async (partKey) => indexParts[partKey]),
    get: async (id) => foods.find((food) => food.id === id) ?? null,
    getDetails: () => ({ version: 'stand-in', tables: [table.details] }),
  };
}

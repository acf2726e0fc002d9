import { createQueryMethods, type FoodRepository } from '@/lib/catalog/foodRepository';
import { cacheColumns, cacheProfiles } from '@/lib/catalog/sourceCaches';
import { createColumn, type ColumnSource, type NutrientColumn } from '@/lib/nutrition/column';
import { createFoodList } from '@/lib/nutrition/foodList';
import { findHighAmounts } from '@/lib/nutrition/highAmounts';
import { buildFoodIndex } from '@/lib/search/indexing/buildFoodIndex';
import { buildNameIndex } from '@/lib/search/indexing/nameIndex';
import { mergeFoods } from '@/scripts/catalog/database/mergeFoods';
import { listNutrients } from '@/scripts/catalog/nutrients/listNutrients';
import type { SourceTable } from '@/scripts/catalog/source';

export function createMemoryFoodRepository(table: SourceTable): FoodRepository {
  const foods = mergeFoods([table]);
  const nutrients = listNutrients([table], foods);
  const indexParts = { ...buildFoodIndex(foods), ...buildNameIndex(foods) };

  const readColumn = (id: string, columnFoods = foods): NutrientColumn =>
    createColumn(columnFoods.map((food) => food.values.get(id)));
  const source: ColumnSource = {
    foods: createFoodList(foods),
    nutrients: () => nutrients,
    hasEstimates: false,
    ...cacheColumns(async (id) => readColumn(id)),
    loadHighAmounts: async (id, minServingAmount) =>
      findHighAmounts(source.foods, readColumn(id), minServingAmount),
    async loadFoodAmounts(foodIndexes) {
      const selectedFoods = Array.from(foodIndexes, (index) => foods[index]);
      return Object.fromEntries(
        nutrients.map(({ id }) => [id, readColumn(id, selectedFoods).amounts])
      );
    },
  };
  return {
    ...source,
    ...createQueryMethods(source, [table.details], async (partKey) => indexParts[partKey]),
    ...cacheProfiles(async (id) => foods.find((food) => food.id === id) ?? null),
    getDetails: () => ({ version: 'stand-in', tables: [table.details] }),
  };
}

import type { Basis } from '@/lib/nutrition/basis';
import type { ColumnSource } from '@/lib/nutrition/column';
import type { Food, FoodGroup, FoodProfile } from '@/lib/nutrition/food';
import { rankByNutrient, type RankingOptions } from '@/lib/nutrition/ranking/rankFoods';
import type { Ranking } from '@/lib/nutrition/ranking/ranking';
import type { CatalogDetails } from '@/lib/nutrition/table';
import { createFoodSearch, type FoodSearchResult } from '@/lib/search/foodSearch';

/** The read-only food catalog. An empty `groups` or `tableIds` does not filter. */
export interface FoodRepository extends ColumnSource {
  search(
    query: string,
    groups: readonly FoodGroup[],
    tableIds?: readonly string[]
  ): Promise<FoodSearchResult>;
  rank(
    nutrientId: string,
    basis: Basis,
    groups: readonly FoodGroup[],
    options?: RankingOptions
  ): Promise<Ranking>;
  /** Resolves to null for an unknown id. */
  get(id: string): Promise<FoodProfile | null>;
  getDetails(): CatalogDetails;
}

/** Implements the methods that every storage derives from its foods, columns and search index. */
export function createQueryMethods(
  source: ColumnSource,
  readIndexPart: (partKey: string) => Promise<string>
): Pick<FoodRepository, 'search' | 'rank'> {
  const searchFoods = createFoodSearch(source.listFoods(), readIndexPart);
  return {
    search: (query, groups, tableIds = []) =>
      searchFoods(query, (food) => isInGroupsAndTables(food, groups, tableIds)),
    rank: (nutrientId, basis, groups, options) =>
      rankByNutrient(source, nutrientId, basis, groups, options),
  };
}

export function isInGroupsAndTables(
  food: Food,
  groups: readonly FoodGroup[],
  tableIds: readonly string[]
): boolean {
  return (
    (groups.length === 0 || groups.includes(food.group)) &&
    (tableIds.length === 0 || tableIds.includes(food.tableId))
  );
}

import type { Basis } from '@/lib/nutrition/basis';
import type { ColumnSource } from '@/lib/nutrition/column';
import type { Food, FoodGroup, FoodProfile } from '@/lib/nutrition/food';
import { getNutrient } from '@/lib/nutrition/nutrientNames';
import { rankFoods } from '@/lib/nutrition/ranking/rankFoods';
import type { Ranking } from '@/lib/nutrition/ranking/ranking';
import { createDefaultContext, createRankingQuery } from '@/lib/nutrition/ranking/rankingQuery';
import { DEFAULT_VIEW } from '@/lib/nutrition/ranking/rankingView';
import type { RankingSource } from '@/lib/nutrition/ranking/selectFoods';
import type { CatalogDetails } from '@/lib/nutrition/table';
import { filterByWords } from '@/lib/search/filterByWords';
import { createIndexLoader } from '@/lib/search/storedIndex';
import { createFoodSearch, type FoodSearchResult } from '@/lib/search/foodSearch';

/** The read-only food catalog. An empty `groups` or `tableIds` does not filter. */
export interface FoodRepository extends RankingSource {
  search(
    query: string,
    groups: readonly FoodGroup[],
    tableIds?: readonly string[]
  ): Promise<FoodSearchResult>;
  rank(nutrientId: string, basis: Basis, groups: readonly FoodGroup[]): Promise<Ranking>;
  /** Resolves to null for an unknown id. */
  get(id: string): Promise<FoodProfile | null>;
  getDetails(): CatalogDetails;
}

/** Implements the methods that every storage derives from its foods, columns and search index. */
export function createQueryMethods(
  source: ColumnSource,
  readIndexPart: (partKey: string) => Promise<string>
): Pick<FoodRepository, 'search' | 'rank' | 'filterByWords'> {
  const getIndex = createIndexLoader(readIndexPart);
  const searchFoods = createFoodSearch(source.listFoods(), getIndex);
  const rankingSource: RankingSource = {
    ...source,
    filterByWords: (filters) => filterByWords(source.listFoods(), getIndex, filters),
  };
  return {
    search: (query, groups, tableIds = []) =>
      searchFoods(query, (food) => isInGroupsAndTables(food, groups, tableIds)),
    async rank(nutrientId, basis, groups) {
      const { id } = getNutrient(source.nutrients(), nutrientId);
      const target = { kind: 'nutrient', id } as const;
      const context = createDefaultContext(source.nutrients(), []);
      const query = createRankingQuery({ ...DEFAULT_VIEW, target, basis, groups }, context);
      return (await rankFoods(rankingSource, query)).ranking;
    },
    filterByWords: rankingSource.filterByWords,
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

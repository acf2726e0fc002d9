import type { Basis } from '@/lib/nutrition/basis';
import type { ColumnSource } from '@/lib/nutrition/column';
import type { Food, FoodGroup, FoodProfile } from '@/lib/nutrition/food';
import { listAllFoods } from '@/lib/nutrition/foodList';
import { resolveHomeTables } from '@/lib/nutrition/homeTables';
import { getNutrient } from '@/lib/nutrition/nutrientNames';
import { rankFoods } from '@/lib/nutrition/ranking/rankFoods';
import type { Ranking } from '@/lib/nutrition/ranking/ranking';
import { createDefaultContext, createRankingQuery } from '@/lib/nutrition/ranking/rankingQuery';
import { DEFAULT_VIEW } from '@/lib/nutrition/ranking/rankingView';
import type { RankingSource } from '@/lib/nutrition/ranking/selectFoods';
import type { CatalogDetails, Country, TableDetails } from '@/lib/nutrition/table';
import { filterByWords } from '@/lib/search/filterByWords';
import {
  createIndexLoader,
  createNameIndexLoader,
  type ReadIndexPart,
} from '@/lib/search/indexing/createIndexLoader';
import type { SearchIndex } from '@/lib/search/indexing/searchIndex';
import { searchFoods, type FoodSearchResult } from '@/lib/search/searchFoods';
import { hasHangul } from '@/lib/search/words';

import { cacheWordMatches } from './sourceCaches';

export interface SearchOptions {
  tableIds?: readonly string[];
  /** If given, only these forms can match. */
  foodIds?: ReadonlySet<string>;
  /** The country whose tables are preferred, except for a Korean query. The default is the US. */
  country?: Country;
}

/** An immutable set of foods. An empty `groups` or `tableIds` does not filter. */
export interface FoodRepository extends RankingSource {
  search(
    query: string,
    groups: readonly FoodGroup[],
    options?: SearchOptions
  ): Promise<FoodSearchResult>;
  rank(nutrientId: string, basis: Basis, groups: readonly FoodGroup[]): Promise<Ranking>;
  /** Resolves to null for an unknown id. */
  get(id: string): Promise<FoodProfile | null>;
  /** Returns the result of a recent call of `get`, or undefined if there is none. */
  findCachedProfile(id: string): FoodProfile | null | undefined;
  /** Creates an object for every food, which `foods` avoids. */
  listFoods(): readonly Food[];
  getDetails(): CatalogDetails;
  /** Resolves to the synonyms and descriptors that search knows. */
  loadWordRules(): Promise<SearchIndex['wordRules']>;
}

export function createSearchFilter(
  groups: readonly FoodGroup[],
  { tableIds = [], foodIds }: SearchOptions = {}
): (food: Food) => boolean {
  return (food) => isInGroupsAndTables(food, groups, tableIds) && (foodIds?.has(food.id) ?? true);
}

export function createRankMethod(source: RankingSource): FoodRepository['rank'] {
  return async (nutrientId, basis, groups) => {
    const { id } = getNutrient(source.nutrients(), nutrientId);
    const target = { kind: 'nutrient', id } as const;
    const context = createDefaultContext(source.nutrients(), []);
    const query = createRankingQuery({ ...DEFAULT_VIEW, target, basis, groups }, context);
    return (await rankFoods(source, query)).ranking;
  };
}

/** Implements the methods that every storage derives from its foods, columns and search index. */
export function createQueryMethods(
  source: ColumnSource,
  tables: readonly TableDetails[],
  readIndexPart: ReadIndexPart
): Omit<FoodRepository, keyof ColumnSource | 'get' | 'findCachedProfile' | 'getDetails'> {
  const loadSearchIndex = createIndexLoader(readIndexPart);
  const loadNameIndex = createNameIndexLoader(readIndexPart);
  const wordFilterMethods = cacheWordMatches((filters) =>
    filterByWords(
      source.foods.listIndexes(),
      { foods: source.foods, loadSearchIndex, loadNameIndex },
      filters
    )
  );
  return {
    ...wordFilterMethods,
    async search(query, groups, options) {
      const country = hasHangul(query) ? 'KR' : (options?.country ?? 'US');
      const scope = {
        index: await loadSearchIndex(),
        foods: source.foods,
        isIncluded: createSearchFilter(groups, options),
        preferredTableIds: resolveHomeTables(tables, country, null).tableIds,
      };
      return searchFoods(scope, query);
    },
    rank: createRankMethod({ ...source, ...wordFilterMethods }),
    listFoods: () => listAllFoods(source.foods),
    loadWordRules: async () => (await loadSearchIndex()).wordRules,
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

import { concatColumns } from '@/lib/nutrition/column';
import { createLazyValue } from '@/lib/nutrition/createLazyValue';
import type { Food } from '@/lib/nutrition/food';
import { createIndexRange, type FoodIndexes } from '@/lib/nutrition/foodIndexes';
import { concatFoodLists, filterFoods, listAllFoods } from '@/lib/nutrition/foodList';
import { findHighAmounts } from '@/lib/nutrition/highAmounts';
import { mergeByName } from '@/lib/nutrition/mergeByName';
import { createLayerList, type FoodLayer } from '@/lib/nutrition/own/foodLayer';
import { OWN_TABLE_ID } from '@/lib/nutrition/own/ownTable';
import type { RankingSource } from '@/lib/nutrition/ranking/selectFoods';
import { filterByWords } from '@/lib/search/filterByWords';
import { buildFoodIndex } from '@/lib/search/indexing/buildFoodIndex';
import { buildNameIndex } from '@/lib/search/indexing/nameIndex';
import { openIndex, type SearchIndex } from '@/lib/search/indexing/searchIndex';
import { mergeSearchResults } from '@/lib/search/mergeSearchResults';
import { searchFoods } from '@/lib/search/searchFoods';

import { createRankMethod, createSearchFilter, type FoodRepository } from './foodRepository';
import { cacheColumns, cacheProfiles, cacheWordMatches } from './sourceCaches';

function buildLayerIndex(foods: readonly Food[]): SearchIndex {
  return openIndex(
    buildFoodIndex(foods.map((food) => ({ ...food, aliasList: [], otherNames: [] })))
  );
}

/**
 * Returns one repository over the foods of `base` and of `layer`, whose indexes follow those of
 * `base`. The layer's columns, profiles and search index are built on first use.
 */
export function extendRepository(base: FoodRepository, layer: FoodLayer): FoodRepository {
  if (layer.records.length === 0) return base;
  const offset = base.foods.length;
  const layerList = createLayerList(layer, offset);
  const foods = concatFoodLists(base.foods, layerList);
  let indexesByName: FoodIndexes | undefined;
  let layerIndex: SearchIndex | undefined;

  async function loadLayerIndex(): Promise<SearchIndex> {
    const wordRules = await base.loadWordRules();
    return (layerIndex ??= { ...buildLayerIndex(listAllFoods(layerList)), wordRules });
  }

  const getNameIndex = createLazyValue(() => buildNameIndex(listAllFoods(layerList)));
  const wordFilterSource = {
    foods,
    loadSearchIndex: loadLayerIndex,
    loadNameIndex: async () => getNameIndex(),
  };

  const source: RankingSource = {
    foods,
    nutrients: base.nutrients,
    hasEstimates: true,
    loadFoodAmounts: base.loadFoodAmounts,
    ...cacheColumns(async (id) =>
      concatColumns(...(await Promise.all([base.loadColumn(id), layer.loadColumn(id)])))
    ),
    async loadHighAmounts(id, minServingAmount) {
      const [baseAmounts, layerColumn] = await Promise.all([
        base.loadHighAmounts(id, minServingAmount),
        layer.loadColumn(id),
      ]);
      const layerAmounts = findHighAmounts(layerList, layerColumn, minServingAmount);
      return baseAmounts.concat(
        layerAmounts.map(([position, amount]) => [offset + position, amount])
      );
    },
    ...cacheWordMatches(async (filters) => {
      const baseMatches = await base.filterByWords(filters);
      const layerIndexes = createIndexRange(layerList.length, offset);
      const layerMatches = await filterByWords(layerIndexes, wordFilterSource, filters);
      const mergeMatches = (): FoodIndexes => mergeByName(foods, baseMatches, layerMatches);
      const isUnfiltered = baseMatches.length + layerMatches.length === foods.length;
      return isUnfiltered ? (indexesByName ??= mergeMatches()) : mergeMatches();
    }),
  };

  return {
    ...base,
    ...source,
    listFoods: () => listAllFoods(foods),
    rank: createRankMethod(source),
    async search(query, groups, options) {
      const baseResult = await base.search(query, groups, options);
      const isIncluded = createSearchFilter(groups, options);
      const scope = {
        index: await loadLayerIndex(),
        foods,
        isIncluded: (food: Food) => food.index >= offset && isIncluded(food),
        preferredTableIds: [OWN_TABLE_ID],
      };
      return mergeSearchResults(baseResult, searchFoods(scope, query));
    },
    ...cacheProfiles(async (id) => {
      const [food] = filterFoods(layerList, { id: (otherId) => otherId === id });
      if (!food) return base.get(id);
      const details = await layer.loadDetails(food.index - offset);
      return { ...food, ...details, aliasList: [], withheldValues: new Map() };
    }),
  };
}

import { compareFoodNames } from '@/lib/nutrition/assembleFood';
import { concatColumns } from '@/lib/nutrition/column';
import type { Food } from '@/lib/nutrition/food';
import { mergeByName } from '@/lib/nutrition/mergeByName';
import { createLayerFood, type FoodLayer } from '@/lib/nutrition/own/foodLayer';
import { OWN_TABLE_ID } from '@/lib/nutrition/own/ownTable';
import type { RankingSource } from '@/lib/nutrition/ranking/selectFoods';
import { filterByWords } from '@/lib/search/filterByWords';
import { buildFoodIndex } from '@/lib/search/indexing/buildFoodIndex';
import { openIndex, type SearchIndex } from '@/lib/search/indexing/searchIndex';
import { mergeSearchResults } from '@/lib/search/mergeSearchResults';
import { searchFoods } from '@/lib/search/searchFoods';

import { cacheColumns } from './cacheColumns';
import { createRankMethod, createSearchFilter, type FoodRepository } from './foodRepository';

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
  if (layer.foods.length === 0) return base;
  const baseFoods = base.listFoods();
  const offset = baseFoods.length;
  const layerFoods = layer.foods.map((food, position) => createLayerFood(food, offset + position));
  const foods = baseFoods.concat(layerFoods);
  let foodsByName: readonly Food[] | undefined;
  let layerIndex: SearchIndex | undefined;

  async function loadLayerIndex(): Promise<SearchIndex> {
    const wordRules = await base.loadWordRules();
    return (layerIndex ??= { ...buildLayerIndex(layerFoods), wordRules });
  }

  const source: RankingSource = {
    listFoods: () => foods,
    nutrients: base.nutrients,
    loadColumn: cacheColumns(async (id) =>
      concatColumns(...(await Promise.all([base.loadColumn(id), layer.loadColumn(id)])))
    ),
    async filterByWords(filters) {
      const baseMatches = await base.filterByWords(filters);
      const layerMatches = await filterByWords(layerFoods, loadLayerIndex, filters);
      const mergeMatches = (): Food[] =>
        mergeByName(baseMatches, [...layerMatches].sort(compareFoodNames));
      const isUnfiltered = baseMatches.length + layerMatches.length === foods.length;
      return isUnfiltered ? (foodsByName ??= mergeMatches()) : mergeMatches();
    },
  };

  return {
    ...base,
    ...source,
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
    async get(id) {
      const food = layerFoods.find((other) => other.id === id);
      if (!food) return base.get(id);
      const details = await layer.loadDetails(food.index - offset);
      return { ...food, ...details, aliasList: [], withheldValues: new Map() };
    },
  };
}

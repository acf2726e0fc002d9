import type { ActiveFilter } from './activeFilters';
import type { RankingQuery } from './rankingQuery';
import { loadMetric } from './rankingSubject';
import { NO_FILTERS } from './rankingView';
import {
  listLimitColumnIds,
  selectFoods,
  type FoodSelection,
  type RankingSource,
} from './selectFoods';
import { changeView } from './viewChanges';
import { createFlags, partitionByFlag, partitionByValue, type FoodIndexes } from '../foodIndexes';
import { loadColumns } from '../loadedColumns';
import { getRestrictedFlags } from '../person/restrictions';

export interface BlockingFilter extends ActiveFilter {
  /** How many foods are ranked without this filter. */
  foodCount: number;
}

async function selectByFilter(
  source: RankingSource,
  { context }: RankingQuery,
  { condition }: ActiveFilter
): Promise<FoodSelection> {
  const filters = { ...NO_FILTERS, ...condition };
  const columns = await loadColumns(source, listLimitColumnIds(source, filters.limits));
  return selectFoods(columns, await source.filterByWords(filters), filters, context);
}

/** Lists the filters that the food at `foodIndex` does not pass. */
export async function listHidingFilters(
  source: RankingSource,
  query: RankingQuery,
  foodIndex: number
): Promise<ActiveFilter[]> {
  const selections = await Promise.all(
    query.activeFilters.map((filter) => selectByFilter(source, query, filter))
  );
  return query.activeFilters.filter(
    (_, index) => !selections[index].foodIndexes.includes(foodIndex)
  );
}

/** For each filter, lists the foods with a value that fail it and no other. */
async function listSolelyBlockedIndexes(
  source: RankingSource,
  query: RankingQuery
): Promise<FoodIndexes[]> {
  const { foods } = source;
  const { values } = await loadMetric(source, query.subject, foods.listIndexes());
  const [valuedIndexes] = partitionByValue(foods.listIndexes(), values);
  const restrictedFlags = getRestrictedFlags(foods, query.context.person);
  let [, passingIndexes] = partitionByFlag(valuedIndexes, restrictedFlags);
  let blockedLists: FoodIndexes[] = [];
  for (const filter of query.activeFilters) {
    const { foodIndexes } = await selectByFilter(source, query, filter);
    const passFlags = createFlags(foodIndexes, foods.length);
    const keepPassing = (indexes: FoodIndexes): FoodIndexes =>
      indexes.length > 0 ? partitionByFlag(indexes, passFlags)[0] : indexes;
    const [remainingIndexes, blockedIndexes] = partitionByFlag(passingIndexes, passFlags);
    blockedLists = [...blockedLists.map(keepPassing), blockedIndexes];
    passingIndexes = remainingIndexes;
  }
  return blockedLists;
}

/**
 * For an empty ranking, finds the filter whose removal brings back the most foods. Returns null if
 * removing one is not enough.
 */
export async function findBlockingFilter(
  source: RankingSource,
  query: RankingQuery
): Promise<BlockingFilter | null> {
  const readVariantGroup = source.foods.getField('variantGroup').readValue;
  const blockedLists = await listSolelyBlockedIndexes(source, query);
  const candidates = query.activeFilters.map((filter, filterIndex) => {
    const indexes = blockedLists[filterIndex];
    const foodCount = changeView(query.view, filter.removal).groupVariants
      ? new Set(indexes.map(readVariantGroup)).size
      : indexes.length;
    return { ...filter, foodCount };
  });
  const [best] = candidates.sort((first, second) => second.foodCount - first.foodCount);
  return best?.foodCount > 0 ? best : null;
}

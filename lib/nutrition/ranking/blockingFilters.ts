import type { ActiveFilter } from './activeFilters';
import type { RankingQuery } from './rankingQuery';
import { NO_FILTERS } from './rankingView';
import { selectFoods, type FoodSelection, type RankingSource } from './selectFoods';
import { changeView } from './viewChanges';
import { getRestrictionTest } from '../person/restrictions';

export interface BlockingFilter extends ActiveFilter {
  /** How many foods are ranked without this filter. */
  foodCount: number;
}

function selectByFilter(
  source: RankingSource,
  { context }: RankingQuery,
  { condition }: ActiveFilter
): Promise<FoodSelection> {
  return selectFoods(source, { ...NO_FILTERS, ...condition }, context);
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
): Promise<number[][]> {
  const allIndexes = source.foods.getField('index');
  const { values } = (await query.subject.loadMetric(source))(allIndexes);
  const isRestricted = getRestrictionTest(source.foods, query.context.person);
  let passingIndexes = allIndexes.filter(
    (index) => !Number.isNaN(values[index]) && !isRestricted(index)
  );
  let blockedLists: number[][] = [];
  for (const filter of query.activeFilters) {
    const passFlags = new Uint8Array(allIndexes.length);
    for (const index of (await selectByFilter(source, query, filter)).foodIndexes)
      passFlags[index] = 1;
    const keepPassing = (indexes: number[]): number[] =>
      indexes.filter((index) => passFlags[index] === 1);
    const blockedIndexes = passingIndexes.filter((index) => passFlags[index] === 0);
    blockedLists = [...blockedLists.map(keepPassing), blockedIndexes];
    passingIndexes = keepPassing(passingIndexes);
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
  const variantGroups = source.foods.getField('variantGroup');
  const blockedLists = await listSolelyBlockedIndexes(source, query);
  const candidates = query.activeFilters.map((filter, filterIndex) => {
    const indexes = blockedLists[filterIndex];
    const foodCount = changeView(query.view, filter.removal).groupVariants
      ? new Set(indexes.map((index) => variantGroups[index])).size
      : indexes.length;
    return { ...filter, foodCount };
  });
  const [best] = candidates.sort((first, second) => second.foodCount - first.foodCount);
  return best?.foodCount > 0 ? best : null;
}

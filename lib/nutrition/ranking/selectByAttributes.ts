import { createPairCache } from '../createPairCache';
import type { FoodIndexes } from '../foodIndexes';
import { createAbsenceTest } from '../foodLabels';
import { selectByFields, type FieldTests, type FoodList } from '../foodList';
import type { RankingContext } from './rankingQuery';
import { HOME_TABLES_ID, type RankingFilters } from './rankingView';
import { listExcludedIngredients } from '../person/diets';

/** Replaces the id that stands for the home tables with their own ids. */
export function expandTableIds(
  tableIds: readonly string[],
  homeTableIds: readonly string[]
): string[] {
  return tableIds.flatMap((id) => (id === HOME_TABLES_ID ? homeTableIds : id));
}

const getIndexesByScope = createPairCache<Partial<Record<string, FoodIndexes>>>();

/** Applies the Everyday switch and the tables. Few changes of a view affect them, so it is cached. */
function selectScope(
  foods: FoodList,
  foodIndexes: FoodIndexes,
  everydayOnly: boolean,
  tableIds: readonly string[]
): FoodIndexes {
  const tests: FieldTests = {
    isEveryday: everydayOnly && ((isEveryday) => isEveryday),
    tableId: tableIds.length > 0 && ((tableId) => tableIds.includes(tableId)),
  };
  const cache = getIndexesByScope(foods, foodIndexes, () => ({}));
  return (cache[[everydayOnly, ...tableIds].join()] ??= selectByFields(foods, tests, foodIndexes));
}

/** Keeps those of `foodIndexes` that pass every filter on a food's own fields. */
export function selectByAttributes(
  foods: FoodList,
  foodIndexes: FoodIndexes,
  filters: RankingFilters,
  { favouriteIds, homeTables }: RankingContext
): FoodIndexes {
  const { groups, categories, basicOnly } = filters;
  const tableIds = expandTableIds(filters.tableIds, homeTables.tableIds);
  const lacksExcludedIngredients = createAbsenceTest(listExcludedIngredients(filters));
  const tests: FieldTests = {
    group:
      (groups.length > 0 || basicOnly) &&
      ((group) =>
        (groups.length === 0 || groups.includes(group)) && !(basicOnly && group === 'other')),
    isPlant: filters.plantOnly && ((isPlant) => isPlant),
    isFortified: filters.hideFortified && ((isFortified) => !isFortified),
    category: categories.length > 0 && ((category) => categories.includes(category)),
    contains: lacksExcludedIngredients,
    mayContain: lacksExcludedIngredients,
    id: filters.favouritesOnly && ((id) => favouriteIds.has(id)),
  };
  return selectByFields(
    foods,
    tests,
    selectScope(foods, foodIndexes, filters.everydayOnly, tableIds)
  );
}

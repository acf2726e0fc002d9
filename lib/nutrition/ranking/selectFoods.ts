import type { ColumnSource } from '../column';
import type { Food } from '../food';
import { isFreeOf } from '../foodLabels';
import type { FoodList } from '../foodList';
import { getNutrient } from '../nutrientNames';
import { loadAmountColumn, type AmountColumn } from './amountColumn';
import { meetsLimit } from './limit';
import type { RankingContext } from './rankingQuery';
import { HOME_TABLES_ID, type RankingFilters, type WordFilters } from './rankingView';
import { listExcludedIngredients } from '../person/diets';
import { scaleSourceServings } from '../person/servingScale';

/** The part of the food repository that a ranking reads. */
export interface RankingSource extends ColumnSource {
  /** Resolves to the indexes of the foods that pass both word filters, in name order. */
  filterByWords(filters: WordFilters): Promise<readonly number[]>;
}

export interface FoodSelection {
  /** Indexes of the foods that pass every filter, in name order. */
  foodIndexes: readonly number[];
  /** Indexes of the foods that fail only because a limit's nutrient is not measured. */
  unmeasuredIndexes: number[];
  /** One for each limit. */
  limitColumns: readonly AmountColumn[];
}

function filterByAttributes(
  foods: FoodList,
  foodIndexes: readonly number[],
  filters: RankingFilters,
  { favouriteIds, homeTables }: RankingContext
): readonly number[] {
  const { groups, categories } = filters;
  const tableIds = expandTableIds(filters.tableIds, homeTables.tableIds);
  const ingredients = listExcludedIngredients(filters);
  let indexes = foodIndexes;

  function applyFilter<Key extends keyof Food>(
    key: Key,
    isIncluded: (value: Food[Key]) => boolean
  ): void {
    const field = foods.getField(key);
    indexes = indexes.filter((index) => isIncluded(field[index]));
  }

  if (filters.everydayOnly) applyFilter('isEveryday', (isEveryday) => isEveryday);
  if (filters.basicOnly) applyFilter('group', (group) => group !== 'other');
  if (filters.plantOnly) applyFilter('isPlant', (isPlant) => isPlant);
  if (filters.hideFortified) applyFilter('isFortified', (isFortified) => !isFortified);
  if (filters.favouritesOnly) applyFilter('id', (id) => favouriteIds.has(id));
  if (groups.length > 0) applyFilter('group', (group) => groups.includes(group));
  if (tableIds.length > 0) applyFilter('tableId', (tableId) => tableIds.includes(tableId));
  if (categories.length > 0) applyFilter('category', (category) => categories.includes(category));
  if (ingredients.length === 0) return indexes;

  const [contains, mayContain] = [foods.getField('contains'), foods.getField('mayContain')];
  return indexes.filter((index) =>
    isFreeOf({ contains: contains[index], mayContain: mayContain[index] }, ingredients)
  );
}

/** Replaces the id that stands for the home tables with their own ids. */
export function expandTableIds(
  tableIds: readonly string[],
  homeTableIds: readonly string[]
): string[] {
  return tableIds.flatMap((id) => (id === HOME_TABLES_ID ? homeTableIds : id));
}

export async function selectFoods(
  source: RankingSource,
  filters: RankingFilters,
  context: RankingContext
): Promise<FoodSelection> {
  const { limits } = filters;
  const scaledSource = scaleSourceServings(source, context.person);
  const pendingColumns = limits.map(({ nutrientId, basis }) =>
    loadAmountColumn(
      scaledSource,
      getNutrient(context.nutrients, nutrientId),
      basis,
      context.energyUnit
    )
  );
  const [matchingIndexes, limitColumns] = await Promise.all([
    source.filterByWords(filters),
    Promise.all(pendingColumns),
  ]);
  const candidateIndexes = filterByAttributes(source.foods, matchingIndexes, filters, context);
  if (limits.length === 0)
    return { foodIndexes: candidateIndexes, unmeasuredIndexes: [], limitColumns };

  const foodIndexes: number[] = [];
  const unmeasuredIndexes: number[] = [];
  candidateIndexes.forEach((index) => {
    let isUnmeasured = false;
    for (let limitIndex = 0; limitIndex < limits.length; limitIndex++) {
      const limit = limits[limitIndex];
      const { amounts, minimumValues } = limitColumns[limitIndex];
      const isMet = meetsLimit(minimumValues[index], limit);
      // A lower bound can show that a minimum is met, and nothing else.
      if (Number.isNaN(amounts[index])) isUnmeasured ||= !(isMet && limit.bound === 'min');
      else if (!isMet) return;
    }
    (isUnmeasured ? unmeasuredIndexes : foodIndexes).push(index);
  });
  return { foodIndexes, unmeasuredIndexes, limitColumns };
}

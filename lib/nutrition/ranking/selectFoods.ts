import { loadBasisColumn } from '../basisColumn';
import type { ColumnSource } from '../column';
import type { Food } from '../food';
import { meetsLimit } from './limit';
import { createExcludedWordsFilter, createRequiredWordsFilter } from './nameFilter';
import type { RankingFilters } from './rankingView';

export interface FoodSelection {
  /** Indexes of the foods that pass every filter, in name order. */
  foodIndexes: number[];
  /** Indexes of the foods that fail only because a limit's nutrient is not measured. */
  unmeasuredIndexes: number[];
}

function filterByAttributes(
  allFoods: readonly Food[],
  filters: RankingFilters,
  favouriteIds: ReadonlySet<string>
): readonly Food[] {
  const { groups, tableIds, categories } = filters;
  let foods = allFoods;
  if (filters.everydayOnly) foods = foods.filter((food) => food.isEveryday);
  if (filters.plantOnly) foods = foods.filter((food) => food.isPlant);
  if (filters.hideFortified) foods = foods.filter((food) => !food.isFortified);
  if (filters.favouritesOnly) foods = foods.filter((food) => favouriteIds.has(food.id));
  if (groups.length > 0) foods = foods.filter((food) => groups.includes(food.group));
  if (tableIds.length > 0) foods = foods.filter((food) => tableIds.includes(food.tableId));
  if (categories.length > 0) foods = foods.filter((food) => categories.includes(food.category));
  const hasRequiredWords = createRequiredWordsFilter(filters.requiredWords);
  if (hasRequiredWords) foods = foods.filter(hasRequiredWords);
  const lacksExcludedWords = createExcludedWordsFilter(filters.excludedWords);
  if (lacksExcludedWords) foods = foods.filter(lacksExcludedWords);
  return foods;
}

export async function selectFoods(
  source: ColumnSource,
  filters: RankingFilters,
  favouriteIds: ReadonlySet<string>
): Promise<FoodSelection> {
  const { limits } = filters;
  const foods = filterByAttributes(source.listFoods(), filters, favouriteIds);
  const foodIndexes = foods.map((food) => food.index);
  if (limits.length === 0) return { foodIndexes, unmeasuredIndexes: [] };

  const columns = await Promise.all(
    limits.map((limit) => loadBasisColumn(source, limit.nutrientId, limit.basis))
  );
  const selection: FoodSelection = { foodIndexes: [], unmeasuredIndexes: [] };

  for (const index of foodIndexes) {
    let isUnmeasured = false;
    let isWithinLimits = true;
    for (let limitIndex = 0; limitIndex < limits.length && isWithinLimits; limitIndex++) {
      const { amounts, values } = columns[limitIndex];
      if (Number.isNaN(amounts[index])) isUnmeasured = true;
      else isWithinLimits = meetsLimit(values[index], limits[limitIndex]);
    }
    if (!isWithinLimits) continue;
    (isUnmeasured ? selection.unmeasuredIndexes : selection.foodIndexes).push(index);
  }
  return selection;
}

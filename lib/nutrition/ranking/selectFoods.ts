import type { ColumnSource } from '../column';
import type { Food } from '../food';
import { isFreeOf } from '../foodLabels';
import { getNutrient } from '../nutrientNames';
import { loadAmountColumn, type AmountColumn } from './amountColumn';
import { meetsLimit } from './limit';
import type { RankingContext } from './rankingQuery';
import { HOME_TABLES_ID, type RankingFilters, type WordFilters } from './rankingView';
import { listExcludedIngredients } from '../person/diets';
import { scaleSourceServings } from '../person/servingScale';

/** The part of the food repository that a ranking reads. */
export interface RankingSource extends ColumnSource {
  /** Resolves to the foods that pass both word filters, in name order. */
  filterByWords(filters: WordFilters): Promise<readonly Food[]>;
}

export interface FoodSelection {
  /** Indexes of the foods that pass every filter, in name order. */
  foodIndexes: number[];
  /** Indexes of the foods that fail only because a limit's nutrient is not measured. */
  unmeasuredIndexes: number[];
  /** One for each limit. */
  limitColumns: readonly AmountColumn[];
}

function filterByAttributes(
  allFoods: readonly Food[],
  filters: RankingFilters,
  { favouriteIds, homeTables }: RankingContext
): readonly Food[] {
  const { groups, categories } = filters;
  const tableIds = expandTableIds(filters.tableIds, homeTables.tableIds);
  const ingredients = listExcludedIngredients(filters);
  let foods = allFoods;
  if (filters.everydayOnly) foods = foods.filter((food) => food.isEveryday);
  if (filters.basicOnly) foods = foods.filter((food) => food.group !== 'other');
  if (filters.plantOnly) foods = foods.filter((food) => food.isPlant);
  if (filters.hideFortified) foods = foods.filter((food) => !food.isFortified);
  if (filters.favouritesOnly) foods = foods.filter((food) => favouriteIds.has(food.id));
  if (groups.length > 0) foods = foods.filter((food) => groups.includes(food.group));
  if (tableIds.length > 0) foods = foods.filter((food) => tableIds.includes(food.tableId));
  if (categories.length > 0) foods = foods.filter((food) => categories.includes(food.category));
  if (ingredients.length > 0) foods = foods.filter((food) => isFreeOf(food, ingredients));
  return foods;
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
  const [foods, limitColumns] = await Promise.all([
    source.filterByWords(filters),
    Promise.all(pendingColumns),
  ]);
  const selection: FoodSelection = { foodIndexes: [], unmeasuredIndexes: [], limitColumns };

  filterByAttributes(foods, filters, context).forEach(({ index }) => {
    let isUnmeasured = false;
    for (let limitIndex = 0; limitIndex < limits.length; limitIndex++) {
      const limit = limits[limitIndex];
      const { amounts, minimumValues } = limitColumns[limitIndex];
      const isMet = meetsLimit(minimumValues[index], limit);
      // A lower bound can show that a minimum is met, and nothing else.
      if (Number.isNaN(amounts[index])) isUnmeasured ||= !(isMet && limit.bound === 'min');
      else if (!isMet) return;
    }
    (isUnmeasured ? selection.unmeasuredIndexes : selection.foodIndexes).push(index);
  });
  return selection;
}

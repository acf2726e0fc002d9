import type { ColumnSource } from '../column';
import { NO_INDEXES, partitionByFlag, type FoodIndexes } from '../foodIndexes';
import type { LoadedColumns } from '../loadedColumns';
import { MAX_TIE_DIFFERENCE } from '../numbers';
import { getNutrient } from '../nutrientNames';
import { getAmountColumn, listBasisColumnIds, type AmountColumn } from './amountColumn';
import { meetsLimit, type Limit } from './limit';
import type { RankingContext } from './rankingQuery';
import type { RankingFilters, WordFilters } from './rankingView';
import { selectByAttributes } from './selectByAttributes';
import { scaleSourceServings } from '../person/servingScale';

/** The part of the food repository that a ranking reads. */
export interface RankingSource extends ColumnSource {
  /** Resolves to the indexes of the foods that pass both word filters, in name order. */
  filterByWords(filters: WordFilters): Promise<FoodIndexes>;
  /** Returns the result of a recent call of `filterByWords` with the same words. */
  findCachedWordMatches(filters: WordFilters): FoodIndexes | undefined;
}

export interface FoodSelection {
  /** Indexes of the foods that pass every filter, in name order. */
  foodIndexes: FoodIndexes;
  /** Indexes of the foods that fail only because a limit's nutrient is not measured. */
  unmeasuredIndexes: FoodIndexes;
  /** One for each limit. */
  limitColumns: readonly AmountColumn[];
}

/** Removes the foods that fail `limit`. It keeps, and flags, those that cannot be tested. */
function applyLimit(
  foodIndexes: FoodIndexes,
  limit: Limit,
  { amounts, minimumValues }: AmountColumn,
  unmeasuredFlags: Uint8Array
): FoodIndexes {
  const { amount, bound } = limit;
  const isMinimum = bound === 'min';
  const minTiedMargin = -Math.abs(amount) * MAX_TIE_DIFFERENCE;
  const count = foodIndexes.length;
  const keptIndexes = new Int32Array(count);
  let keptCount = 0;
  for (let position = 0; position < count; position++) {
    const index = foodIndexes[position];
    const value = minimumValues[index];
    const margin = isMinimum ? value - amount : amount - value;
    // Only a near miss needs the slower test for a tie.
    const isMet = margin >= 0 || (margin > minTiedMargin && meetsLimit(value, limit));
    const isMeasured = amounts[index] >= 0;
    if (isMeasured && !isMet) continue;
    // A lower bound can show that a minimum is met, and nothing else.
    if (!isMeasured && !(isMet && isMinimum)) unmeasuredFlags[index] = 1;
    keptIndexes[keptCount++] = index;
  }
  return keptIndexes.subarray(0, keptCount);
}

/** Lists the columns that `selectFoods` reads. */
export function listLimitColumnIds(source: ColumnSource, limits: readonly Limit[]): string[] {
  return limits.flatMap(({ nutrientId, basis }) => [
    nutrientId,
    ...listBasisColumnIds(source, basis),
  ]);
}

/** Applies all other `filters` to `wordMatches`, the foods that pass the word filters. */
export function selectFoods(
  columns: LoadedColumns,
  wordMatches: FoodIndexes,
  filters: RankingFilters,
  context: RankingContext
): FoodSelection {
  const { foods } = columns;
  let indexes = selectByAttributes(foods, wordMatches, filters, context);
  if (filters.limits.length === 0) {
    return { foodIndexes: indexes, unmeasuredIndexes: NO_INDEXES, limitColumns: [] };
  }

  const scaledColumns = scaleSourceServings(columns, context.person);
  const unmeasuredFlags = new Uint8Array(foods.length);
  const limitColumns: AmountColumn[] = [];
  for (const limit of filters.limits) {
    const nutrient = getNutrient(context.nutrients, limit.nutrientId);
    const column = getAmountColumn(scaledColumns, nutrient, limit.basis, context.energyUnit);
    indexes = applyLimit(indexes, limit, column, unmeasuredFlags);
    limitColumns.push(column);
  }
  const [unmeasuredIndexes, foodIndexes] = partitionByFlag(indexes, unmeasuredFlags);
  return { foodIndexes, unmeasuredIndexes, limitColumns };
}

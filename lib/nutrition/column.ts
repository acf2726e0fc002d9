import type { FoodIndexes } from './foodIndexes';
import type { FoodList } from './foodList';
import type { BoundedAmount, Nutrient, NutrientValue } from './nutrient';

/** One nutrient's values for every food, indexed by `Food.index`. */
export interface NutrientColumn {
  /** Per 100 g. NaN means not measured: it propagates through arithmetic and fails comparisons. */
  amounts: Float64Array;
  /** Indexes of the foods whose amount of 0 is a trace. */
  traceIndexes: ReadonlySet<number>;
  /** Indexes of the foods whose amount is an estimate. */
  estimatedIndexes?: ReadonlySet<number>;
  /** Amounts that are only lower bounds, by index. `amounts` has NaN for them. */
  lowerBounds?: ReadonlyMap<number, number>;
}

export type FoodAmount = [foodIndex: number, amountPer100g: number];

/** The part of the food repository that whole-catalog calculations read. */
export interface ColumnSource {
  /** All foods, by `Food.index`. */
  foods: FoodList;
  /** The listed nutrients, in display order. */
  nutrients(): readonly Nutrient[];
  /** True if a column can have `estimatedIndexes`, which only the user's foods give it. */
  hasEstimates: boolean;
  /** An unknown `nutrientId` gives a column in which nothing is measured. */
  loadColumn(nutrientId: string): Promise<NutrientColumn>;
  /** Returns a column that `loadColumn` has loaded, unless the cache has evicted it. */
  findCachedColumn(nutrientId: string): NutrientColumn | undefined;
  /** Lists the amount or lower bound of each food whose serving has at least `minServingAmount`. */
  loadHighAmounts(nutrientId: string, minServingAmount: number): Promise<FoodAmount[]>;
  /**
   * Gives, by listed nutrient, the amounts per 100 g at each position of `foodIndexes`, which must
   * be foods of the catalog's tables. For a few foods it costs less than whole columns do.
   */
  loadFoodAmounts(foodIndexes: FoodIndexes): Promise<Record<string, Float64Array>>;
}

/** Returns the value at `index`, or null if it is not measured. */
export function readValue(values: Float64Array, index: number): number | null {
  return Number.isNaN(values[index]) ? null : values[index];
}

/** Returns the amount or lower bound at `index`, or undefined if it is not measured. */
export function readBoundedAmount(
  column: NutrientColumn,
  index: number
): BoundedAmount | undefined {
  const lowerBound = column.lowerBounds?.get(index);
  const amount = lowerBound ?? column.amounts[index];
  if (Number.isNaN(amount)) return undefined;
  const origin = column.estimatedIndexes?.has(index) ? 'estimated' : undefined;
  return { amount, origin, isLowerBound: lowerBound !== undefined };
}

/** Returns `amounts` with the lower bounds in it, for a calculation that more can only help. */
export function getMinimumAmounts({ amounts, lowerBounds }: NutrientColumn): Float64Array {
  if (!lowerBounds?.size) return amounts;
  const minimumAmounts = amounts.slice();
  for (const [index, amount] of lowerBounds) minimumAmounts[index] = amount;
  return minimumAmounts;
}

/** `values` has one entry for each food, which is undefined if it is not measured. */
export function createColumn(values: readonly (NutrientValue | undefined)[]): NutrientColumn {
  const amounts = new Float64Array(values.length).fill(NaN);
  const traceIndexes = new Set<number>();
  const estimatedIndexes = new Set<number>();
  const lowerBounds = new Map<number, number>();
  values.forEach((value, index) => {
    if (!value) return;
    if (value.isLowerBound) lowerBounds.set(index, value.amount);
    else amounts[index] = value.amount;
    if (value.origin === 'trace') traceIndexes.add(index);
    if (value.origin === 'estimated') estimatedIndexes.add(index);
  });
  return { amounts, traceIndexes, estimatedIndexes, lowerBounds };
}

/** Returns the column of the foods of `first`, followed by those of `second`. */
export function concatColumns(first: NutrientColumn, second: NutrientColumn): NutrientColumn {
  const offset = first.amounts.length;
  const amounts = new Float64Array(offset + second.amounts.length);
  amounts.set(first.amounts);
  amounts.set(second.amounts, offset);

  function concatIndexes(key: 'traceIndexes' | 'estimatedIndexes'): Set<number> {
    const indexes = new Set(first[key]);
    second[key]?.forEach((index) => indexes.add(offset + index));
    return indexes;
  }

  const lowerBounds = new Map(first.lowerBounds);
  second.lowerBounds?.forEach((amount, index) => lowerBounds.set(offset + index, amount));
  return {
    amounts,
    traceIndexes: concatIndexes('traceIndexes'),
    estimatedIndexes: concatIndexes('estimatedIndexes'),
    lowerBounds,
  };
}

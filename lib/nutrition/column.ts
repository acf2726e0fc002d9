import type { Food } from './food';
import type { Nutrient } from './nutrient';

/** One nutrient's values for every food, indexed by `Food.index`. */
export interface NutrientColumn {
  /** Per 100 g. NaN means not measured: it propagates through arithmetic and fails comparisons. */
  amounts: Float64Array;
  /** Indexes of the foods whose amount of 0 is a trace. */
  traceIndexes: ReadonlySet<number>;
}

/** The part of the food repository that whole-catalog calculations read. */
export interface ColumnSource {
  /** All foods, sorted by name. */
  listFoods(): readonly Food[];
  /** The listed nutrients, in display order. */
  nutrients(): readonly Nutrient[];
  /** An unknown `nutrientId` gives a column in which nothing is measured. */
  loadColumn(nutrientId: string): Promise<NutrientColumn>;
}

/** Returns the value at `index`, or null if it is not measured. */
export function readValue(values: Float64Array, index: number): number | null {
  return Number.isNaN(values[index]) ? null : values[index];
}

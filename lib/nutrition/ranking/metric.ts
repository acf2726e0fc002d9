import type { DailyShare } from '../dailyShare';
import type { FoodIndexes } from '../foodIndexes';
import type { Quantity } from '../quantity';
import type { AmountColumn } from './amountColumn';
import type { ScoreBreakdown } from './scoreBreakdown';

/** A nutrient without whose value a food cannot be ranked. */
export interface RequiredInput {
  name: string;
  /** Indexed by `Food.index`. NaN is not measured. */
  amounts: Float64Array;
  /** By index, for the foods whose amount is NaN because it is only partly known. */
  lowerBounds?: ReadonlyMap<number, number>;
}

/** A reason other than a missing input for which a metric gives a food no value. */
export interface Exclusion {
  /** Follows a count of foods, such as "without calories". */
  summary: string;
  explanation: string;
  appliesTo(foodIndex: number): boolean;
}

/** A ranking's subject, evaluated for the foods that pass its filters. */
export interface Metric {
  /** Indexed by `Food.index`. NaN for an evaluated food that has no value. */
  values: Float64Array;
  requiredInputs: readonly RequiredInput[];
  exclusion: Exclusion | null;
  /** True if 0 is a point on a scale, and does not mean that a food has none of something. */
  isRelative?: boolean;
  /** 1 at the index of each food whose value rests on a missing input. */
  partialFlags?: Uint8Array;
  /** The column that `values` is, if the metric is one nutrient's amount. */
  valueColumn?: AmountColumn;
  /** The amounts that a row shows beside the value. */
  inputColumns?: readonly AmountColumn[];
  getQuantity(foodIndex: number): Quantity;
  /** The share of the day in one serving, whatever the basis. */
  getServingShare?(foodIndex: number): DailyShare | null;
  getDailyShare?(foodIndex: number): DailyShare | null;
  getBreakdown?(foodIndex: number): ScoreBreakdown;
  /** Returns marks such as "High sodium" for the nutrients that a score penalises. */
  getWarnings?(foodIndex: number): string[];
  /** Returns a caution about the list of `foodIndexes` as a whole. */
  getCaution?(foodIndexes: FoodIndexes): string | null;
}

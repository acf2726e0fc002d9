import type { Quantity } from '../quantity';

/** One line of a score's breakdown. */
export interface ScorePart {
  label: string;
  /** Null if the nutrient is not measured. */
  amount: Quantity | null;
  /** Null for a published score's term. */
  weight: number | null;
  points: number;
}

/** A nutrient or score, evaluated for the foods that pass a ranking's filters. */
export interface Metric {
  /** Indexed by `Food.index`. */
  values: Float64Array;
  /** The foods that have a value, in name order. */
  foodIndexes: readonly number[];
  /** The foods that have no value because an input is not measured. */
  unmeasuredIndexes: readonly number[];
  /** For a formula, 1 at the index of each food that lacks a value for some term. */
  partialFlags: Uint8Array | null;
  getQuantity(foodIndex: number): Quantity;
  /** Empty for a nutrient. */
  getScoreParts(foodIndex: number): ScorePart[];
  /** Returns marks such as "High sodium" for the nutrients that the score penalises. */
  getWarnings(foodIndex: number): string[];
}

/** Evaluates a metric, whose columns are already loaded, for the foods at `foodIndexes`. */
export type MetricEvaluator = (foodIndexes: readonly number[]) => Metric;

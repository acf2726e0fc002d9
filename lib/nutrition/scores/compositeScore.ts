import type { FormulaTerm } from './formula';
import { createPairCache } from '../createPairCache';
import type { FoodIndexes } from '../foodIndexes';
import { isTie, sumValues } from '../numbers';

/** The norm of a missing value, and of every value in a term whose minimum equals its maximum. */
const NEUTRAL_NORM = 0.5;
/** A score nearer to zero than this is floating-point error from terms that cancel. */
const ZERO_TOLERANCE = 1e-10;

export interface TermColumn extends FormulaTerm {
  /** Indexed by `Food.index`, on the ranking's basis. NaN is not measured. */
  values: Float64Array;
}

interface TermRange {
  minimum: number;
  /** 0 if the scored foods have fewer than two distinct values. */
  range: number;
}

interface TermScale extends TermRange {
  /** The points for a norm of 1: 100 × weight ÷ Σ|weight|. */
  maxPoints: number;
}

export interface CompositeScores {
  /** Indexed by `Food.index`. NaN for a food that is not scored. */
  scores: Float64Array;
  /** Indexed by `Food.index`: 1 if the food lacks a value for some term. */
  partialFlags: Uint8Array;
  /** Returns each term's contribution to one food's score, in term order. */
  getPoints(foodIndex: number): number[];
}

function measureRange(values: Float64Array, foodIndexes: FoodIndexes): TermRange {
  let minimum = Infinity;
  let maximum = -Infinity;
  const count = foodIndexes.length;
  for (let position = 0; position < count; position++) {
    const value = values[foodIndexes[position]];
    if (value < minimum) minimum = value;
    if (value > maximum) maximum = value;
  }
  const range = maximum > minimum && !isTie(maximum, minimum) ? maximum - minimum : 0;
  return { minimum, range };
}

// A change of a weight changes no range.
const getCachedRange = createPairCache<TermRange>();

function measureScale(
  { values, weight }: TermColumn,
  foodIndexes: FoodIndexes,
  totalWeight: number
): TermScale {
  const range = getCachedRange(values, foodIndexes, () => measureRange(values, foodIndexes));
  return { ...range, maxPoints: (100 * weight) / totalWeight };
}

function computePoints(value: number, { minimum, range, maxPoints }: TermScale): number {
  const norm = range > 0 && value >= minimum ? (value - minimum) / range : NEUTRAL_NORM;
  return maxPoints * norm;
}

/** Adds `computePoints` of each food to its total. A call for each would double the time on Hermes. */
function addTermPoints(
  values: Float64Array,
  { minimum, range, maxPoints }: TermScale,
  foodIndexes: FoodIndexes,
  totals: Float64Array,
  partialFlags: Uint8Array
): void {
  const count = foodIndexes.length;
  const neutralPoints = maxPoints * NEUTRAL_NORM;
  for (let position = 0; position < count; position++) {
    const index = foodIndexes[position];
    const value = values[index];
    if (value >= minimum) {
      totals[index] += range > 0 ? maxPoints * ((value - minimum) / range) : neutralPoints;
    } else {
      totals[index] += neutralPoints;
      partialFlags[index] = 1;
    }
  }
}

/** Returns the `totals` at `foodIndexes` without their floating-point error, and NaN elsewhere. */
function removeRoundingErrors(totals: Float64Array, foodIndexes: FoodIndexes): Float64Array {
  const scores = new Float64Array(totals.length).fill(NaN);
  const count = foodIndexes.length;
  for (let position = 0; position < count; position++) {
    const index = foodIndexes[position];
    const total = totals[index];
    if (total >= ZERO_TOLERANCE) scores[index] = total > 100 ? 100 : total;
    else if (total <= -ZERO_TOLERANCE) scores[index] = total < -100 ? -100 : total;
    else scores[index] = 0;
  }
  return scores;
}

/** Scores the foods at `foodIndexes`, with each term min-max normalised across those foods. */
export function computeCompositeScores(
  terms: readonly TermColumn[],
  foodIndexes: FoodIndexes,
  foodCount: number
): CompositeScores {
  // Floating-point addition is not associative, so a fixed order keeps term order out of the score.
  const sortedTerms = [...terms].sort((a, b) => (a.nutrientId < b.nutrientId ? -1 : 1));
  const totalWeight = sumValues(sortedTerms.map((term) => Math.abs(term.weight)));
  const scales = terms.map((term) => measureScale(term, foodIndexes, totalWeight));
  const totals = new Float64Array(foodCount);
  const partialFlags = new Uint8Array(foodCount);

  for (const term of sortedTerms) {
    addTermPoints(term.values, scales[terms.indexOf(term)], foodIndexes, totals, partialFlags);
  }

  return {
    scores: removeRoundingErrors(totals, foodIndexes),
    partialFlags,
    getPoints: (foodIndex) =>
      terms.map((term, termIndex) => computePoints(term.values[foodIndex], scales[termIndex])),
  };
}

import type { Serving } from '@/lib/nutrition/food';

import { addFoodNoun } from './addFoodNoun';
import { GRAMS_PER_OUNCE, TEASPOONS_PER_VOLUME_UNIT } from './householdUnits';
import { type Candidate, type CandidateType, listCandidates } from './listCandidates';
import { listUnits, type MeasuredFood } from './listUnits';
import { PREFERRED_MEASURES, type PreferredMeasure, SOLID_KINDS } from './preferredMeasures';
import { REFERENCE_AMOUNTS, type ServingKind } from './referenceAmounts';

interface Tolerance {
  /** Bounds on the candidate's weight divided by the reference amount. */
  minRatio: number;
  maxRatio: number;
  /** Added to the cost: 0.1 is about as bad as missing the reference amount by 10%. */
  penalty: number;
}

const TOLERANCES: Readonly<Record<CandidateType, Tolerance>> = {
  meal: { minRatio: 0.5, maxRatio: 3, penalty: -1 },
  singleServing: { minRatio: 0.5, maxRatio: 2, penalty: -0.55 },
  mediumPiece: { minRatio: 0.67, maxRatio: 1.5, penalty: -0.1 },
  piece: { minRatio: 0.67, maxRatio: 1.5, penalty: 0 },
  standardUnit: { minRatio: 0.75, maxRatio: 1.3, penalty: 0 },
  convertedVolume: { minRatio: 0.75, maxRatio: 1.3, penalty: 0.08 },
  fewPieces: { minRatio: 0.75, maxRatio: 1.3, penalty: 0.08 },
  manyPieces: { minRatio: 0.75, maxRatio: 1.3, penalty: 0.25 },
  vagueUnit: { minRatio: 0.67, maxRatio: 1.5, penalty: 0.3 },
};
const REFERENCE_MEASURE_TOLERANCE: Tolerance = { minRatio: 0.25, maxRatio: 2, penalty: -1 };

const PREFERRED_UNIT_PENALTY = -0.25;
const UNCOMMON_QUANTITY_PENALTY = 0.09;
const UNCOMMON_QUANTITIES = new Set(['1/3', '2/3', '3/4', '1 1/4', '1 1/2', '1.5', '2.5', '3.5']);

/** Returns how badly `candidate` fits `referenceGrams`, or Infinity if it is out of tolerance. */
function getCost(
  candidate: Candidate,
  referenceGrams: number,
  preferred?: PreferredMeasure
): number {
  const isPreferredUnit = candidate.unitName === preferred?.unitName;
  const isReferenceMeasure = isPreferredUnit && candidate.quantityText === preferred?.quantityText;
  const tolerance = isReferenceMeasure ? REFERENCE_MEASURE_TOLERANCE : TOLERANCES[candidate.type];

  const ratio = candidate.grams / referenceGrams;
  const minRatio = Math.max(tolerance.minRatio, preferred?.minRatio ?? 0);
  const maxRatio = Math.min(tolerance.maxRatio, preferred?.maxRatio ?? Infinity);
  if (ratio < minRatio || ratio > maxRatio) return Infinity;
  return (
    Math.abs(Math.log(ratio)) +
    tolerance.penalty +
    (isPreferredUnit ? PREFERRED_UNIT_PENALTY : 0) +
    (UNCOMMON_QUANTITIES.has(candidate.quantityText) ? UNCOMMON_QUANTITY_PENALTY : 0)
  );
}

/** Returns the reference amount, in whole ounces if the kind uses them and `food` has US measures. */
function getServingByWeight(food: MeasuredFood, kind: ServingKind): Serving {
  const grams = REFERENCE_AMOUNTS[kind];
  const isInOunces = PREFERRED_MEASURES[kind]?.unitName === 'oz' && food.measures.length > 0;
  if (!isInOunces) return { label: null, grams };
  const ounces = Math.round(grams / GRAMS_PER_OUNCE);
  return { label: `${ounces} oz`, grams: ounces * GRAMS_PER_OUNCE };
}

/** Returns the multiple of a measure that best fits the kind's reference amount, else that amount. */
export function fitServing(food: MeasuredFood, kind: ServingKind): Serving {
  const referenceGrams = REFERENCE_AMOUNTS[kind];
  const preferred = PREFERRED_MEASURES[kind];
  const units = listUnits(food).filter(
    ({ name }) => !SOLID_KINDS.has(kind) || !TEASPOONS_PER_VOLUME_UNIT.has(name)
  );
  let bestServing = getServingByWeight(food, kind);
  let lowestCost = Infinity;
  for (const candidate of listCandidates(units, referenceGrams)) {
    const cost = getCost(candidate, referenceGrams, preferred);
    if (cost < lowestCost) {
      lowestCost = cost;
      bestServing = { label: addFoodNoun(candidate.label, food.name), grams: candidate.grams };
    }
  }
  return { ...bestServing, grams: Math.round(bestServing.grams * 100) / 100 };
}

import type { Serving } from '@/lib/nutrition/food';

import { type Candidate, type CandidateType, listCandidates } from './listCandidates';
import { listUnits, type MeasuredFood } from './listUnits';
import { PREFERRED_MEASURES, type PreferredMeasure } from './preferredMeasures';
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
const REFERENCE_VOLUME_TOLERANCE: Tolerance = { minRatio: 0.25, maxRatio: 2, penalty: -1 };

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
  const isReferenceVolume = isPreferredUnit && candidate.quantityText === preferred?.quantityText;
  const tolerance = isReferenceVolume ? REFERENCE_VOLUME_TOLERANCE : TOLERANCES[candidate.type];

  const ratio = candidate.grams / referenceGrams;
  const maxRatio = Math.min(tolerance.maxRatio, preferred?.maxRatio ?? Infinity);
  if (ratio < tolerance.minRatio || ratio > maxRatio) return Infinity;
  return (
    Math.abs(Math.log(ratio)) +
    tolerance.penalty +
    (isPreferredUnit ? PREFERRED_UNIT_PENALTY : 0) +
    (UNCOMMON_QUANTITIES.has(candidate.quantityText) ? UNCOMMON_QUANTITY_PENALTY : 0)
  );
}

/** Returns the multiple of a measure that best fits the kind's reference amount, else that amount. */
export function fitServing(food: MeasuredFood, kind: ServingKind): Serving {
  const referenceGrams = REFERENCE_AMOUNTS[kind];
  const preferred = PREFERRED_MEASURES[kind];
  let bestServing: Serving = { label: null, grams: referenceGrams };
  let lowestCost = Infinity;
  for (const candidate of listCandidates(listUnits(food), referenceGrams)) {
    const cost = getCost(candidate, referenceGrams, preferred);
    if (cost < lowestCost) {
      lowestCost = cost;
      bestServing = { label: candidate.label, grams: Math.round(candidate.grams * 100) / 100 };
    }
  }
  return bestServing;
}

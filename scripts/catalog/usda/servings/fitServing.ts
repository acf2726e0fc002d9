import type { Measure, Serving } from '@/lib/nutrition/food';

import {
  MEAL_NOUNS,
  pluralizeNoun,
  QUANTITIES_BY_UNIT,
  SINGLE_SERVING_NOUNS,
  SIZE_WORDS,
  TEASPOONS_PER_VOLUME_UNIT,
} from './householdUnits';
import { type HouseholdUnit, parseMeasure, parseQuantity } from './parseMeasure';

/** The allowed ratios of a serving's weight to the reference amount. */
interface RatioRange {
  min: number;
  max: number;
}

interface Candidate {
  label: string;
  grams: number;
  range: RatioRange;
  /** Added to the candidate's error: 0.1 is as bad as missing the reference amount by 10%. */
  penalty: number;
}

const MEASURED_RANGE: RatioRange = { min: 0.75, max: 1.3 };
const PIECE_RANGE: RatioRange = { min: 0.67, max: 1.5 };
const SINGLE_SERVING_RANGE: RatioRange = { min: 0.5, max: 2 };
const MEAL_RANGE: RatioRange = { min: 0.5, max: 3 };

const PENALTIES = {
  meal: -1,
  singleServing: -0.4,
  mediumSize: -0.1,
  severalPieces: 0.08,
  convertedVolume: 0.08,
  uncommonQuantity: 0.12,
  vagueUnit: 0.3,
};

const COMMON_QUANTITIES = new Set(['1/4', '1/2', '1', '2', '3', '4', '8', '12']);
const VAGUE_UNITS = new Set(['serving', 'package', 'can', 'bottle']);
const MAX_PIECE_COUNT = 20;

/** Returns the spoons and cups that `units` lacks, converted from its first volume. */
function convertVolumes(units: readonly HouseholdUnit[]): HouseholdUnit[] {
  for (const unit of units) {
    const unitTeaspoons = TEASPOONS_PER_VOLUME_UNIT.get(unit.name);
    if (unitTeaspoons === undefined) continue;
    return [...TEASPOONS_PER_VOLUME_UNIT]
      .filter(([name]) => name !== 'fl oz' && !units.some((other) => other.name === name))
      .map(([name, teaspoons]) => ({
        ...unit,
        name,
        grams: (unit.grams * teaspoons) / unitTeaspoons,
      }));
  }
  return [];
}

function createMeasuredCandidate(unit: HouseholdUnit, quantityText: string): Candidate {
  const quantity = parseQuantity(quantityText);
  const name = unit.name === 'cup' && quantity > 1 ? 'cups' : unit.name;
  return {
    label: unit.modifier ? `${quantityText} ${name}, ${unit.modifier}` : `${quantityText} ${name}`,
    grams: unit.grams * quantity,
    range: MEASURED_RANGE,
    penalty: COMMON_QUANTITIES.has(quantityText) ? 0 : PENALTIES.uncommonQuantity,
  };
}

function getCountPreference(
  unit: HouseholdUnit,
  count: number
): Pick<Candidate, 'range' | 'penalty'> {
  if (count > 1) return { range: MEASURED_RANGE, penalty: PENALTIES.severalPieces };
  if (MEAL_NOUNS.has(unit.name)) return { range: MEAL_RANGE, penalty: PENALTIES.meal };
  if (SINGLE_SERVING_NOUNS.has(unit.name)) {
    return { range: SINGLE_SERVING_RANGE, penalty: PENALTIES.singleServing };
  }
  if (VAGUE_UNITS.has(unit.name)) return { range: PIECE_RANGE, penalty: PENALTIES.vagueUnit };
  const isMedium = unit.name === 'medium' || unit.modifier === 'medium';
  return { range: PIECE_RANGE, penalty: isMedium ? PENALTIES.mediumSize : 0 };
}

function createCountedCandidate(unit: HouseholdUnit, count: number): Candidate {
  const name = count > 1 && !SIZE_WORDS.has(unit.name) ? pluralizeNoun(unit.name) : unit.name;
  return {
    label: unit.modifier ? `${count} ${unit.modifier} ${name}` : `${count} ${name}`,
    grams: unit.grams * count,
    ...getCountPreference(unit, count),
  };
}

function listCandidates(unit: HouseholdUnit, referenceGrams: number): Candidate[] {
  const quantities = QUANTITIES_BY_UNIT.get(unit.name);
  if (quantities) return quantities.map((quantity) => createMeasuredCandidate(unit, quantity));

  const nearestCount = Math.round(referenceGrams / unit.grams);
  const allowsSeveral =
    nearestCount > 1 && nearestCount <= MAX_PIECE_COUNT && !VAGUE_UNITS.has(unit.name);
  const counts = allowsSeveral ? [1, nearestCount] : [1];
  return counts.map((count) => createCountedCandidate(unit, count));
}

/** Returns the multiple of one of `measures` that best fits `referenceGrams`, else that weight. */
export function fitServing(measures: readonly Measure[], referenceGrams: number): Serving {
  const units = measures.map(parseMeasure).filter((unit) => unit !== null);
  const listedCandidates = units.flatMap((unit) => listCandidates(unit, referenceGrams));
  const convertedCandidates = convertVolumes(units)
    .flatMap((unit) => listCandidates(unit, referenceGrams))
    .map((candidate) => ({ ...candidate, penalty: candidate.penalty + PENALTIES.convertedVolume }));

  const isInRange = ({ grams, range }: Candidate): boolean =>
    grams >= referenceGrams * range.min && grams <= referenceGrams * range.max;
  const getCost = ({ grams, penalty }: Candidate): number =>
    Math.abs(Math.log(grams / referenceGrams)) + penalty;
  const best = [...listedCandidates, ...convertedCandidates]
    .filter(isInRange)
    .sort((first, second) => getCost(first) - getCost(second))
    .at(0);

  if (!best) return { label: null, grams: referenceGrams };
  return { label: best.label, grams: Math.round(best.grams * 100) / 100 };
}

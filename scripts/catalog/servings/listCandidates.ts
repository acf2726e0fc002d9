import {
  EXTREME_SIZE_WORDS,
  MEAL_NOUNS,
  PACKAGE_NOUNS,
  pluralizeNoun,
  QUANTITIES_BY_UNIT,
  SINGLE_SERVING_NOUNS,
  SIZE_WORDS,
  TEASPOONS_PER_VOLUME_UNIT,
  USUAL_SIZE_WORDS,
  VAGUE_NOUNS,
} from './householdUnits';
import { type HouseholdUnit, parseQuantity } from './parseMeasure';

export type CandidateType =
  | 'meal'
  | 'singleServing'
  | 'mediumPiece'
  | 'piece'
  | 'standardUnit'
  | 'convertedVolume'
  | 'fewPieces'
  | 'manyPieces'
  | 'vagueUnit';

/** A possible serving: a quantity of one household unit. */
export interface Candidate {
  type: CandidateType;
  unitName: string;
  quantityText: string;
  label: string;
  grams: number;
}

const MAX_FEW_PIECE_COUNT = 6;
const MAX_PIECE_COUNT = 30;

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

function listStandardCandidates(unit: HouseholdUnit, type: CandidateType): Candidate[] {
  return (QUANTITIES_BY_UNIT.get(unit.name) ?? []).map((quantityText) => {
    const quantity = parseQuantity(quantityText);
    const name = unit.name === 'cup' && quantity > 1 ? 'cups' : unit.name;
    const label = `${quantityText} ${name}${unit.modifier ? `, ${unit.modifier}` : ''}`;
    return { type, unitName: unit.name, quantityText, label, grams: unit.grams * quantity };
  });
}

function getWholeUnitType(unit: HouseholdUnit): CandidateType {
  if (unit.modifier !== null && EXTREME_SIZE_WORDS.has(unit.modifier)) return 'vagueUnit';
  if (MEAL_NOUNS.has(unit.name)) return 'meal';
  if (SINGLE_SERVING_NOUNS.has(unit.name)) return 'singleServing';
  if (VAGUE_NOUNS.has(unit.name)) return 'vagueUnit';
  return USUAL_SIZE_WORDS.has(unit.modifier ?? unit.name) ? 'mediumPiece' : 'piece';
}

function createPieceCandidate(
  unit: HouseholdUnit,
  quantityText: string,
  type: CandidateType
): Candidate {
  const quantity = parseQuantity(quantityText);
  const name = quantity > 1 && !SIZE_WORDS.has(unit.name) ? pluralizeNoun(unit.name) : unit.name;
  const label = [quantityText, unit.modifier, name].filter(Boolean).join(' ');
  return { type, unitName: unit.name, quantityText, label, grams: unit.grams * quantity };
}

function listPieceCandidates(unit: HouseholdUnit, referenceGrams: number): Candidate[] {
  const candidates = [createPieceCandidate(unit, '1', getWholeUnitType(unit))];
  if (unit.isListedAsHalf) candidates.push(createPieceCandidate(unit, '1/2', 'piece'));

  const count = Math.round(referenceGrams / unit.grams);
  const isRepeatable = !VAGUE_NOUNS.has(unit.name) && !PACKAGE_NOUNS.has(unit.name);
  if (isRepeatable && count > 1 && count <= MAX_PIECE_COUNT) {
    const type =
      count <= MAX_FEW_PIECE_COUNT && unit.modifier !== 'mini' ? 'fewPieces' : 'manyPieces';
    candidates.push(createPieceCandidate(unit, String(count), type));
  }
  return candidates;
}

/** Returns the servings that can be stated in `units`, in their order. */
export function listCandidates(
  units: readonly HouseholdUnit[],
  referenceGrams: number
): Candidate[] {
  return [
    ...units.flatMap((unit) =>
      QUANTITIES_BY_UNIT.has(unit.name)
        ? listStandardCandidates(unit, 'standardUnit')
        : listPieceCandidates(unit, referenceGrams)
    ),
    ...convertVolumes(units).flatMap((unit) => listStandardCandidates(unit, 'convertedVolume')),
  ];
}

import { getAmount, type FoodProfile } from '../food';
import {
  AMINO_ACID_SCORE,
  hasPlausibleAminoAcids,
  isProteinSource,
} from '../scores/aminoAcidScore';
import { computeTermResults } from '../scores/publishedScore';

export interface AminoAcidLevel {
  label: string;
  percentOfPattern: number;
}

export interface AminoAcidProfile {
  levels: AminoAcidLevel[];
  lowest: AminoAcidLevel;
  /** False if the food has too little protein to be ranked by the amino acid score. */
  isProteinSource: boolean;
}

/** Returns null unless the food has protein and a plausible value for each essential amino acid. */
export function getAminoAcidProfile(food: FoodProfile): AminoAcidProfile | null {
  const readAmount = (nutrientId: string): number => getAmount(food, nutrientId) ?? NaN;
  const levels = computeTermResults(AMINO_ACID_SCORE, readAmount).map(({ term, points }) => ({
    label: term.label,
    percentOfPattern: points,
  }));
  const isComplete = levels.every((level) => Number.isFinite(level.percentOfPattern));
  if (!isComplete || !hasPlausibleAminoAcids(readAmount)) return null;

  const lowest = levels.reduce((best, level) =>
    level.percentOfPattern < best.percentOfPattern ? level : best
  );
  return { levels, lowest, isProteinSource: isProteinSource(food, readAmount('protein')) };
}

import type { Food } from '../food';
import { isAtLeast } from '../numbers';
import { KCAL_PER_GRAM } from '../units';
import type { AmountReader, PublishedScore } from './publishedScore';

const MIN_PROTEIN_G = 3;
const MIN_PROTEIN_ENERGY_SHARE = 0.1;
const MAX_AMINO_ACID_TO_PROTEIN_RATIO = 1.2;

/** FAO 2013 pattern for people over 3 years. */
const PATTERN: readonly [label: string, nutrientIds: string[], mgPerGramOfProtein: number][] = [
  ['Histidine', ['histidine'], 16],
  ['Isoleucine', ['isoleucine'], 30],
  ['Leucine', ['leucine'], 61],
  ['Lysine', ['lysine'], 48],
  ['Methionine + cysteine', ['methionine', 'cystine'], 23],
  ['Phenylalanine + tyrosine', ['phenylalanine', 'tyrosine'], 41],
  ['Threonine', ['threonine'], 25],
  ['Tryptophan', ['tryptophan'], 6.6],
  ['Valine', ['valine'], 40],
];

const AMINO_ACID_IDS = [
  ...PATTERN.flatMap(([, nutrientIds]) => nutrientIds),
  'alanine',
  'arginine',
  'aspartic-acid',
  'glutamic-acid',
  'glycine',
  'proline',
  'serine',
];

export function isProteinSource(
  { energyKcal }: Pick<Food, 'energyKcal'>,
  proteinG: number
): boolean {
  return (
    energyKcal !== null &&
    proteinG >= MIN_PROTEIN_G &&
    isAtLeast(proteinG * KCAL_PER_GRAM.protein, energyKcal * MIN_PROTEIN_ENERGY_SHARE)
  );
}

/** Amino acids that sum to far more than the protein indicate an error in the source. */
export function hasPlausibleAminoAcids(readAmount: AmountReader): boolean {
  let measuredTotal = 0;
  for (let position = 0; position < AMINO_ACID_IDS.length; position++) {
    const amount = readAmount(AMINO_ACID_IDS[position]);
    if (amount > 0) measuredTotal += amount;
  }
  return isAtLeast(readAmount('protein') * MAX_AMINO_ACID_TO_PROTEIN_RATIO, measuredTotal);
}

export const AMINO_ACID_SCORE: PublishedScore = {
  id: 'amino-acid-score',
  name: 'Amino acid score',
  synonyms: ['protein quality', 'complete protein', 'FAO'],
  measure: 'Protein quality',
  summary: 'How complete a food’s protein is. 100 or more meets the FAO pattern.',
  explanation:
    'Each essential amino acid per gram of protein, as a percentage of the FAO pattern for people ' +
    'over 3. The lowest is the score. It covers foods with at least 3 g of protein per 100 g and ' +
    '10% of energy from protein. It ignores digestibility, so it is not DIAAS or PDCAAS.',
  citation: 'FAO, Dietary protein quality evaluation in human nutrition, 2013',
  baseNutrientId: 'protein',
  terms: PATTERN.map(([label, nutrientIds, mgPerGramOfProtein]) => ({
    label,
    unit: 'g',
    nutrientIds,
    computePoints: (amountG, proteinG) =>
      (100 * ((amountG * 1000) / proteinG)) / mgPerGramOfProtein,
  })),
  aggregation: 'minimum',
  maxScore: Infinity,
  penalisedNutrientIds: [],
  scopeNutrientIds: ['energy', ...AMINO_ACID_IDS],
  scopeNote:
    'The score needs 3 g of protein per 100 g, 10% of energy from protein, and amino acids that ' +
    'do not add up to far more than that protein.',
  isInScope: (readAmount) =>
    isProteinSource({ energyKcal: readAmount('energy') }, readAmount('protein')) &&
    hasPlausibleAminoAcids(readAmount),
};

import type { DerivedNutrientId } from '@/lib/nutrition/derivedNutrients';

import type { ExtraNutrientDefinition } from '../source';

interface DerivedNutrientDefinition extends ExtraNutrientDefinition {
  id: DerivedNutrientId;
  derivation: string;
}

export const DERIVED_NUTRIENT_DEFINITIONS: readonly DerivedNutrientDefinition[] = [
  {
    id: 'added-sugars',
    name: 'Added sugars (estimated)',
    category: 'macro',
    unit: 'g',
    after: 'sugars',
    derivation:
      'Estimated as none for unsweetened foods and as all the sugars for syrups, soft drinks and plain sweets; other foods get no estimate.',
  },
  {
    id: 'net-carbs',
    name: 'Net carbs',
    category: 'macro',
    unit: 'g',
    synonyms: ['available carbohydrate', 'keto'],
    after: 'added-sugars',
    derivation: 'Carbohydrate minus fiber.',
  },
  {
    id: 'salt',
    name: 'Salt',
    category: 'mineral',
    unit: 'g',
    synonyms: ['salt equivalent', 'sodium chloride'],
    after: 'sodium',
    derivation: 'Sodium × 2.5, as on food labels.',
  },
  {
    id: 'bcaas',
    name: 'BCAAs',
    category: 'amino-acid',
    unit: 'g',
    synonyms: ['branched-chain amino acids'],
    after: 'valine',
    derivation: 'The sum of leucine, isoleucine and valine.',
  },
  {
    id: 'essential-amino-acids',
    name: 'Essential amino acids',
    category: 'amino-acid',
    unit: 'g',
    synonyms: ['EAAs'],
    after: 'tryptophan',
    derivation: 'The sum of the nine amino acids that the body cannot make.',
  },
  {
    id: 'epa-dha',
    name: 'EPA + DHA (omega-3)',
    category: 'fatty-acid',
    unit: 'g',
    synonyms: ['fish oil', 'marine omega-3'],
    after: 'trans-fat',
    derivation: 'The sum of EPA and DHA.',
  },
  {
    id: 'ala',
    name: 'ALA (omega-3, estimated)',
    category: 'fatty-acid',
    unit: 'g',
    synonyms: ['alpha-linolenic acid', 'plant omega-3'],
    after: 'epa-dha',
    derivation:
      'Measured ALA where the source has it; otherwise all linolenic acid (18:3) minus its other measured forms.',
  },
  {
    id: 'niacin-equivalents',
    name: 'Niacin equivalents',
    category: 'vitamin',
    unit: 'mg',
    synonyms: ['NE', 'vitamin B3'],
    after: 'niacin',
    derivation:
      'Niacin, plus 1 mg for every 60 mg of tryptophan, which the body turns into niacin.',
  },
  {
    id: 'omega-3',
    name: 'Omega-3 (total)',
    category: 'fatty-acid',
    unit: 'g',
    synonyms: ['n-3 fatty acids'],
    after: 'polyunsaturated-fat',
    derivation: 'The sum of ALA, EPA, DHA and the other omega-3 fats that were measured.',
  },
  {
    id: 'omega-6',
    name: 'Omega-6 (total)',
    category: 'fatty-acid',
    unit: 'g',
    synonyms: ['n-6 fatty acids'],
    after: 'polyunsaturated-fat',
    derivation: 'The sum of linoleic acid and the other omega-6 fats that were measured.',
  },
];

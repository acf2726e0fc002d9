import type { Erratum } from '../withholdErrata';

export const USDA_ERRATA: readonly Erratum[] = [
  {
    sourceCode: '16056',
    nutrientId: 'manganese',
    amount: 21.306,
    reason: 'A copy of FoodData Central gives 4.15 mg for raw chickpeas.',
  },
  ...['17267', '17268', '17269'].map((sourceCode) => ({
    sourceCode,
    nutrientId: 'tryptophan',
    amount: 0,
    reason: 'Muscle protein contains tryptophan, so 0 g in bison is implausible.',
  })),
];

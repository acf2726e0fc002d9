import type { Erratum } from '../withholdErrata';

export const ERRATA: readonly Erratum[] = [
  {
    sourceCode: '581',
    nutrientId: 'leucine',
    amount: 0.0018,
    reason: 'Dried lima beans have "1.800" mg of leucine beside 1,100 mg of isoleucine.',
  },
  {
    sourceCode: '2588',
    nutrientId: 'water',
    amount: 7.9,
    reason: 'With 7.9 g of water, the components of 100 g of canned clams sum to 30 g.',
  },
  {
    sourceCode: '3015',
    nutrientId: 'eicosatrienoic-acid',
    amount: 6.23161,
    reason: 'Mustard powder has 6,231.61 mg of 20:3 n-3; the next highest food has 81 mg.',
  },
  {
    sourceCode: '3258',
    nutrientId: 'fat',
    amount: 0,
    reason: 'Raw crickets have 0 g of fat beside 2.6 g of fatty acids.',
  },
];

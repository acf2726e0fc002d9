import type { Category } from '../rule';

export const SEAWEEDS: Category = {
  name: 'Seaweeds',
  defaults: {
    group: 'vegetable',
    family: 'Seaweed',
    kind: 'vegetable',
    isPlant: true,
    addedSugarsRule: 'none',
  },
  everydayPreparations: [],
  rules: [
    {
      others: { 김: 'Laver', 다시마: 'Kelp', 미역: 'Wakame', 톳: 'Hijiki', 곰피: 'Gompi seaweed' },
    },
    { kind: 'driedVegetable', others: { '김, 구운것': 'Dried laver', 한천: 'Dried agar' } },
    {
      family: 'Savory snacks',
      kind: 'cookie',
      addedSugarsRule: 'unknown',
      others: { '다시마 튀각': 'Fried kelp', '미역 튀각': 'Fried wakame' },
    },
    { group: 'other', family: 'Soups', kind: 'soup', others: { '다시마 육수': 'Kelp broth' } },
  ],
};

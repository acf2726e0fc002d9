import type { Category } from '../rule';

export const ALCOHOL: Category = {
  name: 'Alcoholic beverages',
  defaults: {
    group: 'other',
    family: 'Alcoholic drinks',
    kind: 'wine',
    isPlant: true,
    addedSugarsRule: 'unknown',
  },
  everydayPreparations: [],
  rules: [
    { kind: 'beer', others: { '발효주, 맥주': 'Beer', '발효주, 막걸리': 'Makgeolli' } },
    {
      addedSugarsRule: 'none',
      others: { '발효주, 백포도주': 'White wine', '발효주, 적포도주': 'Red wine' },
    },
    { kind: 'spirits', others: { 증류주: 'Spirits' } },
  ],
};

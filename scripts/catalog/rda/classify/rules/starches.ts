import type { Category } from '../rule';

export const STARCHES: Category = {
  name: 'Potatoes and starches',
  defaults: {
    group: 'vegetable',
    family: 'Potatoes and starchy vegetables',
    kind: 'potato',
    isPlant: true,
    addedSugarsRule: 'none',
  },
  everydayPreparations: ['cooked'],
  rules: [
    {
      everyday: {
        '감자, 대지': 'Potatoes',
        '감자, 수미': 'Potatoes',
        감자: 'Potatoes',
        고구마: 'Sweet potatoes',
        토란: 'Taro',
      },
      others: { 마: 'Chinese yam' },
    },
    {
      family: 'Root vegetables',
      kind: 'vegetable',
      everyday: { 돼지감자: 'Jerusalem artichokes', 히카마: 'Jicama', '히카마, 생것': 'Jicama' },
      others: { 곤약: 'Konjac' },
    },
    {
      kind: 'friedPotato',
      addedSugarsRule: 'unknown',
      everyday: {
        '감자 튀김, 튀긴것': 'French fries',
        '감자 튀김, 해시브라운, 튀긴것': 'Hash browns',
      },
    },
    {
      kind: 'mashedPotato',
      addedSugarsRule: 'unknown',
      isPlant: false,
      everyday: { '감자, 으깬감자': 'Mashed potatoes' },
      others: { '감자 샐러드': 'Potato salad' },
    },
    {
      group: 'other',
      family: 'Savory snacks',
      kind: 'cookie',
      addedSugarsRule: 'unknown',
      others: { '감자 과자': 'Potato chips' },
    },
    {
      group: 'grain',
      family: 'Pasta and noodles',
      kind: 'dryPasta',
      others: { 당면: 'Cellophane noodles' },
    },
    { group: 'grain', family: 'Baking ingredients', kind: 'starch', others: { 전분: 'Starch' } },
    {
      family: 'Baking ingredients',
      kind: 'bakingMix',
      addedSugarsRule: 'unknown',
      others: { '감자, 부침가루': 'Potato pancake mix' },
    },
    {
      family: 'Juice',
      kind: 'juice',
      addedSugarsRule: 'unknown',
      others: { 칡즙: 'Arrowroot juice' },
    },
    { kind: 'driedFruit', others: { '고구마, 말린것': 'Dried sweet potatoes' } },
  ],
};

import { scaleTo100Kcal } from '../basis';
import type { PublishedScore, PublishedTerm } from './publishedScore';

type Input = [id: string, label: string, unit: string, referenceValue: number];

const ENCOURAGED_INPUTS: readonly Input[] = [
  ['protein', 'Protein', 'g', 50],
  ['fiber', 'Fiber', 'g', 25],
  ['vitamin-a-iu', 'Vitamin A', 'IU', 5000],
  ['vitamin-c', 'Vitamin C', 'mg', 60],
  ['vitamin-e', 'Vitamin E', 'mg', 20],
  ['calcium', 'Calcium', 'mg', 1000],
  ['iron', 'Iron', 'mg', 18],
  ['magnesium', 'Magnesium', 'mg', 400],
  ['potassium', 'Potassium', 'mg', 3500],
];

const LIMITED_INPUTS: readonly Input[] = [
  ['saturated-fat', 'Saturated fat', 'g', 20],
  ['sodium', 'Sodium', 'mg', 2400],
  ['added-sugars', 'Added sugars (estimated)', 'g', 50],
];

function createTerm(input: Input, convertPercent: (percent: number) => number): PublishedTerm {
  const [id, label, unit, referenceValue] = input;
  return {
    label,
    unit,
    nutrientIds: [id],
    computePoints: (amount, energyKcal) =>
      convertPercent((100 * scaleTo100Kcal(amount, energyKcal)) / referenceValue),
  };
}

export const NRF_SCORE: PublishedScore = {
  id: 'nrf',
  name: 'All-round (NRF9.3)',
  synonyms: ['nutrient rich foods index', 'nutrient density', 'score'],
  measure: 'All-round nutrition',
  summary: 'All-round nutrition for the calories: nine nutrients to get, less three to limit.',
  explanation:
    'The Nutrient Rich Foods index. Per 100 kcal, it adds the daily percentages of nine nutrients, ' +
    'each capped at 100, and subtracts those of saturated fat, sodium and added sugars, uncapped. ' +
    'No table measures added sugars, so Pith uses its own estimate.',
  citation: 'Fulgoni, Keast and Drewnowski, Journal of Nutrition 2009;139:1549',
  baseNutrientId: 'energy',
  terms: [
    ...ENCOURAGED_INPUTS.map((input) => createTerm(input, (percent) => Math.min(100, percent))),
    ...LIMITED_INPUTS.map((input) => createTerm(input, (percent) => -percent)),
  ],
  aggregation: 'sum',
  maxScore: Infinity,
  penalisedNutrientIds: LIMITED_INPUTS.map(([id]) => id),
  scopeNutrientIds: [],
  scopeNote: 'The score is per 100 kcal, and these foods have no energy.',
  isInScope: (readAmount) => readAmount('energy') > 0,
};

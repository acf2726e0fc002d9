import { scaleTo100Kcal } from '../basis';
import type { PublishedScore } from './publishedScore';

type Input = [id: string, label: string, unit: string, dailyValue: number, bioavailability: number];

/** The Daily Values are those in force when the score was published. */
const INPUTS: readonly Input[] = [
  ['protein', 'Protein', 'g', 50, 1],
  ['fiber', 'Fiber', 'g', 25, 1],
  ['vitamin-a-iu', 'Vitamin A', 'IU', 5000, 1],
  ['vitamin-c', 'Vitamin C', 'mg', 60, 0.7],
  ['vitamin-d-iu', 'Vitamin D', 'IU', 400, 1],
  ['vitamin-e', 'Vitamin E', 'mg', 20, 1],
  ['vitamin-k', 'Vitamin K', 'mcg', 80, 0.2],
  ['thiamin', 'Thiamin', 'mg', 1.5, 1],
  ['riboflavin', 'Riboflavin', 'mg', 1.7, 0.95],
  ['niacin', 'Niacin', 'mg', 20, 0.3],
  ['vitamin-b6', 'Vitamin B6', 'mg', 2, 0.75],
  ['total-folate', 'Folate', 'mcg', 400, 0.5],
  ['vitamin-b12', 'Vitamin B12', 'mcg', 6, 0.5],
  ['calcium', 'Calcium', 'mg', 1000, 1],
  ['iron', 'Iron', 'mg', 18, 0.18],
  ['potassium', 'Potassium', 'mg', 3500, 1],
  ['zinc', 'Zinc', 'mg', 15, 1],
];

export const POWERHOUSE_SCORE: PublishedScore = {
  id: 'powerhouse',
  name: 'Powerhouse score',
  synonyms: ['nutrient density', 'Di Noia', 'CDC'],
  measure: 'Nutrient density',
  summary: 'USDA’s fruits and vegetables, by 17 nutrients.',
  explanation:
    'The average share of a day’s need that 100 kcal supplies, over 17 nutrients, allowing for how ' +
    'well each is absorbed. It stops at 100 and covers only USDA’s fruits and vegetables.',
  citation: 'Di Noia, Preventing Chronic Disease 2014;11:130390',
  baseNutrientId: 'energy',
  terms: INPUTS.map(([id, label, unit, dailyValue, bioavailability]) => ({
    label,
    unit,
    nutrientIds: [id],
    computePoints: (amount, energyKcal) => {
      const percentPer100g = Math.min(100, (100 * amount * bioavailability) / dailyValue);
      return scaleTo100Kcal(percentPer100g, energyKcal) / INPUTS.length;
    },
  })),
  aggregation: 'sum',
  maxScore: 100,
  penalisedNutrientIds: [],
  scopeNutrientIds: [],
  scopeNote: 'The score was published for USDA’s fruits and vegetables only.',
  isInScope: (readAmount, isProduce) => isProduce && readAmount('energy') > 0,
};

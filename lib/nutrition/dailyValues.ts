import type { DailyTargets } from './dailyShare';

/** FDA Daily Values for adults and children from 4 years (21 CFR 101.9), in the catalog's units. */
const DAILY_VALUES = new Map<string, number>(
  Object.entries({
    protein: 50,
    fat: 78,
    'saturated-fat': 20,
    cholesterol: 300,
    carbohydrate: 275,
    fiber: 28,
    'added-sugars': 50,
    'vitamin-a': 900,
    'vitamin-c': 90,
    'vitamin-d': 20,
    'vitamin-e': 15,
    'vitamin-k': 120,
    thiamin: 1.2,
    riboflavin: 1.3,
    niacin: 16,
    'niacin-equivalents': 16,
    'pantothenic-acid': 5,
    'vitamin-b6': 1.7,
    biotin: 30,
    folate: 400,
    'vitamin-b12': 2.4,
    choline: 550,
    calcium: 1300,
    iron: 18,
    magnesium: 420,
    phosphorus: 1250,
    potassium: 4700,
    sodium: 2300,
    zinc: 11,
    copper: 0.9,
    manganese: 2.3,
    selenium: 55,
    iodine: 150,
    molybdenum: 45,
  })
);

const CEILING_IDS = ['saturated-fat', 'cholesterol', 'added-sugars', 'sodium'];

export const DAILY_VALUE_TARGETS: DailyTargets = {
  description: 'the US Daily Values for adults',
  byNutrientId: new Map(
    Array.from(DAILY_VALUES, ([id, amount]) => [
      id,
      { amount, isCeiling: CEILING_IDS.includes(id) },
    ])
  ),
};

/** Typical daily intakes of two nutrients that have no Daily Value. They are never displayed. */
const OTHER_DAILY_INTAKES = new Map([
  ['energy', 2000],
  ['sugars', 90],
]);

/** Puts amounts of different nutrients on one scale, to decide which difference matters most. */
export function getDailyIntakePercent(nutrientId: string, amount: number): number | null {
  const intake = OTHER_DAILY_INTAKES.get(nutrientId) ?? DAILY_VALUES.get(nutrientId);
  return intake === undefined ? null : (amount / intake) * 100;
}

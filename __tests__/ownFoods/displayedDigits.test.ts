import type { ValueOrigin } from '@/lib/nutrition/nutrient';
import { findNutrient } from '@/lib/nutrition/nutrientNames';
import { createEnergyQuantity, formatQuantity, getFoodQuantity } from '@/lib/nutrition/quantity';

import { openBuiltCatalog } from '../support/builtCatalog';

test.each<[ValueOrigin, string, number, string]>([
  ['recipe', 'water', 67.483, '67.5 g'],
  ['recipe', 'energy', 365 / 2.8, '130.4 kcal'],
  ['estimated', 'iron', 2.017, '≈2.02 mg'],
  ['entered', 'fat', 4.6875, '4.69 g'],
  ['entered', 'sodium', 1234, '1,234 mg'],
  ['analysed', 'fat', 12.345, '12.345 g'],
])('%s %s of %d per 100 g displays as %s', async (origin, nutrientId, amount, expectedText) => {
  const catalog = await openBuiltCatalog();
  const values = new Map([[nutrientId, { amount, origin, sampleCount: null }]]);
  const food = { ...(await catalog.get('usda-20044'))!, values };
  const nutrient = findNutrient(catalog.nutrients(), nutrientId)!;
  expect(formatQuantity(getFoodQuantity(food, nutrient, 'eaten', 'kcal'))).toBe(expectedText);
});

test.each([
  [64.53, '64.5 kcal'],
  [367.125, '367.1 kcal'],
])('an energy of %d kcal displays with one decimal', (energyKcal, expectedText) => {
  expect(formatQuantity(createEnergyQuantity(energyKcal, 'kcal'))).toBe(expectedText);
});

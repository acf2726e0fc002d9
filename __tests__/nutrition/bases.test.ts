import fc from 'fast-check';

import { describeBasis } from '@/lib/nutrition/basis';
import { formatNumber } from '@/lib/nutrition/numbers';
import { formatQuantity } from '@/lib/nutrition/quantity';

import { listNames, listRows, loadNutrientRanking, loadRanking } from '../support/loadViews';
import { createTestCatalog } from '../support/testCatalog';

const catalog = createTestCatalog([
  'Kale',
  { water: 90, energy: 30, protein: 2.345, 'vitamin-c': 50, selenium: 4, iron: 'trace' },
]);

test.each([
  ['protein', 'eaten', '2.345 g'],
  ['vitamin-c', 'dry', '0.5%'],
  ['selenium', 'dry', '0.00004%'],
  ['energy', 'dry', '300 kcal'],
  ['vitamin-c', 'kcal', '167 mg'],
  ['vitamin-c', 'serving', '25 mg'],
  ['iron', 'dry', 'Trace'],
] as const)('%s on the %s basis reads %s', async (nutrientId, basis, expectedText) => {
  const [row] = listRows(await loadNutrientRanking(catalog, nutrientId, { basis }));
  expect(formatQuantity(row.quantity)).toBe(expectedText);
});

test('kJ is kcal × 4.184', async () => {
  const [row] = listRows(await loadNutrientRanking(catalog, 'energy', { energyUnit: 'kJ' }));
  expect(row.quantity).toMatchObject({ value: expect.closeTo(125.52, 9), unit: 'kJ' });
});

test('the energy basis stays 100 kcal in kJ mode', () => {
  expect(describeBasis('kcal', 'kJ')).toBe('per 100 kcal (418 kJ)');
});

test('the dry basis needs a moisture value and 0.5 g of dry matter', async () => {
  const wetFoods = createTestCatalog(
    ['Broth', { protein: 0.1, water: 99.5 }],
    ['Tea', { protein: 0.1, water: 99.51 }],
    ['Cereal', { protein: 8 }]
  );
  expect(listNames(await loadRanking(wetFoods, { basis: 'dry' }))).toEqual(['Broth']);
});

test('the kcal basis needs energy above zero', async () => {
  const lightFoods = createTestCatalog(
    ['Broth', { protein: 1, energy: 4 }],
    ['Tea', { protein: 1, energy: 0 }],
    ['Cereal', { protein: 8 }]
  );
  expect(listNames(await loadRanking(lightFoods, { basis: 'kcal' }))).toEqual(['Broth']);
});

test.each([
  ['water', 'dry', 'eaten'],
  ['energy', 'kcal', 'eaten'],
  ['water', 'kcal', 'kcal'],
  ['energy', 'dry', 'dry'],
] as const)(
  '%s with the %s basis selected is ranked on the %s basis',
  async (id, basis, expectedBasis) => {
    const { subject } = await loadNutrientRanking(catalog, id, { basis });
    expect(subject.basis).toBe(expectedBasis);
  }
);

test.each([
  [0, '0'],
  [100, '100'],
  [999.6, '1,000'],
  [38758, '38,800'],
  [0.1 + 0.2, '0.3'],
  [-12.34, '-12.3'],
])('%d is displayed as %s', (value, expectedText) => {
  expect(formatNumber(value)).toBe(expectedText);
});

test('a positive value is displayed within 0.5% and without an exponent', () => {
  const property = fc.property(fc.double({ min: 1e-12, max: 1e9, noNaN: true }), (value) => {
    const text = formatNumber(value);
    expect(text).toMatch(/^[\d,]+(\.\d+)?$/);
    expect(Math.abs(Number(text.replaceAll(',', '')) / value - 1)).toBeLessThan(0.005);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

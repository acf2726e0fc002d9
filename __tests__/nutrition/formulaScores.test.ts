import fc from 'fast-check';

import { ALL_BASES } from './referenceCalculation';
import { listNames, listRows, loadFormulaRanking, loadRanking } from '../support/loadViews';
import { createTestCatalog, type TestFood } from '../support/testCatalog';

const catalog = createTestCatalog(
  ['Ham', { protein: 20, sodium: 920, fat: 1, energy: 100 }, { group: 'meat' }],
  ['Beans', { protein: 10, sodium: 919, fat: 1, energy: 100 }],
  ['Leek', { protein: 0, sodium: 0, fat: 1, energy: 0 }],
  ['Soup', { sodium: 460, fat: 1, energy: 100 }]
);

async function loadScores(...args: Parameters<typeof loadFormulaRanking>) {
  const rows = listRows(await loadFormulaRanking(...args));
  return Object.fromEntries(rows.map((row) => [row.food.name, row.quantity.value]));
}

test('a score is 100 × Σ(weight × norm) ÷ Σ|weight|, with 0.5 for a missing value', async () => {
  expect(await loadScores(catalog, { protein: 1, sodium: -0.6 })).toMatchObject({
    Ham: expect.closeTo(25, 9),
    Leek: 0,
    Soup: expect.closeTo(12.5, 9),
  });
});

test('terms are normalised over the filtered foods', async () => {
  const scores = await loadScores(catalog, { protein: 1 }, { groups: ['vegetable'] });
  expect(scores).toEqual({ Beans: 100, Leek: 0, Soup: 50 });
});

test('foods that the basis excludes are dropped before normalising', async () => {
  const scores = await loadScores(catalog, { protein: 1 }, { basis: 'kcal' });
  expect(scores).toEqual({ Ham: 100, Beans: 0, Soup: 50 });
});

test('the highest score fills its bar although a negative score is larger', async () => {
  const foods = createTestCatalog(
    ['Beans', { protein: 9, fat: 0 }],
    ['Oil', { protein: 0, fat: 99 }]
  );
  const rows = listRows(await loadFormulaRanking(foods, { protein: 0.2, fat: -1 }));
  expect(rows.map((row) => row.barFraction)).toEqual([1, -1]);
});

test('a constant term gives every food 0.5', async () => {
  expect(Object.values(await loadScores(catalog, { fat: -1 }))).toEqual([-50, -50, -50, -50]);
});

test('a penalised nutrient is marked from 20% of its Daily Value per serving', async () => {
  const rows = listRows(await loadFormulaRanking(catalog, { protein: 1, sodium: -1 }));
  expect(rows.filter((row) => row.warnings.length > 0)).toMatchObject([
    { food: { name: 'Ham' }, warnings: ['High sodium'] },
  ]);
});

test('a deleted formula gives a nutrient ranking', async () => {
  const { subject } = await loadRanking(catalog, { target: { kind: 'formula', id: 'deleted' } });
  expect(subject.name).toBe('Protein');
});

describe('partial-data foods', () => {
  test('follow the complete foods and take no medal', async () => {
    const result = await loadFormulaRanking(catalog, { protein: 1 }, { groups: ['vegetable'] });
    expect(listRows(result).map((row) => [row.food.name, row.medal, row.isPartial])).toEqual([
      ['Beans', 'gold', false],
      ['Leek', 'silver', false],
      ['Soup', null, true],
    ]);
  });

  test('can be merged into one order', async () => {
    const result = await loadFormulaRanking(catalog, { protein: 1 }, { mergePartial: true });
    expect(listNames(result)).toEqual(['Ham', 'Beans', 'Soup', 'Leek']);
  });
});

describe('a formula with iodine in a catalog without it', () => {
  test('gives one list of partial-data foods', async () => {
    const result = await loadFormulaRanking(catalog, { protein: 1, iodine: 1 });
    expect(result.ranking).toMatchObject({ partialPosition: null, partialCount: 4 });
    expect(listRows(result)[0]).toMatchObject({ medal: 'gold', quantity: { value: 75 } });
  });

  test('keeps the term in the breakdown, without an amount', async () => {
    const result = await loadFormulaRanking(catalog, { protein: 1, iodine: 1 });
    const [, iodineLine] = result.ranking.metric.getBreakdown!(0).lines;
    expect(iodineLine).toMatchObject({ label: 'Iodine', amount: null, weight: 1, points: 25 });
  });
});

describe('for any foods, weights and basis', () => {
  const nutrientId = fc.constantFrom('protein', 'fat', 'sodium', 'iron', 'water', 'energy');
  const amount = fc.nat(10_000).map((hundredths) => hundredths / 100);
  const weight = fc
    .integer({ min: -10, max: 10 })
    .filter((tenths) => tenths !== 0)
    .map((tenths) => tenths / 10);
  const scenario = fc.record({
    foods: fc
      .array(fc.dictionary(nutrientId, amount, { maxKeys: 6 }), { minLength: 1 })
      .map((list) => list.map((amounts, index): TestFood => [`Food ${index}`, amounts])),
    weights: fc.dictionary(nutrientId, weight, { minKeys: 1, maxKeys: 6 }),
    basis: fc.constantFrom(...ALL_BASES),
  });

  test('scores stay within −100 to 100', async () => {
    const property = fc.asyncProperty(scenario, async ({ foods, weights, basis }) => {
      const scores = await loadScores(createTestCatalog(...foods), weights, { basis });
      for (const score of Object.values(scores)) expect(Math.abs(score)).toBeLessThanOrEqual(100);
    });
    await fc.assert(property, { seed: 1 });
  });

  test('contributions add up to the score', async () => {
    const property = fc.asyncProperty(scenario, async ({ foods, weights, basis }) => {
      const result = await loadFormulaRanking(createTestCatalog(...foods), weights, { basis });
      for (const row of listRows(result)) {
        const { lines } = result.ranking.metric.getBreakdown!(row.food.index);
        const total = lines.reduce((sum, line) => sum + line.points, 0);
        expect(total).toBeCloseTo(row.quantity.value, 8);
      }
    });
    await fc.assert(property, { seed: 2 });
  });

  test('the order of terms does not matter', async () => {
    const property = fc.asyncProperty(scenario, async ({ foods, weights, basis }) => {
      const generatedCatalog = createTestCatalog(...foods);
      const reversedWeights = Object.fromEntries(Object.entries(weights).reverse());
      const scores = await loadScores(generatedCatalog, weights, { basis });
      expect(await loadScores(generatedCatalog, reversedWeights, { basis })).toEqual(scores);
    });
    await fc.assert(property, { seed: 3 });
  });
});

import { createSeriesPaths } from '@/lib/nutrition/compare/radarGeometry';

import { compareAmounts, compareFoods } from '../support/loadComparisons';
import { createTestCatalog } from '../support/testCatalog';

const catalog = createTestCatalog(
  ['Leek', { protein: 0, water: 90 }],
  ['Peas', { protein: 10, water: 80 }],
  ['Beans', { protein: 20, water: 0 }],
  ['Tea', { water: 99 }]
);

test.each([
  ['eaten', 10 / 19],
  ['dry', 1],
] as const)(
  'divides by the interpolated 95th percentile on the %s basis',
  async (basis, expectedFraction) => {
    const { radarAxes } = await compareFoods(catalog, ['test-peas', 'test-beans'], { basis });
    expect(radarAxes[0].values[0]!.fraction).toBeCloseTo(expectedFraction, 9);
  }
);

test('takes the equal-protein percentile over the foods that have protein', async () => {
  const amountsList = [
    { protein: 10, iron: 1 },
    { protein: 5, iron: 3 },
    { protein: 0, iron: 9 },
  ];
  const { radarAxes } = await compareAmounts(amountsList, { basis: 'protein' });
  expect(radarAxes[1].values[0]!.fraction).toBeCloseTo(2 / 11.5, 9);
});

test('plots a chosen portion against the percentile of all servings', async () => {
  const { radarAxes } = await compareFoods(catalog, ['test-peas', 'test-beans'], {
    basis: 'serving',
    portions: [{ label: null, grams: 19 }],
  });
  expect(radarAxes[0].values[0]!.fraction).toBeCloseTo(0.2, 9);
});

test('marks a capped value', async () => {
  const { radarAxes } = await compareFoods(catalog, ['test-peas', 'test-beans']);
  expect(radarAxes[0].values).toMatchObject([{ isCapped: false }, { isCapped: true, fraction: 1 }]);
});

test('distinguishes a missing value from zero', async () => {
  const { radarAxes } = await compareFoods(catalog, ['test-leek', 'test-tea']);
  expect(radarAxes[0].values).toMatchObject([{ fraction: 0 }, null]);
  expect(createSeriesPaths(radarAxes, 0, 'A', 100).markers).not.toBe('');
  expect(createSeriesPaths(radarAxes, 1, 'B', 100).markers).toBe('');
});

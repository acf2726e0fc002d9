import { listBiggestDifferences } from '@/lib/nutrition/compare/biggestDifferences';
import { getBasisNote, listVisibleRows } from '@/lib/nutrition/compare/comparison';
import {
  computeDifferencePercent,
  formatDifference,
  isSignificant,
} from '@/lib/nutrition/compare/difference';
import { createSeriesPaths } from '@/lib/nutrition/compare/radarGeometry';
import { formatQuantity } from '@/lib/nutrition/quantity';

import { compareAmounts, compareFoods } from '../support/loadViews';
import { createTestCatalog } from '../support/testCatalog';

describe('differences', () => {
  test.each([
    [100, 95, 5, false],
    [1, 2, 50, true],
    [0, 0, 0, false],
    [0, 3, 100, true],
    [1, 0.9, 10, true],
    [1, 0.9001, 9.99, false],
  ])(
    '%d against %d is %d percent, significant: %s',
    (first, second, expectedPercent, expectedSignificance) => {
      const percent = computeDifferencePercent(first, second);
      expect(percent).toBeCloseTo(expectedPercent, 9);
      expect(isSignificant(percent)).toBe(expectedSignificance);
    }
  );

  test('a difference just under 10% is not displayed as 10%', () => {
    expect(formatDifference(9.996)).toBe('9.99%');
  });

  test('the 10% filter hides small differences and missing values', async () => {
    const comparison = await compareAmounts(
      { calcium: 100, iron: 2, zinc: 1 },
      { calcium: 95, iron: 1 }
    );
    expect(listVisibleRows(comparison, false)).toHaveLength(3);
    expect(listVisibleRows(comparison, true).map((row) => row.nutrient.id)).toEqual(['iron']);
  });

  test('a food without moisture has "DMB unavailable" and dashes on the dry basis', async () => {
    const { foods, rows } = await compareAmounts({ water: 90, protein: 2 }, { protein: 8 }, 'dry');
    const cells = rows.map(({ quantities, differencePercent }) => [
      formatQuantity(quantities.A),
      formatQuantity(quantities.B),
      formatDifference(differencePercent),
    ]);
    expect(cells).toEqual([['20%', '—', '—']]);
    expect(getBasisNote(foods.B, 'dry')).toBe('DMB unavailable');
  });

  test('the summary omits a large ratio between negligible amounts', async () => {
    const comparison = await compareAmounts(
      { 'vitamin-c': 120, iron: 2, zinc: 0.01 },
      { 'vitamin-c': 30, iron: 3, zinc: 0.001 }
    );
    expect(listBiggestDifferences(comparison).map(({ text }) => text)).toEqual([
      'Kale: 4× the vitamin C.',
      'Chard: 1.5× the iron.',
    ]);
  });
});

describe('the radar', () => {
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
      const { radarAxes } = await compareFoods(catalog, ['test-peas', 'test-beans'], basis);
      expect(radarAxes[0].values.A!.fraction).toBeCloseTo(expectedFraction, 9);
    }
  );

  test('marks a capped value and keeps its raw amount', async () => {
    const { radarAxes } = await compareFoods(catalog, ['test-peas', 'test-beans']);
    expect(radarAxes[0].values).toMatchObject({
      A: { isCapped: false },
      B: { isCapped: true, fraction: 1, quantity: { value: 20 } },
    });
  });

  test('distinguishes a missing value from zero', async () => {
    const { radarAxes } = await compareFoods(catalog, ['test-leek', 'test-tea']);
    expect(radarAxes[0].values).toMatchObject({ A: { fraction: 0 }, B: null });
    expect(createSeriesPaths(radarAxes, 'A', 100).markers).not.toBe('');
    expect(createSeriesPaths(radarAxes, 'B', 100).markers).toBe('');
  });
});

import fc from 'fast-check';

import { listFoodNameParts } from '@/lib/export/comparisonFileName';
import { createComparisonCsv } from '@/lib/export/createComparisonCsv';
import { getFileName } from '@/lib/export/exportFile';
import type { Comparison } from '@/lib/nutrition/compare/comparison';

import { openBuiltCatalog } from '../support/builtCatalog';
import {
  compareAmounts,
  compareFoods,
  compareTestFoods,
  createTable,
} from '../support/loadComparisons';

const DATE = new Date(2027, 0, 8, 12);

function getCsvName(comparison: Comparison): string {
  return getFileName(createComparisonCsv(createTable(comparison), 'comma', DATE));
}

test('has both foods, the basis and the date', async () => {
  const comparison = await compareAmounts([{ protein: 4 }, { protein: 2 }], { basis: 'dry' });
  expect(getCsvName(comparison)).toBe('pith-kale-vs-chard-dry-matter-2027-01-08.csv');
});

test.each([
  [113.33, '113g'],
  [2.5, '2500mg'],
])('gives a portion of %d g as %s', async (grams, expectedWeight) => {
  const comparison = await compareAmounts([{ iron: 4 }, { iron: 2 }], {
    basis: 'serving',
    portions: [{ label: null, grams }],
  });
  expect(getCsvName(comparison)).toBe(
    `pith-kale-${expectedWeight}-vs-chard-50g-per-serving-2027-01-08.csv`
  );
});

test('tells raw from grilled chicken breast', async () => {
  const comparison = await compareFoods(await openBuiltCatalog(), ['usda-05062', 'usda-05747'], {
    basis: 'serving',
  });
  expect(getCsvName(comparison)).toMatch(/raw.*-\d+g-vs-.*grilled.*-\d+g-per-serving/);
});

describe('with six long, similar names', () => {
  const textArbitrary = fc.constantFrom(
    '',
    '🥦',
    'Raw',
    '김'.repeat(40),
    `${'long '.repeat(20)}a`,
    `${'long '.repeat(20)}b`
  );
  const comparisonArbitrary = fc
    .array(fc.record({ title: textArbitrary, subtitle: textArbitrary }), {
      minLength: 6,
      maxLength: 6,
    })
    .map((names) =>
      compareTestFoods(
        names.map((name, index) => [`1000000${index}`, { energy: 1 }, name]),
        { basis: 'kcal', energyUnit: 'kJ' }
      )
    );

  function assertForAll(check: (comparison: Comparison) => void) {
    const property = fc.asyncProperty(comparisonArbitrary, (comparison) => comparison.then(check));
    return fc.assert(property, { seed: 1, numRuns: 30 });
  }

  test('each food has its own label', () =>
    assertForAll(({ foods }) => {
      const labels = listFoodNameParts(foods).filter((part) => part !== '' && part !== 'vs');
      expect(new Set(labels).size).toBe(6);
    }));

  test('the name fits in 255 bytes', () =>
    assertForAll((comparison) => {
      expect(Buffer.byteLength(getCsvName(comparison))).toBeLessThanOrEqual(255);
    }));
});

import {
  computeDifferencePercent,
  formatDifference,
  isSignificant,
} from '@/lib/nutrition/compare/difference';

import { compareAmounts, getRow } from '../support/loadComparisons';

async function compareIron(...amounts: (number | null)[]) {
  const amountsList = amounts.map((iron) => ({ ...(iron !== null && { iron }) }));
  return getRow(await compareAmounts(amountsList), 'iron');
}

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

test('a tiny difference is displayed as a bound', () => {
  expect(formatDifference(0.0123)).toBe('<0.1%');
});

test('a difference just under 10% is not displayed as 10%', () => {
  expect(formatDifference(9.996)).toBe('9.99%');
});

test.each([
  [[4, 8, 2], 75],
  [[4, null, 3], 25],
  [[0, 0, 0], 0],
  [[4, null, null], null],
  [[4, null], null],
])('the difference of %j is %s', async (amounts, expectedPercent) => {
  expect((await compareIron(...amounts)).differencePercent).toBe(expectedPercent);
});

test.each([
  [[4, 8, 2], [1]],
  [
    [8, 2, 8],
    [0, 2],
  ],
  [[3, 3, 3], []],
  [[null, 3, null], []],
])('among %j the highest are at the indexes %j', async (amounts, expectedIndexes) => {
  const { cells } = await compareIron(...amounts);
  expect(cells.flatMap((cell, index) => (cell.isHighest ? [index] : []))).toEqual(expectedIndexes);
});

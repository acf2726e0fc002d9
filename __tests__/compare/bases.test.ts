import { describeAmount, explainExclusion } from '@/lib/nutrition/compare/comparedFood';

import { compareAmounts, getRow, listValues } from '../support/loadComparisons';
import type { TestAmounts } from '../support/testCatalog';

const KALE = { water: 90, energy: 50, protein: 4, iron: 2 };
const CHARD = { water: 50, energy: 200, protein: 10, iron: 3 };

test.each([
  ['eaten', [2, 3]],
  ['dry', [0.02, 0.006]],
  ['kcal', [4, 1.5]],
  ['protein', [10, 6]],
  ['serving', [1, 1.5]],
] as const)('iron on the %s basis is %j', async (basis, expectedValues) => {
  const comparison = await compareAmounts([KALE, CHARD], { basis });
  expect(listValues(comparison, 'iron')).toEqual(
    expectedValues.map((value) => expect.closeTo(value, 9))
  );
});

test('the equal-protein basis states the weight that has 20 g of protein', async () => {
  const { foods } = await compareAmounts([KALE, CHARD], { basis: 'protein' });
  expect(foods.map((food) => describeAmount(food, 'protein'))).toEqual(['500 g', '200 g']);
});

test('protein does not differ on the equal-protein basis', async () => {
  const comparison = await compareAmounts([{ protein: 3.3 }, { protein: 7.7 }], {
    basis: 'protein',
  });
  expect(getRow(comparison, 'protein').differencePercent).toBe(0);
});

test('a chosen portion applies to its own food only', async () => {
  const portions = [{ label: null, grams: 300 }];
  const comparison = await compareAmounts([KALE, CHARD], { basis: 'serving', portions });
  expect(listValues(comparison, 'iron')).toEqual([6, 1.5]);
});

test.each([
  [{ label: '2 cups', grams: 100 }, '2 cups (100 g)'],
  [{ label: '1 cup', grams: 10 }, '10 g'],
])('with a 50 g cup, the portion %j reads "%s"', async (portion, expectedText) => {
  const { foods } = await compareAmounts([KALE, CHARD], { basis: 'serving', portions: [portion] });
  expect(describeAmount(foods[0], 'serving')).toBe(expectedText);
});

describe.each<['dry' | 'kcal' | 'protein', TestAmounts, string]>([
  ['dry', { iron: 3 }, 'DMB unavailable'],
  ['kcal', { iron: 3, energy: 0 }, 'No calories'],
  ['protein', { iron: 3, protein: 0 }, 'No protein'],
  ['protein', { iron: 3 }, 'Protein unknown'],
])('on the %s basis, a food with %j', (basis, amounts, expectedText) => {
  test('has no values', async () => {
    expect(listValues(await compareAmounts([KALE, amounts], { basis }), 'iron')[1]).toBeNull();
  });

  test(`reads "${expectedText}"`, async () => {
    const { foods } = await compareAmounts([KALE, amounts], { basis });
    expect(describeAmount(foods[1], basis)).toBe(expectedText);
  });
});

test('"DMB" is spelled out with the cause', async () => {
  const { foods } = await compareAmounts([KALE, { water: 99.9 }], { basis: 'dry' });
  expect(explainExclusion(foods[1], 'dry')).toBe(
    'Chard has no dry-matter basis (DMB), because it is almost all water.'
  );
});

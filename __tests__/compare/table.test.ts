import { listShownRows, type ComparisonTable } from '@/lib/nutrition/compare/comparisonTable';
import { getDistinctSubtitle } from '@/lib/nutrition/compare/foodQualifier';
import { formatRow } from '@/lib/nutrition/compare/formatRow';

import {
  compareAmounts,
  compareFoods,
  compareTestFoods,
  createTable,
  getRow,
} from '../support/loadComparisons';
import { createTestCatalog } from '../support/testCatalog';

const AMOUNTS_LIST = [
  { iron: 2, glycine: 1 },
  { iron: 1, glycine: 1 },
];

function listShownIds({ categories }: ComparisonTable): string[] {
  return categories.flatMap(listShownRows).map((row) => row.nutrient.id);
}

describe('rows', () => {
  test('are the core nutrients and those that any of the foods has', async () => {
    const catalog = createTestCatalog(
      ['Kale', { glycine: 1 }],
      ['Tea', { caffeine: 20 }],
      ['Cod', { iron: 1, iodine: 99 }]
    );
    const rows = (await compareFoods(catalog, ['test-kale', 'test-tea'])).listRows();
    expect(rows.map((row) => row.nutrient.id)).toEqual(['iron', 'glycine', 'caffeine']);
  });

  test('of minor nutrients start folded', async () => {
    expect(listShownIds(createTable(await compareAmounts(AMOUNTS_LIST)))).toEqual(['iron']);
  });

  test('of an expanded category show', async () => {
    const table = createTable(await compareAmounts(AMOUNTS_LIST), {
      expandedTitles: ['Amino acids'],
    });
    expect(listShownIds(table)).toEqual(['iron', 'glycine']);
  });

  test('that the summary names are open', async () => {
    expect(
      listShownIds(createTable(await compareAmounts([{ caffeine: 200 }, { caffeine: 1 }])))
    ).toEqual(['caffeine']);
  });

  test('that match the filter are open', async () => {
    const table = createTable(await compareAmounts(AMOUNTS_LIST), {
      matchingIds: new Set(['glycine']),
    });
    expect(listShownIds(table)).toEqual(['glycine']);
  });

  test('with a small difference or a missing value fail the 10% filter', async () => {
    const comparison = await compareAmounts([
      { calcium: 100, iron: 2, zinc: 1 },
      { calcium: 95, iron: 1 },
    ]);
    expect(listShownIds(createTable(comparison, { significantOnly: true }))).toEqual(['iron']);
  });
});

describe('sorting', () => {
  test.each([
    ['desc', 'C1 A2 D2 Bnull'],
    ['asc', 'A1 D1 C3 Bnull'],
  ] as const)('in %s order gives the slots and ranks %s', async (order, expectedText) => {
    const comparison = await compareAmounts([{ iron: 1 }, {}, { iron: 5 }, { iron: 1 }]);
    const { columns } = createTable(comparison, { sort: { nutrientId: 'iron', order } });
    expect(columns.map(({ food, rank }) => `${food.slot}${rank}`).join(' ')).toBe(expectedText);
  });
});

describe('a row has one unit', () => {
  test.each<[(number | 'trace')[], string[]]>([
    [
      [0.0208, 0.5],
      ['20.8 mg', '500 mg'],
    ],
    [
      [0, 0.003],
      ['0 mg', '3 mg'],
    ],
    [
      [0.05, 30],
      ['0.05 g', '30 g'],
    ],
    [
      [7.325, 2.691, 0.0561],
      ['7.325 g', '2.691 g', '0.0561 g'],
    ],
    [
      [1.24, 0.0065, 0.0055],
      ['1,240 mg', '6.5 mg', '5.5 mg'],
    ],
    [
      [0.98, 0.92, 0.00165],
      ['980 mg', '920 mg', '1.65 mg'],
    ],
    [
      [0, 'trace'],
      ['0 g', 'Trace'],
    ],
  ])('%j g reads %j', async (amounts, expectedTexts) => {
    const comparison = await compareAmounts(amounts.map((dha) => ({ dha })));
    expect(formatRow(getRow(comparison, 'dha')).amounts).toEqual(expectedTexts);
  });

  test.each([
    [2, '0.02%'],
    [3, '20 mg per 100 g dry'],
  ])('among %d foods, a small share of dry matter reads %s', async (foodCount, expectedText) => {
    const comparison = await compareAmounts(Array(foodCount).fill({ water: 90, iron: 2 }), {
      basis: 'dry',
    });
    expect(formatRow(getRow(comparison, 'iron')).amounts[0]).toBe(expectedText);
  });
});

describe('labels', () => {
  test.each([
    [
      ['Raw, skinless', 'Grilled, skinless'],
      ['Hen, raw', 'Hen, grilled'],
    ],
    [
      ['Roasted', 'Roasted, salted'],
      ['Hen', 'Hen, salted'],
    ],
    [
      ['Raw, lean', 'Raw, fatty', 'Fried'],
      ['Hen, raw, lean', 'Hen, raw, fatty', 'Hen, fried'],
    ],
    [
      ['Raw', 'Raw'],
      ['Hen, TEST 0', 'Hen, TEST 1'],
    ],
  ])('of one title with the subtitles %j are %j', async (subtitles, expectedLabels) => {
    const { foods } = await compareTestFoods(
      subtitles.map((subtitle, index) => [String(index), { iron: 1 }, { title: 'Hen', subtitle }])
    );
    expect(foods.map((food) => food.label)).toEqual(expectedLabels);
  });

  test("a slot's subtitle starts with the distinguishing detail", () => {
    const foods = createTestCatalog(
      ['A', { iron: 1 }, { title: 'Coffee', subtitle: 'Brewed, Italian, decaffeinated' }],
      ['B', { iron: 1 }, { title: 'Coffee', subtitle: 'Brewed, Italian' }]
    ).listFoods();
    expect(getDistinctSubtitle(foods[0], foods)).toBe('Decaffeinated, brewed, Italian');
  });
});

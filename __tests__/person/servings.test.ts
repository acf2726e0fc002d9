import { scaleFoodServing } from '@/lib/nutrition/person/servingScale';
import { loadScatterPlot } from '@/lib/nutrition/scatter/scatterPlot';

import { listNames, listRows, loadRanking, type ViewChanges } from '../support/loadViews';
import { createTestCatalog } from '../support/testCatalog';
import { createTestPerson } from '../support/testPerson';

/** Its serving is 50 g. */
const catalog = createTestCatalog([
  'Bran',
  { protein: 10, sodium: 400, potassium: 4000, zinc: 20 },
]);
const toddler = createTestPerson({ age: 3 });

async function getRow(changes: ViewChanges) {
  return listRows(await loadRanking(catalog, changes))[0];
}

describe('a child-sized serving', () => {
  test.each([
    [3, 2.5],
    [4, 5],
  ])('at age %d gives %d g of protein', async (age, expected) => {
    const row = await getRow({ person: createTestPerson({ age }), basis: 'serving' });
    expect(row.quantity.value).toBe(expected);
  });

  test('is the serving that a row names', async () => {
    expect((await getRow({ person: toddler })).food.serving).toEqual({
      label: '1/2 cup',
      grams: 25,
    });
  });

  test('has at most two decimals', () => {
    const food = { ...catalog.listFoods()[0], serving: { label: '1 oz', grams: 28.35 } };
    expect(scaleFoodServing(food, toddler).serving.grams).toBe(14.18);
  });

  test('is the serving that a limit tests', async () => {
    const limits = [{ nutrientId: 'sodium', bound: 'max', amount: 140, basis: 'serving' }] as const;
    expect(listNames(await loadRanking(catalog, { person: toddler, limits }))).toEqual(['Bran']);
  });

  test("is the serving on the chart's second axis", async () => {
    const result = await loadRanking(catalog, {
      person: toddler,
      basis: 'serving',
      againstId: 'sodium',
    });
    expect((await loadScatterPlot(catalog, result)).x.metric.values[0]).toBe(100);
  });

  test('is the serving that an upper level tests', async () => {
    // An adult's serving has 10 mg of zinc, and a toddler's upper level is 7 mg.
    expect((await getRow({ person: toddler })).warnings).toEqual([]);
  });

  test.each([
    ['3 oz', '1.5 oz'],
    ['2/3 cup, chopped', '1/3 cup, chopped'],
    ['1/2 cup, slices', '1/4 cup, slices'],
    ['2 slices', '1 slice'],
    ['2 tbsp, pieces', '1 tbsp, pieces'],
    ['1 1/2 cups', '3/4 cup'],
    ['2 patties', null],
    ['3/4 cup', null],
    ['1 can (12 fl oz)', null],
  ])('of "%s" has the label %p', (label, expected) => {
    const food = { ...catalog.listFoods()[0], serving: { label, grams: 100 } };
    expect(scaleFoodServing(food, toddler).serving).toEqual({ label: expected, grams: 50 });
  });
});

test.each([
  [1999, ['A serving is over your daily limit for potassium']],
  [2000, []],
])(
  'a serving with 2,000 mg of potassium against a ceiling of %d has the marks %p',
  async (amount, expected) => {
    const customTargets = [{ nutrientId: 'potassium', amount, isCeiling: true }];
    expect((await getRow({ person: createTestPerson({ customTargets }) })).warnings).toEqual(
      expected
    );
  }
);

test('a value per 100 g that passes its upper level is marked although a serving does not', async () => {
  const row = await getRow({ person: toddler, target: { kind: 'nutrient', id: 'zinc' } });
  expect(row.warnings).toEqual(['100 g is over the daily upper level for zinc']);
});

test.each([
  [35, []],
  [36, ['A serving is close to the daily upper level for zinc']],
  [40, ['A serving is close to the daily upper level for zinc']],
  [41, ['A serving is over the daily upper level for zinc']],
])(
  'a serving with %d mg of zinc, whose upper level is 40, has the marks %p',
  async (amount, expected) => {
    const zincCatalog = createTestCatalog(['Oysters', { protein: 10, zinc: amount * 2 }]);
    const [row] = listRows(await loadRanking(zincCatalog, { person: createTestPerson() }));
    expect(row.warnings).toEqual(expected);
  }
);

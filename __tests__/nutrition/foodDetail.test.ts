import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { formatDailyValuePercent, getDailyValuePercent } from '@/lib/nutrition/dailyValues';
import { getComposition } from '@/lib/nutrition/detail/composition';
import { createNutrientTableRow, exceedsDryMatter } from '@/lib/nutrition/detail/nutrientTable';
import { resolvePortion } from '@/lib/nutrition/detail/portion';
import { loadStandouts } from '@/lib/nutrition/detail/standouts';
import { describeOrigin } from '@/lib/nutrition/detail/valueOrigin';
import { getNutrient } from '@/lib/nutrition/nutrientNames';

import { openBuiltCatalog } from '../support/builtCatalog';
import { listRows, loadNutrientRanking } from '../support/loadViews';
import { readCsvFixture } from '../support/readFixture';
import { createTestCatalog } from '../support/testCatalog';

let catalog: FoodRepository;

beforeAll(async () => {
  catalog = await openBuiltCatalog();
});

async function loadTableRow(foodId: string, nutrientId: string, gramsText = '100') {
  const food = (await catalog.get(foodId))!;
  const nutrient = getNutrient(catalog.nutrients(), nutrientId);
  return createNutrientTableRow(food, nutrient, resolvePortion(food, gramsText).grams, 'kcal');
}

describe('the nutrient table', () => {
  test.each(readCsvFixture('servingAmounts.csv'))(
    'has $nutrient_id in $grams g of $food within 2% of $published',
    async (row) => {
      const { portion } = await loadTableRow(`usda-${row.sr28_ndb}`, row.nutrient_id, row.grams);
      expect(Math.abs(portion!.value / Number(row.published) - 1)).toBeLessThanOrEqual(0.02);
    }
  );

  test('uses the 50 g serving of an egg for invalid grams', async () => {
    const { portion, per100g } = await loadTableRow('usda-01123', 'protein', '-5');
    expect(portion!.value).toBeCloseTo(per100g!.value / 2, 9);
  });

  test('keeps and flags 102.9% protein in the dry matter of canned tuna', async () => {
    const row = await loadTableRow('usda-15184', 'protein');
    expect(row.dryMatter!.value).toBeCloseTo(102.9, 1);
    expect(exceedsDryMatter(row)).toBe(true);
  });

  test.each([
    ['a food without moisture', 'usda-08370', 'protein'],
    ['water', 'usda-01123', 'water'],
  ])('has no dry-matter value for %s', async (_description, foodId, nutrientId) => {
    const row = await loadTableRow(foodId, nutrientId);
    expect(row).toMatchObject({ per100g: { unit: 'g' }, dryMatter: null });
  });
});

describe('Daily Values', () => {
  test.each(readCsvFixture('dailyValues.csv'))('$daily_value of $nutrient_id is 100%', (row) => {
    expect(getDailyValuePercent(row.nutrient_id, Number(row.daily_value))).toBe(100);
  });

  test.each(['sugars', 'energy', 'leucine'])('%s has none', (nutrientId) => {
    expect(getDailyValuePercent(nutrientId, 10)).toBeNull();
  });

  test('apply to the portion: 30 g of spinach has 145 of 120 mcg of vitamin K', async () => {
    const row = await loadTableRow('usda-11457', 'vitamin-k', '30');
    expect(formatDailyValuePercent(row.dailyValuePercent!)).toBe('121%');
  });

  test('never display a positive percentage as 0%', () => {
    expect([0, 0.2].map(formatDailyValuePercent)).toEqual(['0%', '<1%']);
  });
});

describe('standouts', () => {
  test.each([
    ['spinach', 'usda-11457', 'vitamin-k'],
    ['almonds', 'usda-12061', 'vitamin-e'],
    ['beef liver', 'usda-13327', 'vitamin-b12'],
  ])('of %s (%s) include %s', async (_name, foodId, nutrientId) => {
    const standouts = await loadStandouts(catalog, (await catalog.get(foodId))!);
    expect(standouts.map(({ nutrient }) => nutrient.id)).toContain(nutrientId);
  });

  test('have the rank that the everyday ranking shows', async () => {
    const [standout] = await loadStandouts(catalog, (await catalog.get('usda-11457'))!);
    const rows = listRows(
      await loadNutrientRanking(catalog, standout.nutrient.id, { everydayOnly: true })
    );
    expect(standout.rank).toBe(rows.find((row) => row.food.id === 'usda-11457')!.rank);
    expect(standout.rankedCount).toBe(rows.length);
  });

  test('are empty for granulated sugar', async () => {
    expect(await loadStandouts(catalog, (await catalog.get('usda-19335'))!)).toEqual([]);
  });
});

test.each([
  [
    { water: 80, protein: 5, carbohydrate: 10, fat: 3 },
    { id: 'other', grams: 2 },
  ],
  [
    { water: 80, protein: 5, carbohydrate: 10 },
    { id: 'fat', grams: null },
  ],
])('the composition of %j ends with %j', async (amounts, expectedPart) => {
  const food = await createTestCatalog(['Peas', amounts]).get('test-peas');
  expect(getComposition(food!).at(-1)).toEqual(expectedPart);
});

test.each([
  [{ amount: 1, origin: 'analysed', sampleCount: 12 }, /Analysed.*12 samples/],
  [{ amount: 0, origin: 'assumed-zero', sampleCount: null }, /^Assumed zero$/],
  [undefined, /^Not measured$/],
] as const)('the origin of %j matches %s', (value, expectedPattern) => {
  expect(describeOrigin(value).title).toMatch(expectedPattern);
});

import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { formatDailyShare, getDailyShare } from '@/lib/nutrition/dailyShare';
import { DAILY_VALUE_TARGETS } from '@/lib/nutrition/dailyValues';
import { getComposition } from '@/lib/nutrition/detail/composition';
import { listHighLimitedRows, listRichestRows } from '@/lib/nutrition/detail/highlights';
import { exceedsDryMatter, findTableRow } from '@/lib/nutrition/detail/nutrientTable';
import { describeOrigin } from '@/lib/nutrition/detail/valueOrigin';
import { formatQuantity } from '@/lib/nutrition/quantity';

import { openBuiltCatalog } from '../support/builtCatalog';
import { loadNutrientTable } from '../support/loadNutrientTable';
import { readCsvFixture } from '../support/readFixture';
import { createTestCatalog } from '../support/testCatalog';

let catalog: FoodRepository;

beforeAll(async () => {
  catalog = await openBuiltCatalog();
});

async function loadTableRow(foodId: string, nutrientId: string, grams = 100) {
  return findTableRow(await loadNutrientTable(catalog, foodId, grams), nutrientId)!;
}

describe('the nutrient table', () => {
  test.each(readCsvFixture('servingAmounts.csv'))(
    'has $nutrient_id in $grams g of $food within 2% of $published',
    async (row) => {
      const { portionAmount } = await loadTableRow(
        `usda-${row.sr28_ndb}`,
        row.nutrient_id,
        Number(row.grams)
      );
      expect(Math.abs(portionAmount! / Number(row.published) - 1)).toBeLessThanOrEqual(0.02);
    }
  );

  test("shows a row's small amounts in one unit", async () => {
    const { per100g, portion } = await loadTableRow('usda-01123', 'vitamin-b6', 50);
    expect([per100g, portion].map(formatQuantity)).toEqual(['0.17 mg', '0.085 mg']);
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
    const share = getDailyShare(DAILY_VALUE_TARGETS, row.nutrient_id, 100, () => ({
      amount: Number(row.daily_value),
    }));
    expect(share?.percent).toBe(100);
  });

  test.each(['sugars', 'energy', 'leucine'])('%s has none', (nutrientId) => {
    expect(getDailyShare(DAILY_VALUE_TARGETS, nutrientId, 100, () => ({ amount: 10 }))).toBeNull();
  });

  test('apply to the portion: 30 g of spinach has 145 of 120 mcg of vitamin K', async () => {
    const row = await loadTableRow('usda-11457', 'vitamin-k', 30);
    expect(formatDailyShare(row.dailyShare!)).toBe('121%');
  });

  test("count an egg's 0.075 mg of niacin with its 167 mg of tryptophan", async () => {
    const row = await loadTableRow('usda-01123', 'niacin');
    expect(row.dailyShare!.percent).toBeCloseTo(((0.075 + 167 / 60) / 16) * 100, 3);
  });
});

describe('the richest nutrients', () => {
  async function loadRichestIds(foodId: string) {
    const { rows } = await loadNutrientTable(catalog, foodId);
    return listRichestRows(rows, 5).map((row) => row.nutrient.id);
  }

  test.each([
    ['spinach', 'usda-11457', 'vitamin-k'],
    ['almonds', 'usda-12061', 'vitamin-e'],
    ['beef liver', 'usda-13327', 'vitamin-b12'],
  ])('of %s (%s) start with %s', async (_name, foodId, expectedId) => {
    expect((await loadRichestIds(foodId))[0]).toBe(expectedId);
  });

  test.each([
    ['granulated sugar', 'usda-19335'],
    ['table salt', 'usda-02047'],
  ])('are empty for %s', async (_name, foodId) => {
    expect(await loadRichestIds(foodId)).toEqual([]);
  });

  test('list niacin once, as the equivalents that its share counts', async () => {
    const ids = await loadRichestIds('usda-05064');
    expect(ids.filter((id) => id.startsWith('niacin'))).toEqual(['niacin-equivalents']);
  });
});

test.each([
  ['cheddar', 'usda-01009', 10, []],
  ['feta', 'usda-01019', 100, ['saturated-fat', 'sodium', 'cholesterol']],
  ['apple', 'usda-09003', 300, []],
  ['granulated sugar', 'usda-19335', 30, ['added-sugars']],
  ['vanilla ice cream', 'usda-19095', 100, ['saturated-fat', 'sugars']],
  ['brewed coffee', 'usda-14209', 237, ['caffeine']],
])('%s (%s) at %d g is high in %j', async (_name, foodId, grams, expectedIds) => {
  const rows = listHighLimitedRows(await loadNutrientTable(catalog, foodId, grams));
  expect(rows.map((row) => row.nutrient.id)).toEqual(expectedIds);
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

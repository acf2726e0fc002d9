import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { formatQuantity } from '@/lib/nutrition/quantity';
import type { Ranking } from '@/lib/nutrition/ranking/ranking';

import {
  ALL_BASES,
  computeValue,
  isIncluded,
  readAmounts,
  readFoodRows,
} from './referenceCalculation';
import { describeKoreanTable, openBuiltCatalog } from '../support/builtCatalog';
import { listRows, loadNutrientRanking, loadRanking } from '../support/loadViews';

interface ExpectedRow {
  id: string;
  value: number;
}

let catalog: FoodRepository;

beforeAll(async () => {
  catalog = await openBuiltCatalog();
});

/** Compares foods, ranks and values in one pass, because `toEqual` is slow on millions of rows. */
function matchesRows(ranking: Ranking, rows: ExpectedRow[]): boolean {
  const { foods, rowCount, getFoodIndex, getRank, metric } = ranking;
  if (rowCount !== rows.length) return false;
  let expectedRank = 1;
  return rows.every(({ id, value }, position) => {
    if (position > 0 && value !== rows[position - 1].value) expectedRank = position + 1;
    const foodIndex = getFoodIndex(position);
    const actualValue = metric.values[foodIndex];
    const isClose = actualValue >= value * (1 - 1e-8) && actualValue <= value * (1 + 1e-8);
    return foods.get(foodIndex).id === id && getRank(position) === expectedRank && isClose;
  });
}

describe.each(['macro', 'vitamin', 'mineral', 'amino-acid', 'fatty-acid', 'other'])(
  'every %s nutrient',
  (category) => {
    test('ranks as a plain calculation does, on each basis and in each direction', async () => {
      const foodRows = await readFoodRows();
      const nutrients = catalog.nutrients().filter((nutrient) => nutrient.category === category);
      const mismatches: string[] = [];
      for (const { id, unit } of nutrients) {
        const amounts = await readAmounts(id);
        const measuredFoods = foodRows.filter((food) => amounts.has(food.id));
        for (const basis of ALL_BASES) {
          if (['energy kcal', 'water dry'].includes(`${id} ${basis}`)) continue;
          const rows = measuredFoods
            .filter((food) => isIncluded(food, basis))
            .map((food) => ({
              id: food.id,
              value: +computeValue(amounts.get(food.id)!, unit, food, basis).toPrecision(9),
            }));
          for (const order of ['desc', 'asc'] as const) {
            rows.sort((a, b) => (order === 'asc' ? a.value - b.value : b.value - a.value));
            const { ranking } = await loadNutrientRanking(catalog, id, { basis, order });
            if (!matchesRows(ranking, rows)) mismatches.push(`${id} ${basis} ${order}`);
          }
        }
      }
      expect(nutrients).not.toHaveLength(0);
      expect(mismatches).toEqual([]);
    });
  }
);

test('the default view ranks all foods by protein per 100 g, highest first', async () => {
  const proteinAmounts = [...(await readAmounts('protein')).values()];
  const rows = listRows(await loadRanking(catalog));
  expect(rows).toHaveLength(proteinAmounts.length);
  expect(rows[0]).toMatchObject({
    medal: 'gold',
    barFraction: 1,
    quantity: { value: Math.max(...proteinAmounts), unit: 'g' },
  });
});

test('no listed nutrient is in IU or kJ', () => {
  const units = new Set(catalog.nutrients().map((nutrient) => nutrient.unit));
  expect(units).toEqual(new Set(['g', 'mg', 'mcg', 'kcal']));
});

test.each([
  ['dry', 8789 - 1 - 48],
  ['kcal', 8789 - 39],
] as const)('the %s basis keeps %d USDA foods', async (basis, expectedCount) => {
  const { ranking } = await loadRanking(catalog, { basis, tableIds: ['usda'] });
  expect(ranking.rowCount).toBe(expectedCount);
});

test('vitamin B12 in raw egg reads 0.00000373% of dry matter', async () => {
  const rows = listRows(await loadNutrientRanking(catalog, 'vitamin-b12', { basis: 'dry' }));
  const eggRow = rows.find((row) => row.food.id === 'usda-01123')!;
  expect(formatQuantity(eggRow.quantity)).toBe('0.00000373%');
});

test('whey protein powder is listed as not measured for leucine', async () => {
  const { ranking } = await loadNutrientRanking(catalog, 'leucine');
  const names = ranking.omissions[0].listFoods().map((food) => food.name);
  expect(names).toContain('Beverages, Whey protein powder isolate');
});

test.each([
  ['lentils', 'usda-16069', 'vegetable'],
  ['peanuts', 'usda-16087', 'nut'],
  ['orange', 'usda-09200', 'fruit'],
  ['chicken breast', 'usda-05064', 'meat'],
  ['tuna', 'usda-15184', 'seafood'],
  ['egg', 'usda-01123', 'dairy'],
  ['oats', 'usda-20038', 'grain'],
  ['olive oil', 'usda-04053', 'other'],
])('%s (%s) is in the group %s', async (_name, foodId, expectedGroup) => {
  expect((await catalog.get(foodId))!.group).toBe(expectedGroup);
});

describeKoreanTable('the table filter', () => {
  test.each(['usda', 'rda'])('keeps only the foods of %s', async (tableId) => {
    const rows = listRows(await loadRanking(catalog, { tableIds: [tableId] }));
    expect(new Set(rows.map((row) => row.food.tableId))).toEqual(new Set([tableId]));
  });
});

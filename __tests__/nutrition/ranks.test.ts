import { getBarExtent } from '@/lib/nutrition/barExtent';

import { listNames, listRows, loadRanking } from '../support/loadViews';
import { createTestCatalog, type TestFood } from '../support/testCatalog';

function createProteinCatalog(proteinByName: Record<string, number | 'trace'>) {
  const foods = Object.entries(proteinByName).map(([name, protein]): TestFood => [
    name,
    { protein },
  ]);
  return createTestCatalog(...foods);
}

describe('ties', () => {
  test('share a rank and a medal, are listed by name, and skip the next rank', async () => {
    const catalog = createProteinCatalog({ Peas: 9, Beans: 9, Kale: 4, Leek: 1 });
    const rows = listRows(await loadRanking(catalog));
    expect(rows.map((row) => [row.food.name, row.rank, row.medal])).toEqual([
      ['Beans', 1, 'gold'],
      ['Peas', 1, 'gold'],
      ['Kale', 3, 'bronze'],
      ['Leek', 4, null],
    ]);
  });

  test.each([
    [0.3, 0.1 + 0.2, [1, 1]],
    [1, 1.000000001, [1, 1]],
    [1, 1.00000001, [1, 2]],
    [0, 'trace', [1, 1]],
  ] as const)('%s and %s get the ranks %j', async (first, second, expectedRanks) => {
    const result = await loadRanking(createProteinCatalog({ Beans: first, Peas: second }));
    expect(listRows(result).map((row) => row.rank)).toEqual(expectedRanks);
  });

  test('skipping the leading tie keeps the later ranks', async () => {
    const catalog = createProteinCatalog({ Oil: 0, Salt: 0, Kale: 4 });
    const result = await loadRanking(catalog, { order: 'asc', skipLeadingTie: true });
    expect(result.ranking.leadingTieCount).toBe(2);
    expect(listRows(result)).toMatchObject([{ food: { name: 'Kale' }, rank: 3 }]);
  });

  test('a tie of all foods is not skipped', async () => {
    const catalog = createProteinCatalog({ Oil: 0, Salt: 0 });
    expect(listNames(await loadRanking(catalog, { skipLeadingTie: true }))).toEqual([
      'Oil',
      'Salt',
    ]);
  });
});

describe('bars', () => {
  test.each([
    ['desc', [1, 0.25]],
    ['asc', [0.25, 1]],
  ] as const)('divide by the largest value in %s order', async (order, expectedFractions) => {
    const result = await loadRanking(createProteinCatalog({ Beans: 8, Kale: 2 }), { order });
    expect(listRows(result).map((row) => row.barFraction)).toEqual(expectedFractions);
  });

  test('are empty if the largest value is 0', async () => {
    const result = await loadRanking(createProteinCatalog({ Oil: 0, Salt: 0 }));
    expect(listRows(result).map((row) => row.barFraction)).toEqual([0, 0]);
  });

  test('that diverge run both ways from the centre', () => {
    expect(getBarExtent(0.5, true)).toEqual({ startPercent: 50, widthPercent: 25 });
    expect(getBarExtent(-0.5, true)).toEqual({ startPercent: 25, widthPercent: 25 });
  });

  test('of negative scores run leftwards from the right end', () => {
    expect(getBarExtent(-0.25)).toEqual({ startPercent: 75, widthPercent: 25 });
  });
});

describe('a food with none of the nutrient', () => {
  const catalog = createProteinCatalog({ Beans: 9, Beer: 0, Tea: 'trace' });

  test('gets no medal highest first', async () => {
    const rows = listRows(await loadRanking(catalog));
    expect(rows.map((row) => row.medal)).toEqual(['gold', null, null]);
  });

  test('gets the gold medal lowest first', async () => {
    const rows = listRows(await loadRanking(catalog, { order: 'asc' }));
    expect(rows.map((row) => row.medal)).toEqual(['gold', 'gold', 'bronze']);
  });
});

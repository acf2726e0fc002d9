import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { createRankingCsv } from '@/lib/export/createRankingCsv';
import { formatQuantity } from '@/lib/nutrition/quantity';
import { listTopRows } from '@/lib/nutrition/ranking/rankedRow';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';

import { parseCsv } from './parseCsv';
import { openBuiltCatalog } from '../support/builtCatalog';
import {
  listRows,
  loadFormulaRanking,
  loadNutrientRanking,
  loadRanking,
  type ViewChanges,
} from '../support/loadViews';
import { createTestCatalog } from '../support/testCatalog';

const testCatalog = createTestCatalog(
  ['Kale, 1/2" strips', { water: 90, energy: 50, protein: 4, 'vitamin-c': 50, iron: 'trace' }],
  ['Tuna', { protein: 26 }, { group: 'seafood' }]
);

let builtCatalog: FoodRepository;

beforeAll(async () => {
  builtCatalog = await openBuiltCatalog();
});

const exportRows = (result: RankingResult) =>
  parseCsv(createRankingCsv(result, 'comma', new Date(0)).content);
const parseDisplayedNumber = (text: string) => Number(text.replace('−', '-').replaceAll(',', ''));

test('a long ranking exports a header and its first 100 rows', async () => {
  const result = await loadRanking(builtCatalog, { groups: ['meat'] });
  const [header, ...rows] = exportRows(result);
  expect(header).toEqual(['rank', 'food', 'group', 'value', 'unit', 'basis']);
  expect(rows).toHaveLength(100);
  expect(rows).toEqual(
    listTopRows(result.ranking, 100).map(({ rank, food, quantity }) => [
      String(rank),
      food.name,
      'Meats',
      String(quantity.value),
      'g',
      'per 100 g',
    ])
  );
});

test('a tie that continues past row 100 is cut there', async () => {
  const [, ...rows] = exportRows(
    await loadNutrientRanking(builtCatalog, 'sodium', { order: 'asc' })
  );
  expect(rows.map(([rank]) => rank)).toEqual(Array(100).fill('1'));
});

test('a skipped tie is not exported: 198 USDA foods have no sodium', async () => {
  const changes = { order: 'asc', skipLeadingTie: true, tableIds: ['usda'] } as const;
  const [, [firstRank]] = exportRows(await loadNutrientRanking(builtCatalog, 'sodium', changes));
  expect(firstRank).toBe('199');
});

test.each<[string, ViewChanges, string[]]>([
  ['vitamin-c', { basis: 'dry' }, ['0.5', '%', 'dry matter']],
  ['vitamin-c', { basis: 'serving' }, ['25', 'mg', 'per serving: 1 cup (50 g)']],
  ['vitamin-c', { basis: 'kcal', energyUnit: 'kJ' }, ['100', 'mg', 'per 100 kcal (418 kJ)']],
  ['energy', { energyUnit: 'kJ' }, ['209.2', 'kJ', 'per 100 g']],
  ['energy', { basis: 'dry' }, ['500', 'kcal', 'per 100 g of dry matter']],
  ['iron', {}, ['Trace', 'mg', 'per 100 g']],
])('%s with %j exports as %j', async (nutrientId, changes, expectedCells) => {
  const [, row] = exportRows(await loadNutrientRanking(testCatalog, nutrientId, changes));
  expect(row).toEqual(['1', 'Kale, 1/2" strips', 'Vegetables', ...expectedCells]);
});

test.each([
  ['vitamin-c', 'protein', ['12.5', 'mg per g', 'per g of protein']],
  ['protein', 'water', ['0.0444444', 'ratio', 'per g of water']],
])('%s per %s exports as %j', async (id, perId, expectedCells) => {
  const kaleCatalog = createTestCatalog(['Kale', { water: 90, protein: 4, 'vitamin-c': 50 }]);
  const [, row] = exportRows(
    await loadRanking(kaleCatalog, { target: { kind: 'ratio', id, perId } })
  );
  expect(row.slice(3)).toEqual(expectedCells);
});

test('a formula exports in displayed order, with the unit "score" and partial data marked', async () => {
  const result = await loadFormulaRanking(testCatalog, { protein: 0.6, 'vitamin-c': -1 });
  const [, ...rows] = parseCsv(createRankingCsv(result, 'semicolon', new Date(0)).content, ';');
  expect(rows).toEqual([
    ['1', 'Kale, 1/2" strips', 'Vegetables', '-31,25', 'score', 'per 100 g'],
    ['2', 'Tuna', 'Seafood', '6,25', 'score', 'per 100 g (partial data)'],
  ]);
});

describe.each([
  { kind: 'formula', id: 'clean-eating' },
  { kind: 'formula', id: 'lean-diet' },
  { kind: 'formula', id: 'blood-sugar-care' },
  { kind: 'formula', id: 'muscle-bulking' },
  { kind: 'formula', id: 'heart-health' },
  { kind: 'score', id: 'nrf' },
  { kind: 'score', id: 'powerhouse' },
] as const)('the scores of $id', (target) => {
  test('in the CSV round to those in the rows', async () => {
    const result = await loadRanking(builtCatalog, { target });
    const [, ...csvRows] = exportRows(result);
    expect(csvRows).toHaveLength(100);
    listTopRows(result.ranking, 100).forEach((row, index) => {
      const rowText = formatQuantity(row.quantity);
      const decimalCount = rowText.split('.')[1]?.length ?? 0;
      const difference = Math.abs(Number(csvRows[index][3]) - parseDisplayedNumber(rowText));
      expect(difference).toBeLessThanOrEqual(0.5001 * 10 ** -decimalCount);
    });
  });

  test('in the rows equal the sum of the displayed points, before any cap', async () => {
    const result = await loadRanking(builtCatalog, { target });
    const mismatchedRows = listRows(result).filter((row) => {
      const { lines, uncappedScore } = result.ranking.metric.getBreakdown!(row.food.index);
      const total = lines.reduce((sum, line) => sum + parseDisplayedNumber(line.pointsText), 0);
      const expectedTotal = parseDisplayedNumber(formatQuantity(uncappedScore ?? row.quantity));
      return !(Math.abs(total - expectedTotal) < 1e-9);
    });
    expect(mismatchedRows.map((row) => row.food.id)).toEqual([]);
  });
});

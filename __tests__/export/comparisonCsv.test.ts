import { createComparisonCsv } from '@/lib/export/createComparisonCsv';
import type { Comparison } from '@/lib/nutrition/compare/comparison';
import type { TableOptions } from '@/lib/nutrition/compare/comparisonTable';

import { parseCsv } from './parseCsv';
import { compareAmounts, createTable } from '../support/loadComparisons';
import type { TestAmounts } from '../support/testCatalog';

const PAIR_AMOUNTS: TestAmounts[] = [
  { calcium: 100, iron: 2, zinc: 0.5 },
  { calcium: 95, iron: 1 },
];
const SIX_AMOUNTS = [1, 2, 3, 4, 5, 10].map((iron) => ({ iron }));

function exportRows(comparison: Comparison, options?: Partial<TableOptions>): string[][] {
  return parseCsv(
    createComparisonCsv(createTable(comparison, options), 'comma', new Date(0)).content
  );
}

test('has five columns, with dashes for a missing value and its difference', async () => {
  expect(exportRows(await compareAmounts(PAIR_AMOUNTS))).toEqual([
    ['nutrient', 'unit', 'foodA', 'foodB', 'diffPct'],
    ['Calcium', 'mg', '100', '95', '5'],
    ['Iron', 'mg', '2', '1', '50'],
    ['Zinc', 'mg', '0.5', '—', '—'],
  ]);
});

test('adds foodC to foodF before diffPct', async () => {
  expect(exportRows(await compareAmounts(SIX_AMOUNTS)).map(String)).toEqual([
    'nutrient,unit,foodA,foodB,foodC,foodD,foodE,foodF,diffPct',
    'Iron,mg,1,2,3,4,5,10,90',
  ]);
});

test('keeps slot order under a sort', async () => {
  const comparison = await compareAmounts(SIX_AMOUNTS);
  expect(exportRows(comparison, { sort: { nutrientId: 'iron', order: 'desc' } })).toEqual(
    exportRows(comparison)
  );
});

test("includes a folded row, in its nutrient's own unit", async () => {
  const [, row] = exportRows(await compareAmounts([{ glycine: 0.02 }, { glycine: 0.02 }]));
  expect(row).toEqual(['Glycine', 'g', '0.02', '0.02', '0']);
});

test('applies the 10% filter', async () => {
  const [, ...rows] = exportRows(await compareAmounts(PAIR_AMOUNTS), { significantOnly: true });
  expect(rows.map(([nutrientName]) => nutrientName)).toEqual(['Iron']);
});

test('converts energy to kJ', async () => {
  const [, row] = exportRows(
    await compareAmounts([{ energy: 100 }, { energy: 50 }], { energyUnit: 'kJ' })
  );
  expect(row).toEqual(['Energy', 'kJ', '418.4', '209.2', '50']);
});

test('has percentages and no water row on the dry basis', async () => {
  const comparison = await compareAmounts(
    [
      { water: 90, protein: 3 },
      { water: 80, protein: 3 },
    ],
    { basis: 'dry' }
  );
  expect(exportRows(comparison).slice(1)).toEqual([['Protein', '%', '30', '15', '50']]);
});

test('uses decimal commas in the semicolon format', async () => {
  const table = createTable(await compareAmounts([{ iron: 9.1 }, { iron: 1.3 }]));
  const { content } = createComparisonCsv(table, 'semicolon', new Date(0));
  expect(parseCsv(content, ';')[1]).toEqual(['Iron', 'mg', '9,1', '1,3', '85,7143']);
});

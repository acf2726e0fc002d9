import { createComparisonCsv } from '@/lib/export/createComparisonCsv';
import type { Comparison } from '@/lib/nutrition/compare/comparison';

import { parseCsv } from './parseCsv';
import { compareAmounts } from '../support/loadViews';

const AMOUNTS_A = { calcium: 100, iron: 2, zinc: 0.5 };
const AMOUNTS_B = { calcium: 95, iron: 1 };

function exportRows(comparison: Comparison, significantOnly = false): string[][] {
  return parseCsv(createComparisonCsv(comparison, significantOnly, 'comma', new Date(0)).content);
}

test('has five columns, with dashes for a missing value and its difference', async () => {
  expect(exportRows(await compareAmounts(AMOUNTS_A, AMOUNTS_B))).toEqual([
    ['nutrient', 'unit', 'foodA', 'foodB', 'diffPct'],
    ['Calcium', 'mg', '100', '95', '5'],
    ['Iron', 'mg', '2', '1', '50'],
    ['Zinc', 'mg', '0.5', '—', '—'],
  ]);
});

test('applies the 10% filter', async () => {
  const [, ...rows] = exportRows(await compareAmounts(AMOUNTS_A, AMOUNTS_B), true);
  expect(rows.map(([nutrientName]) => nutrientName)).toEqual(['Iron']);
});

test('converts energy to kJ', async () => {
  const [, row] = exportRows(await compareAmounts({ energy: 100 }, { energy: 50 }, 'eaten', 'kJ'));
  expect(row).toEqual(['Energy', 'kJ', '418.4', '209.2', '50']);
});

test('has percentages and no water row on the dry basis', async () => {
  const comparison = await compareAmounts(
    { water: 90, protein: 3 },
    { water: 80, protein: 3 },
    'dry'
  );
  expect(exportRows(comparison).slice(1)).toEqual([['Protein', '%', '30', '15', '50']]);
});

test('uses decimal commas in the semicolon format', async () => {
  const comparison = await compareAmounts({ iron: 9.1 }, { iron: 1.3 });
  const { content } = createComparisonCsv(comparison, false, 'semicolon', new Date(0));
  expect(parseCsv(content, ';')[1]).toEqual(['Iron', 'mg', '9,1', '1,3', '85,7143']);
});

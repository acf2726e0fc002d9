import type { ComparisonTable } from '@/lib/nutrition/compare/comparisonTable';
import { MISSING_VALUE_TEXT } from '@/lib/nutrition/quantity';

import { listComparisonNameParts } from './comparisonFileName';
import { createBaseName } from './createBaseName';
import type { ExportFile } from './exportFile';
import { formatCsv, getQuantityCell, type CsvFormat } from './formatCsv';

/** Columns are in slot order, like the foods in the file's name, whatever the table's sort. */
export function createComparisonCsv(
  { comparison, rows }: ComparisonTable,
  format: CsvFormat,
  date: Date
): ExportFile {
  const foodColumns = comparison.foods.map(({ slot }) => `food${slot}`);
  const records = rows.map((row) => [
    row.nutrient.name,
    row.unit,
    ...row.cells.map((cell) => getQuantityCell(cell.quantity)),
    row.differencePercent ?? MISSING_VALUE_TEXT,
  ]);
  return {
    baseName: createBaseName(listComparisonNameParts(comparison), date),
    type: 'csv',
    content: formatCsv(['nutrient', 'unit', ...foodColumns, 'diffPct'], records, format),
  };
}

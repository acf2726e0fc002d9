import { listVisibleRows, type Comparison } from '@/lib/nutrition/compare/comparison';
import { MISSING_VALUE_TEXT } from '@/lib/nutrition/quantity';

import { createBaseName } from './createBaseName';
import type { ExportFile } from './exportFile';
import { formatCsv, getQuantityCell, type CsvFormat } from './formatCsv';

const HEADER = ['nutrient', 'unit', 'foodA', 'foodB', 'diffPct'];

export function createComparisonCsv(
  comparison: Comparison,
  significantOnly: boolean,
  format: CsvFormat,
  date: Date
): ExportFile {
  const { foods, basisText } = comparison;
  const rows = listVisibleRows(comparison, significantOnly).map((row) => [
    row.nutrient.name,
    row.unit,
    getQuantityCell(row.quantities.A),
    getQuantityCell(row.quantities.B),
    row.differencePercent ?? MISSING_VALUE_TEXT,
  ]);
  return {
    baseName: createBaseName([foods.A.name, 'vs', foods.B.name, basisText], date),
    type: 'csv',
    content: formatCsv(HEADER, rows, format),
  };
}

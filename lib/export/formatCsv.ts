import Papa from 'papaparse';

import { formatPlainNumber, SOURCE_DIGITS } from '@/lib/nutrition/numbers';
import { MISSING_VALUE_TEXT, type Quantity } from '@/lib/nutrition/quantity';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
/** Text that a spreadsheet would evaluate. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const CSV_FORMATS = {
  comma: { delimiter: ',', decimalMark: '.' },
  semicolon: { delimiter: ';', decimalMark: ',' },
};

export type CsvFormat = keyof typeof CSV_FORMATS;
export type CsvCell = string | number;

export function getQuantityCell(quantity: Quantity | null): CsvCell {
  if (quantity === null) return MISSING_VALUE_TEXT;
  return quantity.isTrace ? 'Trace' : quantity.value;
}

/** Returns a number as an object, so that the `quotes` option can distinguish it from text. */
function formatCell(cell: CsvCell, decimalMark: string): string | { toString(): string } {
  // Papa Parse's `escapeFormulae` option would also escape negative numbers.
  if (typeof cell === 'string') return FORMULA_PATTERN.test(cell) ? `'${cell}` : cell;
  return { toString: () => formatPlainNumber(cell, SOURCE_DIGITS).replace('.', decimalMark) };
}

export function formatCsv(
  header: readonly string[],
  rows: readonly CsvCell[][],
  format: CsvFormat
): string {
  const { delimiter, decimalMark } = CSV_FORMATS[format];
  const body = Papa.unparse(
    rows.map((row) => row.map((cell) => formatCell(cell, decimalMark))),
    {
      delimiter,
      newline: LINE_END,
      quotes: (cell: unknown) => typeof cell === 'string',
    }
  );
  return BYTE_ORDER_MARK + header.join(delimiter) + LINE_END + (body && body + LINE_END);
}

import Papa from 'papaparse';

import { formatPlainNumber, SOURCE_DIGITS } from '@/lib/nutrition/numbers';
import { LOWER_BOUND_SIGN, MISSING_VALUE_TEXT, type Quantity } from '@/lib/nutrition/quantity';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
/** Text that a spreadsheet would evaluate. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const CSV_FORMATS = {
  comma: { delimiter: ',', decimalMark: '.' },
  semicolon: { delimiter: ';', decimalMark: ',' },
};

export type CsvFormat = keyof typeof CSV_FORMATS;
/** Null is an empty, unquoted cell. */
export type CsvCell = string | number | { lowerBound: number } | null;

export function getQuantityCell(quantity: Quantity | null): CsvCell {
  if (quantity === null) return MISSING_VALUE_TEXT;
  if (quantity.isLowerBound) return { lowerBound: quantity.value };
  return quantity.isTrace ? 'Trace' : quantity.value;
}

function formatCsvNumber(value: number, decimalMark: string): string {
  // Most values are short already, and rounding each one is most of a large export's time.
  const text = String(value);
  const isPlain = text.length <= SOURCE_DIGITS && !text.includes('e');
  return (isPlain ? text : formatPlainNumber(value, SOURCE_DIGITS)).replace('.', decimalMark);
}

/** Returns a number as an object, so that the `quotes` option can distinguish it from text. */
function formatCell(cell: CsvCell, decimalMark: string): string | { toString(): string } | null {
  if (cell === null) return null;
  // Papa Parse's `escapeFormulae` option would also escape negative numbers.
  if (typeof cell === 'string') return FORMULA_PATTERN.test(cell) ? `'${cell}` : cell;
  if (typeof cell === 'object')
    return `${LOWER_BOUND_SIGN} ${formatCsvNumber(cell.lowerBound, decimalMark)}`;
  return { toString: () => formatCsvNumber(cell, decimalMark) };
}

/** Returns the start of a file. The names are not quoted, so none may be a user's text. */
export function formatCsvHeader(header: readonly string[], format: CsvFormat): string {
  return BYTE_ORDER_MARK + header.join(CSV_FORMATS[format].delimiter) + LINE_END;
}

export function formatCsvRows(rows: readonly CsvCell[][], format: CsvFormat): string {
  const { delimiter, decimalMark } = CSV_FORMATS[format];
  const lines = Papa.unparse(
    rows.map((row) => row.map((cell) => formatCell(cell, decimalMark))),
    {
      delimiter,
      newline: LINE_END,
      quotes: (cell: unknown) => typeof cell === 'string',
    }
  );
  return lines && lines + LINE_END;
}

export function formatCsv(
  header: readonly string[],
  rows: readonly CsvCell[][],
  format: CsvFormat
): string {
  return formatCsvHeader(header, format) + formatCsvRows(rows, format);
}

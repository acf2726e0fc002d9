import Papa from 'papaparse';

import { formatPlainNumber, SOURCE_DIGITS } from '@/lib/nutrition/numbers';
import { MISSING_VALUE_TEXT, type Quantity } from '@/lib/nutrition/quantity';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
const NUMBER_PATTERN = /^-?\d+([.,]\d+)?$/;
/** Text that a spreadsheet would evaluate. A negative number is not such text. */
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r]/;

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

export function formatCsv(
  header: readonly string[],
  rows: readonly CsvCell[][],
  format: CsvFormat
): string {
  const { delimiter, decimalMark } = CSV_FORMATS[format];
  const formatCell = (cell: CsvCell): string =>
    typeof cell === 'string'
      ? cell
      : formatPlainNumber(cell, SOURCE_DIGITS).replace('.', decimalMark);
  const body = Papa.unparse(
    rows.map((row) => row.map(formatCell)),
    {
      delimiter,
      newline: LINE_END,
      quotes: (cell: string) => !NUMBER_PATTERN.test(cell),
      escapeFormulae: FORMULA_PATTERN,
    }
  );
  return BYTE_ORDER_MARK + header.join(delimiter) + LINE_END + (body && body + LINE_END);
}

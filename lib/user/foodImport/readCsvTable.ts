import Papa from 'papaparse';

import type { NumberLocale } from '@/lib/nutrition/parseNumber';

import { createSizeError, InvalidImportError, MAX_IMPORT_ROWS } from './importFormat';
import { decodeUtf8 } from '../decodeUtf8';

export interface CsvRow {
  /** The line that the row starts on, from 1. */
  line: number;
  cells: string[];
  hasQuoteError: boolean;
}

export interface CsvTable {
  header: string[];
  /** Without empty rows and repeats of the header. */
  rows: CsvRow[];
  locale: NumberLocale;
}

const DELIMITERS = [',', ';', '\t', '|'];
/** Papa Parse's own detection of the line ending takes quadratic time on Hermes. */
const NEWLINE = '\n';
/** A title may precede the header. */
const MAX_HEADER_ROW = 30;
const DECIMAL_PATTERN = /^<?(?:0([.,])\d+|\d+([.,])(?:\d{1,2}|\d{4,}))$/;

function isHeader(cells: readonly string[]): boolean {
  return cells.length > 1 && cells.some((cell) => cell.trim().toLowerCase() === 'name');
}

/** Papa Parse's own guess counts the fields of the first rows, so a title misleads it. */
function findDelimiter(text: string): string | undefined {
  return DELIMITERS.find((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, newline: NEWLINE, preview: MAX_HEADER_ROW }).data.some(
      isHeader
    )
  );
}

function parseRows(text: string, delimiter: string): CsvRow[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: NEWLINE });
  const faultyIndexes = new Set(errors.map((error) => error.row));
  let nextLine = 1;
  return data.map((cells, index) => {
    const line = nextLine;
    nextLine += cells.join('').split('\n').length;
    return {
      line,
      cells: cells.map((cell) => cell.trim()),
      hasQuoteError: faultyIndexes.has(index),
    };
  });
}

/** The file's unambiguous decimals say how to read "1,200". Without any, the delimiter does. */
function inferLocale(rows: readonly CsvRow[], delimiter: string): NumberLocale {
  const marks = new Set<string>();
  for (const cell of rows.flatMap((row) => row.cells)) {
    const match = DECIMAL_PATTERN.exec(cell);
    if (match) marks.add(match[1] ?? match[2]);
  }
  if (marks.size !== 1) {
    return { decimalSeparator: delimiter === ';' ? ',' : '.', digitGroupingSeparator: null };
  }
  const [decimalSeparator] = marks;
  return { decimalSeparator, digitGroupingSeparator: decimalSeparator === '.' ? ',' : '.' };
}

/** Throws `InvalidImportError` if `bytes` has no table with a `name` column. */
export function readCsvTable(bytes: Uint8Array): CsvTable {
  const fileText = decodeUtf8(bytes);
  if (fileText === null) {
    throw new InvalidImportError(
      'It is not UTF-8 text. In your spreadsheet, save it as “CSV UTF-8”.'
    );
  }
  if (fileText.trim() === '') throw new InvalidImportError('It is empty.');
  const text = fileText.replace(/\r\n?/g, '\n');
  const delimiter = findDelimiter(text);
  if (!delimiter) {
    throw new InvalidImportError(
      'It needs a header row with a “name” column and at least one nutrient.'
    );
  }

  const allRows = parseRows(text, delimiter);
  const headerIndex = allRows.findIndex(({ cells }) => isHeader(cells));
  const header = allRows[headerIndex].cells;
  const rows = allRows
    .slice(headerIndex + 1)
    .filter(({ cells }) => cells.some((cell, index) => cell !== '' && cell !== header[index]));
  if (rows.length > MAX_IMPORT_ROWS) throw createSizeError();
  return { header, rows, locale: inferLocale(rows, delimiter) };
}

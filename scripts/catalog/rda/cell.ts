import type { Row, Sheet } from 'read-excel-file/node';

const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** A cell's content with its zero-based position, so that an error can name the cell. */
export interface Cell {
  content: Row[number];
  sheetName: string;
  rowIndex: number;
  columnIndex: number;
}

export function getCell(sheet: Sheet, rowIndex: number, columnIndex: number): Cell {
  const content = sheet.data[rowIndex]?.[columnIndex] ?? null;
  return { content, sheetName: sheet.sheet, rowIndex, columnIndex };
}

/** Returns the indexes of the non-empty rows after the first `headerRowCount` rows. */
export function listDataRowIndexes(sheet: Sheet, headerRowCount: number): number[] {
  return [...sheet.data.keys()]
    .slice(headerRowCount)
    .filter((rowIndex) => sheet.data[rowIndex].some((content) => content !== null));
}

export function createCellError(cell: Cell, problem: string): Error {
  const address = `${formatColumn(cell.columnIndex)}${cell.rowIndex + 1}`;
  const content = cell.content === null ? 'an empty cell' : JSON.stringify(cell.content);
  return new Error(`Sheet "${cell.sheetName}", cell ${address}: ${problem}, found ${content}`);
}

export function createMissingColumnError(sheet: Sheet, rowIndex: number, header: string): Error {
  return new Error(`Sheet "${sheet.sheet}", row ${rowIndex + 1}: column "${header}" is missing`);
}

export function readText(cell: Cell): string {
  if (typeof cell.content !== 'string') throw createCellError(cell, 'expected text');
  return cell.content.replace(/\s+/g, ' ').trim();
}

export function readFoodIndex(cell: Cell): string {
  const foodIndex = String(cell.content);
  if (!/^\d+$/.test(foodIndex)) throw createCellError(cell, 'expected an integer food index');
  return foodIndex;
}

/** Headers and names are compared without whitespace, which varies between sheets. */
export function removeWhitespace(content: Cell['content']): string {
  return String(content ?? '').replace(/\s/g, '');
}

function formatColumn(columnIndex: number): string {
  const letter = COLUMN_LETTERS[columnIndex % COLUMN_LETTERS.length];
  const quotient = Math.floor(columnIndex / COLUMN_LETTERS.length);
  return quotient === 0 ? letter : formatColumn(quotient - 1) + letter;
}

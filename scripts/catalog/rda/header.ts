import type { Sheet } from 'read-excel-file/node';

import { GRAMS_PER_UNIT } from '@/lib/nutrition/units';

import {
  type Cell,
  createCellError,
  createMissingColumnError,
  getCell,
  removeWhitespace,
} from './cell';
import { IGNORED_HEADERS, NUTRIENT_IDS, UNITS } from './columns';
import { EXTRA_NUTRIENTS } from './extraNutrients';
import { BASE_NUTRIENTS } from '../nutrients/baseNutrients';
import { DERIVED_NUTRIENT_DEFINITIONS } from '../nutrients/derivedNutrientDefinitions';

export const HEADER_ROW_COUNT = 3;
const SECTION_ROW_INDEX = 0;
const NAME_ROW_INDEX = 1;
const UNIT_ROW_INDEX = 2;

const CATALOG_UNITS = new Map(
  [...BASE_NUTRIENTS, ...DERIVED_NUTRIENT_DEFINITIONS, ...EXTRA_NUTRIENTS].map(({ id, unit }) => [
    id,
    unit,
  ])
);

export interface NutrientColumn {
  columnIndex: number;
  nutrientId: string;
  /** Converts the column's unit to the catalog's. */
  unitFactor: number;
}

export interface ColumnLayout {
  foodIndexColumn: number;
  categoryColumn: number;
  nameColumn: number;
  nutrientColumns: readonly NutrientColumn[];
}

/** Finds the columns of an edition's sheet. Throws on an unknown header or unit. */
export function parseHeader(sheet: Sheet, edition: string): ColumnLayout {
  const remainingCells = mapHeaderCells(sheet);
  for (const header of IGNORED_HEADERS) remainingCells.delete(header);

  const takeColumn = (header: string): number => {
    const cell = remainingCells.get(header);
    if (!cell) throw createMissingColumnError(sheet, NAME_ROW_INDEX, header);
    remainingCells.delete(header);
    return cell.columnIndex;
  };
  const foodIndexColumn = takeColumn(`DB${edition}색인`);
  const categoryColumn = takeColumn('식품군');
  const nameColumn = takeColumn('식품명');

  const nutrientColumns = [...remainingCells].map(([header, cell]) => {
    const nutrientId = NUTRIENT_IDS[header];
    if (!nutrientId) throw createCellError(cell, 'expected a known column header');
    const unitFactor = getUnitFactor(getCell(sheet, UNIT_ROW_INDEX, cell.columnIndex), nutrientId);
    return { columnIndex: cell.columnIndex, nutrientId, unitFactor };
  });
  return { foodIndexColumn, categoryColumn, nameColumn, nutrientColumns };
}

/** Returns the header cell of each non-empty column, keyed by its text without whitespace. */
function mapHeaderCells(sheet: Sheet): Map<string, Cell> {
  const cells = new Map<string, Cell>();
  for (const columnIndex of (sheet.data[NAME_ROW_INDEX] ?? []).keys()) {
    if (sheet.data.every((row) => row[columnIndex] === null)) continue;

    // A header that is merged over two rows has its text in the upper cell.
    const nameCell = getCell(sheet, NAME_ROW_INDEX, columnIndex);
    const cell =
      nameCell.content === null ? getCell(sheet, SECTION_ROW_INDEX, columnIndex) : nameCell;
    const header = removeWhitespace(cell.content);
    if (cells.has(header)) throw createCellError(cell, 'expected a unique column header');
    cells.set(header, cell);
  }
  return cells;
}

function getUnitFactor(unitCell: Cell, nutrientId: string): number {
  const catalogUnit = CATALOG_UNITS.get(nutrientId);
  if (!catalogUnit) throw new Error(`Nutrient id "${nutrientId}" has no definition`);

  const sourceUnit = UNITS.get(removeWhitespace(unitCell.content));
  if (sourceUnit === catalogUnit) return 1;
  if (!sourceUnit || sourceUnit === 'kcal' || catalogUnit === 'kcal') {
    throw createCellError(unitCell, `expected a unit that converts to ${catalogUnit}`);
  }
  return GRAMS_PER_UNIT[sourceUnit] / GRAMS_PER_UNIT[catalogUnit];
}

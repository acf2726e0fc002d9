import type { Sheet } from 'read-excel-file/node';

import {
  type Cell,
  createMissingColumnError,
  getCell,
  listDataRowIndexes,
  readFoodIndex,
  readText,
  removeWhitespace,
} from './cell';

const HEADER_ROW_INDEX = 0;
const HEADER_ROW_COUNT = 1;

export interface OfficialNames {
  englishName: string;
  scientificName: string | null;
}

/** RDA reuses an index for a changed food, so a match also needs the same Korean name. */
export function createNameKey(foodIndex: string, koreanName: string): string {
  return `${foodIndex}:${removeWhitespace(koreanName)}`;
}

/** Returns the names in the appendices, keyed by `createNameKey`. */
export function parseNameSheets(sheets: readonly Sheet[]): Map<string, OfficialNames> {
  return new Map(sheets.flatMap(parseNameSheet));
}

function parseNameSheet(sheet: Sheet): [string, OfficialNames][] {
  const headers = (sheet.data[HEADER_ROW_INDEX] ?? []).map(removeWhitespace);

  return listDataRowIndexes(sheet, HEADER_ROW_COUNT).map((rowIndex) => {
    const getField = (header: string): Cell => {
      if (!headers.includes(header))
        throw createMissingColumnError(sheet, HEADER_ROW_INDEX, header);
      return getCell(sheet, rowIndex, headers.indexOf(header));
    };
    const scientificNameCell = getField('학명');
    return [
      createNameKey(readFoodIndex(getField('DB색인')), readText(getField('식품명_국문명'))),
      {
        englishName: readText(getField('식품명_영문명')),
        scientificName: scientificNameCell.content === null ? null : readText(scientificNameCell),
      },
    ];
  });
}

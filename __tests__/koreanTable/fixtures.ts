import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { rdaSource } from '@/scripts/catalog/rda/rdaSource';
import type { SourceFood, SourceTable } from '@/scripts/catalog/source';

import { type CellContent, type Sheets, writeWorkbook } from './writeWorkbook';
import { createTemporaryDirectory } from '../catalogBuild/temporaryDirectory';

/** A column's section, name and unit cells, then one cell for each food. */
export type Column = CellContent[];

export const INDEX_COLUMN: Column = [null, 'DB10.3\n색인', null, 7];
export const CATEGORY_COLUMN: Column = [null, '식품군', null, '곡류 및 그 제품'];
export const NAME_COLUMN: Column = ['가식부 100g 당', '식품명', null, '귀리, 겉귀리, 생것'];
export const FOOD_COLUMNS = [INDEX_COLUMN, CATEGORY_COLUMN, NAME_COLUMN];

export function createValueSheet(columns: Column[], edition = '10.3'): Sheets {
  const rows = columns[0].map((_, rowIndex) => columns.map((column) => column[rowIndex]));
  return { [`국가표준식품성분 Database ${edition}`]: rows };
}

export function createNameSheet({
  foodIndex = 7,
  koreanName = '귀리, 겉귀리, 생것',
  englishName = 'Oat(Gwiri), Covered, Raw',
} = {}): Sheets {
  return {
    '부록2)식품코드,국문명,영문명,학명 정보 ': [
      ['DB색인', '식품코드', '식품명_국문명', '식품명_영문명', '학명'],
      [foodIndex, 'A1', koreanName, englishName, 'Avena sativa L.'],
    ],
  };
}

/** Writes `workbooks`, keyed by file name, to a temporary data directory and reads them. */
export async function readWorkbooks(
  workbooks: Record<string, Sheets>
): Promise<SourceTable | null> {
  const dataDirectory = createTemporaryDirectory();
  mkdirSync(path.join(dataDirectory, 'rda'));
  for (const [fileName, sheets] of Object.entries(workbooks)) {
    writeWorkbook(path.join(dataDirectory, 'rda', fileName), sheets);
  }
  return rdaSource.readTable(dataDirectory);
}

/** Reads the first food of a workbook that has `columns`. */
export async function readFood(
  columns: Column[],
  nameSheet = createNameSheet()
): Promise<SourceFood> {
  const table = await readWorkbooks({ 'db.xlsx': { ...createValueSheet(columns), ...nameSheet } });
  return table!.foods[0];
}

import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import readXlsxFile, { type Sheet } from 'read-excel-file/node';

const VALUE_SHEET_PREFIX = '국가표준식품성분 Database ';
const NAME_SHEET_PREFIX = '부록2';
/** A spreadsheet program keeps a lock file with this prefix beside each open workbook. */
const LOCK_FILE_PREFIX = '~$';

export interface RdaWorkbook {
  /** Such as "10.3". */
  edition: string;
  valueSheet: Sheet;
  /** The names appendix of every file that has one. */
  nameSheets: readonly Sheet[];
}

/** Returns the sorted paths of the workbooks in `dataDirectory`/rda. */
export function listWorkbookPaths(dataDirectory: string): string[] {
  const directory = path.join(dataDirectory, 'rda');
  if (!existsSync(directory)) return [];
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.xlsx') && !fileName.startsWith(LOCK_FILE_PREFIX))
    .sort()
    .map((fileName) => path.join(directory, fileName));
}

/** Reads the files as one workbook and selects the sheets of its newest edition. */
export async function readWorkbook(workbookPaths: readonly string[]): Promise<RdaWorkbook> {
  const sheets = (await Promise.all(workbookPaths.map((file) => readXlsxFile(file)))).flat();

  const findSheets = (prefix: string): Sheet[] => {
    const matches = sheets.filter(({ sheet }) => sheet.startsWith(prefix));
    if (matches.length === 0) {
      throw new Error(`No sheet name starts with "${prefix}" in ${workbookPaths.join(', ')}`);
    }
    return matches;
  };

  const [valueSheet] = findSheets(VALUE_SHEET_PREFIX).sort((first, second) =>
    getEdition(second).localeCompare(getEdition(first), 'en', { numeric: true })
  );
  return { edition: getEdition(valueSheet), valueSheet, nameSheets: findSheets(NAME_SHEET_PREFIX) };
}

function getEdition(valueSheet: Sheet): string {
  return valueSheet.sheet.slice(VALUE_SHEET_PREFIX.length).trim();
}

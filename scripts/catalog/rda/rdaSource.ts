import type { Source, SourceRecord, SourceTable } from '../source';
import { EXTRA_NUTRIENTS } from './extraNutrients';
import { parseHeader } from './header';
import { getFoodNames } from './names';
import { createNameKey, type OfficialNames, parseNameSheets } from './nameSheet';
import { type FoodRow, parseFoodRows } from './valueSheet';
import { listWorkbookPaths, readWorkbook } from './workbook';

function createRecord(row: FoodRow, officialNames: OfficialNames | undefined): SourceRecord {
  const [category, categoryGroup] = row.category;
  return {
    ...getFoodNames(row.koreanName, officialNames),
    sourceCode: row.sourceCode,
    category,
    categoryGroup,
    values: row.values,
    measures: [],
    // The powerhouse score covers only SR28's groups.
    isProduce: false,
  };
}

async function readTable(dataDirectory: string): Promise<SourceTable<SourceRecord> | null> {
  const workbookPaths = listWorkbookPaths(dataDirectory);
  if (workbookPaths.length === 0) return null;

  const { edition, valueSheet, nameSheets } = await readWorkbook(workbookPaths);
  const layout = parseHeader(valueSheet, edition);
  const officialNames = parseNameSheets(nameSheets);
  const foods = parseFoodRows(valueSheet, layout).map((row) =>
    createRecord(row, officialNames.get(createNameKey(row.sourceCode, row.koreanName)))
  );

  return {
    details: {
      id: 'rda',
      country: 'KR',
      shortName: 'Korea',
      name: 'Korean National Standard Food Composition Database',
      edition: `DB ${edition}`,
      isFullEdition: true,
      credit:
        'Rural Development Administration (RDA), Republic of Korea. National Standard Food Composition Database (국가표준식품성분 DB), koreanfood.rda.go.kr.',
      foodCount: foods.length,
      nutrientCount: layout.nutrientColumns.length,
    },
    foods,
    extraNutrients: EXTRA_NUTRIENTS,
  };
}

/** The table of Korea's Rural Development Administration. */
export const rdaSource: Source = { remoteFiles: [], listInputFiles: listWorkbookPaths, readTable };

import type { Source, SourceFood, SourceTable } from '../source';
import { withholdErrata } from '../withholdErrata';
import { classifyFood } from './classify/classifyFood';
import { ERRATA } from './errata';
import { EXTRA_NUTRIENTS } from './extraNutrients';
import { parseHeader } from './header';
import { getFoodNames } from './names';
import { createNameKey, type OfficialNames, parseNameSheets } from './nameSheet';
import { type FoodRow, parseFoodRows } from './valueSheet';
import { listWorkbookPaths, readWorkbook } from './workbook';

function createFood(row: FoodRow, officialNames: OfficialNames | undefined): SourceFood {
  const names = getFoodNames(row.koreanName, officialNames);
  const traits = classifyFood(row.category, row.koreanName, officialNames ? names.name : null);
  const folicAcid = row.values.get('folic-acid');
  return {
    ...names,
    ...traits,
    // Folic acid does not occur naturally.
    isFortified: traits.isFortified || (folicAcid !== undefined && folicAcid.amount > 0),
    sourceCode: row.sourceCode,
    category: row.category.name,
    values: row.values,
    measures: [],
    // The table lists no brands or survey use, and the powerhouse score covers only SR28's groups.
    isBranded: false,
    isSurveyFood: false,
    isProduce: false,
  };
}

async function readTable(dataDirectory: string): Promise<SourceTable | null> {
  const workbookPaths = listWorkbookPaths(dataDirectory);
  if (workbookPaths.length === 0) return null;

  const { edition, valueSheet, nameSheets } = await readWorkbook(workbookPaths);
  const layout = parseHeader(valueSheet, edition);
  const officialNames = parseNameSheets(nameSheets);
  const foods = parseFoodRows(valueSheet, layout).map((row) =>
    createFood(row, officialNames.get(createNameKey(row.sourceCode, row.koreanName)))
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
    foods: withholdErrata(foods, ERRATA),
    extraNutrients: EXTRA_NUTRIENTS,
  };
}

/** The table of Korea's Rural Development Administration. */
export const rdaSource: Source = { listInputFiles: listWorkbookPaths, readTable };

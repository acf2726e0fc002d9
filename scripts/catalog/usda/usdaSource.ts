import type { NutrientValue } from '@/lib/nutrition/nutrient';

import { CATEGORIES, PRODUCE_GROUP_CODES } from './categories';
import { listAliases } from './listAliases';
import { CORE_EDITION_FILES, readCoreEdition } from './readCoreEdition';
import { readFullEdition } from './readFullEdition';
import { readIodineValues } from './readIodineValues';
import { IODINE_ARCHIVE, SR28_ARCHIVE } from './usdaArchives';
import type { UsdaFood } from './usdaFood';
import { listLocalCopies } from '../downloadFile';
import { BASE_NUTRIENTS } from '../nutrients/baseNutrients';
import type { Source, SourceRecord, SourceTable } from '../source';

const SR28_CREDIT =
  'US Department of Agriculture, Agricultural Research Service, Nutrient Data Laboratory. Public domain.';
const IODINE_CREDIT =
  'Iodine: USDA, FDA and ODS-NIH Database for the Iodine Content of Common Foods, Release 4.';

/** USDA SR28: the full edition if the data directory has the archive, else the core edition. */
export const usdaSource = {
  remoteFiles: [SR28_ARCHIVE, IODINE_ARCHIVE],
  listInputFiles,
  readTable,
} satisfies Source;

function listInputFiles(dataDirectory: string): string[] {
  const [archivePath] = listLocalCopies([SR28_ARCHIVE], dataDirectory);
  const editionFiles = archivePath ? [archivePath] : CORE_EDITION_FILES;
  return [...editionFiles, ...listLocalCopies([IODINE_ARCHIVE], dataDirectory)];
}

async function readTable(dataDirectory: string): Promise<SourceTable<SourceRecord>> {
  const [archivePath] = listLocalCopies([SR28_ARCHIVE], dataDirectory);
  const [iodinePath] = listLocalCopies([IODINE_ARCHIVE], dataDirectory);
  const foods = archivePath ? await readFullEdition(archivePath) : readCoreEdition();
  const iodineValues = iodinePath ? await readIodineValues(iodinePath) : null;
  const nutrients = BASE_NUTRIENTS.filter(({ id }) => foods.some((food) => food.values.has(id)));

  return {
    details: {
      id: 'usda',
      country: 'US',
      shortName: 'USDA',
      name: 'USDA National Nutrient Database for Standard Reference',
      edition: archivePath ? 'SR28, full edition' : 'SR28, core edition',
      isFullEdition: Boolean(archivePath),
      credit: iodinePath ? `${SR28_CREDIT} ${IODINE_CREDIT}` : SR28_CREDIT,
      foodCount: foods.length,
      nutrientCount: nutrients.length,
    },
    foods: foods.map((food) => createRecord(food, iodineValues?.get(food.foodNumber))),
    extraNutrients: [],
  };
}

function createRecord(food: UsdaFood, iodine: NutrientValue | undefined): SourceRecord {
  const [category, categoryGroup] = CATEGORIES[food.groupCode];
  return {
    sourceCode: food.foodNumber,
    name: food.name,
    localName: null,
    category,
    categoryGroup,
    aliasList: listAliases(food),
    measures: food.measures,
    values: iodine ? new Map(food.values).set('iodine', iodine) : food.values,
    isProduce: PRODUCE_GROUP_CODES.includes(food.groupCode),
  };
}

import { readSurveyFoods } from './readSurveyFoods';
import { listLocalCopies, type RemoteFile } from '../downloadFile';
import { assertCount, readArchive } from '../readArchive';
import type { Source, SourceRecord, SourceTable } from '../source';

export const SURVEY_ARCHIVE: RemoteFile = {
  description: "USDA's survey foods",
  fileName: 'FoodData_Central_survey_food_csv_2024-10-31.zip',
  url: 'https://fdc.nal.usda.gov/fdc-datasets/FoodData_Central_survey_food_csv_2024-10-31.zip',
  sha256: '5ccc25ec2777a8982fbb61378a42f415316173eb11e48c9a8ba4cb19f5a4f29c',
  timeoutMs: 90_000,
};

const FOOD_COUNT = 5_431;
const NUTRIENT_COUNT = 65;

function listInputFiles(dataDirectory: string): string[] {
  return listLocalCopies([SURVEY_ARCHIVE], dataDirectory);
}

async function readTable(dataDirectory: string): Promise<SourceTable<SourceRecord> | null> {
  const [archivePath] = listInputFiles(dataDirectory);
  if (!archivePath) return null;
  const foods = await readArchive(archivePath, (readEntry) => {
    const records = readSurveyFoods(readEntry);
    const valueCount = records.reduce((sum, record) => sum + record.values.size, 0);
    assertCount('foods', records.length, FOOD_COUNT);
    assertCount('values', valueCount, FOOD_COUNT * NUTRIENT_COUNT);
    return records;
  });

  return {
    details: {
      id: 'fndds',
      country: 'US',
      shortName: 'USDA survey',
      name: 'USDA Food and Nutrient Database for Dietary Studies',
      edition: 'FNDDS 2021–2023',
      isFullEdition: true,
      credit:
        'US Department of Agriculture, Agricultural Research Service, FoodData Central. Public domain (CC0).',
      foodCount: foods.length,
      nutrientCount: NUTRIENT_COUNT,
    },
    foods,
    extraNutrients: [],
  };
}

/** The foods of USDA's dietary survey, What We Eat in America. */
export const fnddsSource: Source = { remoteFiles: [SURVEY_ARCHIVE], listInputFiles, readTable };

import { existsSync } from 'node:fs';
import path from 'node:path';

import { getAddedSugarsRule } from './addedSugarsRules';
import { classifyFoods } from './classify/classifyFood';
import { USDA_ERRATA } from './errata';
import { GROUP_NAMES } from './groupNames';
import { listAliases } from './listAliases';
import { CORE_EDITION_FILES, readCoreEdition } from './readCoreEdition';
import { readFullEdition } from './readFullEdition';
import { chooseServing } from './servings/chooseServing';
import { USDA_ARCHIVE } from './usdaArchive';
import type { UsdaFood } from './usdaFood';
import { BASE_NUTRIENTS } from '../nutrients/baseNutrients';
import type { Source, SourceFood, SourceTable } from '../source';
import { withholdErrata } from '../withholdErrata';

/** USDA SR28: the full edition if the data directory has the archive, else the core edition. */
export const usdaSource = { listInputFiles, readTable } satisfies Source;

function listInputFiles(dataDirectory: string): string[] {
  const archivePath = path.join(dataDirectory, USDA_ARCHIVE.fileName);
  return existsSync(archivePath) ? [archivePath] : CORE_EDITION_FILES;
}

async function readTable(dataDirectory: string): Promise<SourceTable> {
  const archivePath = path.join(dataDirectory, USDA_ARCHIVE.fileName);
  const isFullEdition = existsSync(archivePath);
  const usdaFoods = isFullEdition ? readFullEdition(archivePath) : readCoreEdition();
  const foods = withholdErrata(convertFoods(usdaFoods), USDA_ERRATA);
  const nutrients = BASE_NUTRIENTS.filter(({ id }) => foods.some((food) => food.values.has(id)));

  return {
    details: {
      id: 'usda',
      country: 'US',
      shortName: 'USDA',
      name: 'USDA National Nutrient Database for Standard Reference',
      edition: isFullEdition ? 'SR28, full edition' : 'SR28, core edition',
      isFullEdition,
      credit:
        'US Department of Agriculture, Agricultural Research Service, Nutrient Data Laboratory. Public domain.',
      foodCount: foods.length,
      nutrientCount: nutrients.length,
    },
    foods,
    extraNutrients: [],
  };
}

function convertFoods(foods: UsdaFood[]): SourceFood[] {
  const classifications = classifyFoods(foods);
  return foods.map((food) => {
    const classification = classifications.get(food.foodNumber);
    if (!classification) throw new Error(`Food ${food.foodNumber} has no classification.`);
    return {
      ...classification,
      sourceCode: food.foodNumber,
      name: food.name,
      localName: null,
      category: GROUP_NAMES[food.groupCode],
      serving: chooseServing(food),
      aliasList: listAliases(food),
      measures: food.measures,
      values: food.values,
      addedSugarsRule: getAddedSugarsRule(food),
      isSurveyFood: food.isSurveyFood,
    };
  });
}

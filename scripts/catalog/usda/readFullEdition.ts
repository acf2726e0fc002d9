import AdmZip from 'adm-zip';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

import type { ValueOrigin } from '@/lib/nutrition/nutrient';

import { formatMeasureLabel } from './formatMeasureLabel';
import { NUTRIENT_IDS } from './nutrientIds';
import { parseFoodDescriptions } from './parseFoodDescriptions';
import { parseRows } from './parseRows';
import type { UsdaFood } from './usdaFood';

/** SR28's counts. `values` is its 679,045 rows minus the 8,756 of energy in kJ. */
const EXPECTED_COUNTS = { foods: 8_789, values: 670_289, measures: 15_438 };

/** Origins by the codes of SRC_CD.txt. */
const ORIGINS: Readonly<Record<string, ValueOrigin>> = {
  1: 'analysed',
  4: 'calculated',
  5: 'manufacturer',
  6: 'aggregated',
  7: 'assumed-zero',
  8: 'manufacturer',
  9: 'manufacturer',
  11: 'aggregated',
  12: 'manufacturer',
  13: 'analysed',
};

const numberSchema = z.string().min(1).transform(Number).pipe(z.number().nonnegative());
const originCodeSchema = z.enum(Object.keys(ORIGINS));

/** Reads sr28asc.zip. Throws an error that names `archivePath` if the archive is damaged. */
export function readFullEdition(archivePath: string): UsdaFood[] {
  const bytes = readFileSync(archivePath);
  try {
    const foods = parseArchive(new AdmZip(bytes));
    assertCounts(foods);
    return foods;
  } catch (cause) {
    const detail = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
    throw new Error(`${archivePath} is damaged. Replace or delete it.\n${detail}`, { cause });
  }
}

/** The library verifies the entry's CRC. */
function readEntry(archive: AdmZip, entryName: string): Uint8Array {
  const content = archive.readFile(entryName);
  if (!content) throw new Error(`Missing archive entry ${entryName}`);
  return content;
}

function parseArchive(archive: AdmZip): UsdaFood[] {
  const foods = parseFoodDescriptions(readEntry(archive, 'FOOD_DES.txt'));

  parseRows(readEntry(archive, 'NUT_DATA.txt'), (fields) => {
    const [foodNumber, nutrientNumber, amount, dataPointCount, , originCode] = fields;
    if (!(nutrientNumber in NUTRIENT_IDS)) return;
    foods.get(foodNumber)?.values.set(NUTRIENT_IDS[nutrientNumber], {
      amount: numberSchema.parse(amount),
      origin: ORIGINS[originCodeSchema.parse(originCode)],
      sampleCount: Number(dataPointCount) > 0 ? Number(dataPointCount) : null,
    });
  });

  parseRows(readEntry(archive, 'WEIGHT.txt'), ([foodNumber, , quantity, description, grams]) => {
    foods.get(foodNumber)?.measures.push({
      label: formatMeasureLabel(numberSchema.parse(quantity), description),
      grams: numberSchema.parse(grams),
    });
  });

  return [...foods.values()];
}

function assertCounts(foods: readonly UsdaFood[]): void {
  const counts = {
    foods: foods.length,
    values: foods.reduce((sum, food) => sum + food.values.size, 0),
    measures: foods.reduce((sum, food) => sum + food.measures.length, 0),
  };
  for (const key of ['foods', 'values', 'measures'] as const) {
    if (counts[key] !== EXPECTED_COUNTS[key]) {
      throw new Error(`Expected ${EXPECTED_COUNTS[key]} ${key}, found ${counts[key]}.`);
    }
  }
}

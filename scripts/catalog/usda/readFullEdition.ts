import { z } from 'zod';

import type { ValueOrigin } from '@/lib/nutrition/nutrient';

import { formatMeasureLabel } from './formatMeasureLabel';
import { NUTRIENT_IDS } from './nutrientIds';
import { parseFoodDescriptions } from './parseFoodDescriptions';
import { parseRows } from './parseRows';
import type { UsdaFood } from './usdaFood';
import { amountSchema } from '../parseCsv';
import { assertCount, readArchive, type ReadEntry } from '../readArchive';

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

/** The codes of DERIV_CD.txt for a value that is calculated from the food's other nutrients. */
const FORMULA_DERIVATION_CODES = ['NC', 'NP', 'NR'];

const FORMULA_ORIGINS: Readonly<Record<string, ValueOrigin | undefined>> = {
  energy: 'energy-factors',
  carbohydrate: 'by-difference',
};

const originCodeSchema = z.enum(Object.keys(ORIGINS));

/** Reads sr28asc.zip. Rejects with an error that names `archivePath` if the archive is damaged. */
export function readFullEdition(archivePath: string): Promise<UsdaFood[]> {
  return readArchive(archivePath, (readEntry) => {
    const foods = parseArchive(readEntry);
    assertCounts(foods);
    return foods;
  });
}

function getOrigin(nutrientId: string, originCode: string, derivationCode: string): ValueOrigin {
  const origin = ORIGINS[originCodeSchema.parse(originCode)];
  if (origin !== 'calculated' || !FORMULA_DERIVATION_CODES.includes(derivationCode)) return origin;
  // NR copies another nutrient's value without a formula.
  return (derivationCode !== 'NR' && FORMULA_ORIGINS[nutrientId]) || 'from-nutrients';
}

function parseArchive(readEntry: ReadEntry): UsdaFood[] {
  const foods = parseFoodDescriptions(readEntry('FOOD_DES.txt'));

  parseRows(readEntry('NUT_DATA.txt'), (fields) => {
    const [foodNumber, nutrientNumber, amount, dataPointCount, , originCode, derivationCode] =
      fields;
    if (!(nutrientNumber in NUTRIENT_IDS)) return;
    foods.get(foodNumber)?.values.set(NUTRIENT_IDS[nutrientNumber], {
      amount: amountSchema.parse(amount),
      origin: getOrigin(NUTRIENT_IDS[nutrientNumber], originCode, derivationCode),
      sampleCount: Number(dataPointCount) > 0 ? Number(dataPointCount) : null,
    });
  });

  parseRows(readEntry('WEIGHT.txt'), ([foodNumber, , quantity, description, grams]) => {
    foods.get(foodNumber)?.measures.push({
      label: formatMeasureLabel(amountSchema.parse(quantity), description),
      grams: amountSchema.parse(grams),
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
    assertCount(key, counts[key], EXPECTED_COUNTS[key]);
  }
}

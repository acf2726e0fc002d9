import readXlsxFile from 'read-excel-file/node';
import { z } from 'zod';

import type { NutrientValue } from '@/lib/nutrition/nutrient';

import { readArchive } from '../readArchive';

const WORKBOOK_NAME = 'Iodine Database_Release 4_Per 100g.xlsx';

/** The workbook gives these numbers to another food than SR28 does, such as iodized salt. */
const MISMATCHED_FOOD_NUMBERS = new Set(
  '01117 01243 02047 03170 06030 07959 09152 11236 19348 20321 36033'.split(' ')
);

/**
 * One or more SR28 numbers, then perhaps a newer number in parentheses. A starred number does not
 * match: it marks bread made with iodate, which has hundreds of times the usual amount.
 */
const FOOD_NUMBERS = /^(\d{5}(?:\/\d{5})*)\s*(\(\d+\))?$/;

const amountSchema = z.number().nonnegative();

/** Reads USDA's iodine database, and returns its values by SR28 food number. */
export function readIodineValues(archivePath: string): Promise<Map<string, NutrientValue>> {
  return readArchive(archivePath, async (readEntry) => {
    const [sheet] = await readXlsxFile(readEntry(WORKBOOK_NAME));
    const values = new Map<string, NutrientValue>();
    for (const [, numberCell, , , sampleCount, amount] of sheet.data) {
      const foodNumbers = FOOD_NUMBERS.exec(String(numberCell))?.[1].split('/') ?? [];
      for (const foodNumber of foodNumbers) {
        if (MISMATCHED_FOOD_NUMBERS.has(foodNumber)) continue;
        values.set(foodNumber, {
          amount: amountSchema.parse(amount),
          origin: 'analysed',
          sampleCount: amountSchema.parse(sampleCount),
        });
      }
    }
    return values;
  });
}

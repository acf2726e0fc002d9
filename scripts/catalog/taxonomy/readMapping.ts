import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import {
  genericFoodSchema,
  mappingRowSchema,
  type GenericFood,
  type MappingRow,
} from './rowSchemas';
import { parseCsv } from '../parseCsv';

const LABEL_DIRECTORY = path.join(__dirname, 'data');
const GENERIC_FOODS_FILE_NAME = 'genericFoods.csv';

export interface MappedForm extends MappingRow {
  generic: GenericFood;
}

export function listLabelFiles(): string[] {
  return readdirSync(LABEL_DIRECTORY).map((fileName) => path.join(LABEL_DIRECTORY, fileName));
}

export function readLabelFile<T>(
  fileName: string,
  rowSchema: z.ZodType<T>,
  directory = LABEL_DIRECTORY
): T[] {
  return parseCsv(fileName, readFileSync(path.join(directory, fileName)), rowSchema);
}

function indexRows<Column extends string, Row extends Record<Column, string>>(
  fileName: string,
  rows: readonly Row[],
  column: Column
): Map<string, Row> {
  const rowsByKey = new Map<string, Row>();
  for (const row of rows) {
    const key = row[column];
    if (rowsByKey.has(key)) throw new Error(`${fileName}: duplicate ${column} "${key}"`);
    rowsByKey.set(key, row);
  }
  return rowsByKey;
}

/** Returns the generic foods by id. */
export function readGenericFoods(directory?: string): Map<string, GenericFood> {
  const rows = readLabelFile(GENERIC_FOODS_FILE_NAME, genericFoodSchema, directory);
  indexRows(GENERIC_FOODS_FILE_NAME, rows, 'title');
  return indexRows(GENERIC_FOODS_FILE_NAME, rows, 'id');
}

/** Returns the table's mapping by food code. Throws if a file is invalid. */
export function readMapping(tableId: string, directory?: string): Map<string, MappedForm> {
  const genericFoods = readGenericFoods(directory);
  const fileName = `${tableId}.csv`;
  const forms = readLabelFile(fileName, mappingRowSchema, directory).map((row) => {
    const generic = genericFoods.get(row.food);
    if (!generic) throw new Error(`${fileName}: code ${row.code} has unknown food "${row.food}"`);
    return { ...row, generic };
  });
  return indexRows(fileName, forms, 'code');
}

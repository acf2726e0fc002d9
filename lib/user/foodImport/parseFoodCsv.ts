import type { FoodProfile } from '@/lib/nutrition/food';
import type { Nutrient } from '@/lib/nutrition/nutrient';
import { findAmountFaults } from '@/lib/nutrition/own/findAmountFaults';
import { yieldToEventLoop } from '@/lib/scheduling/yieldToEventLoop';

import {
  createSizeError,
  InvalidImportError,
  MAX_IMPORT_BYTES,
  type RowMessage,
} from './importFormat';
import { InvalidRowError, parseFoodRow, readField, type FoodRow } from './parseFoodRow';
import { parseHeader } from './parseHeader';
import { getRowKey, isSameAmount } from './planImport';
import { readCsvTable } from './readCsvTable';
import { splitIntoBatches } from '../splitIntoBatches';

export interface FoodFile {
  rows: FoodRow[];
  errors: RowMessage[];
  ignoredColumns: string[];
}

/** The part of the food repository that an import reads. */
interface ImportSource {
  nutrients(): readonly Nutrient[];
  get(id: string): Promise<FoodProfile | null>;
}

const NET_CARBS_HINT = ' For a European or Australian label, call the column “net-carbs”.';

/** A table's own figures can contradict each other, and its exported rows are accepted as they are. */
async function assertPossibleAmounts(
  { amounts, foodId }: FoodRow,
  source: ImportSource
): Promise<void> {
  const [fault] = findAmountFaults({ amounts, grams: 100 }, source.nutrients());
  if (!fault) return;
  const food = foodId ? await source.get(foodId) : null;
  if (Object.entries(amounts).every(([id, amount]) => isSameAmount(amount, food?.values.get(id))))
    return;
  throw new InvalidRowError(fault.message + (fault.suggestsNetCarbs ? NET_CARBS_HINT : ''));
}

/** Rejects with `InvalidImportError` for a fault of the whole file. A file that is too large is not read. */
export async function parseFoodCsv(
  file: Pick<Blob, 'size' | 'arrayBuffer'>,
  source: ImportSource
): Promise<FoodFile> {
  if (file.size > MAX_IMPORT_BYTES) throw createSizeError();
  const table = readCsvTable(new Uint8Array(await file.arrayBuffer()));
  const header = parseHeader(table.header, source.nutrients());
  if (table.rows.length === 0) throw new InvalidImportError('It has a header but no foods.');

  const rowsByKey = new Map<string, FoodRow>();
  const errors: RowMessage[] = [];
  for (const [index, batch] of splitIntoBatches(table.rows).entries()) {
    if (index > 0) await yieldToEventLoop();
    for (const csvRow of batch) {
      try {
        const row = parseFoodRow(csvRow, header, table.locale);
        const earlierRow = rowsByKey.get(getRowKey(row));
        if (earlierRow) throw new InvalidRowError(`Line ${earlierRow.line} has the same name.`);
        await assertPossibleAmounts(row, source);
        rowsByKey.set(getRowKey(row), row);
      } catch (error) {
        if (!(error instanceof InvalidRowError)) throw error;
        errors.push({
          line: csvRow.line,
          name: readField(csvRow, header, 'name'),
          message: error.reason,
        });
      }
    }
  }
  return { rows: [...rowsByKey.values()], errors, ignoredColumns: header.ignoredTitles };
}

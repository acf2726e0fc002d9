import { openChunkedArray } from '@/lib/nutrition/chunkedArray';
import { createLazyValue } from '@/lib/nutrition/createLazyValue';
import type { FoodField } from '@/lib/nutrition/foodField';
import { createIndexRange } from '@/lib/nutrition/foodIndexes';

import { FIELD_CHUNK_SIZE, FIRST_VALUE_CODE } from './schema';

export interface FieldRow {
  name: string;
  food_count: number;
  field_values: string;
  codes: string | null;
}

function decodeCodes(text: string): Int32Array {
  const count = text.length;
  const codes = new Int32Array(count);
  for (let index = 0; index < count; index++)
    codes[index] = text.charCodeAt(index) - FIRST_VALUE_CODE;
  return codes;
}

/** Parses nothing until a value is read. */
export function openStoredField(row: FieldRow): FoodField<unknown> {
  const { codes } = row;
  const { readValue, listValues } = openChunkedArray(row.field_values, FIELD_CHUNK_SIZE);
  return {
    readValue:
      codes === null
        ? readValue
        : (position) => readValue(codes.charCodeAt(position) - FIRST_VALUE_CODE),
    listValues,
    listCodes: createLazyValue(() =>
      codes === null ? createIndexRange(row.food_count) : decodeCodes(codes)
    ),
  };
}

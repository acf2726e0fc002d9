import { createLazyValue } from '@/lib/nutrition/createLazyValue';
import type { FoodField } from '@/lib/nutrition/foodField';
import { createIndexRange } from '@/lib/nutrition/foodIndexes';

import { CHUNK_SIZE, FIRST_VALUE_CODE } from './schema';

export interface FieldRow {
  name: string;
  food_count: number;
  chunk_offsets: string;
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

/** Parses nothing until it is read, and then only the chunk of values that holds a food's. */
export function openStoredField(row: FieldRow): FoodField<unknown> {
  const { field_values: text, codes } = row;
  const getOffsets = createLazyValue(() => JSON.parse(row.chunk_offsets) as number[]);
  let chunks: (unknown[] | undefined)[] | undefined;
  let allValues: unknown[] | undefined;

  function parseChunk(chunkIndex: number): unknown[] {
    const offsets = getOffsets();
    const chunkText = text.slice(offsets[chunkIndex], offsets[chunkIndex + 1] - 1);
    return JSON.parse('[' + chunkText + ']') as unknown[];
  }

  return {
    readValue(position) {
      const code = codes === null ? position : codes.charCodeAt(position) - FIRST_VALUE_CODE;
      if (allValues) return allValues[code];
      chunks ??= new Array(getOffsets().length);
      const valueOffset = code % CHUNK_SIZE;
      const chunkIndex = (code - valueOffset) / CHUNK_SIZE;
      return (chunks[chunkIndex] ??= parseChunk(chunkIndex))[valueOffset];
    },
    listValues: () => (allValues ??= JSON.parse(text) as unknown[]),
    listCodes: createLazyValue(() =>
      codes === null ? createIndexRange(row.food_count) : decodeCodes(codes)
    ),
  };
}

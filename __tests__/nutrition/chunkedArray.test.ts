import fc from 'fast-check';

import { formatChunkedArray, openChunkedArray } from '@/lib/nutrition/chunkedArray';

const textsArbitrary = fc.array(fc.string({ unit: 'grapheme' }), { maxLength: 400, size: 'max' });
const chunkSizeArbitrary = fc.integer({ min: 1, max: 8 });

function openArray(values: readonly string[], chunkSize: number) {
  const valueTexts = values.map((value) => JSON.stringify(value));
  return openChunkedArray(formatChunkedArray(valueTexts, chunkSize), chunkSize);
}

test('reads back each value by its index', () => {
  const property = fc.property(textsArbitrary, chunkSizeArbitrary, (values, chunkSize) => {
    const { readValue } = openArray(values, chunkSize);
    expect(values.map((_, index) => readValue(index))).toEqual(values);
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});

test.each([[[]], [['a', '],[', '"']]])('lists all of %j', (values) => {
  expect(openArray(values, 2).listValues()).toEqual(values);
});

import fc from 'fast-check';

import { sortByValue } from '@/lib/nutrition/ranking/sortByValue';

import { roundToTieDigits, valueArbitrary } from './valueArbitrary';

it.each([
  ['asc', 1],
  ['desc', -1],
] as const)('agrees with a stable %s sort by nine significant digits', (order, sign) => {
  fc.assert(
    fc.property(fc.array(valueArbitrary, { maxLength: 60, size: 'max' }), (values) => {
      const indexes = [...values.keys()].reverse();
      const roundValue = (index: number): number => roundToTieDigits(values[index]);
      const expectedIndexes = [...indexes].sort((a, b) => sign * (roundValue(a) - roundValue(b)));
      expect(sortByValue(Int32Array.from(indexes), Float64Array.from(values), order)).toEqual(
        expectedIndexes
      );
    }),
    { seed: 1, numRuns: 300 }
  );
});

import fc from 'fast-check';

import { sortByValue } from '@/lib/nutrition/ranking/sortByValue';

/** Clusters of values that are equal, tied or barely distinct, among unrelated ones. */
const valueArbitrary = fc.oneof(
  fc
    .tuple(
      fc.constantFrom(0, -0, 0.3, -0.3, 1 + 2 ** -24, 1e-60),
      fc.constantFrom(0, 1e-15, -1e-15, 1e-7, -1e-7)
    )
    .map(([value, relativeError]) => value * (1 + relativeError)),
  fc.double({ min: -1e6, max: 1e6, noNaN: true })
);

it.each([
  ['asc', 1],
  ['desc', -1],
] as const)('agrees with a stable %s sort by nine significant digits', (order, sign) => {
  fc.assert(
    fc.property(fc.array(valueArbitrary, { maxLength: 60, size: 'max' }), (values) => {
      const indexes = [...values.keys()].reverse();
      const roundValue = (index: number): number => Number(values[index].toPrecision(9));
      const expectedIndexes = [...indexes].sort((a, b) => sign * (roundValue(a) - roundValue(b)));
      expect(sortByValue(indexes, Float64Array.from(values), order)).toEqual(expectedIndexes);
    }),
    { seed: 1, numRuns: 300 }
  );
});

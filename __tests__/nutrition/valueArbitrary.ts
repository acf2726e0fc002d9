import fc from 'fast-check';

/** Clusters of values that are equal, tied or barely distinct, among unrelated ones. */
export const valueArbitrary = fc.oneof(
  fc
    .tuple(
      fc.constantFrom(0, -0, 0.3, -0.3, 1 + 2 ** -24, 1e-60),
      fc.constantFrom(0, 1e-15, -1e-15, 1e-7, -1e-7)
    )
    .map(([value, relativeError]) => value * (1 + relativeError)),
  fc.double({ min: -1e6, max: 1e6, noNaN: true })
);

export function roundToTieDigits(value: number): number {
  return Number(value.toPrecision(9));
}

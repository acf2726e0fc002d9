import fc from 'fast-check';

import { createAxisScale } from '@/lib/nutrition/scatter/axisScale';
import { listTicks } from '@/lib/nutrition/scatter/listTicks';

const SODIUM_AMOUNTS = [0, 1, 5, 40, 80, 200, 400, 650, 39_000];

function createScale(values: number[]) {
  return createAxisScale(new Float64Array(values));
}

function listTickTexts(values: number[], minGap: number): string[] {
  return listTicks(createScale(values), minGap).map((tick) => tick.text);
}

it('is linear for evenly spread values', () => {
  expect(listTickTexts([0, 200, 400, 600, 900], 0.11)).toEqual(['0', '200', '400', '600', '800']);
});

it('leaves half of the axis to the values below an outlier', () => {
  const { getFraction } = createScale(SODIUM_AMOUNTS);

  expect(getFraction(650)).toBeGreaterThan(0.5);
});

it('separates zero from the smallest positive value', () => {
  const { getFraction } = createScale(SODIUM_AMOUNTS);

  expect(getFraction(1) - getFraction(0)).toBeGreaterThan(0.01);
});

it('ticks a logarithmic axis at zero and the powers of ten', () => {
  expect(listTickTexts(SODIUM_AMOUNTS, 0.1).slice(0, 5)).toEqual([
    '0',
    '10',
    '100',
    '1,000',
    '10k',
  ]);
});

it('ticks both sides of zero', () => {
  expect(listTickTexts([-100, -2, -1, 0.5, 1, 1, 2, 3, 100], 0.1)).toEqual(
    expect.arrayContaining(['−10', '0', '10'])
  );
});

it.each([0, 7])('centres the single value %d', (value) => {
  expect(listTicks(createScale([value]), 0.1)).toMatchObject([
    { text: String(value), fraction: 0.5 },
  ]);
});

it('keeps every value inside the plot', () => {
  const value = fc
    .tuple(fc.integer({ min: -9, max: 99 }), fc.integer({ min: -8, max: 3 }))
    .map(([digits, exponent]) => digits * 10 ** exponent);
  fc.assert(
    fc.property(fc.array(value, { minLength: 1 }), (values) => {
      const { getFraction } = createScale(values);
      const fractions = values.map((value) => getFraction(value));

      expect(Math.min(...fractions)).toBeGreaterThan(0);
      expect(Math.max(...fractions)).toBeLessThan(1);
    }),
    { seed: 1 }
  );
});

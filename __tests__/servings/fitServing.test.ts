import { fitServing } from '@/scripts/catalog/usda/servings/fitServing';

test.each([
  ['scales a volume', '1 cup, chopped', 170, 85, '1/2 cup, chopped', 85],
  ['scales a fraction', '1/2 cup', 15, 60, '2 cups', 60],
  ['scales ounces', '3 oz', 84, 110, '4 oz', 112],
  ['converts a cup to spoons', '1 cup', 240, 15, '1 tbsp', 15],
  ['counts small pieces', '1 patty, cooked', 27, 55, '2 patties', 54],
  ['drops remarks', '1 oz (23 whole kernels)', 28.35, 30, '1 oz', 28.35],
  ['puts a size before its noun', '1 slice, thin', 25, 50, '2 thin slices', 50],
  ['reads the unit inside a serving', '1 serving 1/2 cup', 126, 125, '1/2 cup', 126],
  ['keeps a listed half', '1/2 breast, bone removed', 86, 85, '1/2 breast', 86],
  ['keeps a bar whole', '1 bar 2 oz', 57, 30, '1 bar', 57],
  ['keeps a large sandwich whole', '1 sandwich', 350, 140, '1 sandwich', 350],
  ['does not read a length as a count', '6 inch sub', 200, 140, '1 sub', 200],
])('fitServing %s', (_description, label, grams, referenceGrams, expectedLabel, expectedGrams) => {
  expect(fitServing([{ label, grams }], referenceGrams)).toEqual({
    label: expectedLabel,
    grams: expectedGrams,
  });
});

test.each([
  ['an oversized piece', '1 breast', 1171],
  ['a cooking yield', '1 unit (yield from 1 lb ready-to-cook chicken)', 85],
  ['a labelling term', '1 NLEA serving', 85],
  ['a volume with shells', '1 cup, in shell, edible yield', 85],
  ['an ounce with bone', '1 oz, with bone', 21],
  ['a seasoning packet', '1 packet', 6],
  ['a zero quantity', '0 cup', 85],
  ['a zero weight', '1 cup', 0],
  ['a label without a quantity', 'cup', 85],
])('fitServing falls back to grams for %s', (_description, label, grams) => {
  expect(fitServing([{ label, grams }], 85)).toEqual({ label: null, grams: 85 });
});

test('fitServing falls back to grams without measures', () => {
  expect(fitServing([], 30)).toEqual({ label: null, grams: 30 });
});

test('fitServing chooses the preferred unit over a slightly closer weight', () => {
  const measures = [
    { label: '1 oz', grams: 28.35 },
    { label: '1 slice', grams: 32 },
  ];
  expect(fitServing(measures, 50, { unitName: 'slice' }).label).toBe('2 slices');
});

test('fitServing keeps a reference volume for a food of low density', () => {
  const serving = fitServing([{ label: '1 cup', grams: 120 }], 240, {
    unitName: 'cup',
    quantityText: '1',
  });
  expect(serving).toEqual({ label: '1 cup', grams: 120 });
});

test('fitServing rejects a piece above maxRatio', () => {
  const serving = fitServing([{ label: '1 fillet', grams: 120 }], 85, {
    unitName: 'oz',
    maxRatio: 1.2,
  });
  expect(serving).toEqual({ label: null, grams: 85 });
});

import { formatFoodParams, parseFoodLink } from '@/lib/nutrition/detail/foodView';
import { parsePortion } from '@/lib/nutrition/detail/parsePortion';
import type { FoodProfile } from '@/lib/nutrition/food';

import { createTestCatalog } from '../support/testCatalog';

const US_LOCALE = { decimalSeparator: '.', digitGroupingSeparator: ',' };
const SERVING = { label: '1 medium (7" long)', grams: 118 };

let food: FoodProfile;

beforeAll(async () => {
  const measures = [
    SERVING,
    { label: '0.5 cup, sliced', grams: 75 },
    { label: '1 cup, mashed', grams: 225 },
  ];
  const profile = await createTestCatalog(['Banana', { protein: 1 }]).get('test-banana');
  food = { ...profile!, serving: SERVING, measures };
});

describe('a typed portion', () => {
  test.each([
    ['150', 150],
    ['150 g', 150],
    ['1,000', 1000],
    ['1/2', 0.5],
  ])('"%s" is a plain %d g', (text, grams) => {
    expect(parsePortion(food, text, US_LOCALE)).toEqual({ portion: { label: null, grams } });
  });

  test.each([
    ['4 oz', 113.4],
    ['1.5 kg', 1500],
    ['2 medium', 236],
    ['2 cups, sliced', 300],
    ['1/3 cup mashed', 75],
    ['2 tablespoons', 18.75],
    ['100 ml', 63.4],
  ])('"%s" weighs %d g and keeps its label', (label, grams) => {
    expect(parsePortion(food, label, US_LOCALE)).toEqual({ portion: { label, grams } });
  });

  test('names the measure that it chose', () => {
    expect(parsePortion(food, '2 cups', US_LOCALE).portion?.label).toBe('2 cups, sliced');
  });

  test.each([
    ['0', 'more than 0 g'],
    ['25000', 'at most 10,000 g'],
    ['30 lb', 'at most 10,000 g'],
    ['-5', 'negative'],
    ['10²', 'not a plain number'],
    ['2 slices', 'no weight for “slices”'],
    ['lots', 'Type an amount'],
  ])('"%s" is rejected with "%s"', (text, expectedCause) => {
    expect(parsePortion(food, text, US_LOCALE).error).toContain(expectedCause);
  });
});

describe('a food link', () => {
  test.each([
    [{}, SERVING],
    [{ grams: '113.398' }, { label: null, grams: 113.398 }],
    [{ grams: '50g.' }, { label: null, grams: 50 }],
    [
      { grams: '225', measure: '1 cup, mashed' },
      { label: '1 cup, mashed', grams: 225 },
    ],
    [{ portion: '1/2 cup' }, { label: '1/2 cup, sliced', grams: 75 }],
  ])('%j sets the portion %j', (params, portion) => {
    expect(parseFoodLink(food, params)).toMatchObject({ view: { portion }, ignoredParams: [] });
  });

  test.each(['-5', '0', '25000', '1,000', 'abc'])(
    'reports grams=%s and uses the serving',
    (grams) => {
      expect(parseFoodLink(food, { grams })).toMatchObject({
        view: { portion: SERVING },
        ignoredParams: [`grams=${grams}`],
      });
    }
  );

  test('drops a measure that contradicts the weight', () => {
    expect(parseFoodLink(food, { grams: '50', measure: '1 cup' })).toMatchObject({
      view: { portion: { label: null, grams: 50 } },
      ignoredParams: ['measure=1 cup'],
    });
  });

  test('round-trips a typed measure and the expanded table', () => {
    const view = { portion: { label: '4 oz', grams: 113.4 }, showsAllNutrients: true };
    expect(parseFoodLink(food, formatFoodParams(food, view))).toEqual({ view, ignoredParams: [] });
  });
});

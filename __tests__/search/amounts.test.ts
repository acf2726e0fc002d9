import { UNKNOWN_LOCALE } from '@/lib/nutrition/parseNumber';
import { extractAmount } from '@/lib/search/extractAmount';
import { resolveAmount } from '@/lib/search/resolveAmount';

import { createFood, searchFixtures } from './searchFixture';

describe('extractAmount', () => {
  it.each([
    ['1 cup milk', '1', 'cup', 'milk'],
    ['1 1/2 Cups of rice', '1 1/2', 'cups', 'rice'],
    ['100g oats', '100', 'g', 'oats'],
    ['0,5 l milk', '0,5', 'l', 'milk'],
    ['1/2 avocado', '1/2', '', 'avocado'],
    ['half an avocado', '1/2', '', 'avocado'],
    ['2 grapes', '2', '', 'grapes'],
    ['glass of wine', '1', 'glass', 'wine'],
    ['cola 12 oz', '12', 'oz', 'cola'],
    ['milk (8 fl. oz)', '8', 'fl oz', 'milk'],
    ['계란 2개', '2', '', '계란'],
  ])('splits "%s"', (query, numberText, unit, foodText) => {
    expect(extractAmount(query)).toEqual({ amount: { numberText, unit }, foodText });
  });

  it.each(['2% milk', '2 percent milk', '80/20 ground beef', 'pound cake', 'almond oil'])(
    'finds no amount in "%s"',
    (query) => {
      expect(extractAmount(query)).toBeNull();
    }
  );
});

it.each(['3 Musketeers', 'Half and half'])('keeps the number in the name "%s"', (name) => {
  expect(searchFixtures([name], name)).toMatchObject({
    matches: [{ food: { name } }],
    amount: null,
  });
});

describe('resolveAmount', () => {
  const forms = [
    {
      name: 'Egg, boiled',
      measures: [{ label: '1 large', grams: 50 }],
      serving: { label: null, grams: 60 },
    },
    {
      name: 'Egg, dried',
      tableId: 'fndds',
      measures: [{ label: '1 cup', grams: 85 }],
      formTags: ['dried'] as const,
    },
    { name: 'Egg, poached', tableId: 'fndds', measures: [{ label: '1 cup', grams: 240 }] },
  ].map(createFood);
  const repository = { get: async (id: string) => forms.find((form) => form.id === id) ?? null };

  it.each([
    ['a weight', '2', 'oz', 56.7],
    ['a count', '2', '', 100],
    ['servings', '2', 'servings', 120],
    ['a measure of a form in the same state', '1/2', 'cup', 120],
    ['no measure that the food lacks', '1', 'slice', undefined],
    ['no zero amount', '0', 'g', undefined],
  ])('resolves %s', async (_, numberText, unit, expectedGrams) => {
    const portion = await resolveAmount(
      repository,
      { food: forms[0], forms },
      { numberText, unit },
      UNKNOWN_LOCALE
    );

    expect(portion?.grams).toBe(expectedGrams);
  });

  it('does not read a count as a number of cups', async () => {
    const cup = { label: '1 cup', grams: 150 };
    const food = createFood({ name: 'Strawberries', measures: [cup], serving: cup }, 0);
    const amount = { numberText: '5', unit: '' };

    expect(
      await resolveAmount({ get: async () => food }, { food, forms: [] }, amount, UNKNOWN_LOCALE)
    ).toBeNull();
  });
});

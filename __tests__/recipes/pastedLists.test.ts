import {
  matchIngredientList,
  splitIngredientList,
  type IngredientSource,
} from '@/lib/search/ingredients/matchIngredientList';
import { parseIngredientLine } from '@/lib/search/ingredients/parseIngredientLine';

import { openBuiltCatalog } from '../support/builtCatalog';

const US_LOCALE = { decimalSeparator: '.', digitGroupingSeparator: ',' };

describe('parsing', () => {
  test.each(['- ', '• ', '▢', '* [ ] ', '3. ', '\t'])('removes the list marker "%s"', (marker) => {
    expect(splitIngredientList(`${marker}2 eggs\r\n\r\n`)).toEqual(['2 eggs']);
  });

  test('splits salt and pepper', () => {
    expect(splitIngredientList('Salt and freshly ground pepper')).toEqual(['Salt', 'black pepper']);
  });

  test.each(['Ingredients', 'For the sauce', 'Topping:', '## Dough', 'Serves 4'])(
    'reads "%s" as a heading',
    (line) => {
      expect(parseIngredientLine(line, US_LOCALE)).toBeNull();
    }
  );

  test.each([
    ['2 large eggs', '2', 'large'],
    ['1 can (400 g) tomatoes', '400', 'g'],
    ['2 x 400g tins chickpeas', '800', 'g'],
    ['1 (14.5 oz) can tomatoes', '14.5', 'oz'],
    ['2 chicken breasts (200 g each)', '400', 'g'],
    ['1½ cups (190 g) flour', '190', 'g'],
    ['200g/7oz rice', '200', 'g'],
    ['1 lb 4 oz beef', '1.25', 'lb'],
    ['1,5 kg potatoes', '1.5', 'kg'],
    ['1,000 g water', '1000', 'g'],
    ['1 T sugar', '1', 'tablespoon'],
    ['2 dl milk', '200', 'ml'],
    ['Oats 50g', '50', 'g'],
    ['2% milk 1 cup', '1', 'cup'],
    ['half an onion', '1/2', ''],
    ['2 stalks celery', '2', 'stalks'],
    ['2 ribs celery', '2', 'stalks'],
    ['2 celery sticks, diced', '2', 'stalks'],
    ['1 garlic clove', '1', 'clove'],
    ['juice of half a lemon', '1/2', ''],
  ])('reads the amount of "%s"', (line, numberText, unit) => {
    expect(parseIngredientLine(line, US_LOCALE)).toMatchObject({
      amount: { numberText, unit },
      assumptions: [],
    });
  });

  test.each([
    ['2-3 tbsp oil', '2.5', 'Read as the middle of 2–3.'],
    ['a pinch of salt', '0.0625', 'A pinch is read as 1/16 tsp.'],
    ['1 heaped tsp cumin', '1', 'Read as a level measure.'],
    ['2 cans (400 g) beans', '800', 'Read as 400 g each.'],
    ['2 chicken breasts (400 g)', '400', 'Read as 400 g in all.'],
  ])('states what it assumes of "%s"', (line, numberText, assumption) => {
    expect(parseIngredientLine(line, US_LOCALE)).toMatchObject({
      amount: { numberText },
      assumptions: [assumption],
    });
  });
});

describe('matching', () => {
  let source: IngredientSource;
  beforeAll(async () => {
    const catalog = await openBuiltCatalog();
    source = { get: catalog.get, search: (query) => catalog.search(query, []) };
  });

  async function matchLine(text: string) {
    return (await matchIngredientList(source, text, US_LOCALE)).lines[0];
  }

  test.each([
    ['1 cup rice', 'usda-20044', 185],
    ['2 large eggs', 'usda-01123', 100],
    ['1 lb boneless, skinless chicken breasts', 'usda-05062', 453.6],
  ])('reads "%s" as uncooked, and says so', async (text, id, grams) => {
    expect(await matchLine(text)).toMatchObject({
      food: { id },
      portion: { grams },
      assumptions: ['Read as uncooked.'],
    });
  });

  test.each([
    ['2 cups cooked rice', 'usda-20045', 316],
    ['1 cup onion, finely chopped', 'usda-11282', 160],
  ])('reads "%s" without an assumption', async (text, id, grams) => {
    expect(await matchLine(text)).toMatchObject({
      food: { id },
      portion: { grams },
      assumptions: [],
    });
  });

  test('reads minced beef as ground beef', async () => {
    expect((await matchLine('500g minced beef')).food?.name).toMatch(/^Beef, ground/);
  });

  test.each(['Juice of 2 lemons', '2 lemons, juiced'])('reads "%s" as juice', async (text) => {
    expect(await matchLine(text)).toMatchObject({
      food: { id: 'usda-09152' },
      amount: { numberText: '2' },
    });
  });

  test('reports the size of a can without a weight as a guess', async () => {
    expect((await matchLine('1 can beer')).assumptions).toContainEqual(
      expect.stringContaining('is a guess')
    );
  });

  test('takes a can as the canned form', async () => {
    expect((await matchLine('1 can (400 g) chickpeas')).food?.name).toMatch(
      /^Chickpeas.*seeds, canned/
    );
  });

  test('gives "salt to taste" no weight', async () => {
    expect(await matchLine('salt to taste')).toMatchObject({
      food: { id: 'usda-02047' },
      portion: null,
    });
  });

  test('states a corrected spelling', async () => {
    expect((await matchLine('100 g brocoli')).assumptions).toEqual(['Searched for “broccoli”.']);
  });

  test('states a weight that comes from the serving', async () => {
    expect((await matchLine('handful of spinach')).assumptions).toEqual([
      'The weight is a guess, from this food’s serving.',
    ]);
  });

  test.each(['1 tbsp xqzzv', '100 g', '(optional)'])(
    'keeps the line "%s" without a food',
    async (text) => {
      expect(await matchLine(text)).toMatchObject({ text, food: null });
    }
  );
});

import { createSearchFixture, findNames, type FoodFixture } from './searchFixture';

const FOODS: FoodFixture[] = [
  'Apples, raw',
  'Broccoli, raw',
  'Cabbage, chinese (pak-choi), raw',
  'Chicken, breast, raw',
  { name: 'Egg, whole, raw', sourceCode: '01123' },
  'Eggplant, raw',
  { name: 'Kimchi, baechu', localName: '배추김치', tableId: 'rda', sourceCode: '24' },
  'Lamb, leg, raw',
  'Milk, 2% milkfat',
  'Peanut butter',
  'Peppers, jalapeno, raw',
  'Soymilk',
  'Spices, bay leaf',
  { name: 'Spinach, raw', aliasList: ['Spinacia oleracea'], group: 'vegetable' },
  'Strawberries, raw',
  'Syrups, maple',
  { name: 'Veal, thymus', title: 'Veal sweetbread', subtitle: 'Untrimmed' },
];

describe('matching', () => {
  it.each([
    ['a prefix', 'spin', 'Spinach, raw'],
    ['a substring', 'berr', 'Strawberries, raw'],
    ['a substring across words', 'nut butt', 'Peanut butter'],
    ['any word order', 'breast chicken', 'Chicken, breast, raw'],
    ['a plural', 'eggs', 'Egg, whole, raw'],
    ['a singular', 'strawberry', 'Strawberries, raw'],
    ['an irregular plural', 'bay leaves', 'Spices, bay leaf'],
    ['an accent', 'jalapeño', 'Peppers, jalapeno, raw'],
    ['case, spaces and punctuation', '  CHICKEN,,  (breast)! ', 'Chicken, breast, raw'],
    ['a split word', 'soy milk', 'Soymilk'],
    ['a stop word that the name lacks', 'leg of lamb', 'Lamb, leg, raw'],
    ['a source alias', 'oleracea', 'Spinach, raw'],
    ['a regional alias', 'aubergine', 'Eggplant, raw'],
    ['an alias of two words', 'bok choy', 'Cabbage, chinese (pak-choi), raw'],
    ['a title word', 'sweetbread', 'Veal, thymus'],
    ['a subtitle word', 'untrimmed', 'Veal, thymus'],
    ['Hangul inside a word', '김치', 'Kimchi, baechu'],
    ['an incomplete Hangul syllable', '배ㅊ', 'Kimchi, baechu'],
    ['a food number', '01123', 'Egg, whole, raw'],
    ['a food number without its leading zero', '1123', 'Egg, whole, raw'],
    ['a food id', 'usda-01123', 'Egg, whole, raw'],
    ['a literal percent sign', '%', 'Milk, 2% milkfat'],
  ])('accepts %s without a correction', async (_, query, expectedName) => {
    const result = await createSearchFixture(FOODS).searchAll(query);

    expect(result).toMatchObject({ foods: [{ name: expectedName }], correctedQuery: null });
  });

  it.each(['', '  ', '_', '.*', '🥦', 'xqzv', 'rda-01123', 'spinach chicken'])(
    'finds nothing for "%s"',
    async (query) => {
      expect(await findNames(FOODS, query)).toEqual([]);
    }
  );

  it('returns only the foods that isIncluded accepts', async () => {
    const { search } = createSearchFixture(FOODS);

    const { foods } = await search('raw', (food) => food.group === 'vegetable');

    expect(foods.map((food) => food.name)).toEqual(['Spinach, raw']);
  });

  it("reports an alias's target as a matched term", async () => {
    const { matchedTerms } = await createSearchFixture(FOODS).searchAll('aubergine');

    expect(matchedTerms).toContain('eggplant');
  });
});

describe('corrections', () => {
  it.each([
    ['an omitted letter', 'brocoli', 'broccoli', 'Broccoli, raw'],
    ['an extra letter', 'spinnach', 'spinach', 'Spinach, raw'],
    ['transposed letters', 'mlik', 'milk', 'Milk, 2% milkfat'],
    ['two misspelled words', 'chiken brest', 'chicken breast', 'Chicken, breast, raw'],
    ['a misspelled alias', 'aubergene', 'aubergine', 'Eggplant, raw'],
    ['joined words', 'peanutbutter', 'peanut butter', 'Peanut butter'],
    ['a descriptor that no name has', 'organic spinach', 'spinach', 'Spinach, raw'],
    ['a leading quantity', '100g spinach', 'spinach', 'Spinach, raw'],
    ['an unknown word with no respelling', 'heirloom spinach', 'spinach', 'Spinach, raw'],
  ])('corrects %s', async (_, query, expectedQuery, expectedName) => {
    const { foods, correctedQuery } = await createSearchFixture(FOODS).searchAll(query);

    expect([correctedQuery, foods[0].name]).toEqual([expectedQuery, expectedName]);
  });

  it('corrects a misspelling that is itself a word', async () => {
    expect(await findNames(['Beef, ground', 'Beer'], 'ground beer')).toEqual(['Beef, ground']);
  });

  it('keeps the substring matches of a misspelling after the corrected ones', async () => {
    expect(await findNames(FOODS, 'aple')).toEqual(['Apples, raw', 'Syrups, maple']);
  });

  it('keeps a descriptor that a name has', async () => {
    expect(await findNames(['Rice, brown', 'Rice, white'], 'brown rice')).toEqual(['Rice, brown']);
  });

  it('reports no correction when isIncluded rejects all of its matches', async () => {
    const result = await createSearchFixture(FOODS).search('brocoli', () => false);

    expect(result.correctedQuery).toBeNull();
  });
});

import { findNames, searchFixtures, type FoodFixture } from './searchFixture';

const FOODS: FoodFixture[] = [
  'Apples, raw',
  'Bay leaf',
  'Broccoli, raw',
  'Chicken breast, raw',
  { name: 'Egg, whole, raw', sourceCode: '01123' },
  { name: 'Eggplant', otherNames: ['aubergine'] },
  { name: 'Kimchi, baechu', localName: '배추김치', tableId: 'rda' },
  'Lamb leg',
  "M&M's",
  'Maple syrup',
  'Milk, 2% milkfat',
  'Peanut butter',
  'Peppers, jalapeno, raw',
  'Soymilk',
  { name: 'Spinach, raw', aliasList: ['Spinacia oleracea'] },
  'Strawberries, raw',
  { name: 'Veal, thymus', title: 'Sweetbreads', subtitle: 'Untrimmed' },
];

describe('matching', () => {
  it.each([
    ['a prefix', 'spin', 'Spinach, raw'],
    ['a substring', 'berr', 'Strawberries, raw'],
    ['a substring across words', 'nut butt', 'Peanut butter'],
    ['any word order', 'breast chicken', 'Chicken breast, raw'],
    ['a plural', 'eggs', 'Egg, whole, raw'],
    ['a singular', 'strawberry', 'Strawberries, raw'],
    ['an irregular plural', 'bay leaves', 'Bay leaf'],
    ['an accent', 'jalapeño', 'Peppers, jalapeno, raw'],
    ['case, spaces and punctuation', '  CHICKEN,,  (breast)! ', 'Chicken breast, raw'],
    ['an ampersand and a curly apostrophe', 'm&m’s', "M&M's"],
    ['a split word', 'soy milk', 'Soymilk'],
    ['joined words', 'peanutbutter', 'Peanut butter'],
    ['a stop word that the name lacks', 'leg of lamb', 'Lamb leg'],
    ['an implied descriptor', 'organic spinach', 'Spinach, raw'],
    ['a source alias', 'oleracea', 'Spinach, raw'],
    ['an other name', 'aubergine', 'Eggplant'],
    ['a title word', 'sweetbread', 'Veal, thymus'],
    ['a subtitle word', 'untrimmed', 'Veal, thymus'],
    ['Hangul inside a word', '김치', 'Kimchi, baechu'],
    ['an incomplete Hangul syllable', '배ㅊ', 'Kimchi, baechu'],
    ['a food number', '01123', 'Egg, whole, raw'],
    ['a food number without its leading zero', '1123', 'Egg, whole, raw'],
    ['a food id', 'usda-01123', 'Egg, whole, raw'],
  ])('accepts %s without a correction', (_, query, name) => {
    expect(searchFixtures(FOODS, query)).toMatchObject({
      matches: [{ food: { name } }],
      correctedQuery: null,
    });
  });

  it.each(['', '  ', '_', '.*', '🥦', 'xqzv', 'rda-01123', 'spinach chicken'])(
    'finds nothing for "%s"',
    (query) => {
      expect(findNames(FOODS, query)).toEqual([]);
    }
  );

  it('finds nothing in an empty index', () => {
    expect(findNames([], 'egg')).toEqual([]);
  });

  it.each([
    ['творог', 'Творог 5%'],
    ['おにぎり', '鮭おにぎり'],
    ['दाल', 'मूंग दाल'],
    ['حمص', 'حمص'],
  ])('finds a name in the script of "%s"', (query, name) => {
    expect(findNames([name, 'दिल'], query)).toEqual([name]);
  });

  it('selects a form by its remark', () => {
    const foods = ['Lamb, raw', 'Lamb, Australian, raw'];

    expect(findNames(foods, 'australian lamb')).toEqual(['Lamb, Australian, raw']);
  });

  it('reports the other name that matched', () => {
    expect(searchFixtures(FOODS, 'auber').matches[0].otherName).toBe('aubergine');
  });
});

describe('corrections', () => {
  it.each([
    ['an omitted letter', 'brocoli', 'broccoli'],
    ['an extra letter', 'spinnach', 'spinach'],
    ['transposed letters', 'mlik', 'milk'],
    ['two misspelled words', 'chiken brest', 'chicken breast'],
    ['a misspelled other name', 'aubergene', 'aubergine'],
    ['a preparation that no form has', 'grilled spinach', 'spinach'],
  ])('corrects %s', (_, query, expectedQuery) => {
    expect(searchFixtures(FOODS, query).correctedQuery).toBe(expectedQuery);
  });

  it("prefers the correction to a source's own misspelling", () => {
    const foods = [{ name: 'Rice, brwon', title: 'Milled rice' }, 'Brown rice'];

    expect(findNames(foods, 'brwon rice')[0]).toBe('Brown rice');
  });

  it('does not respell a word that has a rule', () => {
    expect(findNames([{ name: 'Apricots', otherNames: ['khubani'] }], 'chobani')).toEqual([]);
  });

  it("does not respell a missing food's name in a longer query", () => {
    const { matches } = searchFixtures(['Pork tonkatsu'], 'pork tonkotsu', [['tonkotsu', []]]);

    expect(matches).toEqual([]);
  });

  it('keeps the substring matches of a misspelling after the corrected ones', () => {
    expect(findNames(FOODS, 'aple')).toEqual(['Apples, raw', 'Maple syrup']);
  });
});

describe('a food that the index lacks', () => {
  it.each<[string, FoodFixture[]]>([
    ['oat milk', ['Goat milk', 'Oats, prepared with milk']],
    ['celery salt', ['Celery, with salt', 'Salt']],
    ['beet jerky', ['Beef jerky', 'Beets']],
    ['skyr', ['Toffee, SKOR bar']],
    ['bannock', ['Bison, raw (Shoshone Bannock)']],
    ['dried kiwi', ['Kiwi, raw']],
    ['camel milk', ['Milk']],
  ])('has no match: "%s" in %j', (query, foods) => {
    expect(findNames(foods, query)).toEqual([]);
  });

  it('suggests a rare food in place of correcting toward it', () => {
    const result = searchFixtures([{ name: 'Atemoya', commonness: 'rare' }], 'atemoia');

    expect(result).toMatchObject({ matches: [], suggestions: [{ food: { name: 'Atemoya' } }] });
  });

  it('suggests the foods that its words name, the last word first', () => {
    const { suggestions } = searchFixtures(['Oats', 'Milk'], 'oat milk');

    expect(suggestions.map(({ food }) => food.name)).toEqual(['Milk', 'Oats']);
  });

  it('has no partial match if the lexicon lists it as missing', () => {
    const foods = [{ name: 'Rice', otherNames: ['sushi rice'] }];

    expect(searchFixtures(foods, 'sushi', [['sushi', []]]).matches).toEqual([]);
  });

  it("reads no amount in a missing food's name", () => {
    expect(searchFixtures(['Spice cake'], 'five spice', [['fivespice', []]]).matches).toEqual([]);
  });

  it("ignores spaces in a missing food's name", () => {
    const { suggestions } = searchFixtures(['Ramen'], 'ton kotsu', [['tonkotsu', ['Ramen']]]);

    expect(suggestions).toMatchObject([{ food: { name: 'Ramen' } }]);
  });

  it("suggests the lexicon's similar foods", () => {
    const { suggestions } = searchFixtures(['Greek yogurt'], 'skyr', [['skyr', ['Greek yogurt']]]);

    expect(suggestions).toMatchObject([{ food: { name: 'Greek yogurt' } }]);
  });
});

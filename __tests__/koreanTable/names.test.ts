import { createNameSheet, FOOD_COLUMNS, readFood } from './fixtures';

it.each([
  ['Oat(Gwiri),Covered,  Raw', 'Oat (gwiri), covered, raw'],
  ['Soybean, Yellow, USA, Dried', 'Soybean, yellow, USA, dried'],
  ['Kimchi, With Chinese Cabbage', 'Kimchi, with Chinese cabbage'],
])('tidies the spacing and case of %p', async (englishName, expectedName) => {
  const food = await readFood(FOOD_COLUMNS, createNameSheet({ englishName }));
  expect(food.name).toBe(expectedName);
});

it('keeps the Korean name as the local name', async () => {
  const food = await readFood(FOOD_COLUMNS);
  expect(food.localName).toBe('귀리, 겉귀리, 생것');
});

it('lists the romanised and scientific names as aliases', async () => {
  const food = await readFood(FOOD_COLUMNS);
  expect(food.aliasList).toEqual(['gwiri', 'Avena sativa L.']);
});

it('matches Korean names that differ only in spaces', async () => {
  const food = await readFood(FOOD_COLUMNS, createNameSheet({ koreanName: '귀리,겉 귀리,생것' }));
  expect(food.name).toBe('Oat (gwiri), covered, raw');
});

it.each([{ koreanName: '귀리, 겉귀리, 말린것' }, { foodIndex: 8 }])(
  'uses the Korean name when the appendix has %j',
  async (appendixRow) => {
    expect(await readFood(FOOD_COLUMNS, createNameSheet(appendixRow))).toMatchObject({
      name: '귀리, 겉귀리, 생것',
      localName: null,
      aliasList: [],
    });
  }
);

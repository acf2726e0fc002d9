import { findNames, searchFixtures, type FoodFixture } from './searchFixture';

// The expected first result has the higher index, so a tie fails.
it.each<[string, string, FoodFixture, string]>([
  ['the food above a dish', 'spinach', 'Spinach souffle', 'Spinach'],
  ['a whole word above a prefix', 'pea', 'Peaches', 'Peas'],
  ['a prefix above a substring', 'app', 'Pineapple', 'Apples'],
  ['a title above an other name', 'ban', { name: 'Sausage', otherNames: ['bangers'] }, 'Bananas'],
  ['a name above a detail', 'broth', 'Chicken, no broth', 'Fish broth'],
  ['the typed word order first', 'milk chocolate', 'Chocolate milk', 'Milk chocolate'],
  [
    'a common food above a rare one',
    'plums',
    { name: 'Java plums', commonness: 'rare' },
    'Red plums',
  ],
])('ranks %s', (_, query, otherFood, expectedName) => {
  expect(findNames([otherFood, expectedName], query)).toEqual([expectedName, expect.any(String)]);
});

it('ranks the merged matches of two indexes as one index does', () => {
  const halves = [
    ['Eggplant', 'Egg'],
    ['Egg whites', 'Noodles, egg'],
  ];
  const matches = halves.flatMap((foods) => searchFixtures(foods, 'egg').matches);

  const names = matches.sort((a, b) => a.cost - b.cost).map(({ food }) => food.name);

  expect(names).toEqual(findNames(halves.flat(), 'egg'));
});

describe('the form of a generic food', () => {
  const FORMS: FoodFixture[] = [
    { name: 'Milk, calcium fortified', tableId: 'rda' },
    'Milk, whole',
    'Milk, nonfat, with vitamin D',
    'Milk, nonfat',
  ];

  it.each([
    ["the preferred tables' most typical", 'milk', 'Milk, whole'],
    ['the one that the query names', 'nonfat milk', 'Milk, nonfat, with vitamin D'],
    ['the one that a synonym names', '0% milk', 'Milk, nonfat, with vitamin D'],
    ['the one with the full source name', 'milk, nonfat', 'Milk, nonfat'],
    ["another table's if only it fits", 'calcium milk', 'Milk, calcium fortified'],
  ])('is %s', (_, query, expectedName) => {
    expect(findNames(FORMS, query)).toEqual([expectedName]);
  });

  it('is selected by an other name too', () => {
    const forms = [{ name: 'Tofu, firm', otherNames: ['silken tofu'] }, 'Tofu, silken'];

    expect(findNames(forms, 'silken tofu')).toEqual(['Tofu, silken']);
  });

  it('is followed by the other forms, the closest first', () => {
    const forms = searchFixtures(FORMS, 'nonfat milk').matches[0].listForms();

    expect(forms.map(({ index }) => index)).toEqual([2, 3, 1, 0]);
  });
});

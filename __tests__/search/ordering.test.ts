import { findNames, type FoodFixture } from './searchFixture';

// The expected first result has the higher index, so a tie fails.
it.each<[string, string, FoodFixture, string]>([
  ['the food above a dish', 'spinach', 'Spinach souffle', 'Spinach, raw'],
  ['the food above its products', 'salmon', 'Fish oil, salmon', 'Fish, salmon, pink, raw'],
  ['the food above its parts', 'duck', 'Duck, liver, raw', 'Duck, wild, breast, raw'],
  ['raw above cooked', 'kale', 'Kale, cooked', 'Kale, raw'],
  ['cooked above another variety', 'kale', 'Kale, scotch, raw', 'Kale, cooked, boiled, drained'],
  [
    'a default variety with a long name first',
    'cookie',
    'Cookies, fortune',
    'Cookies, chocolate chip, commercially prepared',
  ],
  ['the default variety of a class first', 'fish', 'Fish, pout, raw', 'Fish, cod, Atlantic, raw'],
  ['cooked above processed', 'kale', 'Kale, canned', 'Kale, cooked, boiled, drained'],
  ['a whole word above a prefix', 'pea', 'Peaches, raw', 'Peas, canned'],
  ['a prefix above a substring', 'app', 'Pineapple, raw', 'Apples, dried'],
  ['a name above part of an alias', 'ban', 'Pork sausage', 'Bananas, raw'],
  ['a subject above a negation', 'broth', 'Chicken, no broth', 'Fish broth'],
  ['the default variety first', 'oil', 'Oil, babassu', 'Oil, olive, salad or cooking'],
  ['generic above branded', 'kefir', { name: 'Kefir', formTags: ['branded'] }, 'Kefir, lowfat'],
  ['generic above baby food', 'pears', { name: 'Pears', category: 'Baby Foods' }, 'Pears, dried'],
  ['everyday foods first', 'plums', { name: 'Plums, java', isEveryday: false }, 'Plums, red'],
  ['survey foods first', 'plums', { name: 'Plums, java', formOrder: 1 }, 'Plums, red'],
  ['an English name above a translation', 'fig', { name: 'Fig', localName: '무화과' }, 'Figs, raw'],
])('ranks %s', async (_, query, otherFood, expectedName) => {
  const names = await findNames([otherFood, expectedName], query);

  expect(names).toEqual([expectedName, expect.any(String)]);
});

import { createRequiredWordsFilter } from '@/lib/nutrition/ranking/nameFilter';

test.each([
  ['brownies', 'Brownie, baked', true],
  ['brownies', 'Rice, brown', false],
  ['pies', 'Pie, apple', true],
  ['bass', 'Soup base', false],
  ['pea', 'Peas, green', true],
  ['pea', 'Peaches', false],
  ['chick', 'Chickpeas', true],
])('the word "%s" against "%s" gives %s', (word, name, expected) => {
  expect(createRequiredWordsFilter(word)({ name, title: '', localName: null })).toBe(expected);
});

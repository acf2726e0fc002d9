import type { FoodRepository } from '@/lib/catalog/foodRepository';

import { openBuiltCatalog } from '../support/builtCatalog';

let catalog: FoodRepository;

beforeAll(async () => {
  catalog = await openBuiltCatalog();
});

test.each([
  ['broccolini', 'broccoli'],
  ['tulsi', 'basil'],
  ['makhana', 'lotus-seeds'],
  ['creme fraiche', 'sour-cream'],
])('"%s" has no match, and %s is a suggestion', async (query, expectedId) => {
  const { matches, suggestions } = await catalog.search(query, []);
  expect(matches.map(({ food }) => food.id)).toEqual([]);
  expect(suggestions.map(({ food }) => food.genericId)).toContain(expectedId);
});

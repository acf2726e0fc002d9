import { createCatalog } from '@/lib/state/createCatalog';

import { createTestCatalog } from '../support/testCatalog';

it.each([
  ['test-beans', 'Beans'],
  ['test-absent', undefined],
])('gives one result for "%s" before and after it maps the ids', (foodId, expectedName) => {
  const { findFood } = createCatalog(createTestCatalog(['Beans', { protein: 20 }]));
  const names = Array.from({ length: 200 }, () => findFood(foodId)?.name);
  expect(new Set(names)).toEqual(new Set([expectedName]));
});

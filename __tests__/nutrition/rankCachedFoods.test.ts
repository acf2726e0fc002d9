import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { rankCachedFoods } from '@/lib/nutrition/ranking/rankFoods';

import { createTestQuery, listNames, loadRanking, type ViewChanges } from '../support/loadViews';
import { createTestCatalog } from '../support/testCatalog';
import { createTestPerson } from '../support/testPerson';

let catalog: FoodRepository;

beforeEach(async () => {
  catalog = createTestCatalog(
    ['Beans', { protein: 20, energy: 300, iron: 5 }],
    ['Kale', { protein: 4, energy: 40, iron: 1 }]
  );
  await loadRanking(catalog);
});

test.each<ViewChanges>([{ order: 'asc' }, { basis: 'kcal' }])(
  'ranks synchronously after the change %j',
  (changes) => {
    const result = rankCachedFoods(catalog, createTestQuery(catalog, changes));
    expect(listNames(result!)).toEqual(['Kale', 'Beans']);
  }
);

test.each<[string, ViewChanges]>([
  ['target', { target: { kind: 'nutrient', id: 'iron' } }],
  ['limit', { limits: [{ nutrientId: 'iron', bound: 'min', amount: 2, basis: 'eaten' }] }],
  ['word filter', { requiredWords: 'kale' }],
  ['person', { person: createTestPerson({ age: 30 }) }],
])('returns undefined for a %s whose input is not loaded', (_name, changes) => {
  expect(rankCachedFoods(catalog, createTestQuery(catalog, changes))).toBeUndefined();
});

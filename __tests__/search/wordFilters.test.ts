import type { FoodRepository } from '@/lib/catalog/foodRepository';

import { openBuiltCatalog } from '../support/builtCatalog';
import { createTestCatalog } from '../support/testCatalog';

test.each([
  ['brownies', 'Brownie, baked', 1],
  ['brownies', 'Rice, brown', 0],
  ['pies', 'Pie, apple', 1],
  ['bass', 'Soup base', 0],
  ['pea', 'Peas, green', 1],
  ['pea', 'Peaches', 0],
  ['chick', 'Chickpeas', 1],
  ['black beans', 'Beans, black', 1],
  ['black beans', 'Beans, navy', 0],
])('the required words "%s" against "%s" keep %d food', async (requiredWords, name, count) => {
  const catalog = createTestCatalog([name, { protein: 1 }]);
  expect(await catalog.filterByWords({ requiredWords, excludedWords: '' })).toHaveLength(count);
});

describe('in the built catalog', () => {
  const FOOD_IDS = {
    egg: 'usda-01123',
    eggplant: 'usda-11209',
    'lima beans': 'usda-16072',
    potato: 'usda-11674',
    shrimp: 'usda-15151',
    'sweet potato': 'usda-11507',
    yogurt: 'usda-01116',
  };
  let catalog: FoodRepository;

  beforeAll(async () => {
    catalog = await openBuiltCatalog();
  });

  async function listFoodIds(requiredWords: string, excludedWords: string) {
    const foodIndexes = await catalog.filterByWords({ requiredWords, excludedWords });
    return Array.from(foodIndexes, (index) => catalog.foods.get(index).id);
  }

  describe.each([
    ['sweet potato', 'sweet potato'],
    ['aubergine', 'eggplant'],
    ['raw aubergines', 'eggplant'],
    ['yoghurt', 'yogurt'],
    ['prawns', 'shrimp'],
    ['butter beans', 'lima beans'],
    ['tofu, eggs', 'egg'],
  ] as const)('"%s"', (words, foodName) => {
    test(`as required words keeps ${foodName}`, async () => {
      expect(await listFoodIds(words, '')).toContain(FOOD_IDS[foodName]);
    });

    test(`as excluded words removes ${foodName}`, async () => {
      expect((await listFoodIds('', words)).includes(FOOD_IDS[foodName])).toBe(false);
    });
  });

  test.each([
    ['sweet potato', 'potato'],
    ['egg', 'eggplant'],
  ] as const)('excluding "%s" keeps %s', async (words, foodName) => {
    expect((await listFoodIds('', words)).includes(FOOD_IDS[foodName])).toBe(true);
  });
});

import type { FoodRepository } from '@/lib/catalog/foodRepository';

import { describeKoreanTable, openBuiltCatalog } from '../support/builtCatalog';

let catalog: FoodRepository;

beforeAll(async () => {
  catalog = await openBuiltCatalog();
});

test.each([
  ['usda-18979', 'a cracker with vitamin B12', { isFortified: true }],
  ['usda-09511', 'a smoothie with vitamin B12', { isFortified: true }],
  ['usda-19823', 'unsalted potato chips', { isEveryday: false }],
])('%s, %s, has %j', async (id, _, expectedFlags) => {
  expect(await catalog.get(id)).toMatchObject(expectedFlags);
});

describeKoreanTable('Korean flags', () => {
  test('canned asparagus, whose iron is doubtful, is not an everyday food', async () => {
    expect(await catalog.get('rda-1086')).toMatchObject({ isEveryday: false });
  });

  test('every food with folic acid is fortified', async () => {
    const { amounts } = await catalog.loadColumn('folic-acid');
    const foods = catalog
      .listFoods()
      .filter((food) => food.tableId === 'rda' && amounts[food.index] > 0);
    expect(new Set(foods.map((food) => food.isFortified))).toEqual(new Set([true]));
  });
});

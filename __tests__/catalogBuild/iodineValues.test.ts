import { getAmount } from '@/lib/nutrition/food';

import { describeIodineValues, openBuiltCatalog } from '../support/builtCatalog';

describeIodineValues('iodine in SR28 foods', () => {
  let catalog;
  beforeAll(async () => {
    catalog = await openBuiltCatalog();
  });

  test.each([
    ['whole milk', 'usda-01077', 33.5],
    ['raw egg', 'usda-01123', 49.2],
    ['a number with a newer one in parentheses', 'usda-01253', 56.7],
    ['the second of two numbers', 'usda-16124', 0.5],
    ['a number in a numeric cell', 'usda-15234', 1.9],
    ['an amount below detection', 'usda-12061', 0],
    ['bread that also has a row with iodate', 'usda-18069', 1.8],
    ['plain salt, whose row is iodized salt', 'usda-02047', null],
  ])('%s (%s) has %p mcg', async (_, foodId, expectedAmount) => {
    expect(getAmount(await catalog.get(foodId), 'iodine')).toBe(expectedAmount);
  });

  test('364 foods have a value', async () => {
    const { amounts } = await catalog.loadColumn('iodine');
    const foods = catalog
      .listFoods()
      .filter((food) => food.tableId === 'usda' && amounts[food.index] >= 0);
    expect(foods.length).toBe(364);
  });
});

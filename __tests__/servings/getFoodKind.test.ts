import { getFoodKind } from '@/scripts/catalog/usda/servings/getFoodKind';

import { createUsdaFood } from './createUsdaFood';

test.each([
  ['0100', 'Yogurt, plain, whole milk', 88, 'yogurt'],
  ['0100', 'Milk, dry, whole', 2, 'milkPowder'],
  ['0100', 'Egg, whole, dried', 3, 'driedEgg'],
  ['0200', 'Salt, table', 0, 'salt'],
  ['0300', 'Infant formula, powder', 2, 'infantFormulaPowder'],
  ['0300', 'Babyfood, cereal, rice, dry', 7, 'dryBabyCereal'],
  ['0500', 'Chicken, breast, raw', 74, 'rawMeat'],
  ['0500', 'Chicken, breast, roasted', 65, 'cookedMeat'],
  ['0600', 'Soup, chicken broth cubes, dry', 3, 'bouillon'],
  ['0600', 'Soup, tomato, canned, condensed', 80, 'condensedSoup'],
  ['0600', 'Soup, onion, dry, mix, prepared with water', 96, 'soup'],
  ['0900', 'Raisins, seedless', 15, 'driedFruit'],
  ['0900', 'Peaches, canned, juice pack', 87, 'fruit'],
  ['0900', 'Orange juice, frozen concentrate, undiluted', 58, 'juiceConcentrate'],
  ['1100', 'Seaweed, spirulina, dried', 5, 'driedVegetable'],
  ['1300', 'Beef, retail cuts, separable fat, raw', 20, 'fatOrOil'],
  ['1300', 'Beef, rib, separable lean and fat, raw', 55, 'rawMeat'],
  ['1400', 'Beverages, coffee, instant, regular, powder', 3, 'instantCoffeeOrTea'],
  ['1400', 'Beverages, carbonated, root beer', 89, 'beverage'],
  ['1600', 'Lentils, raw', 8, 'dryBeans'],
  ['1600', 'Lentils, mature seeds, cooked, boiled', 70, 'cookedBeans'],
  ['1600', 'Bacon Flavored Baked Beans', 70, 'cannedBeans'],
  ['1800', 'Leavening agents, baking soda', 0, 'leavening'],
  ['1800', 'Cake, yellow, dry mix', 4, 'bakingMix'],
  ['1900', 'Puddings, vanilla, dry mix', 4, 'dryDessertMix'],
  ['2200', 'Macaroni with cheese, microwaveable, unprepared', 8, 'dryDishMix'],
])('group %s, "%s" with %d g of water is %s', (groupCode, name, water, expectedKind) => {
  expect(getFoodKind(createUsdaFood(groupCode, name, { water }))).toBe(expectedKind);
});

test.each([
  [14, 2, 'puffedCereal'],
  [30, 2, 'breakfastCereal'],
  [60, 2, 'denseCereal'],
  [60, 30, 'breakfastCereal'],
])('a cereal of %d g per cup with %d g of fiber is %s', (cupGrams, fiber, expectedKind) => {
  const food = createUsdaFood('0800', 'Cereals ready-to-eat', { fiber }, { '1 cup': cupGrams });
  expect(getFoodKind(food)).toBe(expectedKind);
});

test('an unknown group code throws', () => {
  expect(() => getFoodKind(createUsdaFood('9900', 'Apples'))).toThrow('groupCode "9900"');
});

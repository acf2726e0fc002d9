import { classifyName } from './classifyName';

test.each([
  ['0200', 'Spices, thyme, dried', false],
  ['1800', 'Leavening agents, baking soda', false],
  ['1600', 'Soy protein isolate', false],
  ['1900', 'Puddings, vanilla, dry mix, instant', false],
  ['1600', 'Lentils, raw', false],
  ['1500', 'Fish, cod, Atlantic, dried and salted', false],
  ['1300', 'Beef, ground, 95% lean meat / 5% fat, raw', false],
  ['0300', 'Babyfood, vegetables, carrots, strained', false],
  ['2100', "McDONALD'S, Hamburger", false],
  ['1100', 'Waxgourd, (chinese preserving melon), raw', false],
  ['1400', 'Beverages, Energy Drink, sugar free', false],
  ['1900', 'Sugars, granulated', false],
  ['1100', 'Turnip greens, raw', false],
  ['1100', 'Potatoes, microwaved, cooked, in skin, skin with salt', false],
  ['0600', 'Soup, oyster stew, canned, prepared with equal volume milk', false],
  ['1400', 'Lemonade, frozen concentrate, white', false],
  ['1400', 'Lemonade, frozen concentrate, white, prepared with water', true],
  ['1600', 'Tofu, raw, firm, prepared with calcium sulfate', true],
  ['1200', 'Seeds, pumpkin and squash seed kernels, dried', true],
  ['0900', 'Orange juice, chilled, includes from concentrate', true],
])('%s "%s" has isEveryday %s', (groupCode, name, expected) => {
  expect(classifyName(groupCode, name).isEveryday).toBe(expected);
});

test.each([
  ['1600', 'Beans, baked, canned, with pork', false],
  ['1100', 'Spinach souffle', false],
  ['2000', 'Noodles, egg, cooked, enriched', false],
  ['1900', 'Honey', false],
  ['1100', 'Cabbage, kimchi', false],
  ['1600', 'Peanut butter with omega-3, creamy', false],
  ['0400', 'Fish oil, salmon', false],
  ['1400', 'Beverages, almond milk, unsweetened, shelf stable', true],
  ['0400', 'Oil, olive, salad or cooking', true],
  ['1600', 'Peanut butter, smooth style, with salt', true],
  ['1100', 'Mushrooms, oyster, raw', true],
])('%s "%s" has isPlant %s', (groupCode, name, expected) => {
  expect(classifyName(groupCode, name).isPlant).toBe(expected);
});

test.each([
  ['2000', 'Wheat flour, white, all-purpose, enriched, bleached', true],
  ['2000', 'Wheat flour, white, all-purpose, unenriched', false],
  ['0100', 'Milk, whole, 3.25% milkfat, with added vitamin D', true],
  ['0100', 'Milk, whole, 3.25% milkfat, without added vitamin A and vitamin D', false],
  ['1400', 'Beverages, Fruit flavored drink, not fortified with vitamin C', false],
  ['0800', 'Cereals, oats, regular and quick, not fortified, dry', false],
  ['1600', 'Tofu, raw, firm, prepared with calcium sulfate', false],
])('%s "%s" has isFortified %s', (groupCode, name, expected) => {
  expect(classifyName(groupCode, name).isFortified).toBe(expected);
});

test.each([
  ['0100', 'Yogurt, Greek, nonfat, vanilla, CHOBANI', true],
  ['2000', 'Rice, white, steamed, Chinese restaurant', true],
  ['1400', 'Beverages, coffee, brewed, espresso, restaurant-prepared', false],
  ['0500', 'Chicken, broiler, rotisserie, BBQ, breast meat only', false],
  ['0700', 'Turkey sausage, cooked (include BUTTERBALL breakfast links)', false],
])('%s "%s" has isBranded %s', (groupCode, name, expected) => {
  expect(classifyName(groupCode, name).isBranded).toBe(expected);
});

test.each([
  ['0900', 'Apples, raw, with skin', true],
  ['1600', 'Lentils, raw', false],
])('%s "%s" has isProduce %s', (groupCode, name, expected) => {
  expect(classifyName(groupCode, name).isProduce).toBe(expected);
});

test.each([
  [{ cholesterol: 0 }, true],
  [{ cholesterol: 3 }, false],
  [{}, false],
])('a bread with %j has isPlant %s', (amounts, expected) => {
  expect(classifyName('1800', 'Bread, rye', amounts).isPlant).toBe(expected);
});

test.each([
  [{ 'folic-acid': 300 }, true],
  [{ iron: 30, water: 3 }, true],
  [{ iron: 4, water: 88 }, true],
  [{ iron: 4, water: 3 }, false],
])('a cereal with %j has isFortified %s', (amounts, expected) => {
  expect(classifyName('0800', 'Cereals, wheat', amounts).isFortified).toBe(expected);
});

test.each([
  ['0400', 'Margarine, regular, 80% fat', { 'vitamin-a': 819 }, true],
  ['0100', 'Butter, salted', { 'vitamin-a': 684 }, false],
  ['1400', 'Beverages, Orange juice drink', { niacin: 5 }, true],
  ['0900', 'Peaches, frozen, sliced, sweetened', { 'vitamin-c': 94 }, true],
  ['0900', 'Orange juice, raw', { 'vitamin-c': 50 }, false],
])('%s "%s" with %j has isFortified %s', (groupCode, name, amounts, expected) => {
  expect(classifyName(groupCode, name, amounts).isFortified).toBe(expected);
});

import { classifyName } from './classifyName';

test.each([
  ['1600', 'Lentils, raw', 'vegetable'],
  ['1600', 'Peanut butter, smooth style, with salt', 'nut'],
  ['0700', 'Bologna, beef', 'meat'],
  ['1800', 'Bread, rye', 'grain'],
  ['1400', 'Beverages, almond milk, unsweetened, shelf stable', 'other'],
])('%s "%s" has group %s', (groupCode, name, expected) => {
  expect(classifyName(groupCode, name).group).toBe(expected);
});

test.each([
  ['1100', 'Spinach, raw', 'Leafy greens'],
  ['1100', 'Brussels sprouts, raw', 'Broccoli and cabbages'],
  ['0100', 'Cheese, cream', 'Cheese'],
  ['0600', 'Sauce, fish, ready-to-serve', 'Soy and fish sauces'],
  ['1600', 'Soy sauce made from soy (tamari)', 'Soy and fish sauces'],
  ['1400', 'Beverages, almond milk, unsweetened, shelf stable', 'Milk and milk alternatives'],
  ['1000', 'Pork, cured, bacon, cooked, baked', 'Sausages and bacon'],
  ['1800', 'Bagels, wheat', 'Bread'],
])('%s "%s" has family %s', (groupCode, name, expected) => {
  expect(classifyName(groupCode, name).family).toBe(expected);
});

test.each([
  ['1100', 'Spinach, frozen, chopped or leaf, unprepared', 'spinach'],
  ['1100', 'Spinach souffle', 'spinach souffle'],
  ['0100', 'Cheese, cheddar', 'cheddar'],
  ['0100', 'Cheese, parmesan, low sodium', 'parmesan'],
  ['1300', 'Beef, New Zealand, imported, variety meats and by-products, liver, raw', 'beef liver'],
  ['1300', 'Beef, flank, steak, separable lean only, trimmed to 0" fat, choice, raw', 'beef steak'],
  ['1400', 'Beverages, carbonated, tonic water', 'tonic water'],
  ['1400', 'Beverages, tea, green, brewed, regular', 'green tea'],
  ['1400', 'Beverages, tea, hibiscus, brewed', 'herbal tea'],
  ['1600', 'Tofu yogurt', 'soy yogurt'],
  ['1100', 'Corn, yellow, whole kernel, frozen, microwaved', 'sweet corn'],
  ['2000', 'Spaghetti, spinach, cooked', 'pasta'],
  ['1700', 'Lamb, ground, raw', 'lamb'],
  ['1600', 'MORI-NU, Tofu, silken, soft', 'tofu'],
])('%s "%s" has variantKey %s', (groupCode, name, expected) => {
  expect(classifyName(groupCode, name).variantKey).toBe(expected);
});

import { getAddedSugarsRule } from '@/scripts/catalog/usda/addedSugarsRules';

import { createUsdaFood } from '../servings/createUsdaFood';

test.each([
  ['0100', 'Milk, whole, 3.25% milkfat', 'none'],
  ['0100', 'Yogurt, plain, whole milk', 'none'],
  ['0100', 'Yogurt, fruit, low fat', 'unknown'],
  ['0100', 'Milk, canned, condensed, sweetened', 'unknown'],
  ['0900', 'Apples, raw, with skin', 'none'],
  ['0900', 'Sugar-apples, (sweetsop), raw', 'none'],
  ['0900', 'Applesauce, canned, unsweetened', 'none'],
  ['0900', 'Pears, dried, stewed, without added sugar', 'none'],
  ['0900', 'Pears, dried, stewed, with added sugar', 'unknown'],
  ['0900', 'Peaches, canned, heavy syrup pack', 'unknown'],
  ['1000', 'Pork, cured, ham, whole, roasted', 'unknown'],
  ['1100', 'Sweet potato, raw', 'none'],
  ['1100', 'Catsup', 'unknown'],
  ['1200', 'Nuts, almonds, honey roasted', 'unknown'],
  ['1400', 'Beverages, carbonated, cola, regular', 'all'],
  ['1400', 'Cranberry juice cocktail, bottled', 'unknown'],
  ['1500', 'Fish, salmon, Atlantic, wild, raw', 'none'],
  ['1600', 'Peanut butter, smooth style, with salt', 'unknown'],
  ['1800', 'Bread, white', 'unknown'],
  ['1900', 'Sugars, granulated', 'all'],
  ['1900', 'Honey', 'all'],
  ['1900', 'Candies, jellybeans', 'all'],
  ['1900', 'Candies, milk chocolate', 'unknown'],
  ['1900', 'Jams and preserves', 'unknown'],
])('group %s, "%s" has the rule %s', (groupCode, name, expectedRule) => {
  expect(getAddedSugarsRule(createUsdaFood(groupCode, name))).toBe(expectedRule);
});

test.each<[Record<string, number>, string]>([
  [{ sugars: 1 }, 'none'],
  [{ sugars: 25 }, 'unknown'],
  [{}, 'unknown'],
])('instant oats with the amounts %j have the rule %s', (amounts, expectedRule) => {
  const food = createUsdaFood('0800', 'Cereals, oats, instant, dry', amounts);
  expect(getAddedSugarsRule(food)).toBe(expectedRule);
});

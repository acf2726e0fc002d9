import { findRule, type FoodCondition } from '@/scripts/catalog/usda/foodCondition';

import { createUsdaFood } from './createUsdaFood';

const FOOD = createUsdaFood('0900', 'Apples, freeze-dried, unsweetened (includes rings)', {
  water: 3,
});

test.each<[string, FoodCondition, boolean]>([
  ['matches a plural', { has: 'apple' }, true],
  ['matches a phrase across punctuation', { has: 'pear, freeze dried' }, true],
  ['does not match part of a word', { has: 'sweetened' }, false],
  ['does not match an "includes" remark', { has: 'rings' }, false],
  ['anchors "starts" to the first word', { starts: 'dried' }, false],
  ['requires "alsoHas" as well as "has"', { has: 'apple', alsoHas: 'raw' }, false],
  ['rejects a phrase in "lacks"', { has: 'apple', lacks: 'dried' }, false],
  ['accepts an amount within both bounds', { above: { water: 2 }, below: { water: 4 } }, true],
  ['rejects an amount equal to a bound', { below: { water: 3 } }, false],
  ['does not treat a missing amount as zero', { below: { sugars: 1 } }, false],
])('findRule %s', (_description, condition, isMatchExpected) => {
  expect(findRule(FOOD, [condition]) !== undefined).toBe(isMatchExpected);
});

test('findRule returns the first of several matches', () => {
  const rules = [{ has: 'pear' }, { has: 'dried' }, { has: 'apple' }];
  expect(findRule(FOOD, rules)).toBe(rules[1]);
});

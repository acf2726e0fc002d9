import { UNMAPPED_FAMILY } from '@/lib/nutrition/families';
import { readGenericFoods, readMapping } from '@/scripts/catalog/taxonomy/readMapping';

import {
  describeKoreanTable,
  describeSurveyTable,
  openBuiltCatalog,
} from '../support/builtCatalog';

let foods;
beforeAll(async () => {
  foods = (await openBuiltCatalog()).listFoods();
});

const findFood = (id) => foods.find((food) => food.id === id);
const listIds = (predicate) => foods.filter(predicate).map((food) => food.id);
const findTypicalForm = (genericId, tableIds = ['usda', 'fndds']) =>
  foods
    .filter(
      (food) => food.genericId === genericId && food.isEveryday && tableIds.includes(food.tableId)
    )
    .sort((a, b) => a.formOrder - b.formOrder)[0];

describe('the label files', () => {
  const forms = ['usda', 'fndds', 'rda'].flatMap((tableId) => [...readMapping(tableId).values()]);

  test('map 17,550 codes', () => {
    expect(forms.length).toBe(17_550);
  });

  test('have no generic food without a form', () => {
    const usedIds = new Set(forms.map((form) => form.food));
    expect([...readGenericFoods().keys()].filter((id) => !usedIds.has(id))).toEqual([]);
  });

  test('give each form of a food its own order', () => {
    expect(new Set(forms.map(({ food, order }) => `${food} ${order}`)).size).toBe(forms.length);
  });

  test("give a Korean name to each food of Korea's table", () => {
    const unnamedForms = [...readMapping('rda').values()].filter(
      ({ generic }) => generic.koreanNames.length === 0
    );
    expect(unnamedForms.map((form) => form.food)).toEqual([]);
  });
});

test('every USDA code has a mapping', () => {
  expect(listIds((food) => food.tableId !== 'rda' && food.family === UNMAPPED_FAMILY)).toEqual([]);
});

test('no title or subtitle has survey jargon or Hangul', () => {
  const pattern = /\bNFS\b|\bNS\b|\p{Script=Hangul}/u;
  expect(
    listIds(
      (food) => food.family !== UNMAPPED_FAMILY && pattern.test(`${food.title} ${food.subtitle}`)
    )
  ).toEqual([]);
});

test('no two foods of a table share a title and subtitle', () => {
  const keys = foods.map((food) => `${food.tableId}|${food.title}|${food.subtitle}`.toLowerCase());
  expect(new Set(keys).size).toBe(foods.length);
});

test.each([
  ['lentils', 'usda-16070'],
  ['tofu', 'usda-16126'],
  ['chicken-breast', 'usda-05064'],
  ['spinach', 'usda-11457'],
  ['bananas', 'usda-09040'],
  ['almonds', 'usda-12061'],
])('the typical form of %s is %s', (genericId, expectedId) => {
  expect(findTypicalForm(genericId).id).toBe(expectedId);
});

test('supermarket staples have an everyday form in SR28', () => {
  const genericIds =
    `oats brown-rice white-rice pasta quinoa white-bread whole-wheat-bread chickpeas
    black-beans hummus edamame tempeh soy-milk peanut-butter walnuts chia-seeds flaxseed apples oranges
    strawberries avocados raisins potatoes sweet-potatoes carrots broccoli kale tomatoes milk greek-yogurt
    butter cheddar cottage-cheese eggs ground-beef beef-liver bacon salmon canned-tuna sardines shrimp
    olive-oil honey dark-chocolate coffee espresso`.split(/\s+/);
  expect(genericIds.filter((id) => !findTypicalForm(id, ['usda']))).toEqual([]);
});

test.each([
  ['soy protein isolate', 'usda-16122'],
  ['dry gelatin', 'usda-19177'],
  ['baking powder', 'usda-18369'],
  ['dry lentils', 'usda-16069'],
  ['parsley', 'usda-11297'],
  ['cilantro', 'usda-11165'],
  ['raw chicken breast', 'usda-05062'],
])('%s (%s) is not an everyday food', (_, id) => {
  expect(findFood(id).isEveryday).toBe(false);
});

test('chocolate syrup made up with milk is chocolate milk', () => {
  expect(findFood('usda-14182').title).toBe('Chocolate milk');
});

test('a milk-based coffee drink is not a form of coffee', () => {
  expect(findFood('usda-14179').genericId).not.toBe('coffee');
});

test.each([
  ['soy milk', 'usda-16120', 'other'],
  ['chili', 'usda-16059', 'other'],
  ['relish', 'usda-11945', 'other'],
  ['meatless bacon', 'usda-16104', 'other'],
  ['baking powder', 'usda-18369', 'other'],
  ['peanuts', 'usda-16087', 'nut'],
  ['lentils', 'usda-16070', 'vegetable'],
])('%s (%s) is in the group %p', (_, id, expectedGroup) => {
  expect(findFood(id).group).toBe(expectedGroup);
});

describeSurveyTable('survey labels', () => {
  test.each(['oat-milk', 'latte', 'vegetable-sushi', 'guacamole', 'pad-thai', 'paneer'])(
    '%s has a survey form',
    (genericId) => {
      expect(
        listIds((food) => food.genericId === genericId && food.tableId === 'fndds')
      ).not.toEqual([]);
    }
  );
});

describeKoreanTable('Korean labels', () => {
  test('anchovy sauce is fish sauce', () => {
    expect(findFood('rda-3416').title).toBe('Fish sauce');
  });

  test('the typical kimchi is cabbage kimchi', () => {
    expect(findTypicalForm('kimchi', ['rda']).localName).toBe('김치, 배추 김치');
  });

  test.each([
    ['dried-anchovies', true],
    ['nori', true],
    ['perilla-leaves', true],
    ['doenjang', true],
    ['goat-milk', false],
    ['gouda', false],
  ])('whether %s is an everyday food is %p', (genericId, expected) => {
    const forms = foods.filter((food) => food.genericId === genericId && food.tableId === 'rda');
    expect(forms).not.toEqual([]);
    expect(forms.some((food) => food.isEveryday)).toBe(expected);
  });
});

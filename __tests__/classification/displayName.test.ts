import { classifyFoods } from '@/scripts/catalog/usda/classify/classifyFood';

import { classifyName } from './classifyName';
import { createUsdaFood } from '../servings/createUsdaFood';

test.each([
  ['1500', 'Fish, salmon, Atlantic, wild, raw', 'Salmon', 'Raw, Atlantic, wild'],
  ['0100', 'Cheese, parmesan, low sodium', 'Parmesan cheese', 'Low sodium'],
  ['0100', 'Cream, fluid, half and half', 'Half and half', ''],
  [
    '1300',
    'Beef, variety meats and by-products, liver, cooked, pan-fried',
    'Beef liver',
    'Pan-fried',
  ],
  [
    '1300',
    'Beef, round, top round, separable lean only, trimmed to 0" fat, choice, cooked, braised',
    'Beef top round',
    'Braised, lean, 0" trim, choice',
  ],
  [
    '0500',
    'Chicken, broilers or fryers, breast, meat only, cooked, roasted',
    'Chicken breast',
    'Roasted, meat only',
  ],
  ['1600', 'Tofu, hard, prepared with nigari', 'Tofu', 'Hard, prepared with nigari'],
  [
    '0900',
    'Orange juice, with added vitamins A, D, E',
    'Orange juice',
    'With added vitamins A, D, E',
  ],
  ['1400', 'Alcoholic beverage, malt beer, hard lemonade', 'Hard lemonade', ''],
  ['0200', 'Spices, basil, dried', 'Basil', 'Dried'],
  ['1800', 'Leavening agents, baking powder, low-sodium', 'Baking powder', 'Low sodium'],
  ['0400', 'Salad dressing, ranch dressing, reduced fat', 'Ranch dressing', 'Reduced fat'],
  [
    '0900',
    "Raisins, seedless (Includes foods for USDA's Food Distribution Program)",
    'Raisins',
    'Seedless',
  ],
  ['2000', 'Buckwheat groats, roasted, cooked', 'Buckwheat groats', 'Roasted, cooked'],
  ['0300', 'Babyfood, vegetables, carrots, strained', 'Baby food: carrots', 'Strained'],
  [
    '0800',
    "Cereals ready-to-eat, KELLOGG, KELLOGG'S RAISIN BRAN",
    'Raisin Bran cereal',
    "Kellogg's",
  ],
  ['1600', 'SILK Plain, soymilk', 'Soymilk', 'Silk, Plain'],
  ['2100', "McDONALD'S, Hamburger", 'Hamburger', "McDonald's"],
])('%s "%s" is shown as "%s" over "%s"', (groupCode, name, title, subtitle) => {
  expect(classifyName(groupCode, name)).toMatchObject({ title, subtitle });
});

function getSubtitles(names: string[]): string[] {
  const foods = names.map((name, index) => ({
    ...createUsdaFood('1500', name),
    foodNumber: `1500${index}`,
  }));
  return [...classifyFoods(foods).values()].map(({ subtitle }) => subtitle);
}

test('dropped words return where two foods would look the same', () => {
  expect(getSubtitles(['Fish, cod, cooked, dry heat', 'Fish, cod, cooked, moist heat'])).toEqual([
    'Cooked, dry heat',
    'Cooked, moist heat',
  ]);
});

test('foods with the same name show their food numbers', () => {
  expect(getSubtitles(['Fish, cod, raw', 'Fish, cod, raw'])).toEqual([
    'Raw, USDA no. 15000',
    'Raw, USDA no. 15001',
  ]);
});

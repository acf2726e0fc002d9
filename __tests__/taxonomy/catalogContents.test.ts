import path from 'node:path';
import { z } from 'zod';

import { INGREDIENTS, isFreeOf } from '@/lib/nutrition/foodLabels';
import { DATA_DIRECTORY } from '@/scripts/catalog/dataDirectory';
import { SURVEY_ARCHIVE } from '@/scripts/catalog/fndds/fnddsSource';
import { parseCsv } from '@/scripts/catalog/parseCsv';
import { readArchive } from '@/scripts/catalog/readArchive';

import {
  describeFullEdition,
  describeSurveyTable,
  openBuiltCatalog,
} from '../support/builtCatalog';

let catalog;
let foodsById;
beforeAll(async () => {
  catalog = await openBuiltCatalog();
  foodsById = new Map(catalog.listFoods().map((food) => [food.id, food]));
});

const listIds = (predicate) =>
  catalog
    .listFoods()
    .filter(predicate)
    .map((food) => food.id);

describeFullEdition('contents against values', () => {
  test.each([
    ['lactose', 'free of milk', (food) => isFreeOf(food, ['milk'])],
    ['alcohol', 'free of alcohol', (food) => isFreeOf(food, ['alcohol'])],
    ['cholesterol', 'a plant food', (food) => food.isPlant],
  ])('no food with %s is %s', async (nutrientId, _, isContradicted) => {
    const { amounts } = await catalog.loadColumn(nutrientId);
    expect(listIds((food) => amounts[food.index] > 0 && isContradicted(food))).toEqual([]);
  });
});

test('no food with pork is free of meat', () => {
  expect(listIds((food) => !isFreeOf(food, ['pork']) && isFreeOf(food, ['meat']))).toEqual([]);
});

test('no meat or seafood is a plant food', () => {
  expect(listIds((food) => ['meat', 'seafood'].includes(food.group) && food.isPlant)).toEqual([]);
});

test.each([
  ['semolina', 'usda-20066', 'gluten', false],
  ['couscous', 'usda-20029', 'gluten', false],
  ['spelt', 'usda-20141', 'gluten', false],
  ['buckwheat', 'usda-20008', 'gluten', true],
  ['almonds', 'usda-12061', 'tree-nut', false],
  ['nutmeg', 'usda-02025', 'tree-nut', true],
  ['water chestnuts', 'usda-11588', 'tree-nut', true],
  ['egg', 'usda-01123', 'milk', true],
  ['eggplant', 'usda-11209', 'egg', true],
])('whether %s (%s) is free of %s is %p', (_, id, ingredient, expected) => {
  expect(isFreeOf(foodsById.get(id), [ingredient])).toBe(expected);
});

test.each([
  ['swordfish', 'usda-15111', 'high-mercury'],
  ['beef liver', 'usda-13327', 'liver'],
  ['raw egg', 'usda-01123', 'raw-egg'],
  ['brie', 'usda-01006', 'soft-cheese'],
  ['raw alfalfa sprouts', 'usda-11001', 'raw-sprouts'],
  ['almonds', 'usda-12061', 'whole-nuts'],
])('%s (%s) has the hazard %p', (_, id, hazard) => {
  expect(foodsById.get(id).hazards).toContain(hazard);
});

describeSurveyTable('contents against recipes', () => {
  test('no survey food is free of what one of its ingredients may contain', async () => {
    const [codeRows, inputRows] = await readArchive(
      path.join(DATA_DIRECTORY, SURVEY_ARCHIVE.fileName),
      (readEntry) =>
        ['survey_fndds_food.csv', 'input_food.csv'].map((name) =>
          parseCsv(name, readEntry(name), z.any())
        )
    );
    const codes = new Map(codeRows.map((row) => [row.fdc_id, row.food_code]));
    const conflicts = inputRows.flatMap(({ fdc_id, sr_code }) => {
      const dish = foodsById.get(`fndds-${codes.get(fdc_id)}`);
      const input =
        foodsById.get(`usda-${sr_code.padStart(5, '0')}`) ?? foodsById.get(`fndds-${sr_code}`);
      if (!dish || !input) return [];
      return INGREDIENTS.filter((item) => isFreeOf(dish, [item]) && !isFreeOf(input, [item])).map(
        (item) => `${dish.id} lacks ${item} of ${input.id}`
      );
    });
    expect(conflicts).toEqual([]);
  });
});

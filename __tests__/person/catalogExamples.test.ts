import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { describeDailyShare } from '@/lib/nutrition/dailyShare';
import { listRichestRows } from '@/lib/nutrition/detail/highlights';
import { findTableRow } from '@/lib/nutrition/detail/nutrientTable';
import type { Ingredient } from '@/lib/nutrition/foodLabels';
import { findHighAmounts } from '@/lib/nutrition/highAmounts';
import { loadServingExcesses } from '@/lib/nutrition/person/loadServingExcesses';
import type { ProfileDraft } from '@/lib/nutrition/person/profile';
import { joinMarks } from '@/lib/nutrition/person/restrictions';

import {
  describeFullEdition,
  describeKoreanTable,
  openBuiltCatalog,
} from '../support/builtCatalog';
import { loadNutrientTable } from '../support/loadNutrientTable';
import { loadNutrientRanking, loadRanking, type ViewChanges } from '../support/loadViews';
import { createTestPerson } from '../support/testPerson';

let catalog: FoodRepository;
beforeAll(async () => {
  catalog = await openBuiltCatalog();
});

async function listRankedFoods(nutrientId: string, changes: ViewChanges) {
  const { ranking } = await loadNutrientRanking(catalog, nutrientId, changes);
  return ranking.listFoodIndexes().map((index) => ranking.foods.get(index));
}

async function isRanked(foodId: string, changes: ViewChanges): Promise<boolean> {
  return (await listRankedFoods('energy', changes)).some((food) => food.id === foodId);
}

async function listWarnings(foodId: string, nutrientId: string, changes?: ViewChanges) {
  const { ranking } = await loadNutrientRanking(catalog, nutrientId, changes);
  return ranking.getWarnings((await catalog.get(foodId))!.index);
}

test.each<[string, Partial<ProfileDraft>, string]>([
  ['a man of 30', { sex: 'male' }, '34% of your day'],
  ['a woman of 30', {}, '15% of your day'],
  ['a pregnant woman', { maternalStatus: 'pregnancy' }, '10% of your day'],
])('the share of iron in 100 g of raw spinach for %s', async (_, changes, expected) => {
  const table = await loadNutrientTable(catalog, 'usda-11457', 100, createTestPerson(changes));
  expect(describeDailyShare(findTableRow(table, 'iron')!.dailyShare!)).toBe(expected);
});

test.each<[Ingredient, string, boolean, string]>([
  ['gluten', 'semolina', false, 'usda-20066'],
  ['gluten', 'couscous', false, 'usda-20029'],
  ['gluten', 'spelt', false, 'usda-20141'],
  ['gluten', 'buckwheat', true, 'usda-20008'],
  ['tree-nut', 'almonds', false, 'usda-12061'],
  ['tree-nut', 'pesto', false, 'usda-06626'],
  ['tree-nut', 'nutmeg', true, 'usda-02025'],
  ['tree-nut', 'water chestnuts', true, 'usda-11588'],
  ['milk', 'eggs', true, 'usda-01123'],
  ['egg', 'eggplant', true, 'usda-11209'],
])('whether the filter without %s keeps %s is %p', async (ingredient, _, expected, foodId) => {
  expect(await isRanked(foodId, { excludedIngredients: [ingredient] })).toBe(expected);
});

test.each<[string, string, boolean, string, Partial<ProfileDraft>]>([
  ['beer', 'in pregnancy', false, 'usda-14003', { maternalStatus: 'pregnancy' }],
  ['beer', 'at 20', false, 'usda-14003', { age: 20 }],
  ['beer', 'at 21', true, 'usda-14003', { age: 21 }],
  ['liver', 'in pregnancy', false, 'usda-13327', { maternalStatus: 'pregnancy' }],
  ['brie', 'in pregnancy', false, 'usda-01006', { maternalStatus: 'pregnancy' }],
  ['swordfish', 'at 8', false, 'usda-15111', { age: 8 }],
  ['swordfish', 'at 30', true, 'usda-15111', {}],
  ['almonds', 'at 4', false, 'usda-12061', { age: 4 }],
  ['almonds', 'at 5', true, 'usda-12061', { age: 5 }],
  ['coffee', 'at 4', false, 'usda-14209', { age: 4 }],
  ['coffee', 'in pregnancy', true, 'usda-14209', { maternalStatus: 'pregnancy' }],
  ['an energy drink', 'at 15', false, 'usda-14154', { age: 15 }],
  ['an energy drink', 'in pregnancy', false, 'usda-14154', { maternalStatus: 'pregnancy' }],
  ['an energy drink', 'at 30', true, 'usda-14154', {}],
  ['salmon', 'to a pescatarian', true, 'usda-15237', { diet: 'pescatarian' }],
  ['salmon', 'to a vegetarian', false, 'usda-15237', { diet: 'vegetarian' }],
  ['honey', 'to a vegan', false, 'usda-19296', { diet: 'vegan' }],
])('whether a ranking offers %s %s is %p', async (_name, _person, expected, foodId, changes) => {
  expect(await isRanked(foodId, { person: createTestPerson(changes) })).toBe(expected);
});

test('calcium for an allergic toddler has no lasagna, waffles, pizza or pesto', async () => {
  const person = createTestPerson({ age: 2, excludedIngredients: ['milk', 'egg', 'tree-nut'] });
  const names = (await listRankedFoods('calcium', { person })).map((food) => food.name);
  expect(names.filter((name) => /lasagna|waffles?,|^pizza|pesto/i.test(name))).toEqual([]);
});

test("cheddar's richest nutrient by Korea's standard is calcium, not an amino acid", async () => {
  const person = createTestPerson({ standardId: 'korea' });
  const { rows } = await loadNutrientTable(catalog, 'usda-01009', 30, person);
  expect(listRichestRows(rows, 1)[0].nutrient.id).toBe('calcium');
});

test('seaweed is marked in a ranking of vitamin B12', async () => {
  expect(await listWarnings('usda-11667', 'vitamin-b12')).toEqual(['Unreliable source of B12']);
});

test('seaweed has no B12 mark in a ranking of iron', async () => {
  expect(await listWarnings('usda-11667', 'iron')).toEqual([]);
});

test.each([2, 30])('top amounts give the same excesses as whole columns at age %d', async (age) => {
  const wholeSource = {
    ...catalog,
    loadHighAmounts: async (id: string, minAmount: number) =>
      findHighAmounts(catalog.foods, await catalog.loadColumn(id), minAmount),
  };
  const expected = await loadServingExcesses(wholeSource, createTestPerson({ age }));

  expect(expected.size).toBeGreaterThan(0);
  expect(await loadServingExcesses(catalog, createTestPerson({ age }))).toEqual(expected);
});

describeFullEdition('the upper level of vitamin A', () => {
  test('marks a serving of liver in a ranking of another nutrient', async () => {
    expect(await listWarnings('usda-13327', 'protein', { person: createTestPerson() })).toEqual([
      expect.stringContaining('A serving is over the daily upper level for vitamin A (retinol)'),
    ]);
  });

  test('does not mark 1 kg of carrots', async () => {
    const table = await loadNutrientTable(catalog, 'usda-11124', 1000, createTestPerson());
    expect(joinMarks(table.marks)).toBe('');
  });
});

describeKoreanTable('iodine in wakame in pregnancy', () => {
  const person = createTestPerson({ maternalStatus: 'pregnancy' });

  test.each([
    ['eaten', '100 g is over the daily upper level for iodine'],
    ['serving', 'A serving is close to the daily upper level for iodine'],
  ] as const)('is marked on the basis %s', async (basis, expected) => {
    expect(await listWarnings('rda-2788', 'iodine', { person, basis })).toEqual([expected]);
  });
});

test.each(['powerhouse', 'nrf'])('the published score %s is the same for a profile', async (id) => {
  const { index } = (await catalog.get('usda-11090'))!;
  const scoreBroccoli = async (changes: ViewChanges) =>
    (await loadRanking(catalog, { ...changes, target: { kind: 'score', id } })).ranking.metric
      .values[index];
  expect(await scoreBroccoli({ person: createTestPerson({ age: 2 }) })).toBeCloseTo(
    await scoreBroccoli({}),
    9
  );
});

import { buildDatabase } from '@/scripts/catalog/database/buildDatabase';
import type { ExtraNutrientDefinition, SourceFood } from '@/scripts/catalog/source';

import { queryDatabase } from './queryDatabase';
import { createSourceFood, createSourceTable, createValues } from './sourceFixtures';

const BORON: ExtraNutrientDefinition = {
  id: 'boron',
  name: 'Boron',
  category: 'mineral',
  unit: 'mcg',
  after: 'iron',
};

async function queryFoods(foods: SourceFood[], sql: string) {
  const { bytes } = await buildDatabase([createSourceTable(foods)]);
  return queryDatabase(bytes, sql);
}

function buildSingleFood(
  amounts: Record<string, number>,
  extraNutrients: ExtraNutrientDefinition[] = []
) {
  const table = createSourceTable([createSourceFood('kelp', { values: createValues(amounts) })]);
  return buildDatabase([{ ...table, extraNutrients }]);
}

test('sorts foods by name, ignoring case', async () => {
  const foods = ['CORN', 'Beet', 'apple'].map((name) => createSourceFood(name));
  const rows = await queryFoods(foods, 'SELECT name FROM food ORDER BY food_index');
  expect(rows.flat()).toEqual(['apple', 'Beet', 'CORN']);
});

test('shares a variant group across tables', async () => {
  const { bytes } = await buildDatabase([
    createSourceTable([createSourceFood('a', { genericId: 'oats' }), createSourceFood('b')]),
    createSourceTable([createSourceFood('c', { genericId: 'oats' })], 'other'),
  ]);
  const rows = await queryDatabase(bytes, 'SELECT variant_group FROM food ORDER BY food_index');
  expect(rows.flat()).toEqual([0, 1, 0]);
});

test('stores a measured zero, an absent value and a sample count distinctly', async () => {
  const foods = [
    createSourceFood('a', {
      values: new Map([['iron', { amount: 0, origin: 'assumed-zero', sampleCount: null }]]),
    }),
    createSourceFood('b', { values: new Map() }),
    createSourceFood('c', {
      values: new Map([['iron', { amount: 2.5, origin: 'analysed', sampleCount: 12 }]]),
    }),
  ];
  const rows = await queryFoods(
    foods,
    'SELECT amounts, substr(origins, 1, 1), sample_counts FROM food_value'
  );
  expect(rows).toEqual([
    ['[0]', '4', null],
    ['[]', '-', null],
    ['[2.5]', '1', '[12]'],
  ]);
});

test('stores each distinct amount of a column once', async () => {
  const foods = [2, 1, 2].map((iron, index) =>
    createSourceFood(`a${index}`, { values: createValues({ iron }) })
  );
  const rows = await queryFoods(
    foods,
    "SELECT amounts FROM value_column WHERE nutrient_id = 'iron'"
  );
  expect(rows).toEqual([['[null,2,1]']]);
});

test('lists measured and derived nutrients that have a value, but no IU column', async () => {
  const { bytes } = await buildSingleFood({ sodium: 400, 'vitamin-a-iu': 10 });
  const rows = await queryDatabase(bytes, 'SELECT id FROM nutrient ORDER BY display_order');
  expect(rows.flat()).toEqual(['sodium', 'salt']);
});

test('lists an extra nutrient after the nutrient that it names', async () => {
  const { bytes } = await buildSingleFood({ zinc: 1, boron: 1, iron: 1 }, [BORON]);
  const rows = await queryDatabase(bytes, 'SELECT id FROM nutrient ORDER BY display_order');
  expect(rows.flat()).toEqual(['iron', 'boron', 'zinc']);
});

test('gives equal bytes for equal tables', async () => {
  const first = await buildSingleFood({ iron: 1 });
  const second = await buildSingleFood({ iron: 1 });
  expect(Buffer.compare(first.bytes, second.bytes)).toBe(0);
});

test('changes the version when a value changes', async () => {
  const first = await buildSingleFood({ iron: 1 });
  const second = await buildSingleFood({ iron: 2 });
  expect(first.details.version).not.toBe(second.details.version);
});

test('rejects a value for an undefined nutrient', async () => {
  await expect(buildSingleFood({ boron: 1 })).rejects.toThrow('test-kelp: "boron"');
});

test.each([NaN, Infinity, -1])('rejects the amount %d', async (iron) => {
  await expect(buildSingleFood({ iron })).rejects.toThrow('invalid amount');
});

test('rejects an extra nutrient with an existing id', async () => {
  await expect(buildSingleFood({}, [{ ...BORON, id: 'zinc' }])).rejects.toThrow('defined twice');
});

test('rejects an extra nutrient that follows an unknown id', async () => {
  await expect(buildSingleFood({}, [{ ...BORON, after: 'tin' }])).rejects.toThrow('"tin"');
});

import { createMemoryFoodRepository } from '@/dev/memoryFoodRepository';
import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { TOP_AMOUNT_COUNT } from '@/lib/catalog/schema';
import { createSqliteFoodRepository } from '@/lib/catalog/sqliteFoodRepository';
import { buildDatabase } from '@/scripts/catalog/database/buildDatabase';

import { listNames } from '../support/loadViews';
import { openSqlJsDatabase } from '../support/sqlJsDatabase';
import { createTestTable, type TestFood } from '../support/testCatalog';

/** These sort between "Anchovy" and "Spinach", and outnumber the stored top amounts. */
const FILLER_FOODS = Array.from({ length: 2 * TOP_AMOUNT_COUNT }, (_, index): TestFood => [
  `Filler ${index}`,
  { sodium: index },
]);
const SPINACH_FIELDS = {
  title: 'Baby spinach',
  subtitle: 'Raw, 1/2" strips',
  localName: '시금치',
  category: 'Leaves',
  family: 'Leafy greens',
  aliasList: ['Spinacia oleracea'],
  serving: { label: null, grams: 85 },
  measures: [{ label: '1 bunch', grams: 340 }],
  isEveryday: false,
  isPlant: true,
  isFortified: true,
  isProduce: false,
};
const TABLE = createTestTable([
  ['Spinach', { water: 91.4, energy: 23, protein: 2.86, fat: 0, iron: 'trace' }, SPINACH_FIELDS],
  ['Spiny lobster', { protein: 26 }, { group: 'seafood' }],
  ['Anchovy', { protein: 20, iron: 0 }, { group: 'seafood' }],
  ...FILLER_FOODS,
]);

async function openTestDatabase() {
  return openSqlJsDatabase((await buildDatabase([TABLE])).bytes);
}

describe.each([
  ['SQLite', async () => createSqliteFoodRepository(await openTestDatabase())],
  ['in-memory', async () => createMemoryFoodRepository(TABLE)],
])('the %s FoodRepository', (_name, openRepository) => {
  let repository: FoodRepository;

  beforeAll(async () => {
    repository = await openRepository();
  });

  test('lists all foods by name, each with its index', () => {
    const expectedNames = TABLE.foods.map((food) => food.name).sort();
    expect(repository.listFoods().map(({ index, name }) => [index, name])).toEqual([
      ...expectedNames.entries(),
    ]);
  });

  test('describes a nutrient and counts the foods that have it', () => {
    expect(repository.nutrients().find(({ id }) => id === 'iron')).toMatchObject({
      name: 'Iron',
      category: 'mineral',
      unit: 'mg',
      isRadarAxis: true,
      isCompareCore: true,
      derivation: null,
      foodCount: 2,
    });
  });

  test('describes its tables', () => {
    expect(repository.getDetails()).toEqual({
      version: expect.any(String),
      tables: [TABLE.details],
    });
  });

  test('gets every field of a food', async () => {
    expect(await repository.get('test-spinach')).toMatchObject({
      ...SPINACH_FIELDS,
      name: 'Spinach',
      group: 'vegetable',
      moistureG: 91.4,
      energyKcal: 23,
    });
  });

  test.each([
    ['protein', { amount: 2.86, origin: 'analysed', sampleCount: 3 }],
    ['fat', { amount: 0, origin: 'analysed', sampleCount: 3 }],
    ['iron', { amount: 0, origin: 'trace', sampleCount: null }],
    ['sodium', undefined],
  ])('gets the %s value as %j', async (nutrientId, expectedValue) => {
    expect((await repository.get('test-spinach'))!.values.get(nutrientId)).toEqual(expectedValue);
  });

  test.each(['rda-2410', '', 'test-%', "test-o'brien"])('gets null for the id "%s"', async (id) => {
    expect(await repository.get(id)).toBeNull();
  });

  test('finds a cached profile only after it has loaded', async () => {
    const pendingProfile = repository.get('test-anchovy');
    expect(repository.findCachedProfile('test-anchovy')).toBeUndefined();
    expect(await pendingProfile).toBe(repository.findCachedProfile('test-anchovy'));
  });

  test.each(['sodium', 'protein', 'iodine'])(
    'aligns the %s column with the foods',
    async (nutrientId) => {
      const valuesByName = new Map(TABLE.foods.map((food) => [food.name, food.values]));
      const expectedAmounts = repository
        .listFoods()
        .map((food) => valuesByName.get(food.name)!.get(nutrientId)?.amount ?? NaN);
      expect([...(await repository.loadColumn(nutrientId)).amounts]).toEqual(expectedAmounts);
    }
  );

  test('marks a trace in a column, but not a zero', async () => {
    const spinach = await repository.get('test-spinach');
    expect((await repository.loadColumn('iron')).traceIndexes).toEqual(new Set([spinach!.index]));
  });

  test.each([
    ['sodium', TOP_AMOUNT_COUNT - 1, 2],
    ['sodium', 1, 2 * TOP_AMOUNT_COUNT - 2],
    ['protein', 1, 3],
    ['iodine', 0, 0],
  ])(
    'lists the foods whose serving has a %s of at least %d',
    async (id, minAmount, expectedCount) => {
      expect(await repository.loadHighAmounts(id, minAmount)).toHaveLength(expectedCount);
    }
  );

  test('loads the amounts of some foods, in the requested order', async () => {
    const spinach = await repository.get('test-spinach');
    const { protein } = await repository.loadFoodAmounts(Int32Array.of(spinach!.index, 0, 1));
    expect([...protein]).toEqual([2.86, 20, NaN]);
  });

  test.each([
    [[], ['Spiny lobster', 'Anchovy', 'Spinach']],
    [['seafood'], ['Spiny lobster', 'Anchovy']],
  ] as const)('ranks the measured foods of the groups %j', async (groups, expectedNames) => {
    const ranking = await repository.rank('protein', 'eaten', groups);
    expect(listNames({ ranking })).toEqual(expectedNames);
  });

  test('rejects a ranking by an unknown nutrient', async () => {
    await expect(repository.rank('iodine', 'eaten', [])).rejects.toThrow('iodine');
  });

  test.each([
    ['spin', [], [], ['Spinach', 'Spiny lobster']],
    ['chov', [], [], ['Anchovy']],
    ['oleracea', [], [], ['Spinach']],
    ['spin', ['seafood'], [], ['Spiny lobster']],
    ['spin', [], ['rda'], []],
  ] as const)(
    'searches "%s" in groups %j and tables %j',
    async (query, groups, tableIds, expectedNames) => {
      const { matches } = await repository.search(query, groups, { tableIds });
      expect(matches.map(({ food }) => food.name).sort()).toEqual(expectedNames);
    }
  );
});

describe('the SQLite repository’s cache', () => {
  let repository: FoodRepository;
  let querySpy: jest.SpyInstance;

  beforeEach(async () => {
    const database = await openTestDatabase();
    repository = await createSqliteFoodRepository(database);
    querySpy = jest.spyOn(database, 'getAllAsync');
  });

  test('runs one query for concurrent loads', async () => {
    await Promise.all([repository.loadColumn('iron'), repository.loadColumn('iron')]);
    expect(querySpy).toHaveBeenCalledTimes(1);
  });

  test('runs one query for several columns', async () => {
    await Promise.all([repository.loadColumn('iron'), repository.loadColumn('protein')]);
    expect(querySpy).toHaveBeenCalledTimes(1);
  });

  test('runs one query for several profiles', async () => {
    await Promise.all([repository.get('test-anchovy'), repository.get('test-spinach')]);
    expect(querySpy).toHaveBeenCalledTimes(1);
  });

  test('does not retain a failed query', async () => {
    querySpy.mockRejectedValueOnce(new Error('disk I/O error'));
    await expect(repository.loadColumn('protein')).rejects.toThrow('disk I/O error');
    expect((await repository.loadColumn('protein')).amounts[0]).toBe(20);
  });

  test('is bounded', async () => {
    const firstColumn = await repository.loadColumn('iron');
    for (let index = 0; index < 147; index++) await repository.loadColumn(`nutrient-${index}`);
    expect(await repository.loadColumn('iron')).not.toBe(firstColumn);
  });
});

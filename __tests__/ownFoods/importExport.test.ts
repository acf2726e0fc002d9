import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { createRankingDataRequest } from '@/lib/export/data/createRankingDataRequest';
import { writeDataCsv, type DataExportJob } from '@/lib/export/data/writeDataCsv';
import { COMPARE_BASES, type CompareBasis } from '@/lib/nutrition/compare/compareBasis';
import { readOwnValue } from '@/lib/nutrition/own/readOwnValue';
import { addUserFoods } from '@/lib/state/userCatalog';
import type { UserFood } from '@/lib/user/records/ownFoodKind';

import { createOwnFood } from './createOwnFood';
import { importCsv } from './importCsv';
import { openBuiltCatalog } from '../support/builtCatalog';
import { loadRanking, type ViewChanges } from '../support/loadViews';
import { createTestCatalog } from '../support/testCatalog';
import { createUserData } from '../user/userRecords';

const VIEW = { requiredWords: 'spinach raw, almonds roasted' };
let catalog: FoodRepository;

beforeAll(async () => {
  catalog = await openBuiltCatalog();
});

async function exportRanking(
  source: FoodRepository,
  view: ViewChanges,
  basis: CompareBasis = 'eaten',
  options?: Partial<DataExportJob>
) {
  const request = createRankingDataRequest(await loadRanking(source, view));
  const selection = { nutrientIds: new Set(source.nutrients().map(({ id }) => id)), basis };
  const job = {
    source,
    request,
    selection,
    energyUnit: 'kcal',
    format: 'comma',
    ...options,
  } as const;
  const parts: string[] = [];
  await writeDataCsv(job, (text) => parts.push(text), {
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });
  return parts.join('');
}

async function listDifferences(foods: readonly UserFood[]) {
  const differences = [];
  for (const food of foods) {
    const original = (await catalog.get(food.importedRow!.key))!;
    for (const [id, { amount }] of original.values) {
      const actual = readOwnValue(food, id)?.amount ?? NaN;
      if (!(Math.abs(actual - amount) <= amount * 2e-4))
        differences.push([original.id, id, actual]);
    }
  }
  return differences;
}

test.each(COMPARE_BASES)(
  'an export on the %s basis imports with its values per 100 g',
  async (basis) => {
    const foods = await importCsv(catalog, await exportRanking(catalog, VIEW, basis));
    expect(foods.length).toBeGreaterThan(5);
    expect(await listDifferences(foods)).toEqual([]);
  }
);

test('an export in kJ with semicolons imports with its values', async () => {
  const text = await exportRanking(catalog, VIEW, 'eaten', {
    energyUnit: 'kJ',
    format: 'semicolon',
  });
  expect(await listDifferences(await importCsv(catalog, text))).toEqual([]);
});

test('importing an export twice makes no duplicates', async () => {
  const text = await exportRanking(catalog, VIEW);
  const foods = await importCsv(catalog, text);
  expect(await importCsv(catalog, text, foods)).toEqual(foods);
});

test('exported foods that share a name stay apart', async () => {
  const source = createTestCatalog(
    ['Kale', { protein: 4 }],
    ['Other', { protein: 3 }, { name: 'Kale' }]
  );
  const foods = await importCsv(source, await exportRanking(source, {}));
  expect(foods.map(({ name }) => name)).toEqual(['Kale', 'Kale (2)']);
});

test('a table’s own contradictory figures are accepted', async () => {
  const source = createTestCatalog(['Milk', { protein: 3, carbohydrate: 4.8, sugars: 5.1 }]);
  expect(await importCsv(source, await exportRanking(source, {}))).toHaveLength(1);
});

test('an export of own foods leaves them unchanged', async () => {
  const ownFoods = [
    createOwnFood('=Bran', { protein: 14, 'net-carbs': 7, fiber: 17, salt: 3, fat: 'trace' }),
  ];
  const source = addUserFoods(catalog, createUserData({ ownFoods }));
  const text = await exportRanking(source, { tableIds: ['own'] });
  expect(await importCsv(source, text, ownFoods)).toEqual(ownFoods);
});

test('an exported estimate is not imported as an entered amount', async () => {
  const amounts = { protein: 10, fat: 1, carbohydrate: 4 };
  const ownFoods = [createOwnFood('Skyr', amounts, { isWaterEstimated: true })];
  const text = await exportRanking(addUserFoods(catalog, createUserData({ ownFoods })), {
    tableIds: ['own'],
  });
  expect((await importCsv(catalog, text))[0].amounts).toEqual(amounts);
});

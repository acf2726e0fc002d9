import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { createComparisonDataRequest } from '@/lib/export/data/createComparisonDataRequest';
import { createFoodDataRequest } from '@/lib/export/data/createFoodDataRequest';
import { createRankingDataRequest } from '@/lib/export/data/createRankingDataRequest';
import { getDefaultSelection, type DataRequest } from '@/lib/export/data/dataRequest';
import { writeDataCsv, type DataExportJob } from '@/lib/export/data/writeDataCsv';

import { parseCsv } from './parseCsv';
import { openBuiltCatalog } from '../support/builtCatalog';
import { compareFoods, createTable } from '../support/loadComparisons';
import { loadFormulaRanking, loadRanking, type ViewChanges } from '../support/loadViews';
import { createTestCatalog, type TestFood } from '../support/testCatalog';

const FOOD_COLUMN_COUNT = 8;
const catalog = createTestCatalog(
  ['Kale', { protein: 4, iron: 2, water: 90, energy: 50 }],
  ['Peas', { protein: 10, iron: 'trace' }],
  ['Yam', { protein: 4 }, { name: '=Yam, "raw"' }]
);

function createJob(request: DataRequest, source: FoodRepository = catalog): DataExportJob {
  const selection = getDefaultSelection(request, source.nutrients());
  return { source, request, selection, energyUnit: 'kcal', format: 'comma' };
}

async function createRankingJob(changes?: ViewChanges, source = catalog): Promise<DataExportJob> {
  return createJob(createRankingDataRequest(await loadRanking(source, changes)), source);
}

async function exportText(job: DataExportJob): Promise<string> {
  const parts: string[] = [];
  await writeDataCsv(job, (text) => parts.push(text), {
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });
  return parts.join('');
}

/** Returns the cells after the rank in the row of `foodId`, by column name. */
async function exportValues(job: DataExportJob, foodId = 'test-kale') {
  const [header, ...rows] = parseCsv(await exportText(job));
  const row = rows.find(([id]) => id === foodId)!;
  return Object.fromEntries(
    header.map((name, index) => [name, row[index]]).slice(FOOD_COLUMN_COUNT)
  );
}

afterEach(() => jest.restoreAllMocks());

describe('cells', () => {
  const selection = { nutrientIds: new Set(['protein', 'iron']), basis: 'eaten' } as const;

  test.each([
    [
      'the header',
      '\uFEFFid,table,name,title,group,serving,serving_g,rank,protein (g per 100 g),iron (mg per 100 g)',
    ],
    ['a complete food', '"test-kale","test","Kale","Kale","Vegetables","1 cup",50,2,4,2'],
    ['a trace as 0', '"test-peas","test","Peas","Peas","Vegetables","1 cup",50,1,10,0'],
    [
      'inert text and an empty missing value',
      `"test-yam","test","'=Yam, ""raw""","Yam","Vegetables","1 cup",50,2,4,`,
    ],
  ])('include %s', async (_description, expectedLine) => {
    const text = await exportText({ ...(await createRankingJob()), selection });
    expect(text.split('\r\n')).toContain(expectedLine);
  });

  test('follow the semicolon format', async () => {
    const job = await createRankingJob({ target: { kind: 'nutrient', id: 'iron' }, basis: 'dry' });
    expect(await exportText({ ...job, format: 'semicolon' })).toContain(';50;1;0,02;1000\r\n');
  });
});

describe('columns', () => {
  test.each([
    ['eaten', { 'iron (mg per 100 g)': '2' }],
    ['serving', { 'iron (mg per serving)': '1' }],
    ['dry', { 'iron (% of dry matter)': '0.02', dry_basis_g: '1000' }],
    ['kcal', { 'iron (mg per 100 kcal)': '4', kcal_basis_g: '200' }],
    ['protein', { 'iron (mg per 20 g of protein)': '10', protein_basis_g: '500' }],
  ] as const)('on the %s basis are %j', async (basis, expectedValues) => {
    const selection = { nutrientIds: new Set(['iron']), basis };
    expect(await exportValues({ ...(await createRankingJob()), selection })).toEqual(
      expectedValues
    );
  });

  test('of energy follow the kJ setting', async () => {
    const job = await createRankingJob({ target: { kind: 'nutrient', id: 'energy' } });
    expect(await exportValues({ ...job, energyUnit: 'kJ' })).toEqual({
      'energy (kJ per 100 g)': '209.2',
    });
  });
});

describe('a ranking', () => {
  test('has a limited nutrient on the basis of its limit', async () => {
    const job = await createRankingJob({
      limits: [{ nutrientId: 'iron', bound: 'max', amount: 5, basis: 'serving' }],
    });
    expect(await exportValues(job)).toEqual({
      'protein (g per 100 g)': '4',
      'iron (mg per serving)': '1',
    });
  });

  test('by a formula has the score and the partial-data flag', async () => {
    const result = await loadFormulaRanking(catalog, { protein: 1, iron: 1 });
    const values = await exportValues(createJob(createRankingDataRequest(result)), 'test-yam');
    expect(values).toMatchObject({ score: '25', partial_data: '1' });
  });

  test('by a ratio has the ratio and both amounts', async () => {
    const job = await createRankingJob({ target: { kind: 'ratio', id: 'iron', perId: 'protein' } });
    expect(await exportValues(job)).toEqual({
      'ratio (mg per g)': '0.5',
      'iron (mg per 100 g)': '2',
      'protein (g per 100 g)': '4',
    });
  });

  test('by a published score omits the inputs that are not listed nutrients', async () => {
    const job = await createRankingJob(
      { target: { kind: 'score', id: 'powerhouse' } },
      await openBuiltCatalog()
    );
    expect(parseCsv(await exportText(job))[0].join()).not.toMatch(/-iu/);
  });

  test('has every listed food', async () => {
    const source = await openBuiltCatalog();
    const [, ...rows] = parseCsv(await exportText(await createRankingJob({}, source)));
    expect(rows).toHaveLength(source.nutrients().find(({ id }) => id === 'protein')!.foodCount);
  });
});

test("a comparison has each food's chosen portion", async () => {
  const comparison = await compareFoods(catalog, ['test-kale', 'test-yam'], {
    basis: 'serving',
    portions: [{ label: null, grams: 300 }],
  });
  const request = createComparisonDataRequest(
    createTable(comparison, { matchingIds: new Set(['iron']) })
  );
  expect(await exportValues(createJob(request))).toEqual({ 'iron (mg per serving)': '6' });
});

test('a food has every nutrient per 100 g', async () => {
  const food = (await catalog.get('test-peas'))!;
  const request = createFoodDataRequest(food, food.serving, catalog.nutrients());
  expect(await exportValues(createJob(request), food.id)).toEqual({
    'energy (kcal per 100 g)': '',
    'protein (g per 100 g)': '10',
    'water (g per 100 g)': '',
    'iron (mg per 100 g)': '0',
  });
});

describe('over several time slices', () => {
  const foods = Array.from({ length: 200 }, (_, index): TestFood => [
    `Bean${index}`,
    { protein: 1 },
  ]);
  const source = createTestCatalog(...foods);

  beforeEach(() => {
    let timeMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (timeMs += 1000));
  });

  test('every row is written once', async () => {
    const [, ...rows] = parseCsv(await exportText(await createRankingJob({}, source)));
    expect(rows.map(([id]) => id)).toEqual(source.listFoods().map(({ id }) => id));
  });

  test('progress rises to 1', async () => {
    const fractions: number[] = [];
    await writeDataCsv(await createRankingJob({}, source), jest.fn(), {
      signal: new AbortController().signal,
      onProgress: (fraction) => fractions.push(fraction),
    });
    expect(fractions).toEqual([...new Set([...fractions, 1])].sort());
  });

  test('an abort stops the writing', async () => {
    const controller = new AbortController();
    const appendText = jest.fn((text: string) => text.includes('Bean') && controller.abort());
    await writeDataCsv(await createRankingJob({}, source), appendText, {
      signal: controller.signal,
      onProgress: jest.fn(),
    });
    // The header and one slice.
    expect(appendText).toHaveBeenCalledTimes(2);
  });
});

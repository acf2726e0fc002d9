import { createRankingCsv } from '@/lib/export/createRankingCsv';
import { createRankingDataRequest } from '@/lib/export/data/createRankingDataRequest';
import { getDefaultSelection } from '@/lib/export/data/dataRequest';
import { writeDataCsv } from '@/lib/export/data/writeDataCsv';
import { createFoodHandoutContent } from '@/lib/export/handouts/foodHandout';
import { formatRow } from '@/lib/nutrition/compare/formatRow';
import { sortFoods } from '@/lib/nutrition/compare/sortFoods';
import { formatRowShare } from '@/lib/nutrition/detail/describeTable';
import { createNutrientTable, findTableRow } from '@/lib/nutrition/detail/nutrientTable';
import { loadSwaps } from '@/lib/nutrition/detail/swaps';
import { DEFAULT_PERSON } from '@/lib/nutrition/person/person';
import { formatQuantity } from '@/lib/nutrition/quantity';
import type { Limit } from '@/lib/nutrition/ranking/limit';
import { describeOmission } from '@/lib/nutrition/ranking/omissions';
import { loadScatterPlot } from '@/lib/nutrition/scatter/scatterPlot';

import { addRecipes, createRecipe, getFoodId } from './recipeFixtures';
import { parseCsv } from '../export/parseCsv';
import { compareFoods, getRow } from '../support/loadComparisons';
import {
  listNames,
  listRows,
  loadFormulaRanking,
  loadNutrientRanking,
  loadRanking,
} from '../support/loadViews';
import { createTestCatalog } from '../support/testCatalog';
import { createTestPerson } from '../support/testPerson';

/** 100 g of the stew has 10 g of protein and at least 50 mg of sodium. */
const stew = createRecipe('Stew', { 'test-kale': 100, 'test-yam': 100 });
const catalog = addRecipes(
  createTestCatalog(
    ['Kale', { energy: 50, protein: 10, sodium: 100 }],
    ['Peas', { energy: 50, protein: 5, sodium: 300 }],
    ['Yam', { energy: 50, protein: 10 }]
  ),
  stew
);

function rankWithSodiumLimit(bound: Limit['bound'], amount: number) {
  return loadNutrientRanking(catalog, 'protein', {
    limits: [{ nutrientId: 'sodium', bound, amount, basis: 'eaten' }],
  });
}

async function loadStewTable(person = DEFAULT_PERSON) {
  const food = (await catalog.get(getFoodId(stew)))!;
  return createNutrientTable(food, food.serving, {
    nutrients: catalog.nutrients(),
    person,
    energyUnit: 'kcal',
  });
}

describe('in a ranking, a lower bound', () => {
  test('is ranked highest first, and reads "at least"', async () => {
    const rows = listRows(await loadNutrientRanking(catalog, 'sodium', { basis: 'kcal' }));
    expect(rows.map((row) => formatQuantity(row.quantity))).toEqual([
      '600 mg',
      '200 mg',
      'at least 100 mg',
    ]);
  });

  test.each(['eaten', 'kcal'] as const)(
    'is not ranked lowest first on the %s basis',
    async (basis) => {
      expect(
        listNames(await loadNutrientRanking(catalog, 'sodium', { order: 'asc', basis }))
      ).toEqual(['Kale', 'Peas']);
    }
  );

  test('is counted apart from the unmeasured foods', async () => {
    const { ranking } = await loadNutrientRanking(catalog, 'sodium', { order: 'asc' });
    expect(ranking.omissions.map(describeOmission)).toEqual([
      '1 not measured for sodium',
      '1 with only an “at least” value',
    ]);
  });

  test('never passes an upper limit', async () => {
    expect(listNames(await rankWithSodiumLimit('max', 1000))).toEqual(['Kale', 'Peas']);
  });

  test('passes a lower limit that its known part reaches', async () => {
    expect(listNames(await rankWithSodiumLimit('min', 50))).toContain('Stew');
  });

  test('fails a lower limit above its known part', async () => {
    expect(listNames(await rankWithSodiumLimit('min', 51))).not.toContain('Stew');
  });

  test.each([1, -1])('is partial data in a formula with a weight of %d', async (weight) => {
    const rows = listRows(await loadFormulaRanking(catalog, { protein: 1, sodium: weight }));
    expect(rows.find(({ food }) => food.name === 'Stew')?.isPartial).toBe(true);
  });

  test('gives no ratio', async () => {
    const target = { kind: 'ratio', id: 'sodium', perId: 'protein' } as const;
    expect(listNames(await loadRanking(catalog, { target, order: 'asc' }))).not.toContain('Stew');
  });

  test('is not plotted on an axis where less is better', async () => {
    const plot = await loadScatterPlot(
      catalog,
      await loadRanking(catalog, { againstId: 'sodium' })
    );
    expect(plot.foodIndexes.map((index) => plot.foods.get(index).name)).toEqual(['Kale', 'Peas']);
  });
});

describe('in a comparison, a lower bound', () => {
  const compareWithKale = () => compareFoods(catalog, [getFoodId(stew), 'test-kale']);

  test('has a sign', async () => {
    expect(formatRow(getRow(await compareWithKale(), 'sodium')).numbers).toEqual(['≥50', '100']);
  });

  test('gives no difference', async () => {
    expect(getRow(await compareWithKale(), 'sodium').differencePercent).toBeNull();
  });

  test('keeps another food from being marked highest', async () => {
    expect(getRow(await compareWithKale(), 'sodium').cells[1].isHighest).toBe(false);
  });

  test('is left out of the summary', async () => {
    expect((await compareWithKale()).summary).toEqual([]);
  });

  test('is last when sorted lowest first', async () => {
    const comparison = await compareFoods(catalog, [getFoodId(stew), 'test-kale', 'test-peas']);
    expect(sortFoods(comparison, { nutrientId: 'sodium', order: 'asc' })[2].food.label).toBe(
      'Stew'
    );
  });
});

describe('for one food, a lower bound', () => {
  test('gives a minimum share of the day', async () => {
    expect(formatRowShare(findTableRow(await loadStewTable(), 'sodium')!)).toBe('4%+');
  });

  test('is marked if its known part passes a ceiling', async () => {
    const person = createTestPerson({
      customTargets: [{ nutrientId: 'sodium', amount: 90, isCeiling: true }],
    });
    expect((await loadStewTable(person)).marks[0].text).toMatch(/over your daily limit for sodium/);
  });

  test('is not offered as a swap with less', async () => {
    const swaps = await loadSwaps(catalog, (await catalog.get('test-peas'))!, {
      nutrientId: 'sodium',
      direction: 'less',
    });
    expect(swaps.map(({ food }) => food.name)).toEqual(['Kale']);
  });
});

describe('in an export, a lower bound', () => {
  test('names the lacking ingredient in a handout', async () => {
    const { source } = createFoodHandoutContent(await loadStewTable()).renderBody(() => true);
    expect(source).toMatch(/No value for “Yam”[^]*at least 100 mg/);
  });

  test('has a sign in a ranking CSV', async () => {
    const { content } = createRankingCsv(
      await loadNutrientRanking(catalog, 'sodium'),
      'comma',
      new Date()
    );
    expect(parseCsv(content)[3][3]).toBe('≥ 50');
  });

  test('has an empty cell and an entry under at_least in the full data', async () => {
    const request = createRankingDataRequest(await loadNutrientRanking(catalog, 'sodium'));
    const selection = getDefaultSelection(request, catalog.nutrients());
    const parts: string[] = [];
    await writeDataCsv(
      { source: catalog, request, selection, energyUnit: 'kcal', format: 'comma' },
      (text) => parts.push(text),
      { signal: new AbortController().signal, onProgress: jest.fn() }
    );
    const [header, , , stewRow] = parseCsv(parts.join('')).map((row) => row.slice(-2));
    expect([header, stewRow]).toEqual([
      ['sodium (mg per 100 g)', 'at_least'],
      ['', 'sodium (mg per 100 g)=50'],
    ]);
  });
});

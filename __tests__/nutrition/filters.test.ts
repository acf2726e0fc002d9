import { listActiveFilters } from '@/lib/nutrition/ranking/activeFilters';
import { addLimit, describeLimit, type Limit } from '@/lib/nutrition/ranking/limit';
import { NO_FILTERS } from '@/lib/nutrition/ranking/rankingView';

import { listNames, loadRanking, type ViewChanges } from '../support/loadViews';
import { createTestCatalog } from '../support/testCatalog';

const catalog = createTestCatalog(
  ['Tuna, raw', { protein: 26, energy: 100, sodium: 140 }, { group: 'seafood', isPlant: false }],
  ['Cereal', { protein: 9, energy: 400, sodium: 280 }, { group: 'grain', isFortified: true }],
  ['Thyme', { protein: 5, energy: 0, sodium: 9 }, { isEveryday: false, category: 'Herbs' }],
  ['Cherries, raw', { protein: 1, energy: 50 }, { group: 'fruit', localName: '버찌' }]
);

function createSodiumLimit(bound: Limit['bound'], amount: number, basis: Limit['basis']): Limit {
  return { nutrientId: 'sodium', bound, amount, basis };
}

test.each<[ViewChanges, string[]]>([
  [{ groups: ['seafood', 'fruit'] }, ['Tuna, raw', 'Cherries, raw']],
  [{ everydayOnly: true }, ['Tuna, raw', 'Cereal', 'Cherries, raw']],
  [{ plantOnly: true }, ['Cereal', 'Thyme', 'Cherries, raw']],
  [{ hideFortified: true }, ['Tuna, raw', 'Thyme', 'Cherries, raw']],
  [{ everydayOnly: true, plantOnly: true, hideFortified: true }, ['Cherries, raw']],
  [{ favouritesOnly: true, favouriteIds: new Set(['test-thyme', 'rda-2410']) }, ['Thyme']],
  [{ categories: ['Herbs'] }, ['Thyme']],
  [{ requiredWords: ' RAW  tuna ' }, ['Tuna, raw']],
  [{ requiredWords: 'thyme, raw tuna,' }, ['Tuna, raw', 'Thyme']],
  [{ requiredWords: 'tun' }, []],
  [{ requiredWords: 'cherry' }, ['Cherries, raw']],
  [{ requiredWords: '버찌' }, ['Cherries, raw']],
  [{ requiredWords: '(tuna* [' }, ['Tuna, raw']],
  [{ excludedWords: 'raw cereals' }, ['Thyme']],
])('the filters %j keep %j', async (filters, expectedNames) => {
  expect(listNames(await loadRanking(catalog, filters))).toEqual(expectedNames);
});

test('an excluded word does not exclude a different word that starts with it', async () => {
  const foods = createTestCatalog(['Eggs', { protein: 13 }], ['Eggplant', { protein: 1 }]);
  expect(listNames(await loadRanking(foods, { excludedWords: 'egg' }))).toEqual(['Eggplant']);
});

describe('limits', () => {
  test.each([
    ['max', 140, 'eaten', ['Tuna, raw', 'Thyme']],
    ['min', 140, 'eaten', ['Tuna, raw', 'Cereal']],
    ['max', 70, 'kcal', ['Cereal']],
    ['min', 140, 'serving', ['Cereal']],
  ] as const)(
    'sodium %s %d on the %s basis keeps %j',
    async (bound, amount, basis, expectedNames) => {
      const limits = [createSodiumLimit(bound, amount, basis)];
      expect(listNames(await loadRanking(catalog, { limits }))).toEqual(expectedNames);
    }
  );

  test('all must hold', async () => {
    const limits = [createSodiumLimit('min', 10, 'eaten'), createSodiumLimit('max', 200, 'eaten')];
    expect(listNames(await loadRanking(catalog, { limits }))).toEqual(['Tuna, raw']);
  });

  test('allow for floating-point error', async () => {
    // 7 / 100 * 100 is 7.000000000000001.
    const boundaryCatalog = createTestCatalog(['Peas', { protein: 5, sodium: 7, energy: 100 }]);
    const limits = [createSodiumLimit('max', 7, 'kcal')];
    expect(listNames(await loadRanking(boundaryCatalog, { limits }))).toEqual(['Peas']);
  });

  test('report a food without the value as not measured', async () => {
    const limits = [createSodiumLimit('max', 140, 'eaten')];
    const { ranking } = await loadRanking(catalog, { limits });
    expect(ranking.unmeasuredIndexes.map((index) => ranking.foods[index].name)).toEqual([
      'Cherries, raw',
    ]);
  });

  test('replace a limit that differs only in its amount', () => {
    const newLimit = createSodiumLimit('max', 50, 'eaten');
    expect(addLimit([createSodiumLimit('max', 140, 'eaten')], newLimit)).toEqual([newLimit]);
  });

  test.each<[Limit, string]>([
    [createSodiumLimit('max', 140, 'serving'), 'Sodium ≤ 140 mg per serving'],
    [createSodiumLimit('min', 0.5, 'dry'), 'Sodium ≥ 0.5% of dry matter'],
    [
      { nutrientId: 'energy', bound: 'max', amount: 100, basis: 'eaten' },
      'Energy ≤ 418.4 kJ per 100 g',
    ],
  ])('%j reads "%s" in kJ mode', (limit, expectedText) => {
    expect(describeLimit(limit, catalog.nutrients(), 'kJ')).toBe(expectedText);
  });
});

test('each active filter has a change that removes only that filter', () => {
  const limits = [createSodiumLimit('min', 10, 'eaten'), createSodiumLimit('max', 200, 'eaten')];
  const activeFilters = listActiveFilters(
    { ...NO_FILTERS, plantOnly: true, requiredWords: '  ', limits },
    { nutrients: catalog.nutrients(), tables: [], energyUnit: 'kcal' }
  );
  expect(activeFilters.map((filter) => filter.removal)).toEqual([
    { limits: [limits[1]] },
    { limits: [limits[0]] },
    { plantOnly: false },
  ]);
});

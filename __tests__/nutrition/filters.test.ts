import { formatQuantity } from '@/lib/nutrition/quantity';
import { findBlockingFilter } from '@/lib/nutrition/ranking/blockingFilters';
import { addLimit, describeLimit, type Limit } from '@/lib/nutrition/ranking/limit';
import { changeView } from '@/lib/nutrition/ranking/viewChanges';

import { listNames, listRows, loadRanking, type ViewChanges } from '../support/loadViews';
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
  [{ tableIds: ['home'], homeTables: { country: 'KR', tableIds: ['rda'] } }, []],
  [{ tableIds: ['home'], groups: ['grain'] }, ['Cereal']],
  [{ categories: ['Herbs'] }, ['Thyme']],
  [{ requiredWords: ' RAW  tuna ' }, ['Tuna, raw']],
  [{ requiredWords: 'thyme, raw tuna,' }, ['Tuna, raw', 'Thyme']],
  [{ requiredWords: 'tun' }, []],
  [{ requiredWords: 'cherry' }, ['Cherries, raw']],
  [{ requiredWords: '버찌' }, ['Cherries, raw']],
  [{ requiredWords: '(tuna* [' }, ['Tuna, raw']],
  [{ excludedWords: 'raw, cereals' }, ['Thyme']],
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
    expect(ranking.omissions[0].listFoods().map((food) => food.name)).toEqual(['Cherries, raw']);
  });

  test("show a limited nutrient's amount once in each row", async () => {
    const limits = [
      createSodiumLimit('min', 10, 'serving'),
      createSodiumLimit('max', 99, 'serving'),
    ];
    const [{ amounts }] = listRows(await loadRanking(catalog, { limits }));
    expect(
      amounts.map(({ nutrient, quantity }) => [nutrient.id, formatQuantity(quantity)])
    ).toEqual([['sodium', '70 mg']]);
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

describe('an active filter', () => {
  const limits = [createSodiumLimit('min', 10, 'eaten'), createSodiumLimit('max', 200, 'eaten')];

  test('is removed without the others', async () => {
    const { view, activeFilters } = await loadRanking(catalog, { plantOnly: true, limits });
    expect(changeView(view, activeFilters[0].removal)).toEqual({ ...view, limits: [limits[1]] });
  });

  test('is restored at its index', async () => {
    const { view, activeFilters } = await loadRanking(catalog, { limits });
    const { removal, restoration } = activeFilters[0];
    expect(changeView(changeView(view, removal), restoration)).toEqual(view);
  });
});

describe('for an empty ranking', () => {
  test('the filter whose removal returns the most foods is found', async () => {
    const limits = [createSodiumLimit('min', 999, 'eaten')];
    const result = await loadRanking(catalog, { plantOnly: true, limits });
    expect(await findBlockingFilter(catalog, result)).toMatchObject({
      label: 'Sodium ≥ 999 mg per 100 g',
      foodCount: 3,
    });
  });

  test('no filter is found if every food fails two', async () => {
    const result = await loadRanking(catalog, { groups: ['meat'], requiredWords: 'beef' });
    expect(await findBlockingFilter(catalog, result)).toBeNull();
  });
});

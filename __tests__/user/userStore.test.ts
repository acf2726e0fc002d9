import fc from 'fast-check';

import { createMemoryUserStore } from '@/dev/memoryUserStore';
import { getSetting } from '@/lib/user/userData';
import type { UserChange, UserStore } from '@/lib/user/userStore';

import { anyChanges } from './arbitraries';
import { createFormula, createTimestamp, createUuid, openSqliteStore } from './userRecords';

function createViewChange(foodCode: number, minute: number): UserChange {
  return {
    type: 'putRecentView',
    recentView: { foodId: `usda-${foodCode}`, viewedAt: createTimestamp(minute) },
  };
}

describe.each([
  ['SQLite', () => openSqliteStore()],
  ['in-memory', async () => createMemoryUserStore()],
])('the %s UserStore', (_name, openStore) => {
  let store: UserStore;

  const loadRecentIds = async () => (await store.load()).recentViews.map((view) => view.foodId);

  beforeEach(async () => {
    store = await openStore();
  });

  test('starts empty', async () => {
    expect(await store.load()).toEqual({
      formulas: [],
      savedRankings: [],
      favourites: [],
      recentViews: [],
      settings: [],
    });
  });

  test.each([
    ['defaultBasis', 'eaten'],
    ['energyUnit', 'kcal'],
    ['csvFormat', 'comma'],
  ] as const)('defaults %s to %s', async (key, expectedValue) => {
    expect(getSetting(await store.load(), key)).toBe(expectedValue);
  });

  test.each([`Kim's "best"`, '💪🏽 Gains', '고단백', '=SUM(A1)', '007', 'a\\b', '{"a":1}'])(
    'returns the formula name %s unchanged',
    async (name) => {
      const formula = createFormula(1, { name });
      await store.apply([{ type: 'putFormula', formula }]);
      expect((await store.load()).formulas).toEqual([formula]);
    }
  );

  test('applies concurrent saves of one formula in call order', async () => {
    const edited = createFormula(1, { terms: [{ nutrientId: 'iodine', weight: 0.3 }] });
    await Promise.all([
      store.apply([{ type: 'putFormula', formula: createFormula(1) }]),
      store.apply([{ type: 'putFormula', formula: edited }]),
    ]);
    expect((await store.load()).formulas).toEqual([edited]);
  });

  test('deletes only the named formula', async () => {
    const formulas = [createFormula(1), createFormula(2)];
    await store.apply(formulas.map((formula) => ({ type: 'putFormula', formula })));
    await store.apply([{ type: 'deleteFormula', id: formulas[0].id }]);
    expect((await store.load()).formulas).toEqual([formulas[1]]);
  });

  test('stores and deletes a saved ranking', async () => {
    const savedRanking = {
      id: createUuid(1),
      name: 'Iron',
      params: { by: 'iron' },
      createdAt: createTimestamp(0),
    };
    await store.apply([{ type: 'putSavedRanking', savedRanking }]);
    expect((await store.load()).savedRankings).toEqual([savedRanking]);
    await store.apply([{ type: 'deleteSavedRanking', id: savedRanking.id }]);
    expect((await store.load()).savedRankings).toEqual([]);
  });

  test('stores and deletes a favourite', async () => {
    const favourite = { foodId: 'rda-2410', addedAt: createTimestamp(0) };
    await store.apply([{ type: 'putFavourite', favourite }]);
    expect((await store.load()).favourites).toEqual([favourite]);
    await store.apply([{ type: 'deleteFavourite', foodId: favourite.foodId }]);
    expect((await store.load()).favourites).toEqual([]);
  });

  test('stores a setting', async () => {
    const setting = { key: 'energyUnit', value: 'kJ', updatedAt: createTimestamp(0) } as const;
    await store.apply([{ type: 'putSetting', setting }]);
    expect(getSetting(await store.load(), 'energyUnit')).toBe('kJ');
  });

  test('keeps the last 20 views, newest first', async () => {
    for (let index = 1; index <= 25; index++) await store.apply([createViewChange(index, index)]);
    const expectedIds = Array.from({ length: 20 }, (_, index) => `usda-${25 - index}`);
    expect(await loadRecentIds()).toEqual(expectedIds);
  });

  test('moves a food that is viewed again to the front', async () => {
    await store.apply([createViewChange(1, 1), createViewChange(2, 2), createViewChange(1, 3)]);
    expect(await loadRecentIds()).toEqual(['usda-1', 'usda-2']);
  });
});

test('both stores hold the same data after any changes', async () => {
  const property = fc.asyncProperty(anyChanges, anyChanges, async (...batches) => {
    const sqliteStore = await openSqliteStore();
    const memoryStore = createMemoryUserStore();
    for (const changes of batches) {
      await sqliteStore.apply(changes);
      await memoryStore.apply(changes);
    }
    expect(await sqliteStore.load()).toEqual(await memoryStore.load());
  });
  await fc.assert(property, { seed: 1, numRuns: 50 });
});

test('the SQLite store rejects a record that it could not load again', async () => {
  const store = await openSqliteStore();
  const formula = createFormula(1, { terms: [] });
  await expect(store.apply([{ type: 'putFormula', formula }])).rejects.toThrow();
  expect((await store.load()).formulas).toEqual([]);
});

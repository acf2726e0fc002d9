import fc from 'fast-check';

import { createMemoryUserStore } from '@/dev/memoryUserStore';
import { migrateDatabase } from '@/lib/user/database/migrations';
import { describeWriteFailure } from '@/lib/user/describeWriteFailure';
import { diffRecords } from '@/lib/user/diffRecords';
import { getSetting } from '@/lib/user/userData';
import type { UserStore } from '@/lib/user/userStore';

import { anyChanges } from './arbitraries';
import {
  createFormula,
  createTimestamp,
  createUuid,
  openSqliteStore,
  saveFormula,
  zeroRootPage,
} from './userRecords';
import { openSqlJsDatabase } from '../support/sqlJsDatabase';

describe.each([
  ['SQLite', () => openSqliteStore()],
  ['in-memory', async () => createMemoryUserStore()],
])('the %s UserStore', (_name, openStore) => {
  let store: UserStore;

  beforeEach(async () => {
    store = await openStore();
  });

  test('starts empty', async () => {
    expect(await store.load()).toEqual({
      formulas: [],
      savedRankings: [],
      favourites: [],
      recentViews: [],
      profiles: [],
      hiddenFoods: [],
      ownFoods: [],
      recipes: [],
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
      await saveFormula(store, formula);
      expect((await store.load()).formulas).toEqual([formula]);
    }
  );

  test('applies concurrent saves of one formula in call order', async () => {
    const edited = createFormula(1, { terms: [{ nutrientId: 'iodine', weight: 0.3 }] });
    await Promise.all([saveFormula(store, createFormula(1)), saveFormula(store, edited)]);
    expect((await store.load()).formulas).toEqual([edited]);
  });

  test('deletes only the named formula', async () => {
    const formulas = [createFormula(1), createFormula(2)];
    await store.apply(formulas.map((record) => ({ type: 'put', kind: 'formulas', record })));
    await store.apply([{ type: 'delete', kind: 'formulas', key: formulas[0].id }]);
    expect((await store.load()).formulas).toEqual([formulas[1]]);
  });

  test('stores and deletes a saved ranking', async () => {
    const savedRanking = {
      id: createUuid(1),
      name: 'Iron',
      params: { by: 'iron' },
      createdAt: createTimestamp(0),
    };
    await store.apply([{ type: 'put', kind: 'savedRankings', record: savedRanking }]);
    expect((await store.load()).savedRankings).toEqual([savedRanking]);
    await store.apply([{ type: 'delete', kind: 'savedRankings', key: savedRanking.id }]);
    expect((await store.load()).savedRankings).toEqual([]);
  });

  test('stores and deletes a favourite', async () => {
    const favourite = { foodId: 'rda-2410', addedAt: createTimestamp(0) };
    await store.apply([{ type: 'put', kind: 'favourites', record: favourite }]);
    expect((await store.load()).favourites).toEqual([favourite]);
    await store.apply([{ type: 'delete', kind: 'favourites', key: favourite.foodId }]);
    expect((await store.load()).favourites).toEqual([]);
  });

  test('stores a setting', async () => {
    const setting = { key: 'energyUnit', value: 'kJ', updatedAt: createTimestamp(0) } as const;
    await store.apply([{ type: 'put', kind: 'settings', record: setting }]);
    expect(getSetting(await store.load(), 'energyUnit')).toBe('kJ');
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
  await expect(saveFormula(store, formula)).rejects.toThrow();
  expect((await store.load()).formulas).toEqual([]);
});

test('a large write reports its progress in steps', async () => {
  const formulas = Array.from({ length: 2000 }, (_, index) => createFormula(index));
  const onProgress = jest.fn();
  await (await openSqliteStore()).apply(diffRecords('formulas', [], formulas), onProgress);
  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

test('a write that reaches a zeroed index page is reported as damage, not as full storage', async () => {
  const database = await openSqlJsDatabase();
  await migrateDatabase(database);
  const bytes = await zeroRootPage(await database.serializeAsync(), 'sqlite_autoindex_record_1');
  const store = await openSqliteStore(bytes);

  const message = await saveFormula(store, createFormula(1)).catch(describeWriteFailure);

  expect(message).toContain('the file with your data is damaged');
});

import { openUserStore } from '@/lib/user/openUserStore';
import { NewerDatabaseError } from '@/lib/user/userStore';

import { createFixtureBytes, createFormula } from './userRecords';
import { closeAllConnections, databaseFiles } from '../support/fakeExpoSqlite';

jest.mock('expo-sqlite', () => jest.requireActual('../support/fakeExpoSqlite'));

const FORMULA = createFormula(1);

async function saveFormulaAndClose(): Promise<void> {
  const { store } = await openUserStore(true);
  await store.apply([{ type: 'putFormula', formula: FORMULA }]);
  await closeAllConnections();
}

beforeEach(() => databaseFiles.clear());
afterEach(closeAllConnections);

test('a formula survives a restart', async () => {
  await saveFormulaAndClose();
  const { store, isFallback } = await openUserStore(false);
  expect(isFallback).toBe(false);
  expect((await store.load()).formulas).toEqual([FORMULA]);
});

test('a database from a newer version is reported as such', async () => {
  databaseFiles.set('user.db', await createFixtureBytes('PRAGMA user_version = 999'));
  await expect(openUserStore(false)).rejects.toBeInstanceOf(NewerDatabaseError);
});

describe.each([
  ['from a newer version', () => createFixtureBytes('PRAGMA user_version = 999')],
  ['that is not an SQLite file', async () => new Uint8Array(4096).fill(7)],
  ['that is truncated', async () => (await createFixtureBytes()).slice(0, 6000)],
  ['with an invalid row', () => createFixtureBytes("UPDATE formula SET terms = '[{'")],
  ['with a missing table', () => createFixtureBytes('DROP TABLE setting')],
  ['with tables but no version', () => createFixtureBytes('PRAGMA user_version = 0')],
])('a user database %s', (_description, createBytes) => {
  let originalBytes: Uint8Array;

  beforeEach(async () => {
    originalBytes = await createBytes();
    databaseFiles.set('user.db', originalBytes);
  });

  test('is reported at each launch until the user chooses to continue', async () => {
    await expect(openUserStore(false)).rejects.toThrow();
    await expect(openUserStore(false)).rejects.toThrow();
  });

  test('is unchanged after the user continues and saves', async () => {
    await saveFormulaAndClose();
    expect(Buffer.compare(databaseFiles.get('user.db')!, originalBytes)).toBe(0);
  });

  test('is replaced by a fallback that persists across launches', async () => {
    await saveFormulaAndClose();
    const { store, isFallback } = await openUserStore(false);
    expect(isFallback).toBe(true);
    expect((await store.load()).formulas).toEqual([FORMULA]);
  });
});

describe('once the user database is readable again', () => {
  beforeEach(async () => {
    databaseFiles.set('user.db', await createFixtureBytes('PRAGMA user_version = 999'));
    await saveFormulaAndClose();
    databaseFiles.set('user.db', await createFixtureBytes());
  });

  test("the fallback's data is merged into it", async () => {
    const { formulas } = await (await openUserStore(false)).store.load();
    expect(formulas.map(({ name }) => name)).toEqual([`=Kim's "미역" 🌊`, FORMULA.name]);
  });

  test('the initial data includes the merge', async () => {
    const { store, initialData } = await openUserStore(false);
    expect(initialData.formulas).toContainEqual(FORMULA);
    expect(initialData).toEqual(await store.load());
  });

  test('a merged formula that the user deletes stays deleted', async () => {
    await (await openUserStore(false)).store.apply([{ type: 'deleteFormula', id: FORMULA.id }]);
    await closeAllConnections();
    const { formulas } = await (await openUserStore(false)).store.load();
    expect(formulas).not.toContainEqual(FORMULA);
  });

  test('a corrupt fallback does not prevent it from opening', async () => {
    databaseFiles.set('user-fallback.db', new Uint8Array(4096).fill(7));
    expect(await openUserStore(false)).toMatchObject({ isFallback: false });
  });
});

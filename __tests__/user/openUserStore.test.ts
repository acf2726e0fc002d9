import AsyncStorage from '@react-native-async-storage/async-storage';

import { diffRecords } from '@/lib/user/diffRecords';
import { openUserStore } from '@/lib/user/openUserStore';

import {
  createFixtureBytes,
  createFormula,
  createUuid,
  openSqliteStore,
  saveFormula,
  zeroRootPage,
} from './userRecords';
import { closeAllConnections, databaseFiles } from '../support/fakeExpoSqlite';

jest.mock('expo-sqlite', () => jest.requireActual('../support/fakeExpoSqlite'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

const FORMULA = createFormula(1);
const FIXTURE_FORMULA_NAME = `=Kim's "미역" 🌊`;
const GARBAGE_BYTES = new Uint8Array(4096).fill(7);
const PAGE_SIZE = 4096;

/** Opens the store as a new launch does. */
async function launchStore({ isLossAccepted = false, isCatalogInstalled = false } = {}) {
  await closeAllConnections();
  return openUserStore({ isLossAccepted, hasEarlierInstall: async () => isCatalogInstalled });
}

async function continueAndSaveFormula(): Promise<void> {
  await saveFormula((await launchStore({ isLossAccepted: true })).store, FORMULA);
  await closeAllConnections();
}

function readFile(name: string): string {
  return Buffer.from(databaseFiles.get(name)!).toString('latin1');
}

beforeEach(async () => {
  await closeAllConnections();
  databaseFiles.clear();
  await AsyncStorage.clear();
});

test('a formula survives a restart', async () => {
  await continueAndSaveFormula();
  expect(await launchStore()).toMatchObject({
    initialData: { formulas: [FORMULA] },
    bypassedFault: null,
  });
});

test("version 1 formulas with repeated, invisible or presets' names are renamed and stored", async () => {
  const inserts = ['Lean', 'Lean', 'Lean (2)', '\u200B', 'Lean Diet'].map(
    (name, index) => `INSERT INTO formula
      SELECT '${createUuid(index)}', '${name}', terms, created_at, updated_at FROM formula LIMIT 1;`
  );
  databaseFiles.set('user.db', await createFixtureBytes(inserts.join('')));

  const { formulas } = await (await launchStore()).store.load();

  expect(formulas.map(({ name }) => name).reverse()).toEqual([
    'Lean',
    'Lean (3)',
    'Lean (2)',
    'Untitled formula',
    'Lean Diet (2)',
    FIXTURE_FORMULA_NAME,
  ]);
});

describe.each([
  [
    'favourites',
    '2027-01-05T12:0x',
    "UPDATE favourite SET added_at = '2027-01-05T12:0x' WHERE food_id = 'rda-2410'",
  ],
  ['formulas', '[{oops', "UPDATE formula SET terms = '[{oops'"],
])('one invalid record among the %s', (kind, invalidText, sql) => {
  beforeEach(async () => {
    databaseFiles.set('user.db', await createFixtureBytes(sql));
  });

  test('is reported, and the other nine records load', async () => {
    const { initialData, invalidRecords } = await launchStore();
    expect(invalidRecords).toMatchObject([{ kind }]);
    expect(Object.values(initialData).flat()).toHaveLength(9);
  });

  test('stays in the database through the migration and a save', async () => {
    await continueAndSaveFormula();
    expect((await launchStore()).invalidRecords).toHaveLength(1);
    expect(readFile('user.db')).toContain(`"${invalidText}"`);
  });
});

describe.each([
  [1, 'sqlite_autoindex_formula_1'],
  [2, 'sqlite_autoindex_record_1'],
])('a version %d database with a zeroed index page', (version, indexName) => {
  beforeEach(async () => {
    databaseFiles.set(
      'user.db',
      await zeroRootPage(await createFixtureBytes('', version), indexName)
    );
  });

  test('is recovered whole, without a question', async () => {
    const expectedData = await (await openSqliteStore(await createFixtureBytes())).load();
    expect(await launchStore()).toMatchObject({ initialData: expectedData, salvage: 'complete' });
  });

  test('is unchanged after a save, which persists', async () => {
    const expectedContent = readFile('user.db');
    await continueAndSaveFormula();
    expect((await launchStore()).initialData.formulas).toContainEqual(FORMULA);
    expect(readFile('user.db')).toBe(expectedContent);
  });
});

describe('a database of 300 formulas', () => {
  const formulas = Array.from({ length: 300 }, (_, index) => createFormula(index));

  beforeEach(async () => {
    await (await launchStore()).store.apply(diffRecords('formulas', [], formulas));
    await closeAllConnections();
  });

  test('loses only the records on a zeroed table page', async () => {
    const pageStart =
      Math.floor(readFile('user.db').indexOf('Formula 150') / PAGE_SIZE) * PAGE_SIZE;
    const lostNames = readFile('user.db')
      .slice(pageStart, pageStart + PAGE_SIZE)
      .match(/Formula \d+/g)!;
    databaseFiles.get('user.db')!.fill(0, pageStart, pageStart + PAGE_SIZE);

    const { initialData, salvage } = await launchStore({ isLossAccepted: true });

    expect(salvage).toBe('partial');
    expect(initialData.formulas).toHaveLength(formulas.length - lostNames.length);
  });

  test('keeps its leading records when it is cut in half', async () => {
    const bytes = databaseFiles.get('user.db')!;
    databaseFiles.set('user.db', bytes.slice(0, bytes.length / 2));

    const { initialData } = await launchStore({ isLossAccepted: true });

    expect(initialData.formulas).toEqual(expect.arrayContaining(formulas.slice(0, 100)));
  });
});

describe.each([
  ['from a newer version', 'newer', () => createFixtureBytes('PRAGMA user_version = 999')],
  ['that is not an SQLite file', 'corrupt', async () => GARBAGE_BYTES],
  ['with a missing table', 'corrupt', () => createFixtureBytes('DROP TABLE setting')],
  ['with tables but no version', 'corrupt', () => createFixtureBytes('PRAGMA user_version = 0')],
])('a user database %s', (_description, fault, createBytes) => {
  beforeEach(async () => {
    databaseFiles.set('user.db', await createBytes());
  });

  test(`is reported as ${fault} at each launch until the user continues`, async () => {
    await expect(launchStore()).rejects.toMatchObject({ fault });
    await expect(launchStore()).rejects.toMatchObject({ fault });
  });

  test('is unchanged after the user continues and saves', async () => {
    const expectedContent = readFile('user.db');
    await continueAndSaveFormula();
    expect(readFile('user.db')).toBe(expectedContent);
  });

  test('is replaced by a fallback that persists across launches', async () => {
    await continueAndSaveFormula();
    const { initialData, bypassedFault } = await launchStore();
    expect(bypassedFault).toBe(fault);
    expect(initialData.formulas).toContainEqual(FORMULA);
  });
});

test('with the database and its fallback both corrupt, a third file takes over', async () => {
  databaseFiles.set('user.db', GARBAGE_BYTES).set('user-fallback.db', GARBAGE_BYTES);
  await continueAndSaveFormula();
  expect((await launchStore()).initialData.formulas).toEqual([FORMULA]);
  expect(databaseFiles.get('user-fallback.db')).toBe(GARBAGE_BYTES);
});

describe('a database of zero bytes', () => {
  test('is reported as missing at each launch until the user continues', async () => {
    await continueAndSaveFormula();
    databaseFiles.set('user.db', new Uint8Array());
    await expect(launchStore()).rejects.toMatchObject({ fault: 'missing' });
    await expect(launchStore()).rejects.toMatchObject({ fault: 'missing' });

    await continueAndSaveFormula();
    expect((await launchStore()).initialData.formulas).toEqual([FORMULA]);
  });

  test('is reported when it is the fallback', async () => {
    databaseFiles.set(
      'user.db',
      await zeroRootPage(await createFixtureBytes(), 'sqlite_autoindex_formula_1')
    );
    await continueAndSaveFormula();
    databaseFiles.set('user-fallback.db', new Uint8Array());
    await expect(launchStore()).rejects.toMatchObject({ fault: 'missing' });
  });

  test('is reported when only the installed catalog shows an earlier launch', async () => {
    await expect(launchStore({ isCatalogInstalled: true })).rejects.toMatchObject({
      fault: 'missing',
    });
  });
});

describe('once the user database is readable again', () => {
  beforeEach(async () => {
    databaseFiles.set('user.db', await createFixtureBytes('PRAGMA user_version = 999'));
    await continueAndSaveFormula();
    databaseFiles.set('user.db', await createFixtureBytes());
  });

  test("the fallback's data is merged into it", async () => {
    const { formulas } = (await launchStore()).initialData;
    expect(formulas.map(({ name }) => name)).toEqual([FIXTURE_FORMULA_NAME, FORMULA.name]);
  });

  test('a merged formula that the user deletes stays deleted', async () => {
    await (
      await launchStore()
    ).store.apply([{ type: 'delete', kind: 'formulas', key: FORMULA.id }]);
    expect((await launchStore()).initialData.formulas).not.toContainEqual(FORMULA);
  });

  test('a corrupt fallback does not prevent it from opening', async () => {
    databaseFiles.set('user-fallback.db', GARBAGE_BYTES);
    expect(await launchStore()).toMatchObject({ bypassedFault: null });
  });
});

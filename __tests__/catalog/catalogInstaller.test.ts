import { SAMPLE_TABLE } from '@/dev/sampleTable';
import { createCatalogInstaller } from '@/lib/catalog/catalogInstaller';
import { copyCatalogAsset } from '@/lib/catalog/copyCatalogAsset';
import { buildDatabase, type BuiltDatabase } from '@/scripts/catalog/database/buildDatabase';

import { closeAllConnections, databaseFiles } from '../support/fakeExpoSqlite';
import { openSqlJsDatabase } from '../support/sqlJsDatabase';
import { createTestTable } from '../support/testCatalog';

jest.mock('@/lib/catalog/getCatalogDirectory', () => ({ getCatalogDirectory: () => '.' }));
jest.mock('expo-sqlite', () => jest.requireActual('../support/fakeExpoSqlite'));
jest.mock('@/lib/catalog/copyCatalogAsset', () => ({ copyCatalogAsset: jest.fn() }));

let bundled: BuiltDatabase;

const createInstaller = () => createCatalogInstaller(1, bundled.details.version);

function setAssetBytes(bytes: Uint8Array): void {
  jest
    .mocked(copyCatalogAsset)
    .mockReset()
    .mockImplementation(async (_assetId, databaseName) => {
      databaseFiles.set(databaseName, bytes);
    });
}

/** Overwrites the root page of `food_value`, which opening the catalog does not read. */
async function corruptValues(bytes: Uint8Array): Promise<Uint8Array> {
  const database = await openSqlJsDatabase(bytes);
  const { offset } = await database.getFirstAsync(`
    SELECT (rootpage - 1) * page_size AS offset
    FROM sqlite_master, pragma_page_size WHERE name = 'food_value'`);
  return bytes.slice().fill(0xff, offset, offset + 100);
}

beforeAll(async () => {
  bundled = await buildDatabase([SAMPLE_TABLE]);
});

beforeEach(() => {
  databaseFiles.clear();
  setAssetBytes(bundled.bytes);
});

afterEach(closeAllConnections);

test('the first launch installs the asset', async () => {
  expect((await createInstaller().open()).getDetails()).toEqual(bundled.details);
});

test('a later launch copies nothing', async () => {
  databaseFiles.set('catalog.db', bundled.bytes);
  await createInstaller().open();
  expect(copyCatalogAsset).not.toHaveBeenCalled();
});

test('a changed asset replaces the installed copy', async () => {
  const previous = await buildDatabase([createTestTable([['Kale', { protein: 4 }]])]);
  databaseFiles.set('catalog.db', previous.bytes);
  expect((await createInstaller().open()).getDetails()).toEqual(bundled.details);
});

test('a copy that leaves an empty database is rejected', async () => {
  setAssetBytes(new Uint8Array());
  await expect(createInstaller().open()).rejects.toThrow('version');
});

test('a copy that fails quick_check is rejected', async () => {
  setAssetBytes(await corruptValues(bundled.bytes));
  await expect(createInstaller().open()).rejects.toThrow(/quick_check|malformed/);
});

test('the integrity check finds corruption that opening does not, until a reinstall', async () => {
  databaseFiles.set('catalog.db', await corruptValues(bundled.bytes));
  const installer = createInstaller();
  await installer.open();
  expect(await installer.checkIntegrity()).toBe(false);
  await installer.reinstall();
  expect(await installer.checkIntegrity()).toBe(true);
});

test('a reinstall recovers an unreadable catalog and keeps the user database', async () => {
  const userBytes = Uint8Array.of(1, 2, 3);
  databaseFiles.set('user.db', userBytes).set('catalog.db', new Uint8Array(4096).fill(7));
  const installer = createInstaller();
  await expect(installer.open()).rejects.toThrow('not a database');
  expect((await installer.reinstall()).getDetails()).toEqual(bundled.details);
  expect(databaseFiles.get('user.db')).toBe(userBytes);
});

import { applyChanges } from '@/lib/user/applyChanges';
import { formatBackup } from '@/lib/user/backup/formatBackup';
import { parseBackup } from '@/lib/user/backup/parseBackup';
import { migrateDatabase } from '@/lib/user/database/migrations';

import { createFixtureBytes, createFormula, createUserData, openSqliteStore } from './userRecords';
import { readFixture } from '../support/readFixture';
import { openSqlJsDatabase } from '../support/sqlJsDatabase';

const VERSION_1_BACKUP = JSON.parse(readFixture('backupV1.json'));
const VERSION_2_BACKUP = JSON.parse(readFixture('backupV2.json'));
const { formulas, savedRankings, favourites, recentViews, settings } = VERSION_1_BACKUP;
/** The content of every fixture. */
const EXPECTED_DATA = createUserData({
  formulas,
  savedRankings,
  favourites,
  recentViews,
  settings,
});
const VERSION_2_DATA = applyChanges(EXPECTED_DATA, [
  { type: 'put', kind: 'ownFoods', record: VERSION_2_BACKUP.ownFoods[0] },
  { type: 'put', kind: 'recipes', record: VERSION_2_BACKUP.recipes[0] },
  { type: 'put', kind: 'settings', record: { key: 'theme', value: 'light' } },
]);

async function readMigratedSchema(bytes?: Uint8Array) {
  const database = await openSqlJsDatabase(bytes);
  await migrateDatabase(database);
  return database.getAllAsync(`
    SELECT user_version, tables.name AS table_name, columns.*
    FROM pragma_user_version, sqlite_master AS tables, pragma_table_info(tables.name) AS columns
    ORDER BY table_name, columns.cid`);
}

test.each([1, 2])('a version %d database opens with all its data', async (version) => {
  const store = await openSqliteStore(await createFixtureBytes('', version));
  expect(await store.load()).toEqual(EXPECTED_DATA);
});

test.each([1, 2])('a version %d database migrates to the schema of a new one', async (version) => {
  const bytes = await createFixtureBytes('', version);
  expect(await readMigratedSchema(bytes)).toEqual(await readMigratedSchema());
});

test('a migrated version 1 database stores an own food beside its data', async () => {
  const { ownFoods } = VERSION_2_BACKUP;
  const store = await openSqliteStore(await createFixtureBytes());
  await store.apply([{ type: 'put', kind: 'ownFoods', record: ownFoods[0] }]);
  expect(await store.load()).toEqual({ ...EXPECTED_DATA, ownFoods });
});

test('migrating a current database writes nothing', async () => {
  const database = await openSqlJsDatabase();
  await migrateDatabase(database);
  await database.execAsync('PRAGMA query_only = ON');
  await expect(migrateDatabase(database)).resolves.toBeUndefined();
});

test('a version 1 backup opens with all its data', async () => {
  expect(await parseBackup(readFixture('backupV1.json'))).toEqual(EXPECTED_DATA);
});

test('a version 1 backup with repeated and invisible names opens with unique, visible ones', async () => {
  const oldFormulas = ['Lean', 'Lean', '\u200B'].map((name, index) =>
    createFormula(index, { name })
  );
  const data = await parseBackup(JSON.stringify({ ...VERSION_1_BACKUP, formulas: oldFormulas }));
  expect(data.formulas.map(({ name }) => name)).toEqual(['Untitled formula', 'Lean (2)', 'Lean']);
});

test('a version 2 backup opens with all its data', async () => {
  expect(await parseBackup(readFixture('backupV2.json'))).toEqual(VERSION_2_DATA);
});

test('a new backup has the version 2 format', () => {
  const text = formatBackup(VERSION_2_DATA, new Date('2027-01-08T15:00:00Z'));
  expect(JSON.parse(text)).toEqual(JSON.parse(readFixture('backupV2.json')));
});

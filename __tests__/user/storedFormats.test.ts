import { formatBackup, parseBackup } from '@/lib/user/backup';
import { migrateDatabase } from '@/lib/user/migrations';

import { createFixtureBytes, openSqliteStore } from './userRecords';
import { readFixture } from '../support/readFixture';
import { openSqlJsDatabase } from '../support/sqlJsDatabase';

const BACKUP_TEXT = readFixture('backupV1.json');
const { formulas, savedRankings, favourites, recentViews, settings } = JSON.parse(BACKUP_TEXT);
/** The content of both version 1 fixtures. */
const EXPECTED_DATA = { formulas, savedRankings, favourites, recentViews, settings };

async function readMigratedSchema(bytes?: Uint8Array) {
  const database = await openSqlJsDatabase(bytes);
  await migrateDatabase(database);
  return database.getAllAsync(`
    SELECT user_version, tables.name AS table_name, columns.*
    FROM pragma_user_version, sqlite_master AS tables, pragma_table_info(tables.name) AS columns
    ORDER BY table_name, columns.cid`);
}

test('a version 1 database opens with all its data', async () => {
  const store = await openSqliteStore(await createFixtureBytes());
  expect(await store.load()).toEqual(EXPECTED_DATA);
});

test('a new database and a version 1 database migrate to the same schema', async () => {
  expect(await readMigratedSchema()).toEqual(await readMigratedSchema(await createFixtureBytes()));
});

test('migrating a current database writes nothing', async () => {
  const database = await openSqlJsDatabase();
  await migrateDatabase(database);
  await database.execAsync('PRAGMA query_only = ON');
  await expect(migrateDatabase(database)).resolves.toBeUndefined();
});

test('a version 1 backup opens with all its data', () => {
  expect(parseBackup(BACKUP_TEXT)).toEqual(EXPECTED_DATA);
});

test('a new backup has the version 1 format', () => {
  const text = formatBackup(EXPECTED_DATA, new Date('2027-01-08T15:00:00Z'));
  expect(JSON.parse(text)).toEqual(JSON.parse(BACKUP_TEXT));
});

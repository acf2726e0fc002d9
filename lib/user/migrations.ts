import type { SQLiteDatabase } from 'expo-sqlite';

import { NewerDatabaseError } from './userStore';

/** Entry N takes `user_version` from N to N + 1. Never edit a released entry; append another. */
const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE formula (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    terms TEXT NOT NULL, -- JSON array of { nutrientId, weight }
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );
  CREATE TABLE saved_ranking (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    params TEXT NOT NULL, -- JSON object of link parameters
    created_at TEXT NOT NULL
  );
  CREATE TABLE favourite (food_id TEXT PRIMARY KEY NOT NULL, added_at TEXT NOT NULL);
  CREATE TABLE recent_view (food_id TEXT PRIMARY KEY NOT NULL, viewed_at TEXT NOT NULL);
  CREATE TABLE setting (
    key TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL, -- JSON
    updated_at TEXT NOT NULL
  );
  `,
];

export async function readSchemaVersion(database: SQLiteDatabase): Promise<number> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version');
  return row.user_version;
}

/** Writes nothing to a database whose schema is newer than this build's. */
export async function migrateDatabase(database: SQLiteDatabase): Promise<void> {
  const storedVersion = await readSchemaVersion(database);
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `user_version is ${storedVersion}; the latest supported is ${MIGRATIONS.length}`
    );
  }
  for (let version = storedVersion; version < MIGRATIONS.length; version++) {
    await database.withTransactionAsync(() =>
      database.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`)
    );
  }
}

import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { applyChanges } from './applyChanges';
import { readSchemaVersion } from './migrations';
import { planRestore } from './planRestore';
import { createSqliteUserStore } from './sqliteUserStore';
import type { UserData } from './userData';
import type { OpenedUserStore } from './userStore';

const PRIMARY_NAME = 'user.db';
/** Used while the primary database cannot be opened, so that the primary is never written to. */
const FALLBACK_NAME = 'user-fallback.db';

/** Rejects, with the database closed, unless all its data can be read. */
async function openReadableStore(databaseName: string): Promise<OpenedUserStore> {
  const database = await openDatabaseAsync(databaseName);
  try {
    const store = await createSqliteUserStore(database);
    return { store, initialData: await store.load(), isFallback: databaseName === FALLBACK_NAME };
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

async function queryFallback<T>(runQuery: (database: SQLiteDatabase) => Promise<T>): Promise<T> {
  const database = await openDatabaseAsync(FALLBACK_NAME);
  try {
    return await runQuery(database);
  } finally {
    await database.closeAsync();
  }
}

async function hasFallback(): Promise<boolean> {
  return (await queryFallback(readSchemaVersion)) > 0;
}

/** Resolves to the primary's data after the merge. The next launch repeats a step that fails. */
async function mergeFallbackInto({ store, initialData }: OpenedUserStore): Promise<UserData> {
  let data = initialData;
  try {
    if (!(await hasFallback())) return data;
    const fallbackData = await queryFallback(async (database) =>
      (await createSqliteUserStore(database)).load()
    );
    const changes = planRestore(data, fallbackData);
    await store.apply(changes);
    data = applyChanges(data, changes);
    await deleteDatabaseAsync(FALLBACK_NAME);
  } catch {
    // The fallback database is kept, and the primary is usable without it.
  }
  return data;
}

/**
 * Opens the user database. If that fails, opens the fallback database when it already exists or
 * `canCreateFallback` is true, and otherwise rejects.
 */
export async function openUserStore(canCreateFallback: boolean): Promise<OpenedUserStore> {
  let primary: OpenedUserStore;
  try {
    primary = await openReadableStore(PRIMARY_NAME);
  } catch (error) {
    if (!canCreateFallback && !(await hasFallback())) throw error;
    return openReadableStore(FALLBACK_NAME);
  }
  return { ...primary, initialData: await mergeFallbackInto(primary) };
}

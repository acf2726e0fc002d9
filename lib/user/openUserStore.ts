import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { readSchemaVersion } from './migrations';
import { planRestore } from './planRestore';
import { createSqliteUserStore } from './sqliteUserStore';
import type { OpenedUserStore, UserStore } from './userStore';

const PRIMARY_NAME = 'user.db';
/** Used while the primary database cannot be opened, so that the primary is never written to. */
const FALLBACK_NAME = 'user-fallback.db';

/** Rejects, with the database closed, unless all its data can be read. */
async function openReadableStore(databaseName: string): Promise<UserStore> {
  const database = await openDatabaseAsync(databaseName);
  try {
    const store = await createSqliteUserStore(database);
    await store.load();
    return store;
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

async function mergeFallbackInto(primaryStore: UserStore): Promise<void> {
  if (!(await hasFallback())) return;
  const fallbackData = await queryFallback(async (database) =>
    (await createSqliteUserStore(database)).load()
  );
  await primaryStore.apply(planRestore(await primaryStore.load(), fallbackData));
  await deleteDatabaseAsync(FALLBACK_NAME);
}

/**
 * Opens the user database. If that fails, opens the fallback database when it already exists or
 * `canCreateFallback` is true, and otherwise rejects.
 */
export async function openUserStore(canCreateFallback: boolean): Promise<OpenedUserStore> {
  let store: UserStore;
  try {
    store = await openReadableStore(PRIMARY_NAME);
  } catch (error) {
    if (!canCreateFallback && !(await hasFallback())) throw error;
    return { store: await openReadableStore(FALLBACK_NAME), isFallback: true };
  }
  // A failed merge keeps the fallback database, and the next launch repeats it.
  await mergeFallbackInto(store).catch(() => undefined);
  return { store, isFallback: false };
}

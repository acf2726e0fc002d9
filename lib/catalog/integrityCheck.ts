import type { SQLiteDatabase } from 'expo-sqlite';

/** Runs `task` on a connection that serves no screen. */
export type RunCheckStep = <T>(task: (database: SQLiteDatabase) => Promise<T>) => Promise<T>;

export async function assertIntegrity(database: SQLiteDatabase): Promise<void> {
  const row = await database.getFirstAsync<{ quick_check: string }>('PRAGMA quick_check(1)');
  if (row?.quick_check !== 'ok') throw new Error(`quick_check failed: ${row?.quick_check}`);
}

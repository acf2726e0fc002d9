import type { SQLiteDatabase } from 'expo-sqlite';

import { LATEST_SCHEMA_VERSION, readSchemaVersion, TABLES_BY_VERSION } from './migrations';

export type DatabaseCondition = 'empty' | 'intact' | 'newer' | 'corrupt';

export async function readTableNames(database: SQLiteDatabase): Promise<string[]> {
  const rows = await database.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table'"
  );
  return rows.map((row) => row.name);
}

export function hasAllTables(tableNames: readonly string[], version: number): boolean {
  const expectedNames = Object.keys(TABLES_BY_VERSION[version] ?? {});
  return expectedNames.length > 0 && expectedNames.every((name) => tableNames.includes(name));
}

/** Reads the whole file and writes nothing. A file that cannot be read is corrupt. */
export async function inspectDatabase(database: SQLiteDatabase): Promise<DatabaseCondition> {
  try {
    const version = await readSchemaVersion(database);
    if (version > LATEST_SCHEMA_VERSION) return 'newer';
    const tableNames = await readTableNames(database);
    if (version === 0 && tableNames.length === 0) return 'empty';
    // Unlike quick_check, this also compares each index with its table.
    const row = await database.getFirstAsync<{ integrity_check: string }>(
      'PRAGMA integrity_check(1)'
    );
    return row?.integrity_check === 'ok' && hasAllTables(tableNames, version)
      ? 'intact'
      : 'corrupt';
  } catch {
    return 'corrupt';
  }
}

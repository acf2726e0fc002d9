import type { SQLiteDatabase } from 'expo-sqlite';

import { LATEST_SCHEMA_VERSION, TABLES_BY_VERSION } from './migrations';

export type DatabaseCondition = 'empty' | 'intact' | 'newer' | 'corrupt';

interface Schema {
  version: number;
  tableNames: string[];
}

const SCHEMA_QUERY = `
  SELECT user_version, name
  FROM pragma_user_version LEFT JOIN sqlite_master ON type = 'table'`;

export async function readSchema(database: SQLiteDatabase): Promise<Schema> {
  const rows = await database.getAllAsync<{ user_version: number; name: string | null }>(
    SCHEMA_QUERY
  );
  return { version: rows[0].user_version, tableNames: rows.flatMap((row) => row.name ?? []) };
}

export function hasAllTables({ version, tableNames }: Schema): boolean {
  const expectedNames = Object.keys(TABLES_BY_VERSION[version] ?? {});
  return expectedNames.length > 0 && expectedNames.every((name) => tableNames.includes(name));
}

/** Reads the whole file and writes nothing. A file that cannot be read is corrupt. */
export async function inspectDatabase(database: SQLiteDatabase): Promise<DatabaseCondition> {
  try {
    const schema = await readSchema(database);
    if (schema.version > LATEST_SCHEMA_VERSION) return 'newer';
    if (schema.version === 0 && schema.tableNames.length === 0) return 'empty';
    // Unlike quick_check, this also compares each index with its table.
    const row = await database.getFirstAsync<{ integrity_check: string }>(
      'PRAGMA integrity_check(1)'
    );
    return row?.integrity_check === 'ok' && hasAllTables(schema) ? 'intact' : 'corrupt';
  } catch {
    return 'corrupt';
  }
}

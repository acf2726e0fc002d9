import { openSqlJsDatabase } from '../support/sqlJsDatabase';

/** Runs `sql` on the SQLite file content `bytes` and returns each row as an array of values. */
export async function queryDatabase(bytes: Uint8Array, sql: string): Promise<unknown[][]> {
  const database = await openSqlJsDatabase(bytes);
  try {
    return (await database.getAllAsync(sql)).map(Object.values);
  } finally {
    await database.closeAsync();
  }
}

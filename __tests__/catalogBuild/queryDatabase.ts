import initSqlJs, { type SqlValue } from 'sql.js';

/** Runs `sql` on the SQLite file content `bytes` and returns the result rows. */
export async function queryDatabase(bytes: Uint8Array, sql: string): Promise<SqlValue[][]> {
  const sqlJs = await initSqlJs();
  const database = new sqlJs.Database(bytes);
  try {
    return database.exec(sql)[0]?.values ?? [];
  } finally {
    database.close();
  }
}

import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';

const CATALOG_PATH = path.join(__dirname, '../../assets/catalog/catalog.db');

/** Runs `sql` on the built catalog and returns each row as an object keyed by column name. */
export async function queryCatalog<Row>(
  sql: string,
  parameters: (string | number)[] = []
): Promise<Row[]> {
  if (!existsSync(CATALOG_PATH)) {
    throw new Error(`${CATALOG_PATH} does not exist; run "npm run catalog:offline"`);
  }
  const { Database } = await initSqlJs();
  const database = new Database(readFileSync(CATALOG_PATH));
  try {
    const statement = database.prepare(sql, parameters);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    database.close();
  }
}

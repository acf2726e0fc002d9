import { openBuiltDatabase } from './builtCatalog';

let pendingDatabase: ReturnType<typeof openBuiltDatabase> | undefined;

/** Runs `sql` on the built catalog and returns each row as an object keyed by column name. */
export async function queryCatalog<Row>(
  sql: string,
  parameters: (string | number)[] = []
): Promise<Row[]> {
  pendingDatabase ??= openBuiltDatabase();
  return (await pendingDatabase).getAllAsync(sql, ...parameters) as Promise<Row[]>;
}

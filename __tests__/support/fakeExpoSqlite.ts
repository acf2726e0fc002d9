import { openSqlJsDatabase } from './sqlJsDatabase';

/** File content by database name. A connection writes its file when it closes. */
export const databaseFiles = new Map<string, Uint8Array>();

const openConnections = new Set<{ closeAsync(): Promise<void> }>();

export async function openDatabaseAsync(databaseName: string) {
  const database = await openSqlJsDatabase(databaseFiles.get(databaseName));
  const connection = {
    ...database,
    async closeAsync() {
      // SQLite can neither write to nor serialise a file whose schema it cannot read.
      const [schemaQuery] = await Promise.allSettled([
        database.getAllAsync('SELECT * FROM sqlite_master'),
      ]);
      if (schemaQuery.status === 'fulfilled') {
        databaseFiles.set(databaseName, await database.serializeAsync());
      }
      openConnections.delete(connection);
      await database.closeAsync();
    },
  };
  openConnections.add(connection);
  return connection;
}

export async function deleteDatabaseAsync(databaseName: string): Promise<void> {
  databaseFiles.delete(databaseName);
}

export async function closeAllConnections(): Promise<void> {
  for (const connection of openConnections) await connection.closeAsync();
}

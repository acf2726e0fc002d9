import { Directory, File, Paths } from 'expo-file-system';

import { openSqlJsDatabase } from '../support/sqlJsDatabase';

/** The URI of every database that has an open connection. */
export const openDatabaseUris = new Set<string>();

export function getDatabaseFile(databaseName: string, directory?: string): File {
  return new File(directory ?? new Directory(Paths.document, 'SQLite'), databaseName);
}

/** Like expo-sqlite's: creates a missing file, and opens a corrupt one without an error. */
export async function openDatabaseAsync(name: string, _options?: object, directory?: string) {
  const file = getDatabaseFile(name, directory);
  if (!file.exists) file.create({ intermediates: true });
  const database = await openSqlJsDatabase(await file.bytes());
  openDatabaseUris.add(file.uri);
  return {
    ...database,
    async withTransactionAsync(runTask: () => Promise<void>) {
      await database.withTransactionAsync(runTask);
      file.write(await database.serializeAsync());
    },
    async closeAsync() {
      openDatabaseUris.delete(file.uri);
      await database.closeAsync();
    },
  };
}

/** Like expo-sqlite's: rejects for a database that is open or missing. */
export async function deleteDatabaseAsync(name: string, directory?: string): Promise<void> {
  const file = getDatabaseFile(name, directory);
  if (openDatabaseUris.has(file.uri)) throw new Error(`Database ${file.uri} is open`);
  file.delete();
}

import { deleteDatabaseAsync, importDatabaseFromAssetAsync } from 'expo-sqlite';

/** Imports through expo-sqlite, because expo-file-system has no browser implementation. */
export async function copyCatalogAsset(assetId: number, databaseName: string): Promise<void> {
  // The import uses SQLite's backup API, which cannot write over a corrupt file.
  await deleteDatabaseAsync(databaseName);
  await importDatabaseFromAssetAsync(databaseName, { assetId, forceOverwrite: true });
}

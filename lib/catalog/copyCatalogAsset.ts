import { Asset } from 'expo-asset';
import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

/** Copies the bundled asset over the closed database `databaseName`. */
export async function copyCatalogAsset(assetId: number, databaseName: string): Promise<void> {
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`Asset ${assetId} has no localUri`);

  // expo-sqlite gives a path, and expo-file-system takes URIs.
  const directory = new Directory(`file://${defaultDatabaseDirectory}`);
  directory.create({ idempotent: true, intermediates: true });

  // The database file appears only once it is complete.
  const temporaryFile = new File(directory, `${databaseName}.tmp`);
  await new File(localUri).copy(temporaryFile, { overwrite: true });
  await temporaryFile.move(new File(directory, databaseName), { overwrite: true });
}

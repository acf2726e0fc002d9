import { Asset } from 'expo-asset';
import { Directory, File } from 'expo-file-system';

import { getCatalogDirectory } from './getCatalogDirectory';

/** Copies the bundled asset over the closed database `databaseName`. */
export async function copyCatalogAsset(assetId: number, databaseName: string): Promise<void> {
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`Asset ${assetId} has no localUri`);

  const directory = new Directory(getCatalogDirectory());
  directory.create({ idempotent: true, intermediates: true });

  // The database file appears only once it is complete.
  const temporaryFile = new File(directory, `${databaseName}.tmp`);
  await new File(localUri).copy(temporaryFile, { overwrite: true });
  await temporaryFile.move(new File(directory, databaseName), { overwrite: true });
}

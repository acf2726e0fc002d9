import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export type PickedFile = Pick<Blob, 'size' | 'text'>;

/** Opens the system file picker. Resolves to null if the user cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  // No type filter: messaging apps and cloud drives often label JSON as a generic binary file.
  const result = await getDocumentAsync({ base64: false });
  if (result.canceled) return null;
  const [asset] = result.assets;
  // Only a browser sets `asset.file`.
  return asset.file ?? new File(asset.uri);
}

import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

export type PickedFile = Pick<Blob, 'size' | 'arrayBuffer'>;

/** Opens the system file picker. Resolves to null if the user cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  // No type filter: messaging apps and cloud drives often label JSON as a generic binary file.
  const result = await getDocumentAsync({
    base64: false,
    // Android would copy a file of any size on the main thread, and its content URI is readable.
    copyToCacheDirectory: Platform.OS !== 'android',
  });
  if (result.canceled) return null;
  const [asset] = result.assets;
  // Only a browser sets `asset.file`.
  return asset.file ?? new File(asset.uri);
}

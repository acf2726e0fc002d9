import { Directory, type File } from 'expo-file-system';
import { Platform } from 'react-native';

import { FILE_TYPES, getFileName, type ExportFile } from './exportFile';

/** iOS's share sheet has "Save to Files"; Android's has no equivalent. */
export const CAN_SAVE_TO_DIRECTORY = Platform.OS === 'android';

function isPickerCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED';
}

/** Deletes `destination` if the write fails, so that no truncated backup remains. */
function writeContent(destination: File, content: string): void {
  try {
    destination.write(content);
  } catch (error) {
    destination.delete();
    throw error;
  }
}

/** Saves to a directory that the user picks. Resolves to false if the user cancels. */
export async function saveToDirectory(file: ExportFile): Promise<boolean> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    const destination = directory.createFile(getFileName(file), FILE_TYPES[file.type].mimeType);
    writeContent(destination, file.content);
    return true;
  } catch (error) {
    if (isPickerCancellation(error)) return false;
    throw error;
  }
}

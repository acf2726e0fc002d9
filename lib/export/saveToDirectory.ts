import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';

import { FILE_TYPES, getFileName, type ExportFile } from './exportFile';

/** iOS's share sheet has "Save to Files"; Android's has no equivalent. */
export const CAN_SAVE_TO_DIRECTORY = Platform.OS === 'android';

function isPickerCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED';
}

/** Saves to a directory that the user picks. Resolves to false if the user cancels. */
export async function saveToDirectory(file: ExportFile): Promise<boolean> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    directory.createFile(getFileName(file), FILE_TYPES[file.type].mimeType).write(file.content);
    return true;
  } catch (error) {
    if (isPickerCancellation(error)) return false;
    throw error;
  }
}

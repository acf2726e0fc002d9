import { File, Paths } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import {
  FILE_TYPES,
  getFileName,
  type ExportFile,
  type FileIdentity,
  type FileWriter,
} from './exportFile';

const PRINT_OPTIONS: FilePrintOptions = {
  // A4's width and Letter's height, in points, so that the page prints unscaled on both.
  width: 595,
  height: 792,
  // iOS takes margins from this option, and Android from the document's `@page` rule.
  margins: { top: 40, right: 40, bottom: 40, left: 40 },
  // Android's WebView otherwise scales the text by the system font size.
  textZoom: 100,
  // Expo Go on Android can deny expo-file-system access to the file that expo-print writes.
  base64: true,
};

async function writePdf(destination: File, html: string): Promise<void> {
  const { base64 } = await printToFileAsync({ html, ...PRINT_OPTIONS });
  if (!base64) throw new Error('printToFileAsync returned no base64 content');
  destination.write(base64, { encoding: 'base64' });
}

function createCacheFile(file: FileIdentity): File {
  const cacheFile = new File(Paths.cache, getFileName(file));
  cacheFile.create({ overwrite: true });
  return cacheFile;
}

/** Appends each part to a cache file, so that the whole text is never in memory. */
export function createFileWriter(file: FileIdentity): FileWriter {
  const cacheFile = createCacheFile(file);
  return {
    appendText: (text) => cacheFile.write(text, { append: true }),
    shareFile: () => shareAsync(cacheFile.uri, FILE_TYPES[file.type]),
    discardFile: () => cacheFile.delete(),
  };
}

/** Writes the file to the cache and opens the share sheet. Also resolves if the user cancels. */
export async function shareFile(file: ExportFile): Promise<void> {
  const cacheFile = createCacheFile(file);
  if (file.type === 'pdf') await writePdf(cacheFile, file.content);
  else cacheFile.write(file.content);
  await shareAsync(cacheFile.uri, FILE_TYPES[file.type]);
}

import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { FILE_TYPES, getFileName, type ExportFile } from './exportFile';

/** A4's width and Letter's height, in points, so that the page prints unscaled on both. */
const PAGE_SIZE = { width: 595, height: 792 };
/** iOS takes margins from this option, and Android from the document's `@page` rule. */
const PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/** Writes the file to the cache and opens the share sheet. Also resolves if the user cancels. */
export async function shareFile(file: ExportFile): Promise<void> {
  const cacheFile = new File(Paths.cache, getFileName(file));
  if (file.type === 'pdf') {
    const pdf = await printToFileAsync({ html: file.content, ...PAGE_SIZE, margins: PAGE_MARGINS });
    await new File(pdf.uri).move(cacheFile, { overwrite: true });
  } else {
    cacheFile.create({ overwrite: true });
    cacheFile.write(file.content);
  }
  await shareAsync(cacheFile.uri, FILE_TYPES[file.type]);
}

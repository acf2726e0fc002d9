import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';

import { downloadFile, type RemoteFile } from './downloadFile';
import { writeFileAtomically } from './writeFileAtomically';

/** After a failed download, 'always' retries and 'once' does not. */
export const DOWNLOAD_MODES = ['once', 'always', 'never'] as const;

export type DownloadMode = (typeof DOWNLOAD_MODES)[number];

interface DownloadOptions {
  file: RemoteFile;
  dataDirectory: string;
  mode: DownloadMode;
  logMessage: (message: string) => void;
}

/** Downloads `file` unless `dataDirectory` has it. A failure is logged and recorded, not thrown. */
export async function downloadMissingFile({
  file,
  dataDirectory,
  mode,
  logMessage,
}: DownloadOptions): Promise<void> {
  const outputPath = path.join(dataDirectory, file.fileName);
  const failureMarkerPath = `${outputPath}.failed`;
  if (mode === 'never' || existsSync(outputPath)) return;
  if (mode === 'once' && existsSync(failureMarkerPath)) return;

  logMessage(`Downloading ${file.url} (timeout ${file.timeoutMs / 1000} s)`);
  try {
    await downloadFile(file, outputPath);
    rmSync(failureMarkerPath, { force: true });
  } catch (error) {
    logMessage(`Download failed. ${String(error)}`);
    writeFileAtomically(failureMarkerPath, `${String(error)}\n`);
  }
}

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

const PROXY_HINT = 'Behind a proxy, set HTTPS_PROXY and NODE_USE_ENV_PROXY=1 (Node 22.21+ or 24+).';

/** `fetch` rejects with only "fetch failed", and puts the network error in `cause`. */
function describeError(error: unknown): string {
  const { message, code, cause } = error as Partial<NodeJS.ErrnoException>;
  // The AggregateError for a host with several addresses has a code but no message.
  const description = message || String(code);
  return cause ? `${description}: ${describeError(cause)}` : description;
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
    logMessage(`Download failed: ${describeError(error)}\n${PROXY_HINT}`);
    writeFileAtomically(failureMarkerPath, `${describeError(error)}\n`);
  }
}

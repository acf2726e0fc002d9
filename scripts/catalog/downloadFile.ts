import { existsSync } from 'node:fs';
import path from 'node:path';

import { computeSha256 } from './computeSha256';
import { writeFileAtomically } from './writeFileAtomically';

export interface RemoteFile {
  /** What the catalog lacks without the file. */
  description: string;
  fileName: string;
  url: string;
  sha256: string;
  /** The limit for the whole transfer, body included. */
  timeoutMs: number;
}

/** Returns the paths of those of `files` that are in `dataDirectory`. */
export function listLocalCopies(files: readonly RemoteFile[], dataDirectory: string): string[] {
  return files.map((file) => path.join(dataDirectory, file.fileName)).filter(existsSync);
}

/** Writes `outputPath` only if the transfer completes and its hash is `file.sha256`. */
export async function downloadFile(file: RemoteFile, outputPath: string): Promise<void> {
  const response = await fetch(file.url, { signal: AbortSignal.timeout(file.timeoutMs) });
  if (!response.ok) throw new Error(`HTTP status ${response.status}`);

  const bytes = new Uint8Array(await response.arrayBuffer());
  const sha256 = computeSha256(bytes);
  if (sha256 !== file.sha256)
    throw new Error(`Expected SHA-256 ${file.sha256}, received ${sha256}`);
  writeFileAtomically(outputPath, bytes);
}

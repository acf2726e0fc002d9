import AdmZip from 'adm-zip';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

/** Returns the content of the file with this name, in any folder of the archive. */
export type ReadEntry = (fileName: string) => Buffer;

/** Parses a zip archive. Rejects with an error that names `archivePath` if it is damaged. */
export async function readArchive<T>(
  archivePath: string,
  parseEntries: (readEntry: ReadEntry) => T | Promise<T>
): Promise<T> {
  const bytes = readFileSync(archivePath);
  try {
    const entries = new AdmZip(bytes).getEntries();
    return await parseEntries((fileName) => {
      const entry = entries.find(({ name }) => name === fileName);
      if (!entry) throw new Error(`Missing archive entry ${fileName}`);
      // The library verifies the entry's CRC.
      return entry.getData();
    });
  } catch (cause) {
    const detail = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
    throw new Error(`${archivePath} is damaged. Replace or delete it.\n${detail}`, { cause });
  }
}

export function assertCount(itemName: string, actualCount: number, expectedCount: number): void {
  if (actualCount !== expectedCount) {
    throw new Error(`Expected ${expectedCount} ${itemName}, found ${actualCount}.`);
  }
}

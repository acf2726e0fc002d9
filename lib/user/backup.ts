import { z } from 'zod';

import { userDataSchema, type UserData } from './userData';

const BACKUP_FORMAT = 'pith-backup';
const BACKUP_VERSION = 1;
const MAX_BACKUP_BYTES = 5_000_000;

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });

/** A file that cannot be restored. Its message is written for the user. */
export class InvalidBackupError extends Error {}

export function formatBackup(data: UserData, exportedAt: Date): string {
  const header = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: exportedAt.toISOString(),
  };
  return `${JSON.stringify({ ...header, ...data }, null, 2)}\n`;
}

/** Call this before reading the file. */
export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new InvalidBackupError('This file is too large. A Pith backup is at most 5 MB.');
  }
}

function parseJson(text: string): unknown {
  // trim() also removes a byte order mark.
  const json = text.trim();
  if (json === '') throw new InvalidBackupError('This file is empty.');
  try {
    return JSON.parse(json);
  } catch {
    throw new InvalidBackupError(
      json.startsWith('{')
        ? 'This file is incomplete or damaged. It may have been cut off when it was copied.'
        : 'This is not a Pith backup. A backup is a JSON file in UTF-8.'
    );
  }
}

/** Throws `InvalidBackupError` unless the whole of `text` is valid. */
export function parseBackup(text: string): UserData {
  const content = parseJson(text);
  const header = headerSchema.safeParse(content);
  if (!header.success) throw new InvalidBackupError('This is not a Pith backup.');
  if (header.data.version > BACKUP_VERSION) {
    throw new InvalidBackupError(
      'This backup comes from a newer version of Pith. Update Pith, then restore it.'
    );
  }

  const data = userDataSchema.safeParse(content, { error: () => 'It is missing or not valid.' });
  if (data.success) return data.data;
  const [{ path, message }] = data.error.issues;
  const location = path.map((key) => (typeof key === 'number' ? key + 1 : String(key))).join(' › ');
  throw new InvalidBackupError(`This backup is damaged at “${location}”: ${message}`);
}

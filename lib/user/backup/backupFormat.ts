export const BACKUP_FORMAT = 'pith-backup';
export const BACKUP_VERSION = 2;
export const MAX_BACKUP_BYTES = 20_000_000;

export type FileFault =
  | { type: 'too-large' | 'empty' | 'other-format' | 'encoding' | 'syntax' | 'newer-version' }
  | { type: 'missing-list'; noun: string }
  | {
      type: 'invalid-record';
      noun: string;
      /** Counts from 1. */
      position: number;
      name: string | undefined;
      /** A sentence for the user. */
      reason: string;
    };

export class InvalidBackupError extends Error {
  constructor(readonly fault: FileFault) {
    super(`Invalid backup: ${JSON.stringify(fault)}`);
  }
}

export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTES) throw new InvalidBackupError({ type: 'too-large' });
}

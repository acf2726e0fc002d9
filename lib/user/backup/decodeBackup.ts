import { BACKUP_FORMAT, InvalidBackupError } from './backupFormat';
import { decodeUtf8 } from '../decodeUtf8';

/** Throws `InvalidBackupError` unless `bytes` is UTF-8 text. */
export function decodeBackup(bytes: Uint8Array): string {
  const text = decodeUtf8(bytes);
  if (text !== null) return text;

  const lossyText = new TextDecoder().decode(bytes).replaceAll('\0', '');
  const type = lossyText.includes(BACKUP_FORMAT) ? 'encoding' : 'other-format';
  throw new InvalidBackupError({ type });
}

import { BACKUP_FORMAT, InvalidBackupError } from './backupFormat';

/** Returns null if `bytes` is not UTF-8. */
function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    // `stream` drops a truncated last character, so a truncated file is reported as a syntax error.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    return null;
  }
}

/** Throws `InvalidBackupError` unless `bytes` is UTF-8 text. */
export function decodeBackup(bytes: Uint8Array): string {
  const text = decodeUtf8(bytes);
  // ASCII text in UTF-16 is valid UTF-8, with U+0000 between its characters.
  if (text !== null && !text.includes('\0')) return text;

  const lossyText = new TextDecoder().decode(bytes).replaceAll('\0', '');
  const type = lossyText.includes(BACKUP_FORMAT) ? 'encoding' : 'other-format';
  throw new InvalidBackupError({ type });
}

import { assertBackupSize, BACKUP_FORMAT, BACKUP_VERSION } from './backupFormat';
import { KIND_NAMES, type UserData } from '../userData';

function formatList(records: readonly unknown[]): string {
  if (records.length === 0) return '[]';
  return `[\n${records.map((record) => `    ${JSON.stringify(record)}`).join(',\n')}\n  ]`;
}

/** Returns JSON with one record on each line. Throws instead of exceeding the size limit. */
export function formatBackup(data: UserData, exportedAt: Date): string {
  const members = [
    `"format": "${BACKUP_FORMAT}"`,
    `"version": ${BACKUP_VERSION}`,
    `"exportedAt": "${exportedAt.toISOString()}"`,
    ...KIND_NAMES.map((kind) => `"${kind}": ${formatList(data[kind])}`),
  ];
  const text = `{\n  ${members.join(',\n  ')}\n}\n`;
  assertBackupSize(new TextEncoder().encode(text).length);
  return text;
}

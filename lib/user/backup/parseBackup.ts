import { z } from 'zod';

import { BACKUP_FORMAT, BACKUP_VERSION, InvalidBackupError } from './backupFormat';
import { parseRecordList } from './parseRecordList';
import {
  EMPTY_USER_DATA,
  KIND_NAMES,
  RECORD_KINDS,
  repairUserData,
  type UserData,
} from '../userData';

const headerSchema = z.looseObject({
  format: z.literal(BACKUP_FORMAT),
  version: z.coerce.number().int().min(1),
});

function parseJson(text: string): unknown {
  const json = text.trim();
  if (json === '') throw new InvalidBackupError({ type: 'empty' });
  try {
    return JSON.parse(json);
  } catch {
    const isBackup = json.startsWith('{') || json.includes(BACKUP_FORMAT);
    throw new InvalidBackupError({ type: isBackup ? 'syntax' : 'other-format' });
  }
}

/** Rejects with `InvalidBackupError` unless the whole of `text` is valid. */
export async function parseBackup(text: string): Promise<UserData> {
  const { data: content } = headerSchema.safeParse(parseJson(text));
  if (!content) throw new InvalidBackupError({ type: 'other-format' });
  if (content.version > BACKUP_VERSION) throw new InvalidBackupError({ type: 'newer-version' });

  let data = EMPTY_USER_DATA;
  for (const kind of KIND_NAMES) {
    if (content.version < RECORD_KINDS[kind].firstBackupVersion) continue;
    data = { ...data, [kind]: await parseRecordList(kind, content[kind]) };
  }
  return repairUserData(data);
}

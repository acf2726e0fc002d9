import type { PickedFile } from '@/lib/export/pickFile';
import { assertBackupSize, InvalidBackupError } from '@/lib/user/backup/backupFormat';
import { decodeBackup } from '@/lib/user/backup/decodeBackup';
import { describeFileFault, type FileSubject } from '@/lib/user/backup/describeFileFault';
import { parseBackup } from '@/lib/user/backup/parseBackup';
import type { UserData } from '@/lib/user/userData';

import { useFilePicker, type PickedFileState } from './useFilePicker';

export type PickedBackup = PickedFileState<{ data: UserData }>;

interface BackupPicker {
  pickedBackup: PickedBackup | null;
  pickBackup: () => void;
  clearPickedBackup: () => void;
}

async function readBackup(file: PickedFile): Promise<{ data: UserData }> {
  assertBackupSize(file.size);
  const text = decodeBackup(new Uint8Array(await file.arrayBuffer()));
  return { data: await parseBackup(text) };
}

export function usePickedBackup(subject: FileSubject): BackupPicker {
  const { pickedFile, openPicker, clearPickedFile } = useFilePicker(readBackup, (error) =>
    error instanceof InvalidBackupError ? describeFileFault(error.fault, subject) : null
  );
  return { pickedBackup: pickedFile, pickBackup: openPicker, clearPickedBackup: clearPickedFile };
}

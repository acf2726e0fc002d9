import { useState } from 'react';

import { pickFile, type PickedFile } from '@/lib/export/pickFile';
import { assertBackupSize, InvalidBackupError } from '@/lib/user/backup/backupFormat';
import { decodeBackup } from '@/lib/user/backup/decodeBackup';
import { describeFileFault, type FileSubject } from '@/lib/user/backup/describeFileFault';
import { parseBackup } from '@/lib/user/backup/parseBackup';
import type { UserData } from '@/lib/user/userData';

import { useScreenAction } from './useAsyncAction';

const READ_FAILURE_MESSAGE = 'This file could not be read.';

export type PickedBackup =
  | { status: 'reading' }
  | { status: 'valid'; data: UserData }
  | { status: 'refused'; message: string };

interface BackupPicker {
  pickedBackup: PickedBackup | null;
  pickBackup: () => void;
  clearPickedBackup: () => void;
}

async function readBackup(file: PickedFile, subject: FileSubject): Promise<PickedBackup> {
  try {
    assertBackupSize(file.size);
    const text = decodeBackup(new Uint8Array(await file.arrayBuffer()));
    return { status: 'valid', data: await parseBackup(text) };
  } catch (error) {
    const isInvalid = error instanceof InvalidBackupError;
    const message = isInvalid ? describeFileFault(error.fault, subject) : READ_FAILURE_MESSAGE;
    return { status: 'refused', message };
  }
}

export function usePickedBackup(subject: FileSubject): BackupPicker {
  const runAction = useScreenAction(READ_FAILURE_MESSAGE);
  const [pickedBackup, setPickedBackup] = useState<PickedBackup | null>(null);

  async function pickAndReadBackup(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    setPickedBackup({ status: 'reading' });
    const result = await readBackup(file, subject);
    // Null means that the user closed the sheet meanwhile.
    setPickedBackup((current) => current && result);
  }

  return {
    pickedBackup,
    pickBackup: () => runAction(pickAndReadBackup),
    clearPickedBackup: () => setPickedBackup(null),
  };
}

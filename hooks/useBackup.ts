import { useState } from 'react';

import { createBaseName } from '@/lib/export/createBaseName';
import type { ExportFile } from '@/lib/export/exportFile';
import { pickFile } from '@/lib/export/pickFile';
import { saveToDirectory } from '@/lib/export/saveToDirectory';
import { showToast } from '@/lib/state/toastStore';
import { useUserDataStore } from '@/lib/state/userDataStore';
import { assertBackupSize, formatBackup, InvalidBackupError, parseBackup } from '@/lib/user/backup';
import { EMPTY_USER_DATA, type UserData, type UserFormula } from '@/lib/user/userData';

import { useScreenAction } from './useAsyncAction';
import { EXPORT_FAILURE_MESSAGE, useShareFile } from './useShareFile';

/** A picked file's content, or why it is refused. */
export type PickedBackup = { data: UserData } | { errorMessage: string };

interface BackupActions {
  shareBackup: () => void;
  saveBackupToDirectory: () => void;
  shareFormula: (formula: UserFormula) => void;
  pickBackup: () => void;
  pickedBackup: PickedBackup | null;
  clearPickedBackup: () => void;
}

function createBackupFile(nameParts: readonly string[], data: UserData): ExportFile {
  const now = new Date();
  return {
    baseName: createBaseName(nameParts, now),
    type: 'json',
    content: formatBackup(data, now),
  };
}

function createFullBackupFile(): ExportFile {
  return createBackupFile(['backup'], useUserDataStore.getState());
}

/** Resolves to null if the user cancels. */
async function readPickedBackup(): Promise<PickedBackup | null> {
  try {
    const file = await pickFile();
    if (!file) return null;
    assertBackupSize(file.size);
    return { data: parseBackup(await file.text()) };
  } catch (error) {
    const isInvalid = error instanceof InvalidBackupError;
    return { errorMessage: isInvalid ? error.message : 'This file could not be read.' };
  }
}

export function useBackup(): BackupActions {
  const shareFile = useShareFile();
  const runAction = useScreenAction(EXPORT_FAILURE_MESSAGE);
  const [pickedBackup, setPickedBackup] = useState<PickedBackup | null>(null);

  async function saveBackup(): Promise<void> {
    if (await saveToDirectory(createFullBackupFile())) showToast('Backup saved.');
  }

  return {
    shareBackup: () => shareFile(createFullBackupFile()),
    saveBackupToDirectory: () => runAction(saveBackup),
    shareFormula: (formula) =>
      shareFile(
        createBackupFile(['formula', formula.name], { ...EMPTY_USER_DATA, formulas: [formula] })
      ),
    pickBackup: () => runAction(async () => setPickedBackup(await readPickedBackup())),
    pickedBackup,
    clearPickedBackup: () => setPickedBackup(null),
  };
}

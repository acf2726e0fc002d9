import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { pickFile, type PickedFile } from '@/lib/export/pickFile';
import { importOwnFoods } from '@/lib/state/ownFoodActions';
import type { Catalog } from '@/lib/state/services';
import { createTimestamp, useUserDataStore } from '@/lib/state/userDataStore';
import { InvalidBackupError } from '@/lib/user/backup/backupFormat';
import { SIZE_LIMIT_TEXT } from '@/lib/user/backup/describeFileFault';
import { describeWriteFailure } from '@/lib/user/describeWriteFailure';
import { InvalidImportError } from '@/lib/user/foodImport/importFormat';
import { parseFoodCsv, type FoodFile } from '@/lib/user/foodImport/parseFoodCsv';
import { planImport, type PlannedRow } from '@/lib/user/foodImport/planImport';

import { useFormAction, useScreenAction } from './useAsyncAction';
import { useCatalog } from './useCatalog';

const READ_FAILURE_MESSAGE = 'This file could not be read.';

export type PickedFoodFile =
  | { status: 'reading' }
  | { status: 'refused'; message: string }
  | { status: 'valid'; file: FoodFile; plan: PlannedRow[] };

export interface FoodImport {
  pickedFile: PickedFoodFile | null;
  /** From 0 to 1 while the foods are written, else null. */
  progress: number | null;
  error: string | null;
  pickFoodFile: () => void;
  confirmImport: () => void;
  cancelImport: () => void;
}

function planFile({ rows }: FoodFile, { nutrients, findFood }: Catalog): PlannedRow[] {
  const context = { nutrients, findFood, createId: randomUUID, timestamp: createTimestamp() };
  return planImport(rows, useUserDataStore.getState().ownFoods, context);
}

async function readFoodFile(pickedFile: PickedFile, catalog: Catalog): Promise<PickedFoodFile> {
  try {
    const file = await parseFoodCsv(pickedFile, catalog.repository);
    return { status: 'valid', file, plan: planFile(file, catalog) };
  } catch (error) {
    return {
      status: 'refused',
      message: error instanceof InvalidImportError ? error.reason : READ_FAILURE_MESSAGE,
    };
  }
}

function describeFailure(error: unknown): string {
  return error instanceof InvalidBackupError
    ? `With these foods your data would not fit in a backup, which holds ${SIZE_LIMIT_TEXT}. Nothing was imported.`
    : describeWriteFailure(error);
}

export function useFoodImport(): FoodImport {
  const catalog = useCatalog();
  const runPicker = useScreenAction(READ_FAILURE_MESSAGE);
  const { runAction, isRunning, error } = useFormAction(describeFailure);
  const [pickedFile, setPickedFile] = useState<PickedFoodFile | null>(null);
  const [progress, setProgress] = useState<number | null>(null);

  async function pickAndReadFile(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    setProgress(null);
    setPickedFile({ status: 'reading' });
    const result = await readFoodFile(file, catalog);
    // Null means that the user closed the sheet meanwhile.
    setPickedFile((current) => current && result);
  }

  async function importFile(): Promise<void> {
    if (pickedFile?.status !== 'valid') return;
    setProgress(0);
    // Planned again, since a screen above the sheet can have changed the foods.
    const records = planFile(pickedFile.file, catalog).flatMap(({ record }) => record ?? []);
    if (records.length > 0) await importOwnFoods(records, setProgress);
    setPickedFile(null);
  }

  return {
    pickedFile,
    progress: isRunning ? progress : null,
    error: progress === null ? null : error,
    pickFoodFile: () => runPicker(pickAndReadFile),
    confirmImport: () => runAction(importFile),
    cancelImport: () => setPickedFile(null),
  };
}

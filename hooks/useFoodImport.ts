import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { PickedFile } from '@/lib/export/pickFile';
import type { Catalog } from '@/lib/state/createCatalog';
import { importOwnFoods } from '@/lib/state/ownFoodActions';
import { createTimestamp, useUserDataStore } from '@/lib/state/userDataStore';
import { InvalidBackupError } from '@/lib/user/backup/backupFormat';
import { SIZE_LIMIT_TEXT } from '@/lib/user/backup/describeFileFault';
import { describeWriteFailure } from '@/lib/user/describeWriteFailure';
import { InvalidImportError } from '@/lib/user/foodImport/importFormat';
import { parseFoodCsv, type FoodFile } from '@/lib/user/foodImport/parseFoodCsv';
import { planImport, type PlannedRow } from '@/lib/user/foodImport/planImport';

import { useFormAction } from './useAsyncAction';
import { useCatalog } from './useCatalog';
import { useFilePicker, type PickedFileState } from './useFilePicker';

interface PlannedFile {
  file: FoodFile;
  plan: PlannedRow[];
}

export type PickedFoodFile = PickedFileState<PlannedFile>;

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

function describeImportFault(error: unknown): string | null {
  return error instanceof InvalidImportError ? error.reason : null;
}

function describeFailure(error: unknown): string {
  return error instanceof InvalidBackupError
    ? `With these foods your data would not fit in a backup, which holds ${SIZE_LIMIT_TEXT}. Nothing was imported.`
    : describeWriteFailure(error);
}

export function useFoodImport(): FoodImport {
  const catalog = useCatalog();
  const { runAction, isRunning, error } = useFormAction(describeFailure);
  const [progress, setProgress] = useState<number | null>(null);

  async function readFoodFile(csvFile: PickedFile): Promise<PlannedFile> {
    setProgress(null);
    const file = await parseFoodCsv(csvFile, catalog.repository);
    return { file, plan: planFile(file, catalog) };
  }

  const { pickedFile, openPicker, clearPickedFile } = useFilePicker(
    readFoodFile,
    describeImportFault
  );

  async function importFile(): Promise<void> {
    if (pickedFile?.status !== 'valid') return;
    setProgress(0);
    // Planned again, since a screen above the sheet can have changed the foods.
    const records = planFile(pickedFile.file, catalog).flatMap(({ record }) => record ?? []);
    if (records.length > 0) await importOwnFoods(records, setProgress);
    clearPickedFile();
  }

  return {
    pickedFile,
    progress: isRunning ? progress : null,
    error: progress === null ? null : error,
    pickFoodFile: openPicker,
    confirmImport: () => runAction(importFile),
    cancelImport: clearPickedFile,
  };
}

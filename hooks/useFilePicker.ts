import { useState } from 'react';

import { pickFile, type PickedFile } from '@/lib/export/pickFile';

import { useScreenAction } from './useAsyncAction';

const READ_FAILURE_MESSAGE = 'This file could not be read.';

export type PickedFileState<Content> =
  { status: 'reading' } | { status: 'refused'; message: string } | ({ status: 'valid' } & Content);

interface FilePicker<Content> {
  pickedFile: PickedFileState<Content> | null;
  openPicker: () => void;
  clearPickedFile: () => void;
}

/** `describeFault` returns the message for an error of `parseFile`, or null if it is unexpected. */
export function useFilePicker<Content extends object>(
  parseFile: (file: PickedFile) => Promise<Content>,
  describeFault: (error: unknown) => string | null
): FilePicker<Content> {
  const runAction = useScreenAction(READ_FAILURE_MESSAGE);
  const [pickedFile, setPickedFile] = useState<PickedFileState<Content> | null>(null);

  async function readFile(file: PickedFile): Promise<PickedFileState<Content>> {
    try {
      return { status: 'valid', ...(await parseFile(file)) };
    } catch (error) {
      return { status: 'refused', message: describeFault(error) ?? READ_FAILURE_MESSAGE };
    }
  }

  async function pickAndReadFile(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    setPickedFile({ status: 'reading' });
    const result = await readFile(file);
    // Null means that the user closed the sheet meanwhile.
    setPickedFile((current) => current && result);
  }

  return {
    pickedFile,
    openPicker: () => runAction(pickAndReadFile),
    clearPickedFile: () => setPickedFile(null),
  };
}

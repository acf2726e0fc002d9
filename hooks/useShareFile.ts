import type { ExportFile } from '@/lib/export/exportFile';
import { shareFile } from '@/lib/export/shareFile';

import { useScreenAction } from './useAsyncAction';

export const EXPORT_FAILURE_MESSAGE = 'The file could not be written. Your storage may be full.';

/** Returns a function that shares a file, and shows a toast if that fails. */
export function useShareFile(): (file: ExportFile) => void {
  const runAction = useScreenAction(EXPORT_FAILURE_MESSAGE);
  return (file) => runAction(() => shareFile(file));
}

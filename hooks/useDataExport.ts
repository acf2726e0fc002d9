import { useEffect, useRef, useState } from 'react';

import type { DataRequest, DataSelection } from '@/lib/export/data/dataRequest';
import { shareDataCsv } from '@/lib/export/data/shareDataCsv';

import { useFormAction } from './useAsyncAction';
import { useCatalog } from './useCatalog';
import { useSetting } from './useSetting';
import { EXPORT_FAILURE_MESSAGE } from './useShareFile';

/** Each update renders the sheet, which takes time from the export. */
const PROGRESS_INTERVAL_MS = 150;

interface DataExport {
  /** From 0 to 100, or null while no export is running. */
  progressPercent: number | null;
  error: string | null;
  startExport: (request: DataRequest, selection: DataSelection) => void;
  cancelExport: () => void;
}

/** Runs one full-data export at a time, and cancels it on unmount. */
export function useDataExport(onShared: () => void): DataExport {
  const { repository } = useCatalog();
  const energyUnit = useSetting('energyUnit');
  const format = useSetting('csvFormat');
  const { runAction, isRunning, error } = useFormAction(EXPORT_FAILURE_MESSAGE);
  const [percent, setPercent] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runExport(request: DataRequest, selection: DataSelection): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setPercent(0);
    let reportedAtMs = performance.now();
    const onProgress = (fraction: number): void => {
      if (fraction < 1 && performance.now() - reportedAtMs < PROGRESS_INTERVAL_MS) return;
      reportedAtMs = performance.now();
      setPercent(Math.floor(fraction * 100));
    };
    await shareDataCsv({ source: repository, request, selection, energyUnit, format }, new Date(), {
      signal,
      onProgress,
    });
    if (!signal.aborted) onShared();
  }

  return {
    progressPercent: isRunning ? percent : null,
    error,
    startExport: (request, selection) => runAction(() => runExport(request, selection)),
    cancelExport: () => controllerRef.current?.abort(),
  };
}

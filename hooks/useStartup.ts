import { useEffect } from 'react';

import { runAfterPaint } from '@/lib/scheduling/runAfterPaint';
import { validateDeferredRecords } from '@/lib/state/invalidRecordActions';
import { loadPreferences } from '@/lib/state/preferencesStore';
import type { ServiceProviders } from '@/lib/state/services';
import {
  preloadCatalogQueries,
  startServices,
  useStartupStore,
  verifyCatalogInBackground,
} from '@/lib/state/startupStore';

/** The first screen mounts its rows below the viewport first. */
const PRELOAD_DELAY_MS = 50;
/** The integrity check reads the whole file, so it waits for the first screens. */
const INTEGRITY_CHECK_DELAY_MS = 4000;

async function runDeferredChecks(): Promise<void> {
  await Promise.all([verifyCatalogInBackground(), validateDeferredRecords()]);
}

/** Opens the services, and then preloads common queries and checks the stored data. */
export function useStartup(providers: ServiceProviders): void {
  const isReady = useStartupStore((state) => state.status === 'ready');

  useEffect(() => {
    void startServices(providers);
    void loadPreferences();
  }, [providers]);

  useEffect(() => {
    if (!isReady) return;
    const timeout = setTimeout(runDeferredChecks, INTEGRITY_CHECK_DELAY_MS);
    const cancelPreload = runAfterPaint(preloadCatalogQueries, PRELOAD_DELAY_MS);
    return () => {
      clearTimeout(timeout);
      cancelPreload();
    };
  }, [isReady]);
}

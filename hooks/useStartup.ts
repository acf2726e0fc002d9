import { useEffect } from 'react';

import { validateDeferredRecords } from '@/lib/state/invalidRecordActions';
import { loadPreferences } from '@/lib/state/preferencesStore';
import type { ServiceProviders } from '@/lib/state/services';
import {
  startServices,
  useStartupStore,
  verifyCatalogInBackground,
} from '@/lib/state/startupStore';

/** The integrity check reads the whole file, so it waits for the first screens. */
const INTEGRITY_CHECK_DELAY_MS = 4000;

async function runDeferredChecks(): Promise<void> {
  await Promise.all([verifyCatalogInBackground(), validateDeferredRecords()]);
}

/** Opens the services, and checks the stored data a few seconds after launch. */
export function useStartup(providers: ServiceProviders): void {
  const isReady = useStartupStore((state) => state.status === 'ready');

  useEffect(() => {
    void startServices(providers);
    void loadPreferences();
  }, [providers]);

  useEffect(() => {
    if (!isReady) return;
    const timeout = setTimeout(runDeferredChecks, INTEGRITY_CHECK_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isReady]);
}

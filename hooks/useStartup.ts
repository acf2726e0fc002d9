import { useEffect } from 'react';

import { loadPreferences } from '@/lib/state/preferencesStore';
import type { ServiceProviders } from '@/lib/state/services';
import {
  startServices,
  useStartupStore,
  verifyCatalogInBackground,
} from '@/lib/state/startupStore';

/** The integrity check reads the whole file, so it waits for the first screens. */
const INTEGRITY_CHECK_DELAY_MS = 4000;

/** Opens the services, and checks the catalog's integrity a few seconds after launch. */
export function useStartup(providers: ServiceProviders): void {
  const isReady = useStartupStore((state) => state.status === 'ready');

  useEffect(() => {
    void loadPreferences();
    void startServices(providers);
  }, [providers]);

  useEffect(() => {
    if (!isReady) return;
    const timeout = setTimeout(verifyCatalogInBackground, INTEGRITY_CHECK_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isReady]);
}

import type { ServiceProviders } from '@/lib/state/services';
import type { UserStore } from '@/lib/user/userStore';
import type { SourceTable } from '@/scripts/catalog/source';

import { createMemoryFoodRepository } from './memoryFoodRepository';
import { createMemoryUserStore } from './memoryUserStore';
import { SAMPLE_TABLE } from './sampleTable';

interface Options {
  table?: SourceTable;
  userStore?: UserStore;
  /** Opening the catalog throws this until it is reinstalled. */
  catalogError?: Error;
  /** Opening the user store throws this unless a fallback may be created. */
  userStoreError?: Error;
}

export function createStandInProviders({
  table = SAMPLE_TABLE,
  userStore = createMemoryUserStore(),
  catalogError,
  userStoreError,
}: Options = {}): ServiceProviders {
  let openError = catalogError;
  return {
    acquireStorage: async () => 'granted',
    catalogInstaller: {
      async open() {
        if (openError) throw openError;
        return createMemoryFoodRepository(table);
      },
      async reinstall() {
        openError = undefined;
        return createMemoryFoodRepository(table);
      },
      checkIntegrity: async () => openError === undefined,
    },
    async openUserStore(canCreateFallback) {
      if (userStoreError && !canCreateFallback) throw userStoreError;
      return {
        store: userStore,
        initialData: await userStore.load(),
        isFallback: userStoreError !== undefined,
      };
    },
  };
}

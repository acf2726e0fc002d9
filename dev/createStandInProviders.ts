import type { ServiceProviders } from '@/lib/state/services';
import {
  UserDatabaseError,
  type DatabaseFault,
  type RecordAddress,
  type UserStore,
} from '@/lib/user/userStore';
import type { SourceTable } from '@/scripts/catalog/source';

import { createMemoryFoodRepository } from './memoryFoodRepository';
import { createMemoryUserStore } from './memoryUserStore';
import { SAMPLE_TABLE } from './sampleTable';

interface Options {
  table?: SourceTable;
  userStore?: UserStore;
  /** Opening the catalog throws this until it is reinstalled. */
  catalogError?: Error;
  /** Opening the user store fails with this until the user accepts the loss. */
  userStoreFault?: DatabaseFault;
  invalidRecords?: RecordAddress[];
}

export function createStandInProviders({
  table = SAMPLE_TABLE,
  userStore = createMemoryUserStore(),
  catalogError,
  userStoreFault,
  invalidRecords = [],
}: Options = {}): ServiceProviders {
  let openError = catalogError;
  return {
    acquireStorage: async () => 'granted',
    catalogInstaller: {
      isInstalled: async () => false,
      preload: async () => {},
      async open() {
        if (openError) throw openError;
        return createMemoryFoodRepository(table);
      },
      async reinstall() {
        openError = undefined;
        return createMemoryFoodRepository(table);
      },
      checkIntegrity: async () => openError === undefined,
      checkIntegrityInBackground: async () => openError === undefined,
    },
    async openUserStore({ isLossAccepted }) {
      if (userStoreFault && !isLossAccepted) throw new UserDatabaseError(userStoreFault);
      return {
        store: userStore,
        initialData: await userStore.load(),
        invalidRecords,
        bypassedFault: userStoreFault === 'missing' ? null : (userStoreFault ?? null),
        salvage: null,
      };
    },
  };
}

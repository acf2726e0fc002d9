import { create } from 'zustand';

import type { CatalogInstaller } from '@/lib/catalog/catalogInstaller';
import type { AcquireStorage } from '@/lib/catalog/storageAccess';
import type { OpenedUserStore, OpenUserStore } from '@/lib/user/userStore';

import type { Catalog } from './createCatalog';

/** What an entry point hands to the root. */
export interface ServiceProviders {
  acquireStorage: AcquireStorage;
  catalogInstaller: CatalogInstaller;
  openUserStore: OpenUserStore;
}

interface ServicesState {
  catalog: Catalog | null;
  user: OpenedUserStore | null;
}

export const useServicesStore = create<ServicesState>(() => ({ catalog: null, user: null }));

export function selectCatalog({ catalog }: ServicesState): Catalog {
  if (!catalog) throw new Error('The catalog was read before it was opened');
  return catalog;
}

export function selectUser({ user }: ServicesState): OpenedUserStore {
  if (!user) throw new Error('The user store was read before it was opened');
  return user;
}

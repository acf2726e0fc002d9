import { create } from 'zustand';

import { NewerDatabaseError } from '@/lib/user/userStore';

import { restoreCompareView } from './compareStore';
import { restoreRankingView } from './rankingStore';
import { createCatalog, useServicesStore, type ServiceProviders } from './services';
import { showToast } from './toastStore';
import { useUserDataStore } from './userDataStore';

export type StartupFault =
  | 'insecure-context'
  | 'storage-unavailable'
  | 'catalog-unreadable'
  | 'user-data-unreadable'
  | 'user-data-newer';

export type StartupStatus = 'opening' | 'blocked-by-other-tab' | 'ready' | StartupFault;

export interface StartupOptions {
  reinstallCatalog?: boolean;
  canCreateFallback?: boolean;
}

interface StartupState {
  status: StartupStatus;
  providers: ServiceProviders | null;
}

export const useStartupStore = create<StartupState>(() => ({ status: 'opening', providers: null }));

function setStatus(status: StartupStatus): void {
  useStartupStore.setState({ status });
}

async function openUserData(
  providers: ServiceProviders,
  canCreateFallback: boolean
): Promise<void> {
  const user = await providers.openUserStore(canCreateFallback);
  useUserDataStore.setState(user.initialData);
  useServicesStore.setState({ user });
  if (user.isFallback) showToast('Your earlier data cannot be opened. It is kept untouched.');
}

async function openServices(
  providers: ServiceProviders,
  { reinstallCatalog = false, canCreateFallback = false }: StartupOptions
): Promise<StartupStatus> {
  const access = await providers.acquireStorage(() => setStatus('blocked-by-other-tab'));
  if (access === 'insecure-context') return access;
  if (access === 'unavailable') return 'storage-unavailable';
  setStatus('opening');

  // The two databases open in sequence, because parallel opens fail in the browser.
  try {
    if (!useServicesStore.getState().user) await openUserData(providers, canCreateFallback);
  } catch (error) {
    return error instanceof NewerDatabaseError ? 'user-data-newer' : 'user-data-unreadable';
  }
  try {
    const installer = providers.catalogInstaller;
    const repository = await (reinstallCatalog ? installer.reinstall() : installer.open());
    useServicesStore.setState({ catalog: createCatalog(repository) });
  } catch {
    return 'catalog-unreadable';
  }

  restoreRankingView();
  restoreCompareView();
  return 'ready';
}

export async function startServices(providers: ServiceProviders): Promise<void> {
  useStartupStore.setState({ status: 'opening', providers });
  setStatus(await openServices(providers, {}));
}

/** Repeats start-up after a fault. */
export async function retryStartup(options: StartupOptions = {}): Promise<void> {
  const { providers, status } = useStartupStore.getState();
  if (!providers || status === 'opening') return;
  setStatus('opening');
  setStatus(await openServices(providers, options));
}

/** Switches to the error screen, and resolves to false, if the catalog is corrupt. */
export async function verifyCatalog(): Promise<boolean> {
  const { providers, status } = useStartupStore.getState();
  if (!providers || status !== 'ready') return false;
  const isIntact = await providers.catalogInstaller.checkIntegrity();
  if (!isIntact) setStatus('catalog-unreadable');
  return isIntact;
}

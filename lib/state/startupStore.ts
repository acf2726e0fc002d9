import { create } from 'zustand';

import type { CatalogInstaller } from '@/lib/catalog/catalogInstaller';
import { describeInvalidRecords } from '@/lib/user/describeInvalidRecords';
import { UserDatabaseError, type DatabaseFault, type OpenedUserStore } from '@/lib/user/userStore';

import { restoreCompareView } from './compareStore';
import { preloadRankingInputs, restoreRankingView } from './rankingStore';
import { selectUser, useServicesStore, type ServiceProviders } from './services';
import { showToast } from './toastStore';
import { publishCatalog } from './userCatalog';
import { useUserDataStore } from './userDataStore';

export type StartupFault =
  | 'insecure-context'
  | 'storage-unavailable'
  | 'catalog-unreadable'
  | 'user-data-unwritable'
  | `user-data-${DatabaseFault}`;

export type StartupStatus =
  | 'opening'
  | 'blocked-by-other-tab'
  | 'ready'
  /** The screens stay mounted, covered, while the catalog is replaced. */
  | 'reinstalling'
  | StartupFault;

export interface StartupOptions {
  reinstallCatalog?: boolean;
  isLossAccepted?: boolean;
}

interface StartupState {
  status: StartupStatus;
  providers: ServiceProviders | null;
}

export const useStartupStore = create<StartupState>(() => ({ status: 'opening', providers: null }));

function setStatus(status: StartupStatus): void {
  useStartupStore.setState({ status });
}

function describeRecovery({
  salvage,
  invalidRecords,
  bypassedFault,
}: OpenedUserStore): string | null {
  if (salvage === 'partial')
    return 'The damaged file is kept. You can restore a backup in Settings.';
  const invalidText = describeInvalidRecords(invalidRecords);
  if (invalidText) return `${invalidText}. Everything else is here. See Settings.`;
  if (salvage === 'complete')
    return 'The file with your data was damaged. Pith recovered all of it.';
  return bypassedFault === 'newer' ? 'Update Pith to open your earlier data.' : null;
}

async function openUserData(providers: ServiceProviders, isLossAccepted: boolean): Promise<void> {
  const hasEarlierInstall = providers.catalogInstaller.isInstalled;
  const user = await providers.openUserStore({ isLossAccepted, hasEarlierInstall });
  useUserDataStore.setState(user.initialData);
  useServicesStore.setState({ user });
}

/** Resolves to false if the catalog cannot be opened. */
async function openCatalog(
  providers: ServiceProviders,
  shouldReinstall: boolean
): Promise<boolean> {
  const installer = providers.catalogInstaller;
  try {
    const repository = await (shouldReinstall ? installer.reinstall() : installer.open());
    publishCatalog(repository);
    return true;
  } catch {
    return false;
  }
}

async function openServices(
  providers: ServiceProviders,
  { reinstallCatalog = false, isLossAccepted = false }: StartupOptions
): Promise<StartupStatus> {
  const access = await providers.acquireStorage(() => setStatus('blocked-by-other-tab'));
  if (access === 'insecure-context') return access;
  if (access === 'unavailable') return 'storage-unavailable';
  setStatus('opening');

  // The databases open in sequence, because parallel opens fail in the browser. Their reads overlap.
  if (!reinstallCatalog) await providers.catalogInstaller.preload();
  try {
    if (!useServicesStore.getState().user) await openUserData(providers, isLossAccepted);
  } catch (error) {
    return error instanceof UserDatabaseError ? `user-data-${error.fault}` : 'user-data-unwritable';
  }
  if (!(await openCatalog(providers, reinstallCatalog))) return 'catalog-unreadable';

  restoreRankingView();
  // The screen repeats a failed load, and reports its error.
  await preloadRankingInputs().catch(() => {});
  restoreCompareView();
  const recoveryMessage = describeRecovery(selectUser(useServicesStore.getState()));
  if (recoveryMessage) showToast(recoveryMessage);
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

/** Replaces the catalog of the running app with the bundled one. */
export async function reinstallOpenCatalog(): Promise<void> {
  const { providers, status } = useStartupStore.getState();
  if (!providers || status !== 'ready') return;
  setStatus('reinstalling');
  const isOpen = await openCatalog(providers, true);
  setStatus(isOpen ? 'ready' : 'catalog-unreadable');
  if (isOpen) showToast('The food data is reinstalled.');
}

async function checkCatalog(
  runCheck: (installer: CatalogInstaller) => Promise<boolean>
): Promise<boolean> {
  const { providers, status } = useStartupStore.getState();
  if (!providers || status !== 'ready') return false;
  const isIntact = await runCheck(providers.catalogInstaller);
  if (!isIntact) setStatus('catalog-unreadable');
  return isIntact;
}

/** Switches to the error screen, and resolves to false, if the catalog is corrupt. */
export function verifyCatalog(): Promise<boolean> {
  return checkCatalog((installer) => installer.checkIntegrity());
}

export function verifyCatalogInBackground(): Promise<boolean> {
  return checkCatalog((installer) => installer.checkIntegrityInBackground());
}

import type { ActionButtonProps } from '@/lib/components/ui/ActionButton';
import type { StatusMessageProps } from '@/lib/components/ui/StatusMessage';
import { retryStartup, type StartupFault } from '@/lib/state/startupStore';

const RETRY_ACTION: ActionButtonProps = { label: 'Try again', onPress: () => retryStartup() };

const FALLBACK_ACTION: ActionButtonProps = {
  label: 'Continue without it',
  emphasis: 'outlined',
  onPress: () => retryStartup({ canCreateFallback: true }),
};

export const STARTUP_MESSAGES: Record<StartupFault | 'blocked-by-other-tab', StatusMessageProps> = {
  'blocked-by-other-tab': {
    icon: 'browsers-outline',
    title: 'Pith is open elsewhere',
    message: 'Close the other tab or window, and this one takes over.',
  },
  'insecure-context': {
    icon: 'lock-closed-outline',
    title: 'Pith needs a secure address',
    message: 'Browsers let Pith store its data only on localhost or over HTTPS. Open it there.',
  },
  'storage-unavailable': {
    icon: 'file-tray-outline',
    title: 'Storage is not available',
    message:
      'This browser does not let Pith store its data. Leave private browsing, or allow site data.',
    actions: [RETRY_ACTION],
  },
  'catalog-unreadable': {
    icon: 'alert-circle-outline',
    title: 'The food data cannot be opened',
    message:
      'It is missing or damaged, or your storage is full. Reinstalling it keeps your formulas, favourites and settings.',
    actions: [{ label: 'Reinstall data', onPress: () => retryStartup({ reinstallCatalog: true }) }],
  },
  'user-data-unreadable': {
    icon: 'alert-circle-outline',
    title: 'Your saved data cannot be opened',
    message:
      'It may be damaged, or your storage may be full. If you continue, Pith keeps that file untouched, and you can restore a backup in Settings.',
    actions: [RETRY_ACTION, FALLBACK_ACTION],
  },
  'user-data-newer': {
    icon: 'cloud-download-outline',
    title: 'Your saved data is from a newer version',
    message:
      'Update Pith to open it. If you continue, Pith keeps that file untouched and adds your new work to it after the update.',
    actions: [FALLBACK_ACTION],
  },
};

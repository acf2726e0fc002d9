import type { ActionButtonProps } from '@/lib/components/ui/ActionButton';
import type { FaultScreenProps } from '@/lib/components/welcome/FaultScreen';
import { retryStartup, type StartupFault } from '@/lib/state/startupStore';

const RETRY_ACTION: ActionButtonProps = { label: 'Try again', onPress: () => retryStartup() };

const CONTINUE_ACTION: ActionButtonProps = {
  label: 'Continue without it',
  onPress: () => retryStartup({ isLossAccepted: true }),
};

const RESTORE_ASSURANCE = 'If you have a backup, you can restore it in Settings.';

export const STARTUP_MESSAGES: Record<StartupFault | 'blocked-by-other-tab', FaultScreenProps> = {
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
    icon: 'server-outline',
    title: 'The food data cannot be opened',
    message: 'It is missing or damaged, or your storage is full.',
    assurances: [
      'Pith holds a spare copy, so reinstalling takes a moment.',
      'Your formulas, favourites and settings stay as they are.',
    ],
    actions: [{ label: 'Reinstall data', onPress: () => retryStartup({ reinstallCatalog: true }) }],
  },
  'user-data-unwritable': {
    icon: 'file-tray-full-outline',
    title: 'Pith cannot write to your storage',
    message: 'It may be full. Free some space, then try again.',
    assurances: ['Nothing that you saved has been changed.'],
    actions: [RETRY_ACTION],
  },
  'user-data-corrupt': {
    icon: 'bandage-outline',
    title: 'Your saved data cannot be opened',
    message: 'The file with your formulas, favourites and settings is damaged.',
    assurances: [
      'The damaged file is kept, untouched.',
      'Whatever can still be read comes with you.',
      RESTORE_ASSURANCE,
    ],
    actions: [CONTINUE_ACTION, { ...RETRY_ACTION, emphasis: 'outlined' }],
  },
  'user-data-missing': {
    icon: 'document-outline',
    title: 'Your saved data is missing',
    message:
      'The file with your formulas, favourites and settings has been emptied or removed since you last used Pith.',
    assurances: [RESTORE_ASSURANCE],
    actions: [CONTINUE_ACTION],
  },
  'user-data-newer': {
    icon: 'cloud-download-outline',
    title: 'Your saved data is from a newer version',
    message: 'Update Pith to open it.',
    assurances: [
      'That file is kept, untouched.',
      'What you save meanwhile is added to it after the update.',
    ],
    actions: [CONTINUE_ACTION],
  },
};

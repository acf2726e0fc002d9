import { useMemo, type ReactNode } from 'react';

import type { PickedBackup } from '@/hooks/usePickedBackup';
import { useRestore } from '@/hooks/useRestore';
import { ProgressLine } from '@/lib/components/restore/ProgressLine';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { ErrorText } from '@/lib/components/ui/ErrorText';
import { StatusMessage, type StatusMessageProps } from '@/lib/components/ui/StatusMessage';
import { showToast } from '@/lib/state/toastStore';
import type { FileSubject } from '@/lib/user/backup/describeFileFault';
import { selectRecipeData } from '@/lib/user/recipeDependencies';
import { EMPTY_USER_DATA, type UserData } from '@/lib/user/userData';

import { isLongReview, RestoreReview } from './RestoreReview';

const IMPORT_TEXTS = {
  action: 'Import',
  progress: 'Importing',
  done: 'Imported.',
  refusal: 'This file cannot be imported',
};

const TEXTS = {
  backup: {
    title: 'Restore from a file',
    action: 'Restore',
    progress: 'Restoring',
    done: 'Restored.',
    refusal: 'This file cannot be restored',
    unchanged: 'You already have everything in this file.',
  },
  formula: {
    title: 'Import a formula',
    ...IMPORT_TEXTS,
    unchanged: 'You already have every formula in this file.',
  },
  recipe: {
    title: 'Import a recipe',
    ...IMPORT_TEXTS,
    unchanged: 'You already have every recipe in this file.',
  },
} satisfies Record<FileSubject, object>;

/** What is taken from a file. The rest is ignored. */
const DATA_SELECTORS: Record<FileSubject, (data: UserData) => UserData> = {
  backup: (data) => data,
  formula: ({ formulas }) => ({ ...EMPTY_USER_DATA, formulas }),
  recipe: (data) => selectRecipeData(data, data.recipes),
};

interface Props {
  backup: PickedBackup;
  subject: FileSubject;
  onClose: () => void;
}

export function RestoreSheet({ backup, subject, onClose }: Props): ReactNode {
  const texts = TEXTS[subject];
  const incoming = useMemo(() => {
    if (backup.status !== 'valid') return EMPTY_USER_DATA;
    return DATA_SELECTORS[subject](backup.data);
  }, [backup, subject]);
  const restore = useRestore(incoming, finishRestore);
  const { additions, conflicts } = restore.summary;
  const isAllSkipped =
    additions.length === 0 && conflicts.every(({ resolution }) => resolution === 'skip');

  function finishRestore(): void {
    onClose();
    showToast(isAllSkipped ? 'Nothing has changed.' : texts.done);
  }

  function getStatusMessage(): StatusMessageProps | null {
    const actions = [{ label: 'OK', onPress: onClose }];
    const refusal = { icon: 'alert-circle-outline', title: texts.refusal, actions } as const;
    if (backup.status === 'reading') {
      const message = 'Nothing changes until you confirm.';
      return { icon: 'hourglass-outline', title: 'Reading the file…', message };
    }
    if (backup.status === 'refused') {
      return { ...refusal, message: `${backup.message} Your data has not changed.` };
    }
    if (subject !== 'backup' && incoming.formulas.length + incoming.recipes.length === 0) {
      return { ...refusal, message: `It holds no ${subject}.` };
    }
    if (additions.length > 0 || conflicts.length > 0) return null;
    const message = texts.unchanged;
    return { icon: 'checkmark-circle-outline', title: 'Nothing to add', message, actions };
  }

  const statusMessage = getStatusMessage();
  if (statusMessage) {
    return (
      <BottomSheet title={texts.title} onClose={onClose}>
        <StatusMessage {...statusMessage} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      title={texts.title}
      onClose={onClose}
      hasOwnList={isLongReview(restore.summary)}
      footer={
        <>
          <ErrorText message={restore.error} />
          {restore.progress !== null && (
            <ProgressLine label={texts.progress} fraction={restore.progress} />
          )}
          <ActionButton
            label={texts.action}
            testID="confirm-restore"
            isBusy={restore.progress !== null}
            onPress={restore.confirmRestore}
          />
        </>
      }
    >
      <RestoreReview summary={restore.summary} onResolve={restore.resolveConflicts} />
    </BottomSheet>
  );
}

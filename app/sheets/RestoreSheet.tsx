import type { ReactNode } from 'react';

import { useFormAction } from '@/hooks/useAsyncAction';
import type { PickedBackup } from '@/hooks/useBackup';
import { useCatalog } from '@/hooks/useCatalog';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { ErrorText } from '@/lib/components/ui/ErrorText';
import { ListRow } from '@/lib/components/ui/ListRow';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { Section } from '@/lib/components/ui/Section';
import { StatusMessage, type StatusMessageProps } from '@/lib/components/ui/StatusMessage';
import { restoreBackup } from '@/lib/state/settingsActions';
import { showToast, WRITE_FAILURE_MESSAGE } from '@/lib/state/toastStore';
import { useUserDataStore } from '@/lib/state/userDataStore';
import { planRestore } from '@/lib/user/planRestore';
import { summarizeRestore } from '@/lib/user/summarizeRestore';

const TITLE = 'Restore from a file';

interface Props {
  backup: PickedBackup;
  onClose: () => void;
}

export function RestoreSheet({ backup, onClose }: Props): ReactNode {
  const { findFood } = useCatalog();
  const currentData = useUserDataStore();
  const { runAction, error } = useFormAction(WRITE_FAILURE_MESSAGE);

  const renderMessage = (message: StatusMessageProps): ReactNode => (
    <BottomSheet title={TITLE} onClose={onClose}>
      <StatusMessage actions={[{ label: 'OK', onPress: onClose }]} {...message} />
    </BottomSheet>
  );

  if ('errorMessage' in backup) {
    const message = `${backup.errorMessage} Your data has not changed.`;
    return renderMessage({
      icon: 'alert-circle-outline',
      title: 'This file cannot be restored',
      message,
    });
  }

  const changes = planRestore(currentData, backup.data);
  if (changes.length === 0) {
    const message = 'You already have everything in this file, or a newer version of it.';
    return renderMessage({ icon: 'checkmark-circle-outline', title: 'Nothing to add', message });
  }

  const confirmRestore = async (): Promise<void> => {
    await restoreBackup(backup.data);
    onClose();
    showToast('Restored.');
  };
  const lines = summarizeRestore(currentData, changes, (id) => findFood(id)?.title ?? id);
  return (
    <BottomSheet
      title={TITLE}
      onClose={onClose}
      footer={
        <>
          <ErrorText message={error} />
          <ActionButton
            label="Restore"
            testID="confirm-restore"
            onPress={() => runAction(confirmRestore)}
          />
        </>
      }
    >
      <Section title="This will add" footnote="Everything else stays, and so does your newer work.">
        <RowGroup>
          {lines.map((line) => (
            <ListRow key={line.title} {...line} />
          ))}
        </RowGroup>
      </Section>
    </BottomSheet>
  );
}

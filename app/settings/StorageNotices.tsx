import { useState, type ReactNode } from 'react';

import { useScreenAction } from '@/hooks/useAsyncAction';
import { Notice } from '@/lib/components/common/Notice';
import { ConfirmDialog } from '@/lib/components/ui/ConfirmDialog';
import { TextButton } from '@/lib/components/ui/TextButton';
import { deleteInvalidRecords, listInvalidRecords } from '@/lib/state/invalidRecordActions';
import { selectUser, useServicesStore } from '@/lib/state/services';
import { useUserDataStore } from '@/lib/state/userDataStore';
import { describeInvalidRecords } from '@/lib/user/describeInvalidRecords';
import { describeWriteFailure } from '@/lib/user/describeWriteFailure';

const FAULT_NOTES = {
  corrupt:
    'An earlier file with your data is damaged, and is kept untouched. Pith copied what it could read into a new one.',
  newer:
    'Your earlier data is from a newer version of Pith, and is kept untouched. New work is saved beside it, and joins it after you update.',
};

/** Says what start-up found wrong with the user's data. */
export function StorageNotices(): ReactNode {
  const user = useServicesStore(selectUser);
  const invalidText = useUserDataStore((data) =>
    describeInvalidRecords(listInvalidRecords(user, data))
  );
  const runAction = useScreenAction(describeWriteFailure);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    runAction(deleteInvalidRecords);
  }

  return (
    <>
      {user.bypassedFault && <Notice text={FAULT_NOTES[user.bypassedFault]} />}
      {invalidText && (
        <Notice
          tone="caution"
          text={`${invalidText}. What is damaged is kept untouched, and left out of backups.`}
        >
          <TextButton text="Delete what is damaged" onPress={() => setIsConfirming(true)} />
        </Notice>
      )}
      {isConfirming && (
        <ConfirmDialog
          title="Delete what is damaged?"
          message="This cannot be undone. Everything else stays."
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

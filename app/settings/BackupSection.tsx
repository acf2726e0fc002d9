import type { ReactNode } from 'react';

import { useBackup } from '@/hooks/useBackup';
import { ErrorText } from '@/lib/components/ui/ErrorText';
import { ListRow } from '@/lib/components/ui/ListRow';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { Section } from '@/lib/components/ui/Section';
import { CAN_SAVE_TO_DIRECTORY } from '@/lib/export/saveToDirectory';
import { selectUser, useServicesStore } from '@/lib/state/services';

import { RestoreSheet } from '../sheets/RestoreSheet';

const FALLBACK_NOTE =
  'Your earlier data cannot be opened and is kept untouched. New work is saved beside it, and joins it once it opens again.';

export function BackupSection(): ReactNode {
  const { isFallback } = useServicesStore(selectUser);
  const { shareBackup, saveBackupToDirectory, pickBackup, pickedBackup, clearPickedBackup } =
    useBackup();
  return (
    <Section
      title="Your data"
      footnote="Removing the app also removes its data, so keep a backup elsewhere."
    >
      <ErrorText message={isFallback ? FALLBACK_NOTE : null} />
      <RowGroup>
        <ListRow
          testID="backup"
          icon="share-outline"
          title="Back up"
          detail="Formulas, favourites, saved rankings and settings"
          onPress={shareBackup}
        />
        {CAN_SAVE_TO_DIRECTORY && (
          <ListRow
            icon="folder-outline"
            title="Back up to a folder"
            onPress={saveBackupToDirectory}
          />
        )}
        <ListRow
          testID="restore"
          icon="download-outline"
          title="Restore"
          detail="Adds what a backup or a shared formula holds"
          onPress={pickBackup}
        />
      </RowGroup>
      {pickedBackup && <RestoreSheet backup={pickedBackup} onClose={clearPickedBackup} />}
    </Section>
  );
}

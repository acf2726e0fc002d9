import type { ReactNode } from 'react';

import { useBackup } from '@/hooks/useBackup';
import { usePickedBackup } from '@/hooks/usePickedBackup';
import { ListRow } from '@/lib/components/ui/ListRow';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { Section } from '@/lib/components/ui/Section';
import { CAN_SAVE_TO_DIRECTORY } from '@/lib/export/saveToDirectory';

import { StorageNotices } from './StorageNotices';
import { RestoreSheet } from '../sheets/RestoreSheet';

export function BackupSection(): ReactNode {
  const { shareBackup, saveBackupToDirectory } = useBackup();
  const { pickBackup, pickedBackup, clearPickedBackup } = usePickedBackup('backup');
  return (
    <Section
      title="Your data"
      footnote="Removing the app also removes its data, so keep a backup elsewhere."
    >
      <StorageNotices />
      <RowGroup>
        <ListRow
          testID="backup"
          icon="share-outline"
          title="Back up"
          detail="Profiles, formulas, favourites, saved rankings and settings"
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
      {pickedBackup && (
        <RestoreSheet backup={pickedBackup} subject="backup" onClose={clearPickedBackup} />
      )}
    </Section>
  );
}

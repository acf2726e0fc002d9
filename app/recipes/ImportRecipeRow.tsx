import type { ReactNode } from 'react';

import { usePickedBackup } from '@/hooks/usePickedBackup';
import { ListRow } from '@/lib/components/ui/ListRow';

import { RestoreSheet } from '../sheets/RestoreSheet';

export function ImportRecipeRow(): ReactNode {
  const { pickBackup, pickedBackup, clearPickedBackup } = usePickedBackup('recipe');
  return (
    <>
      <ListRow icon="restaurant-outline" title="Import a shared recipe" onPress={pickBackup} />
      {pickedBackup && (
        <RestoreSheet backup={pickedBackup} subject="recipe" onClose={clearPickedBackup} />
      )}
    </>
  );
}

import { formatCount } from '@/lib/nutrition/numbers';
import type { OwnFoodContent } from '@/lib/nutrition/own/ownFood';
import { applyChanges } from '@/lib/user/applyChanges';
import { formatBackup } from '@/lib/user/backup/formatBackup';
import { diffRecords } from '@/lib/user/diffRecords';
import type { UserFood } from '@/lib/user/records/ownFoodKind';
import type { ProgressListener } from '@/lib/user/userStore';

import { getBackupData } from './backupActions';
import { showUndoToast } from './toastStore';
import { commitChanges, createTimestamp, useUserDataStore } from './userDataStore';

/** Creates or replaces the food `id`, so that a repeated call makes no second food. */
export async function saveOwnFood(id: string, content: OwnFoodContent): Promise<void> {
  const existing = useUserDataStore.getState().ownFoods.find((food) => food.id === id);
  const updatedAt = createTimestamp();
  const record = {
    createdAt: updatedAt,
    importedRow: existing?.importedRow,
    ...content,
    id,
    updatedAt,
  };
  await commitChanges([{ type: 'put', kind: 'ownFoods', record }]);
}

/**
 * Stores all of `records` or, if it rejects, none, and offers Undo. Rejects with
 * `InvalidBackupError` if the result would be too large to back up.
 */
export async function importOwnFoods(
  records: readonly UserFood[],
  onProgress: ProgressListener
): Promise<void> {
  const changes = diffRecords('ownFoods', [], records);
  const previousData = getBackupData();
  const nextData = applyChanges(previousData, changes);
  // Throws if the data exceeds the size limit.
  formatBackup(nextData, new Date());
  await commitChanges(changes, onProgress);
  showUndoToast(`Imported ${formatCount(records.length, 'food')}.`, () =>
    commitChanges(diffRecords('ownFoods', nextData.ownFoods, previousData.ownFoods))
  );
}

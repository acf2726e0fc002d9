import { randomUUID } from 'expo-crypto';

import type { NamedRecord } from '@/lib/user/merge/createVersionMerge';
import { listPlannedChanges, planRestore } from '@/lib/user/merge/planRestore';
import { EMPTY_USER_DATA, type KindName, type UserRecord } from '@/lib/user/userData';

import { showUndoToast } from './toastStore';
import { commitChanges, useUserDataStore } from './userDataStore';

/** Deletes `record` and offers Undo, which merges it back in case its name has been taken. */
export async function deleteNamedRecord<Name extends KindName>(
  kind: Name,
  record: UserRecord<Name> & NamedRecord
): Promise<void> {
  await commitChanges([{ type: 'delete', kind, key: record.id }]);
  const deletedData = { ...EMPTY_USER_DATA, [kind]: [record] };
  showUndoToast(`Deleted “${record.name}”.`, () => {
    const plan = planRestore(useUserDataStore.getState(), deletedData, randomUUID);
    return commitChanges(listPlannedChanges(plan));
  });
}

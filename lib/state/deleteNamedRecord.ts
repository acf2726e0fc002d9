import { randomUUID } from 'expo-crypto';

import { diffUserData } from '@/lib/user/diffRecords';
import type { NamedRecord } from '@/lib/user/merge/createVersionMerge';
import { listPlannedChanges, planRestore } from '@/lib/user/merge/planRestore';
import {
  EMPTY_USER_DATA,
  type KindName,
  type UserData,
  type UserRecord,
} from '@/lib/user/userData';
import type { UserChange } from '@/lib/user/userStore';

import { showUndoToast } from './toastStore';
import { commitChanges, useUserDataStore } from './userDataStore';

/**
 * Deletes `record` with its `dependents`, and offers Undo, which merges them back in case the name
 * has been taken. `otherChanges` are in the same transaction, and Undo keeps them.
 */
export async function deleteNamedRecord<Name extends KindName>(
  kind: Name,
  record: UserRecord<Name> & NamedRecord,
  dependents: Partial<UserData> = {},
  otherChanges: readonly UserChange[] = []
): Promise<void> {
  const deletedData = { ...EMPTY_USER_DATA, ...dependents, [kind]: [record] };
  await commitChanges([...diffUserData(deletedData, EMPTY_USER_DATA), ...otherChanges]);
  showUndoToast(`Deleted “${record.name}”.`, () => {
    const plan = planRestore(useUserDataStore.getState(), deletedData, randomUUID);
    return commitChanges(listPlannedChanges(plan));
  });
}

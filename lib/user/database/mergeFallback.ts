import { randomUUID } from 'expo-crypto';
import { deleteDatabaseAsync } from 'expo-sqlite';

import { queryFile } from './databaseFiles';
import { readRecords } from './recordRows';
import { createSqliteUserStore } from './sqliteUserStore';
import { diffUserData } from '../diffRecords';
import { listPlannedChanges, planRestore } from '../merge/planRestore';
import { EMPTY_USER_DATA, repairUserData } from '../userData';
import type { UserStore } from '../userStore';

/** Moves the valid records of the file `name` into `store`, and deletes the file if that empties it. */
export async function mergeFallback(store: UserStore, name: string): Promise<void> {
  const isEmpty = await queryFile(name, async (database) => {
    const fallbackStore = await createSqliteUserStore(database);
    const { data, invalidRecords } = await readRecords(database);
    const plan = planRestore(await store.load(), repairUserData(data), randomUUID);
    await store.apply(listPlannedChanges(plan));
    await fallbackStore.apply(diffUserData(data, EMPTY_USER_DATA));
    return invalidRecords.length === 0;
  });
  if (isEmpty) await deleteDatabaseAsync(name);
}

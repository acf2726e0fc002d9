import type { SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';

import { inspectDatabase } from './inspectDatabase';
import { migrateDatabase } from './migrations';
import { formatRow, readRecords, writeRows, type RecordRow } from './recordRows';
import { splitIntoBatches } from '../splitIntoBatches';
import {
  UserDatabaseError,
  type ProgressListener,
  type UserChange,
  type UserStore,
} from '../userStore';

/** Writes each run of consecutive puts together, which is what makes a large restore quick. */
async function writeBatch(database: SQLiteDatabase, changes: readonly UserChange[]): Promise<void> {
  let pendingRows: RecordRow[] = [];
  for (const change of changes) {
    if (change.type === 'put') {
      pendingRows.push(formatRow(change));
    } else {
      await writeRows(database, pendingRows);
      pendingRows = [];
      const { kind, key } = change;
      await database.runAsync('DELETE FROM record WHERE kind = ? AND key = ?', kind, key);
    }
  }
  await writeRows(database, pendingRows);
}

async function writeChanges(
  database: SQLiteDatabase,
  changes: readonly UserChange[],
  onProgress?: ProgressListener
): Promise<void> {
  const batches = splitIntoBatches(changes);
  try {
    await database.withTransactionAsync(async () => {
      for (const [index, batch] of batches.entries()) {
        await writeBatch(database, batch);
        onProgress?.((index + 1) / batches.length);
      }
    });
  } catch (error) {
    // expo-sqlite's errors carry no result code, and a failed ROLLBACK replaces their message.
    const isCorrupt = (await inspectDatabase(database)) === 'corrupt';
    throw isCorrupt ? new UserDatabaseError('corrupt') : error;
  }
}

/** `initialRows` are for an empty database, and are written together with its schema. */
export async function createSqliteUserStore(
  database: SQLiteDatabase,
  initialRows: readonly RecordRow[] = []
): Promise<UserStore> {
  await migrateDatabase(database, () => writeRows(database, initialRows));
  // A transaction includes every statement that runs on the connection meanwhile. Without this
  // queue, one call's rollback could undo another call's confirmed write.
  const enqueueTask = pLimit(1);
  return {
    load: () => enqueueTask(async () => (await readRecords(database)).data),
    apply: (changes, onProgress) => enqueueTask(() => writeChanges(database, changes, onProgress)),
  };
}

import {
  buildUserData,
  RECORD_KINDS,
  sortRecords,
  type KindName,
  type UserData,
  type UserRecord,
} from './userData';
import type { UserChange } from './userStore';

function applyToList<Name extends KindName>(
  kind: Name,
  records: UserRecord<Name>[],
  allChanges: readonly UserChange[]
): UserRecord<Name>[] {
  const changes = allChanges.filter((change) => change.kind === kind);
  if (changes.length === 0) return records;

  const { getKey } = RECORD_KINDS[kind];
  const recordsByKey = new Map(records.map((record) => [getKey(record), record]));
  for (const change of changes) {
    if (change.type === 'delete') {
      recordsByKey.delete(change.key);
    } else {
      const record = change.record as UserRecord<Name>;
      recordsByKey.set(getKey(record), record);
    }
  }
  return sortRecords(kind, recordsByKey.values());
}

/** Returns the data that a `UserStore` holds after `changes`. Untouched lists keep their identity. */
export function applyChanges(data: UserData, changes: readonly UserChange[]): UserData {
  return buildUserData((kind) => applyToList(kind, data[kind], changes));
}

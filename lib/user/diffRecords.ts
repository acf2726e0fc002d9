import {
  KIND_NAMES,
  RECORD_KINDS,
  type KindName,
  type UserData,
  type UserRecord,
} from './userData';
import type { PutChange, UserChange } from './userStore';

/** Returns the changes that turn the list `previous` into `next`. Records compare by identity. */
export function diffRecords<Name extends KindName>(
  kind: Name,
  previous: readonly UserRecord<Name>[],
  next: readonly UserRecord<Name>[]
): UserChange[] {
  if (previous.length === next.length && next.every((record, index) => record === previous[index]))
    return [];
  const { getKey } = RECORD_KINDS[kind];
  const previousRecords = new Set(previous);
  const nextKeys = new Set(next.map(getKey));
  const deletedKeys = previous.map(getKey).filter((key) => !nextKeys.has(key));
  const putRecords = next.filter((record) => !previousRecords.has(record));
  return [
    ...deletedKeys.map((key) => ({ type: 'delete', kind, key }) as const),
    ...putRecords.map((record) => ({ type: 'put', kind, record }) as PutChange),
  ];
}

export function diffUserData(previous: UserData, next: UserData): UserChange[] {
  return KIND_NAMES.flatMap((kind) => diffRecords(kind, previous[kind], next[kind]));
}

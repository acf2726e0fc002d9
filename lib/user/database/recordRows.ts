import type { SQLiteDatabase } from 'expo-sqlite';

import { splitIntoBatches } from '../splitIntoBatches';
import {
  buildUserData,
  RECORD_KINDS,
  sortRecords,
  type KindName,
  type UserData,
  type UserRecord,
} from '../userData';
import type { PutChange, RecordAddress } from '../userStore';

export interface RecordRow {
  kind: string;
  key: string;
  /** The record as JSON. */
  content: string;
}

export interface StoredRecords {
  data: UserData;
  invalidRecords: RecordAddress[];
}

// One text for each kind leaves SQLite several times faster than a row for each record.
const RECORDS_QUERY = `
  SELECT kind, json_group_array(json_array(CAST(key AS TEXT), CAST(content AS TEXT))) AS entries
  FROM record GROUP BY kind`;

/** Throws for a record that could not be read back. */
export function formatRow<Name extends KindName>({ kind, record }: PutChange<Name>): RecordRow {
  const { schema, getKey } = RECORD_KINDS[kind];
  return { kind, key: getKey(record), content: JSON.stringify(schema.parse(record)) };
}

/** Returns null for an invalid row. */
function parseRow<Name extends KindName>(kind: Name, row: RecordRow): UserRecord<Name> | null {
  const { schema, getKey, isUsableAtLaunch } = RECORD_KINDS[kind];
  try {
    const content: unknown = JSON.parse(row.content);
    const record = isUsableAtLaunch ? (content as UserRecord<Name>) : schema.parse(content);
    return getKey(record) === row.key && (isUsableAtLaunch?.(record) ?? true) ? record : null;
  } catch {
    return null;
  }
}

export async function readRecords(database: SQLiteDatabase): Promise<StoredRecords> {
  const groups = await database.getAllAsync<{ kind: string; entries: string }>(RECORDS_QUERY);
  const invalidRecords: RecordAddress[] = [];
  const data = buildUserData((kind) => {
    const entriesText = groups.find((group) => group.kind === kind)?.entries ?? '[]';
    const records = [];
    for (const [key, content] of JSON.parse(entriesText) as [string, string][]) {
      const record = parseRow(kind, { kind, key, content });
      if (record) records.push(record);
      else invalidRecords.push({ kind, key });
    }
    return sortRecords(kind, records);
  });
  return { data, invalidRecords };
}

/** Inserts or replaces `rows`. The caller holds the transaction. */
export async function writeRows(
  database: SQLiteDatabase,
  rows: readonly RecordRow[]
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    await database.runAsync(
      `REPLACE INTO record VALUES ${batch.map(() => '(?, ?, ?)').join(', ')}`,
      ...batch.flatMap(({ kind, key, content }) => [kind, key, content])
    );
  }
}

import { z } from 'zod';

import { storedNameSchema } from '@/lib/nutrition/recordName';
import { yieldToEventLoop } from '@/lib/scheduling/yieldToEventLoop';

import { InvalidBackupError } from './backupFormat';
import { splitIntoBatches } from '../splitIntoBatches';
import { RECORD_KINDS, sortRecords, type KindName, type UserRecord } from '../userData';

const namedSchema = z.object({ name: storedNameSchema });

/** What users call the fields whose keys are not plain words. */
const FIELD_NAMES: Partial<Record<string, string>> = {
  foodId: 'food',
  key: 'name',
  nutrientId: 'nutrient',
  params: 'list of filters',
  terms: 'list of nutrients',
};

/** The message of an issue that its schema gives none for. */
function describeIssue({ path = [] }: { path?: PropertyKey[] }): string {
  const key = path.filter((segment) => typeof segment === 'string').at(-1) ?? 'content';
  const fieldName = FIELD_NAMES[key] ?? (key.endsWith('At') ? 'date' : key);
  return `Its ${fieldName} is missing or not valid.`;
}

/** Validates one list of a backup, and resolves to it in its kind's order. */
export async function parseRecordList<Name extends KindName>(
  kind: Name,
  items: unknown
): Promise<UserRecord<Name>[]> {
  const { schema, getKey, noun } = RECORD_KINDS[kind];
  if (!Array.isArray(items)) throw new InvalidBackupError({ type: 'missing-list', noun });
  const recordsByKey = new Map<string, UserRecord<Name>>();

  function addItem(item: unknown, position: number): void {
    const createError = (reason: string): Error => {
      const name = namedSchema.safeParse(item).data?.name;
      return new InvalidBackupError({ type: 'invalid-record', noun, position, name, reason });
    };
    const result = schema.safeParse(item, { error: describeIssue });
    if (!result.success) throw createError(result.error.issues[0].message);
    const earlierRecord = recordsByKey.get(getKey(result.data));
    if (earlierRecord && JSON.stringify(earlierRecord) !== JSON.stringify(result.data)) {
      throw createError('The file holds two different versions of it.');
    }
    recordsByKey.set(getKey(result.data), result.data);
  }

  const batches = splitIntoBatches([...items.entries()]);
  for (const batch of batches) {
    if (batches.length > 1) await yieldToEventLoop();
    for (const [index, item] of batch) addItem(item, index + 1);
  }
  return sortRecords(kind, recordsByKey.values());
}

import { z } from 'zod';

import { foodIdSchema, timestampSchema } from './fieldSchemas';
import type { RecordKind } from './recordKind';
import { createUnionMerge } from '../merge/createUnionMerge';

const schema = z.object({
  foodId: foodIdSchema,
  /** Null hides the food for every profile, and without one. */
  profileId: z.guid().nullable(),
  hiddenAt: timestampSchema,
});

export type HiddenFood = z.infer<typeof schema>;

const getKey = ({ profileId, foodId }: HiddenFood): string => `${profileId ?? 'all'}/${foodId}`;
const mergeUnion = createUnionMerge(getKey);

export const hiddenFoodKind: RecordKind<HiddenFood> = {
  schema,
  getKey,
  getSortKey: (record) => record.hiddenAt,
  mergeRecords(currentRecords, incomingRecords, context) {
    const mappedRecords = incomingRecords.map((record) => ({
      ...record,
      profileId: record.profileId && context.getDeviceKey('profiles', record.profileId),
    }));
    return mergeUnion(currentRecords, mappedRecords, context);
  },
  firstBackupVersion: 2,

  noun: 'hidden food',
  getLabel: ({ foodId }, { getFoodName }) => getFoodName(foodId),
};

/** Lists the records that apply while the profile `profileId` is active. */
export function listHiddenFoods(
  records: readonly HiddenFood[],
  profileId: string | undefined
): HiddenFood[] {
  return records.filter((record) => record.profileId === null || record.profileId === profileId);
}

import { z } from 'zod';

import { foodIdSchema, timestampSchema } from './fieldSchemas';
import { mapFoodId } from './mapFoodId';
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

export const hiddenFoodKind: RecordKind<HiddenFood> = {
  schema,
  getKey,
  getSortKey: (record) => record.hiddenAt,
  mergeRecords: createUnionMerge(getKey, (record, getDeviceKey) => ({
    ...record,
    foodId: mapFoodId(record.foodId, getDeviceKey),
    profileId: record.profileId && getDeviceKey('profiles', record.profileId),
  })),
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

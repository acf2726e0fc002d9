import { z } from 'zod';

import { foodIdSchema, timestampSchema } from './fieldSchemas';
import { mapFoodId } from './mapFoodId';
import type { RecordKind } from './recordKind';
import { createUnionMerge } from '../merge/createUnionMerge';

const schema = z.object({ foodId: foodIdSchema, addedAt: timestampSchema });

export type Favourite = z.infer<typeof schema>;

const getKey = (favourite: Favourite): string => favourite.foodId;

export const favouriteKind: RecordKind<Favourite> = {
  schema,
  getKey,
  getSortKey: (favourite) => favourite.addedAt,
  mergeRecords: createUnionMerge(getKey, (favourite, getDeviceKey) => ({
    ...favourite,
    foodId: mapFoodId(favourite.foodId, getDeviceKey),
  })),
  firstBackupVersion: 1,

  noun: 'favourite',
  getLabel: ({ foodId }, { getFoodName }) => getFoodName(foodId),
};

import { formatOwnFoodId } from '@/lib/nutrition/own/ownTable';
import { listSnapshotChanges } from '@/lib/user/recipeDependencies';
import type { FOOD_KINDS } from '@/lib/user/records/mapFoodId';
import type { UserRecord } from '@/lib/user/userData';

import { deleteNamedRecord } from './deleteNamedRecord';
import { selectCatalog, useServicesStore } from './services';
import { useUserDataStore } from './userDataStore';

type FoodKind = (typeof FOOD_KINDS)[number];

/** Deletes an own food or a recipe. The same transaction copies it into the recipes that use it. */
export async function deleteFoodRecord(
  kind: FoodKind,
  record: UserRecord<FoodKind>
): Promise<void> {
  const { repository } = selectCatalog(useServicesStore.getState());
  const food = await repository.get(formatOwnFoodId(record.id));
  const { recipes } = useUserDataStore.getState();
  await deleteNamedRecord(kind, record, {}, food ? listSnapshotChanges(recipes, food) : []);
}

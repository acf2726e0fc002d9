import { formatOwnFoodId } from '@/lib/nutrition/own/ownTable';

import type { GetDeviceKey } from '../merge/mergeRule';

const OWN_ID_PREFIX = formatOwnFoodId('');

/** The kinds whose records are foods. */
export const FOOD_KINDS = ['ownFoods', 'recipes'] as const;

/** Returns the id that a file's food has on the device after a merge. */
export function mapFoodId(foodId: string, getDeviceKey: GetDeviceKey): string {
  if (!foodId.startsWith(OWN_ID_PREFIX)) return foodId;
  const fileKey = foodId.slice(OWN_ID_PREFIX.length);
  return formatOwnFoodId(FOOD_KINDS.reduce((key, kind) => getDeviceKey(kind, key), fileKey));
}

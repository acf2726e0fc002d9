import { OPTIONAL_TOTAL_IDS } from '@/lib/nutrition/derivedNutrients';

import { BASE_NUTRIENTS, UNLISTED_NUTRIENT_IDS } from '../nutrients/baseNutrients';
import type { SourceTable } from '../source';

/** Throws if a food has an invalid amount, or a value for an undefined or derived nutrient. */
export function assertValidValues({ details, foods, extraNutrients }: SourceTable): void {
  const definedIds = [...BASE_NUTRIENTS, ...extraNutrients].map(({ id }) => id);
  const allowedIds = new Set([...definedIds, ...UNLISTED_NUTRIENT_IDS, ...OPTIONAL_TOTAL_IDS]);

  for (const { sourceCode, values } of foods) {
    const foodId = `${details.id}-${sourceCode}`;
    for (const [nutrientId, { amount }] of values) {
      if (!allowedIds.has(nutrientId)) {
        throw new Error(`Food ${foodId}: "${nutrientId}" is not a base or extra nutrient.`);
      }
      if (!Number.isFinite(amount) || amount < 0) {
        throw new Error(`Food ${foodId}: "${nutrientId}" has the invalid amount ${amount}.`);
      }
    }
  }
}

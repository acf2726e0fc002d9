import type { Nutrient } from './nutrient';

/** Any diet supplies these. */
const BULK_NUTRIENT_IDS = ['energy', 'water', 'carbohydrate', 'fat'];

/**
 * Tests whether a food is credited for `nutrient` without the user selecting it. Korea's standard
 * has targets for amino acids, each of which would credit protein again.
 */
export function isDefaultGoal({ id, category }: Nutrient): boolean {
  return !BULK_NUTRIENT_IDS.includes(id) && category !== 'amino-acid';
}

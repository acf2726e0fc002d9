import { findExcess, NEAR_UPPER_LEVEL_SHARE, type Excess } from './excesses';
import type { Person } from './person';
import { scaleToPortion } from '../basis';
import type { ColumnSource } from '../column';
import { createPairCache } from '../createPairCache';

/** By `Food.index`. A food whose serving has no excess has no entry. */
export type ServingExcesses = ReadonlyMap<number, readonly Excess[]>;

async function computeServingExcesses(
  source: ColumnSource,
  { maximums, servingScale }: Person
): Promise<ServingExcesses> {
  const highAmountLists = await Promise.all(
    maximums.map(({ nutrientId, amount }) =>
      source.loadHighAmounts(nutrientId, (amount * NEAR_UPPER_LEVEL_SHARE) / servingScale)
    )
  );
  const readServing = source.foods.getField('serving').readValue;
  const excesses = new Map<number, Excess[]>();
  maximums.forEach((maximum, maximumIndex) => {
    for (const [index, amountPer100g] of highAmountLists[maximumIndex]) {
      const amount = scaleToPortion(amountPer100g, readServing(index).grams * servingScale);
      const excess = findExcess(maximum, amount);
      if (excess) excesses.set(index, [...(excesses.get(index) ?? []), excess]);
    }
  });
  return excesses;
}

// An entry holds the resolved value, so that a failed load is retried.
const getCacheEntry = createPairCache<{ excesses?: ServingExcesses }>();

/** `source` has the catalog's servings, which are scaled for `person`. */
export async function loadServingExcesses(
  source: ColumnSource,
  person: Person
): Promise<ServingExcesses> {
  const entry = getCacheEntry(source.foods, person, () => ({}));
  entry.excesses ??= await computeServingExcesses(source, person);
  return entry.excesses;
}

export function findCachedServingExcesses(
  source: ColumnSource,
  person: Person
): ServingExcesses | undefined {
  return getCacheEntry(source.foods, person, () => ({})).excesses;
}

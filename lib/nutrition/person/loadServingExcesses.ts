import { createFoodListCache } from './createFoodListCache';
import { findExcess, NEAR_UPPER_LEVEL_SHARE, type Excess } from './excesses';
import type { Person } from './person';
import { scaleToPortion } from '../basis';
import { getMinimumAmounts, type ColumnSource } from '../column';

/** By `Food.index`. A food whose serving has no excess has no entry. */
type ServingExcesses = ReadonlyMap<number, readonly Excess[]>;

async function computeServingExcesses(
  source: ColumnSource,
  { maximums, servingScale }: Person
): Promise<ServingExcesses> {
  const columns = await Promise.all(
    maximums.map(({ nutrientId, amount }) =>
      source.loadSparseColumn(nutrientId, (amount * NEAR_UPPER_LEVEL_SHARE) / servingScale)
    )
  );
  const excesses = new Map<number, Excess[]>();
  maximums.forEach((maximum, maximumIndex) => {
    const amounts = getMinimumAmounts(columns[maximumIndex]);
    for (let index = 0; index < amounts.length; index++) {
      if (Number.isNaN(amounts[index])) continue;
      const { grams } = source.foods.readField('serving', index);
      const amount = scaleToPortion(amounts[index], grams * servingScale);
      const excess = findExcess(maximum, amount);
      if (excess) excesses.set(index, [...(excesses.get(index) ?? []), excess]);
    }
  });
  return excesses;
}

// An entry holds the resolved value, so that a failed load is retried.
const getCacheEntry = createFoodListCache<{ excesses?: ServingExcesses }>();

/** `source` has the catalog's servings, which are scaled for `person`. */
export async function loadServingExcesses(
  source: ColumnSource,
  person: Person
): Promise<ServingExcesses> {
  const entry = getCacheEntry(source.foods, person, () => ({}));
  entry.excesses ??= await computeServingExcesses(source, person);
  return entry.excesses;
}

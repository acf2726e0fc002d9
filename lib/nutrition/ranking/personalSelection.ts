import { partitionByFlag, type FoodIndexes } from '../foodIndexes';
import type { FoodList } from '../foodList';
import type { RankingQuery } from './rankingQuery';
import type { FoodSelection } from './selectFoods';
import { passesMaximum } from '../person/excesses';
import type { ServingExcesses } from '../person/loadServingExcesses';
import { getRestrictedFlags } from '../person/restrictions';

/** A selection whose `foodIndexes` holds only what may be suggested to the person. */
export interface PersonalSelection extends FoodSelection {
  /** Has 1 for each restricted food, whether or not it passes the filters. */
  restrictedFlags: Uint8Array | undefined;
  /** Indexes of the foods that pass every filter, but are restricted. */
  restrictedIndexes: FoodIndexes;
  /** Indexes of the foods that a recommendation omits, because a serving passes a maximum. */
  excessIndexes: FoodIndexes;
}

function createExcessFlags(servingExcesses: ServingExcesses, foodCount: number): Uint8Array {
  const flags = new Uint8Array(foodCount);
  servingExcesses.forEach((excesses, index) => {
    if (excesses.some(passesMaximum)) flags[index] = 1;
  });
  return flags;
}

/** The person's restrictions are not filters, so nothing that changes a view can lift them. */
export function createPersonalSelection(
  foods: FoodList,
  selection: FoodSelection,
  servingExcesses: ServingExcesses,
  { view, subject, context }: RankingQuery
): PersonalSelection {
  const restrictedFlags = getRestrictedFlags(foods, context.person);
  const [restrictedIndexes, allowedIndexes] = partitionByFlag(
    selection.foodIndexes,
    restrictedFlags
  );
  const omitsExcesses = subject.isRecommendation && view.everydayOnly;
  const excessFlags = omitsExcesses ? createExcessFlags(servingExcesses, foods.length) : undefined;
  const [excessIndexes, foodIndexes] = partitionByFlag(allowedIndexes, excessFlags);
  return { ...selection, foodIndexes, restrictedFlags, restrictedIndexes, excessIndexes };
}

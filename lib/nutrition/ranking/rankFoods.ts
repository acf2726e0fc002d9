import { createRanking } from './ranking';
import type { RankingQuery } from './rankingQuery';
import type { RankingResult } from './rankingResult';
import { selectFoods, type RankingSource } from './selectFoods';
import { passesMaximum } from '../person/excesses';
import { loadMarkReader } from '../person/foodMarks';
import { loadServingExcesses } from '../person/loadServingExcesses';
import type { Person } from '../person/person';
import { getRestrictionTest, hasRestrictions } from '../person/restrictions';
import { scaleSourceServings } from '../person/servingScale';

/** Returns those of `foodIndexes` whose serving passes one of the person's maximums. */
async function findExcessIndexes(
  source: RankingSource,
  foodIndexes: readonly number[],
  person: Person
): Promise<Set<number>> {
  const excesses = await loadServingExcesses(source, person);
  return new Set(foodIndexes.filter((index) => excesses.get(index)?.some(passesMaximum)));
}

export async function rankFoods(
  source: RankingSource,
  query: RankingQuery
): Promise<RankingResult> {
  const { view, subject, context } = query;
  const { person } = context;
  const isAmountPer100g = subject.valueName === 'Amount' && subject.basis === 'eaten';
  const [evaluateMetric, selection, readMarks] = await Promise.all([
    subject.loadMetric(source),
    selectFoods(source, query.filters, context),
    loadMarkReader(source, person, isAmountPer100g ? subject.inputIds[0] : undefined),
  ]);

  // The person's restrictions are not filters, so nothing that changes a view can lift them.
  const isRestricted = getRestrictionTest(source.foods, person);
  let { foodIndexes } = selection;
  const restrictedIndexes = hasRestrictions(person) ? foodIndexes.filter(isRestricted) : [];
  if (restrictedIndexes.length > 0) {
    foodIndexes = foodIndexes.filter((index) => !isRestricted(index));
  }

  const omitsExcesses = subject.isRecommendation && view.everydayOnly;
  const excessIndexes = omitsExcesses
    ? await findExcessIndexes(source, foodIndexes, person)
    : new Set<number>();
  if (excessIndexes.size > 0) {
    foodIndexes = foodIndexes.filter((index) => !excessIndexes.has(index));
  }

  const ranking = createRanking(
    scaleSourceServings(source, person).foods,
    { ...selection, foodIndexes, restrictedIndexes, excessIndexes, isRestricted, readMarks },
    evaluateMetric(foodIndexes, view.order),
    query
  );
  return { ...query, ranking };
}

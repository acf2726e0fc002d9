import { createRanking } from './ranking';
import type { RankingQuery } from './rankingQuery';
import type { RankingResult } from './rankingResult';
import { selectFoods, type RankingSource } from './selectFoods';
import { loadMarkReader } from '../person/foodMarks';
import { getRestrictionFlags, hasRestrictions } from '../person/restrictions';
import { scaleSourceServings } from '../person/servingScale';

export async function rankFoods(
  source: RankingSource,
  query: RankingQuery
): Promise<RankingResult> {
  const { subject, context } = query;
  const { person } = context;
  const isAmountPer100g = subject.valueName === 'Amount' && subject.basis === 'eaten';
  const [evaluateMetric, selection, readMarks] = await Promise.all([
    subject.loadMetric(source),
    selectFoods(source, query.filters, context),
    loadMarkReader(source, person, isAmountPer100g ? subject.inputIds[0] : undefined),
  ]);

  // The person's restrictions are not filters, so nothing that changes a view can lift them.
  const restrictionFlags = getRestrictionFlags(source.foods, person);
  const restrictedIndexes = hasRestrictions(person)
    ? selection.foodIndexes.filter((index) => restrictionFlags[index] === 1)
    : [];
  const foodIndexes =
    restrictedIndexes.length > 0
      ? selection.foodIndexes.filter((index) => restrictionFlags[index] === 0)
      : selection.foodIndexes;

  const ranking = createRanking(
    scaleSourceServings(source, person).foods,
    { ...selection, foodIndexes, restrictedIndexes, restrictionFlags, readMarks },
    evaluateMetric(foodIndexes, query.view.order),
    query
  );
  return { ...query, ranking };
}

import { createRanking } from './ranking';
import type { RankingQuery } from './rankingQuery';
import type { RankingResult } from './rankingResult';
import { selectFoods, type RankingSource } from './selectFoods';
import { loadMarkReader } from '../person/foodMarks';
import { getRestrictionFlags } from '../person/restrictions';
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
  const restrictionFlags = getRestrictionFlags(source.listFoods(), person);
  const foodIndexes: number[] = [];
  const restrictedIndexes: number[] = [];
  selection.foodIndexes.forEach((index) =>
    (restrictionFlags[index] === 1 ? restrictedIndexes : foodIndexes).push(index)
  );

  const ranking = createRanking(
    scaleSourceServings(source, person).listFoods(),
    { ...selection, foodIndexes, restrictedIndexes, restrictionFlags, readMarks },
    evaluateMetric(foodIndexes, query.view.order),
    query
  );
  return { ...query, ranking };
}

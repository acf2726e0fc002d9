import { createRanking } from './ranking';
import type { RankingQuery } from './rankingQuery';
import type { RankingResult } from './rankingResult';
import { selectFoods, type RankingSource } from './selectFoods';

export async function rankFoods(
  source: RankingSource,
  query: RankingQuery
): Promise<RankingResult> {
  const [evaluateMetric, selection] = await Promise.all([
    query.subject.loadMetric(source),
    selectFoods(source, query.filters, query.context),
  ]);
  const metric = evaluateMetric(selection.foodIndexes);
  return { ...query, ranking: createRanking(source.listFoods(), selection, metric, query) };
}

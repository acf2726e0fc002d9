import type { FoodIndexes } from '../foodIndexes';
import { findCachedColumns, loadColumns, type LoadedColumns } from '../loadedColumns';
import { createPersonalSelection } from './personalSelection';
import { createRanking } from './ranking';
import type { RankingQuery } from './rankingQuery';
import type { RankingResult } from './rankingResult';
import { listMetricColumnIds } from './rankingSubject';
import { listLimitColumnIds, selectFoods, type RankingSource } from './selectFoods';
import { createMarkReader } from '../person/foodMarks';
import {
  findCachedServingExcesses,
  loadServingExcesses,
  type ServingExcesses,
} from '../person/loadServingExcesses';
import { scaleSourceServings } from '../person/servingScale';

function listColumnIds(source: RankingSource, { subject, filters }: RankingQuery): string[] {
  return [...listMetricColumnIds(source, subject), ...listLimitColumnIds(source, filters.limits)];
}

function computeRanking(
  query: RankingQuery,
  columns: LoadedColumns,
  wordMatches: FoodIndexes,
  servingExcesses: ServingExcesses
): RankingResult {
  const { view, subject, filters, context } = query;
  const filterSelection = selectFoods(columns, wordMatches, filters, context);
  const selection = createPersonalSelection(columns.foods, filterSelection, servingExcesses, query);
  const isAmountPer100g = subject.valueName === 'Amount' && subject.basis === 'eaten';
  const per100gNutrientId = isAmountPer100g ? subject.inputIds[0] : undefined;
  const ranking = createRanking(
    scaleSourceServings(columns, context.person).foods,
    selection,
    subject.evaluateMetric(columns, selection.foodIndexes, view.order),
    createMarkReader(columns, servingExcesses, context.person, per100gNutrientId),
    query
  );
  return { ...query, ranking };
}

/** Loads what `query` reads, after which `rankCachedFoods` can compute it. */
export function loadRankingInputs(
  source: RankingSource,
  query: RankingQuery
): Promise<[LoadedColumns, FoodIndexes, ServingExcesses]> {
  return Promise.all([
    loadColumns(source, listColumnIds(source, query)),
    source.filterByWords(query.filters),
    loadServingExcesses(source, query.context.person),
  ]);
}

export async function rankFoods(
  source: RankingSource,
  query: RankingQuery
): Promise<RankingResult> {
  return computeRanking(query, ...(await loadRankingInputs(source, query)));
}

/** Computes the result of `rankFoods` synchronously. Returns undefined if an input is not cached. */
export function rankCachedFoods(
  source: RankingSource,
  query: RankingQuery
): RankingResult | undefined {
  const columns = findCachedColumns(source, listColumnIds(source, query));
  const wordMatches = source.findCachedWordMatches(query.filters);
  const servingExcesses = findCachedServingExcesses(source, query.context.person);
  if (!columns || !wordMatches || !servingExcesses) return undefined;
  return computeRanking(query, columns, wordMatches, servingExcesses);
}

import type { Basis } from '../basis';
import type { ColumnSource } from '../column';
import type { FoodGroup } from '../food';
import { getNutrient } from '../nutrientNames';
import type { EnergyUnit } from '../units';
import { loadFormulaMetric } from './formulaMetric';
import type { MetricEvaluator } from './metric';
import { loadNutrientMetric } from './nutrientMetric';
import { loadPublishedScoreMetric } from './publishedScoreMetric';
import { createRanking, type OrderOptions, type Ranking } from './ranking';
import { DEFAULT_VIEW, type RankingFilters } from './rankingView';
import { selectFoods } from './selectFoods';
import type { FormulaTerm } from '../scores/formula';
import type { PublishedScore } from '../scores/publishedScore';

export interface RankingOptions extends RankingFilters, OrderOptions {
  favouriteIds: ReadonlySet<string>;
  energyUnit: EnergyUnit;
}

export const DEFAULT_OPTIONS: RankingOptions = {
  ...DEFAULT_VIEW,
  favouriteIds: new Set(),
  energyUnit: 'kcal',
};

async function rankByMetric(
  source: ColumnSource,
  pendingEvaluator: Promise<MetricEvaluator>,
  options: RankingOptions
): Promise<Ranking> {
  const [evaluateMetric, selection] = await Promise.all([
    pendingEvaluator,
    selectFoods(source, options, options.favouriteIds),
  ]);
  const metric = evaluateMetric(selection.foodIndexes);
  const unmeasuredIndexes = selection.unmeasuredIndexes.concat(metric.unmeasuredIndexes);
  return createRanking(source.listFoods(), metric, options, unmeasuredIndexes);
}

export async function rankByNutrient(
  source: ColumnSource,
  nutrientId: string,
  basis: Basis,
  groups: readonly FoodGroup[],
  options = DEFAULT_OPTIONS
): Promise<Ranking> {
  const nutrient = getNutrient(source.nutrients(), nutrientId);
  const pendingEvaluator = loadNutrientMetric(source, nutrient, basis, options.energyUnit);
  return rankByMetric(source, pendingEvaluator, { ...options, groups });
}

export function rankByFormula(
  source: ColumnSource,
  terms: readonly FormulaTerm[],
  basis: Basis,
  options = DEFAULT_OPTIONS
): Promise<Ranking> {
  return rankByMetric(source, loadFormulaMetric(source, terms, basis, options.energyUnit), options);
}

export function rankByPublishedScore(
  source: ColumnSource,
  score: PublishedScore,
  options = DEFAULT_OPTIONS
): Promise<Ranking> {
  return rankByMetric(source, loadPublishedScoreMetric(source, score), options);
}

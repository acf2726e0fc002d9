import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { listTopRows } from '@/lib/nutrition/ranking/rankedRow';
import { rankFoods } from '@/lib/nutrition/ranking/rankFoods';
import {
  createDefaultContext,
  createRankingQuery,
  type RankingContext,
  type RankingQuery,
} from '@/lib/nutrition/ranking/rankingQuery';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';
import { DEFAULT_VIEW, type RankingView } from '@/lib/nutrition/ranking/rankingView';
import type { Formula } from '@/lib/nutrition/scores/formula';

export type ViewChanges = Partial<RankingView & RankingContext>;

/** Resolves the default view with `changes` applied. */
export function createTestQuery(
  catalog: FoodRepository,
  changes: ViewChanges = {},
  formulas: Formula[] = []
): RankingQuery {
  const defaultContext = createDefaultContext(catalog.nutrients(), catalog.getDetails().tables);
  const context = { ...defaultContext, formulas, ...changes };
  return createRankingQuery({ ...DEFAULT_VIEW, ...changes }, context);
}

export async function loadRanking(
  catalog: FoodRepository,
  changes?: ViewChanges,
  formulas?: Formula[]
): Promise<RankingResult> {
  return rankFoods(catalog, createTestQuery(catalog, changes, formulas));
}

export function loadNutrientRanking(catalog: FoodRepository, id: string, changes?: ViewChanges) {
  return loadRanking(catalog, { ...changes, target: { kind: 'nutrient', id } });
}

export function loadFormulaRanking(
  catalog: FoodRepository,
  weights: Record<string, number>,
  changes?: ViewChanges,
  name = 'Test'
) {
  const terms = Object.entries(weights).map(([nutrientId, weight]) => ({ nutrientId, weight }));
  const formula = { id: 'test-formula', name, terms };
  return loadRanking(catalog, { ...changes, target: { kind: 'formula', id: formula.id } }, [
    formula,
  ]);
}

export function listRows({ ranking }: Pick<RankingResult, 'ranking'>) {
  return listTopRows(ranking, Infinity);
}

export function listNames(result: Pick<RankingResult, 'ranking'>): string[] {
  return listRows(result).map((row) => row.food.name);
}

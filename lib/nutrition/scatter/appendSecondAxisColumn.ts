import type { ColumnSource } from '../column';
import { resolveSecondAxis } from './secondAxis';
import { scaleSourceServings } from '../person/servingScale';
import { loadAmountColumn } from '../ranking/amountColumn';
import type { RankingResult } from '../ranking/rankingResult';

/** Returns `result` with the chart's second nutrient among each row's amounts, for its exports. */
export async function appendSecondAxisColumn(
  source: ColumnSource,
  result: RankingResult
): Promise<RankingResult> {
  const { ranking, context } = result;
  const { nutrient, subject } = resolveSecondAxis(result);
  const basis = subject.basis ?? 'eaten';
  const hasColumn = ranking.amountColumns.some(
    (column) => column.nutrient.id === nutrient.id && column.basis === basis
  );
  if (hasColumn) return result;

  const scaledSource = scaleSourceServings(source, context.person);
  const column = await loadAmountColumn(scaledSource, nutrient, basis, context.energyUnit);
  return { ...result, ranking: { ...ranking, amountColumns: [...ranking.amountColumns, column] } };
}

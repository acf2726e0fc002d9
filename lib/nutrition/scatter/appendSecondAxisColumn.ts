import type { ColumnSource } from '../column';
import { resolveSecondAxis } from './secondAxis';
import { loadColumns } from '../loadedColumns';
import { scaleSourceServings } from '../person/servingScale';
import { getAmountColumn } from '../ranking/amountColumn';
import type { RankingResult } from '../ranking/rankingResult';
import { listMetricColumnIds } from '../ranking/rankingSubject';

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

  const columns = await loadColumns(source, listMetricColumnIds(source, subject));
  const scaledColumns = scaleSourceServings(columns, context.person);
  const column = getAmountColumn(scaledColumns, nutrient, basis, context.energyUnit);
  return { ...result, ranking: { ...ranking, amountColumns: [...ranking.amountColumns, column] } };
}

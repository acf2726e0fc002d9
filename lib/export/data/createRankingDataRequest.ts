import { BASES } from '@/lib/nutrition/basis';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';

import type { DataColumn, DataRequest } from './dataRequest';
import { listCautionColumns } from './listCautionColumns';

/** A score or a ratio gets a column of its own. A nutrient's value is among the nutrient columns. */
function listMetricColumns({ subject, ranking: { metric } }: RankingResult): DataColumn[] {
  if (metric.valueColumn) return [];
  const valueName = subject.valueName.toLowerCase();
  const valueColumn: DataColumn = {
    name: subject.unit === valueName ? valueName : `${valueName} (${subject.unit})`,
    getCell: ({ food }) => metric.getQuantity(food.index).value,
  };
  const { partialFlags } = metric;
  if (!partialFlags) return [valueColumn];
  return [valueColumn, { name: 'partial_data', getCell: ({ food }) => partialFlags[food.index] }];
}

export function createRankingDataRequest(result: RankingResult): DataRequest {
  const { subject, ranking } = result;
  const { foods, rowCount, listFoodIndexes, getRank, firstPosition } = ranking;
  const basis = subject.basis ?? 'eaten';
  return {
    nameParts: [subject.name],
    rowCount: rowCount - firstPosition,
    listRows: () =>
      listFoodIndexes()
        .map((index, position) => ({ food: foods.get(index), rank: getRank(position) }))
        .slice(firstPosition),
    bases: BASES,
    basis,
    viewColumns: [
      ...subject.inputIds.map((nutrientId) => ({ nutrientId, basis })),
      ...ranking.amountColumns.map((column) => ({
        nutrientId: column.nutrient.id,
        basis: column.basis,
      })),
    ],
    extraColumns: [
      ...listMetricColumns(result),
      ...listCautionColumns(result.context.person, (food) => ranking.readMarks(food.index)),
    ],
  };
}

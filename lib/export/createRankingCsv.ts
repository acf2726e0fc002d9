import { describeServing } from '@/lib/nutrition/basis';
import { FOOD_GROUP_LABELS } from '@/lib/nutrition/food';
import { listTopRows, type RankedRow } from '@/lib/nutrition/ranking/rankedRow';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';

import { createBaseName } from './createBaseName';
import type { ExportFile } from './exportFile';
import { formatCsv, getQuantityCell, type CsvFormat } from './formatCsv';

const HEADER = ['rank', 'food', 'group', 'value', 'unit', 'basis'];
const MAX_ROW_COUNT = 100;

function describeRowBasis({ basisText, isPerServing }: RankingResult, row: RankedRow): string {
  const basis = isPerServing ? `${basisText}: ${describeServing(row.food.serving)}` : basisText;
  return row.isPartial ? `${basis} (partial data)` : basis;
}

export function createRankingCsv(result: RankingResult, format: CsvFormat, date: Date): ExportFile {
  const rows = listTopRows(result.ranking, MAX_ROW_COUNT).map((row) => [
    row.rank ?? '',
    row.food.name,
    FOOD_GROUP_LABELS[row.food.group],
    getQuantityCell(row.quantity),
    row.quantity.unit,
    describeRowBasis(result, row),
  ]);
  return {
    baseName: createBaseName([result.subject.name, result.basisText], date),
    type: 'csv',
    content: formatCsv(HEADER, rows, format),
  };
}

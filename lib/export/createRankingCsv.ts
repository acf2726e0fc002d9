import { describeServing } from '@/lib/nutrition/basis';
import { FOOD_GROUP_LABELS } from '@/lib/nutrition/food';
import { listTopRows, type RankedRow } from '@/lib/nutrition/ranking/rankedRow';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';

import { createBaseName } from './createBaseName';
import type { ExportFile } from './exportFile';
import { formatCsv, getQuantityCell, type CsvFormat } from './formatCsv';

const HEADER = ['rank', 'food', 'group', 'value', 'unit', 'basis'];
export const MAX_CSV_ROW_COUNT = 100;

/** The header is fixed, so the basis cell also holds whatever qualifies the row's value. */
function describeRowBasis({ subject, ranking }: RankingResult, row: RankedRow): string {
  const { basisText } = subject;
  const basis =
    subject.basis === 'serving' ? `${basisText}: ${describeServing(row.food.serving)}` : basisText;
  const notes = [
    ...(row.isPartial ? ['partial data'] : []),
    ...ranking.readMarks(row.food.index).map((mark) => mark.text),
  ];
  return [basis, ...notes.map((note) => `(${note})`)].join(' ');
}

export function createRankingCsv(result: RankingResult, format: CsvFormat, date: Date): ExportFile {
  const rows = listTopRows(result.ranking, MAX_CSV_ROW_COUNT).map((row) => [
    row.rank,
    row.food.name,
    FOOD_GROUP_LABELS[row.food.group],
    getQuantityCell(row.quantity),
    row.quantity.unit,
    describeRowBasis(result, row),
  ]);
  return {
    baseName: createBaseName([result.subject.name, result.subject.basisText], date),
    type: 'csv',
    content: formatCsv(HEADER, rows, format),
  };
}

import type { ReactNode } from 'react';

import type { RankingState } from '@/hooks/useRanking';
import { createRankingCsv, MAX_CSV_ROW_COUNT } from '@/lib/export/createRankingCsv';
import { createRankingDataRequest } from '@/lib/export/data/createRankingDataRequest';
import { createRankingHandoutContent } from '@/lib/export/handouts/rankingHandout';
import { describeSubject } from '@/lib/nutrition/ranking/rankingSubject';

import { ExportMenu, type ExportOptions } from '../sheets/export/ExportMenu';

interface Props {
  state: RankingState;
  onClose: () => void;
}

function getExportOptions({ result, isPending }: RankingState): ExportOptions {
  if (!result || isPending) return { blockingReason: 'The list is still loading.' };
  if (result.ranking.foodIndexes.length === 0) {
    return { blockingReason: 'The list is empty. Remove a filter first.' };
  }
  return {
    description: `${describeSubject(result.subject)}, as the list shows it.`,
    csv: {
      detail: `The top ${MAX_CSV_ROW_COUNT} foods, for a spreadsheet`,
      createFile: (format, date) => createRankingCsv(result, format, date),
    },
    dataRequest: createRankingDataRequest(result),
    createHandoutContent: () => createRankingHandoutContent(result),
  };
}

export function ExportSheet({ state, onClose }: Props): ReactNode {
  return <ExportMenu options={getExportOptions(state)} onClose={onClose} />;
}

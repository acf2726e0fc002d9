import type { ReactNode } from 'react';

import { useExportedRanking } from '@/hooks/useExportedRanking';
import type { RankingState } from '@/hooks/useRanking';
import { createRankingCsv, MAX_CSV_ROW_COUNT } from '@/lib/export/createRankingCsv';
import { createRankingDataRequest } from '@/lib/export/data/createRankingDataRequest';
import { createRankingHandoutContent } from '@/lib/export/handouts/rankingHandout';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';
import { describeSubject } from '@/lib/nutrition/ranking/rankingSubject';

import { ExportMenu, type ExportOptions } from '../sheets/export/ExportMenu';

interface Props {
  state: RankingState;
  onClose: () => void;
}

function getExportOptions(result: RankingResult | undefined): ExportOptions {
  if (!result) return { blockingReason: 'The list is still loading.' };
  if (result.ranking.rowCount === 0) {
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
  const result = useExportedRanking(state);
  return <ExportMenu options={getExportOptions(result)} onClose={onClose} />;
}

import type { ReactNode } from 'react';

import type { RankingState } from '@/hooks/useRanking';
import { useSetting } from '@/hooks/useSetting';
import { useShareFile } from '@/hooks/useShareFile';
import { AppText } from '@/lib/components/ui/AppText';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { ListRow } from '@/lib/components/ui/ListRow';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { createRankingCsv, MAX_CSV_ROW_COUNT } from '@/lib/export/createRankingCsv';
import { describeSubject } from '@/lib/nutrition/ranking/rankingSubject';

interface Props {
  state: RankingState;
  onOpenHandout: () => void;
  onClose: () => void;
}

function getBlockingReason({ result, isPending }: RankingState): string | null {
  if (!result || isPending) return 'The list is still loading.';
  return result.ranking.foodIndexes.length === 0
    ? 'The list is empty. Remove a filter first.'
    : null;
}

export function ExportSheet({ state, onOpenHandout, onClose }: Props): ReactNode {
  const csvFormat = useSetting('csvFormat');
  const shareFile = useShareFile();
  const { subject } = state.query;
  const blockingReason = getBlockingReason(state);

  function exportCsv(): void {
    if (state.result) shareFile(createRankingCsv(state.result, csvFormat, new Date()));
    onClose();
  }

  return (
    <BottomSheet title="Export" onClose={onClose}>
      <AppText tone="muted">
        {blockingReason ?? `${describeSubject(subject)}, as the list shows it.`}
      </AppText>
      <RowGroup>
        <ListRow
          icon="grid-outline"
          title="Export CSV"
          detail={`The top ${MAX_CSV_ROW_COUNT} foods, for a spreadsheet`}
          testID="export-csv"
          disabled={blockingReason !== null}
          onPress={exportCsv}
        />
        <ListRow
          icon="document-text-outline"
          title="Share as PDF"
          detail="A handout to print or send"
          disabled={blockingReason !== null}
          onPress={onOpenHandout}
        />
      </RowGroup>
    </BottomSheet>
  );
}

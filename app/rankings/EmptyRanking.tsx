import type { ReactNode } from 'react';

import { useBlockingFilter } from '@/hooks/useBlockingFilter';
import { StatusMessage } from '@/lib/components/ui/StatusMessage';
import { formatCount } from '@/lib/nutrition/numbers';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';
import { NO_FILTERS } from '@/lib/nutrition/ranking/rankingView';
import { updateRankingView } from '@/lib/state/rankingStore';

function describeCause({ subject, ranking }: RankingResult): string {
  if (subject.kind === 'score') return 'No foods that this score covers pass these filters.';
  if (ranking.metric.unmeasuredIndexes.length === 0) return 'No foods pass these filters.';
  return 'No foods have data for this nutrient in the chosen groups.';
}

export function EmptyRanking({ result }: { result: RankingResult }): ReactNode {
  const filter = useBlockingFilter(result);
  if (filter === undefined) return null;

  const advice = filter
    ? {
        message: `Loosen or remove “${filter.label}” to see up to ${formatCount(filter.foodCount, 'food')}.`,
        actions: [
          { label: 'Remove this filter', onPress: () => updateRankingView(filter.removal) },
        ],
      }
    : {
        message: 'Remove some filters, or rank by something else.',
        actions: [{ label: 'Clear all filters', onPress: () => updateRankingView(NO_FILTERS) }],
      };
  return <StatusMessage icon="funnel-outline" title={describeCause(result)} {...advice} />;
}

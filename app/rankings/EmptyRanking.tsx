import type { ReactNode } from 'react';

import { useBlockingFilter } from '@/hooks/useBlockingFilter';
import { StatusMessage } from '@/lib/components/ui/StatusMessage';
import { formatCount } from '@/lib/nutrition/numbers';
import type { BlockingFilter } from '@/lib/nutrition/ranking/blockingFilters';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';
import type { ViewUpdate } from '@/lib/nutrition/ranking/viewChanges';

import { clearFilters } from './clearFilters';
import { removeFilter } from './removeFilter';

interface Advice {
  message: string;
  actionLabel: string;
}

function describeCause({ subject, ranking }: RankingResult): string {
  if (ranking.selectedCount === 0 && ranking.restrictedCount > 0)
    return 'These foods are all hidden.';
  if (ranking.selectedCount === 0) return 'No foods pass these filters.';
  return subject.inputIds.length === 1
    ? 'No foods have data for this nutrient in the chosen groups.'
    : `None of these foods can be ranked by this ${subject.valueName.toLowerCase()}.`;
}

function getAdvice(filter: BlockingFilter | null): Advice {
  if (!filter) {
    return {
      message: 'Remove some filters, or rank by something else.',
      actionLabel: 'Clear all filters',
    };
  }
  const countText = formatCount(filter.foodCount, 'food');
  return filter.control === 'scope'
    ? {
        message: `Look beyond everyday foods to see ${countText}.`,
        actionLabel: 'Show all foods',
      }
    : {
        message: `Loosen or remove “${filter.label}” to see up to ${countText}.`,
        actionLabel: 'Remove this filter',
      };
}

interface Props {
  result: RankingResult;
  onChange: (update: ViewUpdate) => void;
}

export function EmptyRanking({ result, onChange }: Props): ReactNode {
  const { data: filter, isPending } = useBlockingFilter(result);
  if (filter === undefined || isPending) return null;
  const { message, actionLabel } = getAdvice(filter);
  const applyAdvice = (): void =>
    filter ? removeFilter(filter, onChange) : clearFilters(result.view, onChange);
  return (
    <StatusMessage
      icon="funnel-outline"
      title={describeCause(result)}
      message={message}
      actions={[{ label: actionLabel, onPress: applyAdvice }]}
    />
  );
}

import { useMemo, type ReactNode } from 'react';

import { useAddressParams } from '@/hooks/useAddressParams';
import { useIncomingLink } from '@/hooks/useLinkParams';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';
import { formatViewParams } from '@/lib/nutrition/ranking/viewParams';
import { useIsMounted } from '@/lib/scheduling/useIsMounted';
import { applyRankingParams, updateRankingView, useRankingStore } from '@/lib/state/rankingStore';

import { RankingPane } from './RankingPane';
import { ScreenPreloader } from '../startup/ScreenPreloader';

function StoredRanking(): ReactNode {
  const view = useRankingStore((state) => state.view);
  useIncomingLink(applyRankingParams);
  useAddressParams(useMemo(() => formatViewParams(view), [view]));
  // A link is applied on mount, and the stored view that it replaces must not be ranked first.
  return useIsMounted() && <RankingPane view={view} onChange={updateRankingView} />;
}

export function RankingsScreen(): ReactNode {
  return (
    <ScreenFrame>
      <StoredRanking />
      <ScreenPreloader />
    </ScreenFrame>
  );
}

import type { ReactNode } from 'react';

import { RecoveryBoundary } from '@/lib/components/ui/RecoveryBoundary';
import { INITIAL_VIEW } from '@/lib/nutrition/ranking/rankingView';
import { updateRankingView } from '@/lib/state/rankingStore';

import { useAppNavigation } from './useAppNavigation';

/** Confines an error to its screen, and offers a way back to a view that is known to work. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactNode {
  const { openTab } = useAppNavigation();

  function openDefaultRanking(): void {
    updateRankingView(INITIAL_VIEW);
    openTab('Rankings');
  }

  const exit = { label: 'Go to the first ranking', onPress: openDefaultRanking };
  return <RecoveryBoundary exit={exit}>{children}</RecoveryBoundary>;
}

import type { ReactElement, ReactNode } from 'react';

import { RecoveryBoundary } from '@/lib/components/ui/RecoveryBoundary';
import { DEFAULT_VIEW } from '@/lib/nutrition/ranking/rankingView';

import { useAppNavigation } from './useAppNavigation';

/** Confines an error to its screen, and offers a way back to a view that is known to work. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactNode {
  const { openRanking } = useAppNavigation();
  const exit = { label: 'Go to the first ranking', onPress: () => openRanking(DEFAULT_VIEW) };
  return <RecoveryBoundary exit={exit}>{children}</RecoveryBoundary>;
}

export function renderScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}

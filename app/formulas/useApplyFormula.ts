import { useCallback } from 'react';

import { selectRankingTarget } from '@/lib/state/rankingStore';

import { useAppNavigation } from '../navigation/useAppNavigation';

/** Returns a function that shows the Rankings tab, ranked by a formula or preset. */
export function useApplyFormula(): (formulaId: string) => void {
  const { openTab } = useAppNavigation();
  return useCallback(
    (id) => {
      selectRankingTarget({ kind: 'formula', id });
      openTab('Rankings');
    },
    [openTab]
  );
}

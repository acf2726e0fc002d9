import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useRankingStore } from '@/lib/state/rankingStore';

function getTargetId(): string {
  return useRankingStore.getState().view.target.id;
}

/** Returns the id of what the Rankings tab ranks by. A hidden screen does not follow its changes. */
export function useAppliedFormulaId(): string {
  const [targetId, setTargetId] = useState(getTargetId);
  useFocusEffect(
    useCallback(() => {
      setTargetId(getTargetId());
      return useRankingStore.subscribe(() => setTargetId(getTargetId()));
    }, [])
  );
  return targetId;
}

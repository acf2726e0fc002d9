import { useMemo } from 'react';

import type { RankingOptions } from '@/lib/nutrition/ranking/rankFoods';
import type { RankingView } from '@/lib/nutrition/ranking/rankingView';
import { useUserDataStore } from '@/lib/state/userDataStore';

import { useSetting } from './useSetting';

/** Adds the user data that a ranking depends on to `view`. */
export function useRankingOptions(view: RankingView): RankingOptions {
  const energyUnit = useSetting('energyUnit');
  const favourites = useUserDataStore((data) => (view.favouritesOnly ? data.favourites : null));
  return useMemo(() => {
    const favouriteIds = new Set(favourites?.map((favourite) => favourite.foodId));
    return { ...view, energyUnit, favouriteIds };
  }, [view, energyUnit, favourites]);
}

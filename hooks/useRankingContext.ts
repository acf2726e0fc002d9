import { useMemo } from 'react';

import type { RankingContext } from '@/lib/nutrition/ranking/rankingQuery';
import type { RankingView } from '@/lib/nutrition/ranking/rankingView';
import { useUserDataStore } from '@/lib/state/userDataStore';

import { useCatalog } from './useCatalog';
import { useHomeTables } from './useHomeTables';
import { usePerson } from './usePerson';
import { useSetting } from './useSetting';

/** Holds only the user data that `view` reads, so that other changes do not recompute a ranking. */
export function useRankingContext({
  target,
  favouritesOnly,
  stageId,
}: RankingView): RankingContext {
  const { nutrients, tables } = useCatalog();
  const energyUnit = useSetting('energyUnit');
  const person = usePerson(stageId);
  const homeTables = useHomeTables();
  const formula = useUserDataStore((data) => data.formulas.find(({ id }) => id === target.id));
  const favourites = useUserDataStore((data) => (favouritesOnly ? data.favourites : null));
  return useMemo(
    () => ({
      nutrients,
      tables,
      energyUnit,
      person,
      homeTables,
      formulas: formula ? [formula] : [],
      favouriteIds: new Set(favourites?.map((favourite) => favourite.foodId)),
    }),
    [nutrients, tables, energyUnit, person, homeTables, formula, favourites]
  );
}

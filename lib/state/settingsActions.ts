import type { Basis } from '@/lib/nutrition/basis';
import { getCompareBasis } from '@/lib/nutrition/compare/compareView';
import { planRestore } from '@/lib/user/planRestore';
import type { UserData } from '@/lib/user/userData';

import { restoreCompareView, updateCompareView } from './compareStore';
import { restoreRankingView, updateRankingView } from './rankingStore';
import { commitChanges, saveSetting, useUserDataStore } from './userDataStore';

/** Also switches the remembered views, which would otherwise never show the new default. */
export function setDefaultBasis(basis: Basis): void {
  saveSetting('defaultBasis', basis);
  updateRankingView({ basis });
  updateCompareView({ basis: getCompareBasis(basis) });
}

/** Merges all of `backup` or, if it rejects, none of it. */
export async function restoreBackup(backup: UserData): Promise<void> {
  await commitChanges(planRestore(useUserDataStore.getState(), backup));
  restoreRankingView();
  restoreCompareView();
}

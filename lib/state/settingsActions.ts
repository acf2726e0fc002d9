import type { Basis } from '@/lib/nutrition/basis';
import { getCompareBasis } from '@/lib/nutrition/compare/compareView';

import { updateCompareView } from './compareStore';
import { updateRankingView } from './rankingStore';
import { saveSetting } from './userDataStore';

/** Also switches the remembered views, which would otherwise never show the new default. */
export function setDefaultBasis(basis: Basis): void {
  saveSetting('defaultBasis', basis);
  updateRankingView({ basis });
  updateCompareView({ basis: getCompareBasis(basis) });
}

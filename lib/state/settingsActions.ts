import type { Basis } from '@/lib/nutrition/basis';

import { updateCompareView } from './compareStore';
import { updateRankingView } from './rankingStore';
import { saveSetting } from './userDataStore';

/** Also switches the remembered views, which would otherwise never show the new default. */
export function setDefaultBasis(basis: Basis): void {
  saveSetting('defaultBasis', basis);
  updateRankingView({ basis });
  updateCompareView({ basis });
}

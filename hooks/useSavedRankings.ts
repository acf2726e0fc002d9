import { listActiveFilters } from '@/lib/nutrition/ranking/activeFilters';
import { describeSubjectBasis, getSubject } from '@/lib/nutrition/ranking/rankingSubject';
import { isViewAvailable, parseViewParams } from '@/lib/nutrition/ranking/viewParams';
import { getViewContext } from '@/lib/state/rankingStore';
import { useUserDataStore } from '@/lib/state/userDataStore';
import type { SavedRanking } from '@/lib/user/userData';

import { useCatalog } from './useCatalog';
import { useSetting } from './useSetting';

export interface DescribedRanking extends SavedRanking {
  description: string;
  isAvailable: boolean;
}

export function useSavedRankings(): DescribedRanking[] {
  const { nutrients, tables } = useCatalog();
  const energyUnit = useSetting('energyUnit');
  const savedRankings = useUserDataStore((data) => data.savedRankings);
  const formulas = useUserDataStore((data) => data.formulas);
  const context = getViewContext();

  return savedRankings.map((saved) => {
    if (!isViewAvailable(saved.params, context)) {
      const description = 'Unavailable: it needs a formula or food data that is not here';
      return { ...saved, description, isAvailable: false };
    }
    const view = parseViewParams(saved.params, context);
    const subject = getSubject(view.target, nutrients, formulas);
    const parts = [
      `${subject.name}, ${describeSubjectBasis(subject, view.basis, energyUnit)}`,
      ...(view.order === 'asc' ? ['Lowest first'] : []),
      ...listActiveFilters(view, { nutrients, tables, energyUnit }).map(({ label }) => label),
    ];
    return { ...saved, description: parts.join(' · '), isAvailable: true };
  });
}

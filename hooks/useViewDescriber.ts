import type { LinkParams } from '@/lib/nutrition/linkParams';
import { listActiveFilters } from '@/lib/nutrition/ranking/activeFilters';
import { describeSubjectBasis, getSubject } from '@/lib/nutrition/ranking/rankingSubject';
import { isViewAvailable, parseViewParams } from '@/lib/nutrition/ranking/viewParams';
import { getViewContext } from '@/lib/state/rankingStore';
import { useUserDataStore } from '@/lib/state/userDataStore';

import { useCatalog } from './useCatalog';
import { useSetting } from './useSetting';

export interface ViewDescription {
  description: string;
  /** False if the formula or nutrient to rank by is absent. */
  hasTarget: boolean;
  /** False if any parameter cannot be applied. */
  isAvailable: boolean;
}

/** Returns a function that describes the view that stored parameters stand for. */
export function useViewDescriber(): (params: LinkParams) => ViewDescription {
  const { nutrients, tables } = useCatalog();
  const energyUnit = useSetting('energyUnit');
  const formulas = useUserDataStore((data) => data.formulas);
  const context = getViewContext();

  return (params) => {
    const view = parseViewParams(params, context);
    const subject = getSubject(view.target, nutrients, formulas);
    const hasTarget = subject.id === (params.formula ?? params.preset ?? params.by);
    const parts = [
      hasTarget && `${subject.name}, ${describeSubjectBasis(subject, view.basis, energyUnit)}`,
      view.order === 'asc' && 'Lowest first',
      ...listActiveFilters(view, { nutrients, tables, energyUnit }).map(({ label }) => label),
    ];
    const description = parts.filter(Boolean).join(' · ');
    return { description, hasTarget, isAvailable: isViewAvailable(params, context) };
  };
}

import { useMemo } from 'react';

import { listActiveFilters, type ActiveFilter } from '@/lib/nutrition/ranking/activeFilters';
import type { RankingFilters } from '@/lib/nutrition/ranking/rankingView';

import { useCatalog } from './useCatalog';
import { useSetting } from './useSetting';

export function useActiveFilters(filters: RankingFilters): ActiveFilter[] {
  const { nutrients, tables } = useCatalog();
  const energyUnit = useSetting('energyUnit');
  return useMemo(
    () => listActiveFilters(filters, { nutrients, tables, energyUnit }),
    [filters, nutrients, tables, energyUnit]
  );
}

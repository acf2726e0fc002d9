import { useCallback, useDeferredValue, useMemo } from 'react';

import { describeBasis } from '@/lib/nutrition/basis';
import { formatCount } from '@/lib/nutrition/numbers';
import { listTopRows, type RankedRow } from '@/lib/nutrition/ranking/rankedRow';
import { rankByFormula } from '@/lib/nutrition/ranking/rankFoods';
import { changeView } from '@/lib/nutrition/ranking/rankingView';
import type { FormulaTerm } from '@/lib/nutrition/scores/formula';
import { useRankingStore } from '@/lib/state/rankingStore';

import { useActiveFilters } from './useActiveFilters';
import { useCatalog } from './useCatalog';
import { useCatalogQuery } from './useCatalogQuery';
import { useRankingOptions } from './useRankingOptions';

const PREVIEW_ROW_COUNT = 5;

/** Ranks by `terms` with the basis and filters of Rankings, so that it predicts that screen. */
export function useFormulaPreview(
  terms: readonly FormulaTerm[],
  formulaId = ''
): {
  rows: RankedRow[];
  caption: string;
  isPending: boolean;
} {
  const { repository } = useCatalog();
  const tabView = useRankingStore((state) => state.view);
  const view = useMemo(
    () => changeView(tabView, { target: { kind: 'formula', id: formulaId } }),
    [tabView, formulaId]
  );
  const options = useRankingOptions(view);
  const filterCount = useActiveFilters(view).length;
  const deferredTerms = useDeferredValue(terms);

  const runQuery = useCallback(async () => {
    if (deferredTerms.length === 0) return [];
    const topOptions = { ...options, order: 'desc', skipLeadingTie: false } as const;
    const ranking = await rankByFormula(repository, deferredTerms, view.basis, topOptions);
    return listTopRows(ranking, PREVIEW_ROW_COUNT);
  }, [repository, deferredTerms, view.basis, options]);
  const { data: rows = [], isPending } = useCatalogQuery(runQuery);

  if (terms.length === 0) return { rows, isPending, caption: 'Add a nutrient to see it' };
  const { energyUnit } = options;
  const scope = filterCount === 0 ? 'All foods' : formatCount(filterCount, 'Rankings filter');
  return { rows, isPending, caption: `${scope}, ${describeBasis(view.basis, energyUnit)}` };
}

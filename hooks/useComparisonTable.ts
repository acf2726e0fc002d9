import { useCallback, useMemo, useState } from 'react';

import type { CompareView } from '@/lib/nutrition/compare/compareView';
import type { Comparison } from '@/lib/nutrition/compare/comparison';
import {
  createComparisonTable,
  type ComparisonTable,
} from '@/lib/nutrition/compare/comparisonTable';
import { LONG_RENDER_DELAY_MS } from '@/lib/scheduling/runAfterPaint';
import { useValueAfterPaint } from '@/lib/scheduling/useValueAfterPaint';

import { useNutrientMatches } from './useNutrientMatches';

interface ComparisonTableState {
  /** Null without a comparison. It is stale while `isTablePending` is true. */
  table: ComparisonTable | null;
  isTablePending: boolean;
  query: string;
  setQuery: (query: string) => void;
  toggleCategory: (title: string) => void;
}

/** If `isDeferred` is true, the table is computed after the rest of the screen has been painted. */
export function useComparisonTable(
  comparison: Comparison | null,
  { significantOnly, sort }: CompareView,
  isDeferred: boolean
): ComparisonTableState {
  const [query, setQuery] = useState('');
  const [expandedTitles, setExpandedTitles] = useState<readonly string[]>([]);
  const matchingIds = useNutrientMatches(query);

  const request = useMemo(
    () =>
      comparison && { comparison, options: { significantOnly, sort, matchingIds, expandedTitles } },
    [comparison, significantOnly, sort, matchingIds, expandedTitles]
  );
  const paintedRequest = useValueAfterPaint(request, null, LONG_RENDER_DELAY_MS);
  const shownRequest = isDeferred ? paintedRequest : request;
  const table = useMemo(
    () => shownRequest && createComparisonTable(shownRequest.comparison, shownRequest.options),
    [shownRequest]
  );
  const toggleCategory = useCallback((title: string) => {
    setExpandedTitles((titles) =>
      titles.includes(title) ? titles.filter((other) => other !== title) : [...titles, title]
    );
  }, []);
  return {
    table: comparison && table,
    isTablePending: request !== shownRequest,
    query,
    setQuery,
    toggleCategory,
  };
}

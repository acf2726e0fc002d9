import { useCallback, useMemo, useState } from 'react';

import type { CompareView } from '@/lib/nutrition/compare/compareView';
import type { Comparison } from '@/lib/nutrition/compare/comparison';
import {
  createComparisonTable,
  type ComparisonTable,
} from '@/lib/nutrition/compare/comparisonTable';
import { useValueAfterPaint } from '@/lib/scheduling/useValueAfterPaint';

import { useNutrientMatches } from './useNutrientMatches';

interface ComparisonTableState {
  /** Null until a comparison has been painted. It is stale while `isTablePending` is true. */
  table: ComparisonTable | null;
  isTablePending: boolean;
  query: string;
  setQuery: (query: string) => void;
  toggleCategory: (title: string) => void;
}

/** The rows start below the first screen, so they are computed after the overview is painted. */
export function useComparisonTable(
  comparison: Comparison | null,
  { significantOnly, sort }: CompareView
): ComparisonTableState {
  const [query, setQuery] = useState('');
  const [expandedTitles, setExpandedTitles] = useState<readonly string[]>([]);
  const matchingIds = useNutrientMatches(query);

  const request = useMemo(
    () =>
      comparison && { comparison, options: { significantOnly, sort, matchingIds, expandedTitles } },
    [comparison, significantOnly, sort, matchingIds, expandedTitles]
  );
  const paintedRequest = useValueAfterPaint(request, null);
  const table = useMemo(
    () =>
      paintedRequest && createComparisonTable(paintedRequest.comparison, paintedRequest.options),
    [paintedRequest]
  );
  const toggleCategory = useCallback((title: string) => {
    setExpandedTitles((titles) =>
      titles.includes(title) ? titles.filter((other) => other !== title) : [...titles, title]
    );
  }, []);
  return {
    table: comparison && table,
    isTablePending: request !== paintedRequest,
    query,
    setQuery,
    toggleCategory,
  };
}

import { useCallback, useMemo, useState } from 'react';

import type { CompareView } from '@/lib/nutrition/compare/compareView';
import {
  createComparisonTable,
  type ComparisonTable,
} from '@/lib/nutrition/compare/comparisonTable';

import { useComparison } from './useComparison';
import { useNutrientMatches } from './useNutrientMatches';

interface ComparisonTableState {
  /** Null without two foods. It is stale while `isPending` is true. */
  table: ComparisonTable | null;
  isPending: boolean;
  query: string;
  setQuery: (query: string) => void;
  toggleCategory: (title: string) => void;
}

export function useComparisonTable(view: CompareView): ComparisonTableState {
  const { significantOnly, sort } = view;
  const { data: comparison = null, isPending } = useComparison(view);
  const [query, setQuery] = useState('');
  const [expandedTitles, setExpandedTitles] = useState<readonly string[]>([]);
  const matchingIds = useNutrientMatches(query);

  const table = useMemo(
    () =>
      comparison &&
      createComparisonTable(comparison, { significantOnly, sort, matchingIds, expandedTitles }),
    [comparison, significantOnly, sort, matchingIds, expandedTitles]
  );
  const toggleCategory = useCallback((title: string) => {
    setExpandedTitles((titles) =>
      titles.includes(title) ? titles.filter((other) => other !== title) : [...titles, title]
    );
  }, []);
  return { table, isPending, query, setQuery, toggleCategory };
}

import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import { findTableRow, type NutrientTable } from '@/lib/nutrition/detail/nutrientTable';
import {
  listFlatSections,
  listFoldedSections,
  type TableItemSection,
} from '@/lib/nutrition/detail/tableItems';
import type { Serving } from '@/lib/nutrition/food';

import { useNutrientMatches } from './useNutrientMatches';

interface TableSections {
  sections: TableItemSection[];
  /** The portion that `sections` describe. Both are deferred, so that typing stays responsive. */
  portion: Serving;
  toggleFold: (foldId: string) => void;
  resetFolds: () => void;
}

export function useTableSections(
  table: NutrientTable,
  query: string,
  showsAllNutrients: boolean
): TableSections {
  const matchedIds = useNutrientMatches(query);
  const [toggledFolds, setToggledFolds] = useState<Record<string, boolean>>({});

  const listing = useMemo(() => {
    const { rows, portion } = table;
    const isExpanded = (id: string): boolean => showsAllNutrients !== Boolean(toggledFolds[id]);
    const sections = matchedIds
      ? listFlatSections([...matchedIds].flatMap((id) => findTableRow(table, id) ?? []))
      : listFoldedSections(rows, isExpanded);
    return { portion, sections };
  }, [table, matchedIds, showsAllNutrients, toggledFolds]);

  return {
    ...useDeferredValue(listing),
    toggleFold: useCallback(
      (id) => setToggledFolds((folds) => ({ ...folds, [id]: !folds[id] })),
      []
    ),
    resetFolds: () => setToggledFolds({}),
  };
}

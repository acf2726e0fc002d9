import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import { findTableRow, type NutrientTable } from '@/lib/nutrition/detail/nutrientTable';
import {
  listFlatSections,
  listFoldedSections,
  type TableItemSection,
} from '@/lib/nutrition/detail/tableItems';
import type { Serving } from '@/lib/nutrition/food';
import { createNameSearch } from '@/lib/search/nameSearch';

import { useCatalog } from './useCatalog';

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
  const { nutrients } = useCatalog();
  const searchNutrients = useMemo(() => createNameSearch(nutrients), [nutrients]);
  const [toggledFolds, setToggledFolds] = useState<Record<string, boolean>>({});

  const listing = useMemo(() => {
    const { rows, portion } = table;
    if (query.trim() === '') {
      const isExpanded = (id: string): boolean => showsAllNutrients !== Boolean(toggledFolds[id]);
      return { portion, sections: listFoldedSections(rows, isExpanded) };
    }
    const matches = searchNutrients(query).items.flatMap(({ id }) => findTableRow(table, id) ?? []);
    return { portion, sections: listFlatSections(matches) };
  }, [table, query, searchNutrients, showsAllNutrients, toggledFolds]);

  return {
    ...useDeferredValue(listing),
    toggleFold: useCallback(
      (id) => setToggledFolds((folds) => ({ ...folds, [id]: !folds[id] })),
      []
    ),
    resetFolds: () => setToggledFolds({}),
  };
}

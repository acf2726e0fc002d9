import type { ReactNode } from 'react';

import { createComparisonCsv } from '@/lib/export/createComparisonCsv';
import { createComparisonDataRequest } from '@/lib/export/data/createComparisonDataRequest';
import { createComparisonHandoutContent } from '@/lib/export/handouts/comparisonHandout';
import type { ComparedFood } from '@/lib/nutrition/compare/comparedFood';
import {
  fillSlot,
  setPortion,
  type CompareView,
  type CompareViewUpdate,
  type Slot,
} from '@/lib/nutrition/compare/compareView';
import type { ComparisonTable } from '@/lib/nutrition/compare/comparisonTable';
import { formatCount } from '@/lib/nutrition/numbers';

import { PortionSheet } from './PortionSheet';
import { SlotPicker } from './SlotPicker';
import { ExportMenu, type ExportOptions } from '../sheets/export/ExportMenu';

export type CompareSheetState =
  { name: 'picker'; slot: Slot } | { name: 'portion'; food: ComparedFood } | { name: 'export' };

interface Props {
  sheet: CompareSheetState;
  view: CompareView;
  /** Null while the comparison on screen is not that of `view`. */
  table: ComparisonTable | null;
  onChange: (update: CompareViewUpdate) => void;
  onRemove: (slot: Slot) => void;
  onClose: () => void;
}

function getExportOptions(table: ComparisonTable | null): ExportOptions {
  if (!table) return { blockingReason: 'The comparison is still loading.' };
  const { comparison, rows } = table;
  if (rows.length === 0) return { blockingReason: 'The table is empty. Remove a filter first.' };
  const nutrientsText = formatCount(rows.length, 'nutrient');
  const isFiltered = rows.length < comparison.listRows().length;
  return {
    description: `${formatCount(comparison.foods.length, 'food')}, ${comparison.basisText}.`,
    csv: {
      detail: isFiltered
        ? `The ${nutrientsText} left by your filter`
        : `The table’s ${nutrientsText}, one to a row`,
      createFile: (format, date) => createComparisonCsv(table, format, date),
    },
    dataRequest: createComparisonDataRequest(table),
    createHandoutContent: () => createComparisonHandoutContent(table),
  };
}

/** The one sheet that is open over a comparison. */
export function CompareSheet({
  sheet,
  view,
  table,
  onChange,
  onRemove,
  onClose,
}: Props): ReactNode {
  function applyAndClose(update: CompareViewUpdate): void {
    onClose();
    onChange(update);
  }

  switch (sheet.name) {
    case 'picker':
      return (
        <SlotPicker
          slot={sheet.slot}
          view={view}
          onSelect={(foodId) => applyAndClose((current) => fillSlot(current, sheet.slot, foodId))}
          onRemove={() => {
            onClose();
            onRemove(sheet.slot);
          }}
          onClose={onClose}
        />
      );
    case 'portion':
      return (
        <PortionSheet
          food={sheet.food}
          onClose={(portion) =>
            applyAndClose((current) => setPortion(current, sheet.food.profile.id, portion))
          }
        />
      );
    case 'export':
      return <ExportMenu options={getExportOptions(table)} onClose={onClose} />;
  }
}

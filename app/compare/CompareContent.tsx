import { useCallback, useState, type ReactNode } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { useComparison } from '@/hooks/useComparison';
import { useComparisonTable } from '@/hooks/useComparisonTable';
import { AddFoodButton } from '@/lib/components/compare/slots/AddFoodButton';
import { ComparisonList } from '@/lib/components/compare/table/ComparisonList';
import { TableControls } from '@/lib/components/compare/table/TableControls';
import { IconButton } from '@/lib/components/ui/IconButton';
import { StatusMessage } from '@/lib/components/ui/StatusMessage';
import type { CompareBasis } from '@/lib/nutrition/compare/compareBasis';
import {
  cycleSort,
  findFreeSlot,
  listFoodIds,
  MIN_SLOT_COUNT,
  swapSlots,
  type CompareView,
  type CompareViewUpdate,
  type Slot,
} from '@/lib/nutrition/compare/compareView';
import { describeSort } from '@/lib/nutrition/compare/sortFoods';
import { CONTENT_WIDTH } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { CompareOverview } from './CompareOverview';
import { CompareSheet, type CompareSheetState } from './CompareSheet';
import { CompareSlots } from './CompareSlots';
import { useRemoveFood } from './useRemoveFood';

const TWO_COLUMN_MIN_WIDTH = 744;
const TWO_COLUMN_MAX_WIDTH = 1000;
/** The shortest overview in one column, with a phone's system bars and the tab bar. */
const MIN_TABLE_OFFSET = 960;
const COUNT_WORDS = ['Two', 'Three', 'Four', 'Five', 'Six'];

interface Props {
  view: CompareView;
  /** Must keep its identity between renders. */
  onChange: (update: CompareViewUpdate) => void;
  renderTitle: (subtitle: string, buttons: ReactNode) => ReactNode;
}

export function CompareContent({ view, onChange, renderTitle }: Props): ReactNode {
  const { findFood } = useCatalog();
  const { width, height, fontScale } = useLayout();
  const { data: loadedComparison = null, isPending } = useComparison(view);
  const [sheet, setSheet] = useState<CompareSheetState | null>(null);
  const removeFood = useRemoveFood(view, onChange);
  const changeBasis = useCallback(
    (basis: CompareBasis) => onChange((current) => ({ ...current, basis })),
    [onChange]
  );
  const sortByNutrient = useCallback(
    (nutrientId: string) => onChange((current) => cycleSort(current, nutrientId)),
    [onChange]
  );

  const hasFood = (foodId: string): boolean => findFood(foodId) !== undefined;
  const foodCount = listFoodIds(view).filter(hasFood).length;
  const freeSlot = findFreeSlot(view, hasFood);
  const canCompare = foodCount >= MIN_SLOT_COUNT;
  const comparison = canCompare ? loadedComparison : null;
  const hasTwoColumns = canCompare && width / fontScale >= TWO_COLUMN_MIN_WIDTH;
  const isTableBelowViewport = !hasTwoColumns && height <= MIN_TABLE_OFFSET;
  const { table, isTablePending, query, setQuery, toggleCategory } = useComparisonTable(
    comparison,
    view,
    isTableBelowViewport
  );
  const openPicker = (slot: Slot): void => setSheet({ name: 'picker', slot });

  // A screen that opens with its foods lays out once, when they have loaded.
  const [isOpening, setIsOpening] = useState(canCompare);
  if (isOpening && !isPending) setIsOpening(false);
  if (isOpening) return null;

  const buttons = canCompare && (
    <>
      {freeSlot && <AddFoodButton onPress={() => openPicker(freeSlot)} />}
      <IconButton
        icon="share-outline"
        label="Export"
        testID="export-menu"
        onPress={() => setSheet({ name: 'export' })}
      />
    </>
  );
  const slots = (
    <CompareSlots
      view={view}
      comparison={comparison}
      onPick={openPicker}
      onEditPortion={(food) => setSheet({ name: 'portion', food })}
      onSwap={() => onChange(swapSlots)}
      onRemove={removeFood}
    />
  );
  const countWord = COUNT_WORDS[Math.max(0, foodCount - MIN_SLOT_COUNT)];
  const header = (
    <>
      {renderTitle(`${countWord} foods, nutrient by nutrient`, buttons)}
      {canCompare ? (
        <CompareOverview
          basis={view.basis}
          comparison={comparison}
          isPending={isPending}
          hasTwoColumns={hasTwoColumns}
          slots={slots}
          onChangeBasis={changeBasis}
        />
      ) : (
        slots
      )}
      {!canCompare && freeSlot && (
        <StatusMessage
          icon="git-compare-outline"
          title={foodCount === 1 ? 'Pick a second food' : 'Pick two foods'}
          message="Search for one here, or press and hold any row in Rankings."
          actions={[{ label: `Choose food ${freeSlot}`, onPress: () => openPicker(freeSlot) }]}
        />
      )}
    </>
  );

  return (
    <>
      <ComparisonList
        table={table}
        isPending={isPending}
        header={header}
        controls={
          table && (
            <TableControls
              query={query}
              significantOnly={view.significantOnly}
              sortText={describeSort(table.comparison, view.sort)}
              onChangeQuery={setQuery}
              onChangeSignificantOnly={(significantOnly) =>
                onChange((current) => ({ ...current, significantOnly }))
              }
            />
          )
        }
        maxWidth={hasTwoColumns ? TWO_COLUMN_MAX_WIDTH : CONTENT_WIDTH}
        scrollResetKey={listFoodIds(view).join()}
        onSort={sortByNutrient}
        onToggleCategory={toggleCategory}
      />
      {sheet && (
        <CompareSheet
          sheet={sheet}
          view={view}
          table={isPending || isTablePending ? null : table}
          onChange={onChange}
          onRemove={removeFood}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}

import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ComparisonTable } from '@/lib/nutrition/compare/comparisonTable';
import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { listTableItems, type TableItem } from './listTableItems';
import { TableFooter } from './TableFooter';
import { TableItemView } from './TableItemView';
import { computeTableLayout } from './tableLayout';
import { pendingStyles } from '../../ui/PendingContent';
import { useIsSlow } from '../../ui/useIsSlow';
import { VirtualList } from '../../ui/VirtualList';

const HEADING_INDICES = [0];
/** One fling covers about this distance, and the rows within it are mounted ahead of it. */
const DRAW_DISTANCE = 1500;

interface Props {
  table: ComparisonTable | null;
  isPending: boolean;
  header: ReactNode;
  /** The filters, which are shown directly above the table. */
  controls: ReactNode;
  maxWidth: number;
  /** The list returns to its top whenever this value changes. */
  scrollResetKey: string;
  onSort: (nutrientId: string) => void;
  onToggleCategory: (title: string) => void;
}

/** The screen's one scrolling list: `header`, then the table under its pinned food headings. */
export function ComparisonList({
  table,
  isPending,
  header,
  controls,
  onSort,
  onToggleCategory,
  ...listProps
}: Props): ReactNode {
  const comparison = table?.comparison;
  // Evaluated once for all rows, so that a quick query renders each of them only once.
  const isStale = useIsSlow(isPending);

  const { width, fontScale } = useLayout();
  const insets = useSafeAreaInsets();
  const tableWidth =
    Math.min(width - insets.left - insets.right, listProps.maxWidth) - 2 * spacing.md;
  const layout = useMemo(
    () => comparison && computeTableLayout(comparison, tableWidth, fontScale),
    [comparison, tableWidth, fontScale]
  );
  const items = useMemo(() => (table ? listTableItems(table) : []), [table]);

  const listRef = useRef<FlashListRef<TableItem>>(null);
  const headerHeight = useRef(0);
  const isFiltering = Boolean(table?.options.matchingIds);
  useEffect(() => {
    // Moves the filter field to the top, so that its matches are above the keyboard.
    if (!isFiltering) return;
    listRef.current?.scrollToOffset({ offset: headerHeight.current, animated: true });
  }, [isFiltering]);

  const renderItem = useCallback(
    (item: TableItem) =>
      table &&
      layout && (
        <View
          aria-busy={isStale}
          style={[{ marginHorizontal: -layout.overhang }, isStale && pendingStyles.stale]}
        >
          <TableItemView
            item={item}
            table={table}
            layout={layout}
            onSort={onSort}
            onToggleCategory={onToggleCategory}
          />
        </View>
      ),
    [table, layout, isStale, onSort, onToggleCategory]
  );

  return (
    <VirtualList
      listRef={listRef}
      header={
        <>
          <View
            style={styles.header}
            onLayout={(event) => {
              headerHeight.current = event.nativeEvent.layout.height;
            }}
          >
            {header}
          </View>
          {controls}
        </>
      }
      items={items}
      renderItem={renderItem}
      getItemType={(item) => item.kind}
      keyExtractor={(item) => item.key}
      stickyHeaderIndices={HEADING_INDICES}
      drawDistance={DRAW_DISTANCE}
      footer={table && <TableFooter table={table} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: DENSE_PADDING } });

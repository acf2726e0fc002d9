import { useScrollToTop } from '@react-navigation/native';
import type { FlashListProps, FlashListRef, ListRenderItem } from '@shopify/flash-list';
import {
  useCallback,
  useContext,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { View } from 'react-native';

import { runAfterPaint } from '@/lib/scheduling/runAfterPaint';
import { useValueAfterPaint } from '@/lib/scheduling/useValueAfterPaint';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { CONTENT_WIDTH } from '@/lib/theme/tokens';

import { revealFocusedInput } from './keyboard/revealFocusedInput';
import { SCROLL_KEYBOARD_PROPS } from './keyboard/scrollKeyboardProps';
import { SheetScrollViewContext } from './overlay/sheetContext';
import { RecyclingList } from './RecyclingList';
import { useScrollReset } from './useScrollReset';

/**
 * FlashList assumes rows 200 high until it has measured some, and a jump into a list laid out that
 * way lands on blank space. So it gets this many rows first, and the rest once it has drawn them.
 */
const INITIAL_ITEM_COUNT = 30;
/** FlashList's own default on a phone. */
export const DEFAULT_DRAW_DISTANCE = 250;
const NO_SCROLL_ANCHOR = { disabled: true };

export interface VirtualListProps<T> {
  /** Never change these in a transition: FlashList keeps state from a discarded render. */
  items: readonly T[];
  renderItem: (item: T) => ReactNode;
  /** Items of one type recycle each other's views. */
  getItemType?: (item: T) => string;
  keyExtractor?: (item: T) => string;
  /** Indexes of the items that stay pinned while the rows after them scroll. */
  stickyHeaderIndices?: number[];
  /** The width of the centred column. */
  maxWidth?: number;
  /** How far beyond the viewport rows are mounted. */
  drawDistance?: number;
  header?: ReactNode;
  footer?: ReactNode;
  onScroll?: FlashListProps<T>['onScroll'];
  /** The list returns to its top whenever this value changes. */
  scrollResetKey?: unknown;
  listRef?: RefObject<FlashListRef<T> | null>;
  testID?: string;
}

/** A recycling list whose header and rows sit in the centred column. */
export function VirtualList<T>({
  items,
  renderItem,
  keyExtractor,
  maxWidth = CONTENT_WIDTH,
  drawDistance = DEFAULT_DRAW_DISTANCE,
  header,
  footer,
  scrollResetKey,
  listRef,
  ...listProps
}: VirtualListProps<T>): ReactNode {
  const styles = useStyles();
  const SheetScrollView = useContext(SheetScrollViewContext);
  const [isMeasured, setIsMeasured] = useState(false);
  // A list that grows paints its viewport first, and only then lays out and mounts further rows.
  const paintedCount = useValueAfterPaint(isMeasured ? items.length : 0, 0);
  const dataCount = Math.min(items.length, Math.max(INITIAL_ITEM_COUNT, paintedCount));
  const data = dataCount < items.length ? items.slice(0, dataCount) : items;
  const isFilling = paintedCount < dataCount;
  const ownRef = useRef<FlashListRef<T>>(null);
  const ref = listRef ?? ownRef;
  useScrollToTop(ref);
  useScrollReset(ref, scrollResetKey);

  // FlashList can ask for the key of an index that is past the end of shortened data.
  const getItemKey = useCallback(
    (item: T | undefined, index: number) =>
      item === undefined || !keyExtractor ? String(index) : keyExtractor(item),
    [keyExtractor]
  );
  const columnStyle = useMemo(() => [layoutStyles.column, { maxWidth }], [maxWidth]);
  const renderColumnItem = useCallback<ListRenderItem<T>>(
    ({ item, target }) => (
      <View style={target === 'StickyHeader' ? [columnStyle, styles.stickyItem] : columnStyle}>
        {renderItem(item)}
      </View>
    ),
    [renderItem, columnStyle, styles]
  );

  const hasItems = items.length > 0;
  function markMeasured(): void {
    if (!isMeasured && hasItems) runAfterPaint(() => setIsMeasured(true));
  }

  return (
    <View
      style={layoutStyles.fill}
      onLayout={() => revealFocusedInput(ref.current?.getNativeScrollRef())}
    >
      <RecyclingList
        ref={ref}
        data={data}
        keyExtractor={keyExtractor && getItemKey}
        drawDistance={isFilling ? 0 : drawDistance}
        onCommitLayoutEffect={markMeasured}
        renderItem={renderColumnItem}
        ListHeaderComponent={<View style={columnStyle}>{header}</View>}
        ListFooterComponent={footer ? <View style={columnStyle}>{footer}</View> : null}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        renderScrollComponent={SheetScrollView}
        contentContainerStyle={layoutStyles.scrollEnd}
        {...SCROLL_KEYBOARD_PROPS}
        {...listProps}
      />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  stickyItem: { backgroundColor: theme.screen },
}));

import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListProps, FlashListRef, ListRenderItem } from '@shopify/flash-list';
import {
  useCallback,
  useContext,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { CONTENT_WIDTH } from '@/lib/theme/tokens';

import { revealFocusedInput } from './keyboard/revealFocusedInput';
import { SCROLL_KEYBOARD_PROPS } from './keyboard/scrollKeyboardProps';
import { SheetPhaseContext } from './overlay/sheetContext';
import { RecyclingList } from './RecyclingList';

/**
 * FlashList assumes rows 200 high until it has measured some, and a jump into a list laid out that
 * way lands on blank space. So it gets this many rows first, and the rest once it has drawn them.
 */
const INITIAL_ITEM_COUNT = 30;
const NO_SCROLL_ANCHOR = { disabled: true };

interface Props<T> {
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
  header,
  footer,
  scrollResetKey,
  listRef,
  ...listProps
}: Props<T>): ReactNode {
  const styles = useStyles();
  const isInSheet = useContext(SheetPhaseContext) !== null;
  const SheetScrollView = useBottomSheetScrollableCreator();
  const [isMeasured, setIsMeasured] = useState(false);
  const data = useMemo(
    () => (isMeasured ? items : items.slice(0, INITIAL_ITEM_COUNT)),
    [isMeasured, items]
  );
  const ownRef = useRef<FlashListRef<T>>(null);
  const ref = listRef ?? ownRef;
  useScrollToTop(ref);
  useLayoutEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [ref, scrollResetKey]);

  // FlashList 2.0.2 can ask for the key of an index that is past the end of shortened data.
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

  return (
    // FlashList 2.0.2 subtracts its own y in its parent from the scroll offset, so y must be 0.
    <View
      style={layoutStyles.fill}
      onLayout={() => revealFocusedInput(ref.current?.getNativeScrollRef())}
    >
      <RecyclingList
        ref={ref}
        data={data}
        keyExtractor={keyExtractor && getItemKey}
        onCommitLayoutEffect={isMeasured ? undefined : () => setIsMeasured(items.length > 0)}
        renderItem={renderColumnItem}
        ListHeaderComponent={<View style={columnStyle}>{header}</View>}
        ListFooterComponent={footer ? <View style={columnStyle}>{footer}</View> : null}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        renderScrollComponent={isInSheet ? SheetScrollView : undefined}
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

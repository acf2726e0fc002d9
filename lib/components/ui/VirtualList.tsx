import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, type ReactNode, type RefObject } from 'react';
import { Keyboard, View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';

import { RecyclingList } from './RecyclingList';

const NO_SCROLL_ANCHOR = { disabled: true };

interface Props<T> {
  items: readonly T[];
  renderItem: (item: T) => ReactNode;
  /** Items of one type recycle each other's views. */
  getItemType?: (item: T) => string;
  header?: ReactNode;
  /** The list returns to its top whenever this value changes. */
  scrollResetKey?: unknown;
  listRef?: RefObject<FlashListRef<T> | null>;
  testID?: string;
}

/** A recycling list whose header and rows sit in the centred column. */
export function VirtualList<T>({
  items,
  renderItem,
  header,
  scrollResetKey,
  listRef,
  ...listProps
}: Props<T>): ReactNode {
  const ownRef = useRef<FlashListRef<T>>(null);
  const ref = listRef ?? ownRef;
  useLayoutEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [ref, scrollResetKey]);

  const renderColumnItem = useCallback<ListRenderItem<T>>(
    ({ item }) => <View style={layoutStyles.column}>{renderItem(item)}</View>,
    [renderItem]
  );

  return (
    <RecyclingList
      ref={ref}
      data={items}
      renderItem={renderColumnItem}
      ListHeaderComponent={<View style={layoutStyles.column}>{header}</View>}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={layoutStyles.scrollEnd}
      {...listProps}
    />
  );
}

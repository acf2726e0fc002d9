import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Activity, type ReactNode, type Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps, type ViewStyle } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** Recycled cells are out of order in the DOM. This, with a rule in index.html, restores the focus order. */
function OrderedCell({
  index,
  style,
  onLayout,
  ...viewProps
}: ViewProps & { index: number }): ReactNode {
  // A browser reports a layout late, and a stale handler has the index of an item that is gone.
  const handleLayout = useLatestCallback((event: LayoutChangeEvent) => onLayout?.(event));
  const orderProps = {
    dataSet: { listCell: '' },
    style: [style, { readingOrder: String(index) } as ViewStyle],
  };
  return <View onLayout={handleLayout} {...viewProps} {...orderProps} />;
}

export function RecyclingList<T>(
  props: FlashListProps<T> & { ref: Ref<FlashListRef<T>> }
): ReactNode {
  // A browser measures a hidden screen's rows as 0 high, so an active list would mount all of them.
  return (
    <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>
      <FlashList CellRendererComponent={OrderedCell} {...props} />
    </Activity>
  );
}

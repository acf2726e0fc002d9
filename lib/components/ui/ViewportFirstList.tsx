import type { FlashListRef } from '@shopify/flash-list';
import {
  Fragment,
  memo,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';

import { useValueAfterPaint } from '@/lib/scheduling/useValueAfterPaint';

import { createSlot } from './createSlot';
import { useScrollReset } from './useScrollReset';
import { VirtualList, type VirtualListProps } from './VirtualList';

const UNPAINTED_KEY = Symbol('unpainted');

/** Rendering the list itself would measure every cell. */
const [LeadingContentProvider, LeadingContent] = createSlot();

/** Keeps its previous children while `isPaused` is true. */
const PausableContent = memo(
  function PausableContent({ children }: { isPaused: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isPaused
);

export interface ViewportFirstListHandle {
  scrollToIndex(index: number): void;
}

interface Props<T> extends Omit<
  VirtualListProps<T>,
  'items' | 'stickyHeaderIndices' | 'drawDistance' | 'listRef'
> {
  /** Returns the first `maxCount` items. */
  listItems: (maxCount: number) => readonly T[];
  /** At least as many items as the viewport shows at scroll offset 0. */
  leadingCount: number;
  ref?: Ref<ViewportFirstListHandle>;
}

/**
 * A list for content that is often replaced whole. Its leading items follow the header in normal
 * flow, so one render draws them. After a scroll reset, the other items update once those are painted.
 */
export function ViewportFirstList<T>({
  listItems,
  leadingCount,
  renderItem,
  header,
  footer,
  onScroll,
  scrollResetKey,
  ref,
  ...listProps
}: Props<T>): ReactNode {
  const listRef = useRef<FlashListRef<T>>(null);
  const isPainted = useValueAfterPaint(scrollResetKey, UNPAINTED_KEY) === scrollResetKey;
  const [isAtTop, setIsAtTop] = useState(true);
  useScrollReset(listRef, scrollResetKey);

  useImperativeHandle(ref, () => ({
    scrollToIndex(index) {
      const list = listRef.current;
      if (!list) return;
      if (index >= leadingCount) {
        void list.scrollToIndex({ index: index - leadingCount, viewPosition: 0.5 });
        return;
      }
      const overflowHeight = Math.max(0, list.getFirstItemOffset() - list.getWindowSize().height);
      list.scrollToOffset({ offset: (overflowHeight * (index + 1)) / leadingCount });
    },
  }));

  const leadingItems = listItems(leadingCount);
  const isShort = leadingItems.length < leadingCount;
  const leadingContent = (
    <>
      {header}
      {leadingItems.map((item, index) => (
        <Fragment key={index}>{renderItem(item)}</Fragment>
      ))}
      {isShort && footer}
    </>
  );
  return (
    <LeadingContentProvider value={leadingContent}>
      <PausableContent isPaused={!isPainted && !isShort}>
        <VirtualList
          listRef={listRef}
          header={<LeadingContent />}
          items={isPainted ? listItems(Infinity).slice(leadingCount) : []}
          renderItem={renderItem}
          footer={isPainted && !isShort && footer}
          // At the top, FlashList mounts a viewport of items whatever the header's height.
          drawDistance={isAtTop ? 0 : undefined}
          onScroll={(event) => {
            setIsAtTop(event.nativeEvent.contentOffset.y <= 0);
            onScroll?.(event);
          }}
          {...listProps}
        />
      </PausableContent>
    </LeadingContentProvider>
  );
}

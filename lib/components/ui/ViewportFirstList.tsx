import type { FlashListRef } from '@shopify/flash-list';
import { Fragment, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { LONG_RENDER_DELAY_MS } from '@/lib/scheduling/runAfterPaint';
import { useValueAfterPaint } from '@/lib/scheduling/useValueAfterPaint';

import { createSlot } from './createSlot';
import { PausableContent } from './PausableContent';
import { useScrollReset } from './useScrollReset';
import { DEFAULT_DRAW_DISTANCE, VirtualList, type VirtualListProps } from './VirtualList';

const UNPAINTED_KEY = Symbol('unpainted');
const DRAW_DISTANCE_STEP = 50;

/** Rendering the list itself would measure every cell. */
const [LeadingContentProvider, LeadingContent] = createSlot();

/**
 * At offset 0, FlashList mounts a viewport of items whatever the header's height, so it needs no
 * draw distance. That grows with `scrollOffset`, at the rate at which rows come into view.
 */
function getDrawDistance(scrollOffset: number): number {
  const stepCount = Math.ceil(Math.max(0, scrollOffset) / (2 * DRAW_DISTANCE_STEP));
  return Math.min(DEFAULT_DRAW_DISTANCE, stepCount * DRAW_DISTANCE_STEP);
}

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
  const isPainted =
    useValueAfterPaint(scrollResetKey, UNPAINTED_KEY, LONG_RENDER_DELAY_MS) === scrollResetKey;
  const [drawDistance, setDrawDistance] = useState(0);
  const isAtTop = drawDistance === 0;
  // Once the list has scrolled, any item can be in view.
  const showsAllItems = isPainted || !isAtTop;
  const [targetIndex, setTargetIndex] = useState<number | null>(null);
  useScrollReset(listRef, scrollResetKey, isAtTop);

  useImperativeHandle(ref, () => ({
    scrollToIndex(index) {
      if (index < leadingCount) setTargetIndex(index);
      else
        void listRef.current?.scrollToIndex({
          index: index - leadingCount,
          viewPosition: 0.5,
          animated: false,
        });
    },
  }));

  const leadingItems = listItems(leadingCount);
  const isShort = leadingItems.length < leadingCount;

  function centerLeadingItem(index: number, markerEvent: LayoutChangeEvent): void {
    setTargetIndex(null);
    const list = listRef.current;
    if (!list) return;
    const itemTop = markerEvent.nativeEvent.layout.y;
    const meanHeight = (list.getFirstItemOffset() - itemTop) / (leadingItems.length - index);
    const margin = Math.max(0, list.getWindowSize().height - meanHeight) / 2;
    list.scrollToOffset({ offset: Math.max(0, itemTop - margin), animated: false });
  }

  const leadingContent = (
    <>
      {header}
      {leadingItems.map((item, index) => (
        <Fragment key={index}>
          {index === targetIndex && <View onLayout={(event) => centerLeadingItem(index, event)} />}
          {renderItem(item)}
        </Fragment>
      ))}
      {isShort && footer}
    </>
  );
  return (
    <LeadingContentProvider value={leadingContent}>
      <PausableContent isPaused={!showsAllItems && !isShort}>
        <VirtualList
          listRef={listRef}
          header={<LeadingContent />}
          items={showsAllItems ? listItems(Infinity).slice(leadingCount) : []}
          renderItem={renderItem}
          footer={showsAllItems && !isShort && footer}
          drawDistance={drawDistance}
          onScroll={(event) => {
            setDrawDistance(getDrawDistance(event.nativeEvent.contentOffset.y));
            onScroll?.(event);
          }}
          {...listProps}
        />
      </PausableContent>
    </LeadingContentProvider>
  );
}

import type { FlashListRef } from '@shopify/flash-list';
import {
  useDeferredValue,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';

import type { Food } from '@/lib/nutrition/food';
import { getRankedRow } from '@/lib/nutrition/ranking/rankedRow';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';
import { useLayout } from '@/lib/theme/useLayout';

import { listRankingItems, type RankingItem } from './listRankingItems';
import { RankingRow, type RankingRowActions } from './RankingRow';
import { Section } from '../ui/Section';
import { VirtualList } from '../ui/VirtualList';

/** Lower bounds, with unscaled text. The controls are those above the first row. */
const MIN_ROW_HEIGHT = 78;
const MIN_CONTROLS_HEIGHT = 220;
const PARTIAL_NOTE =
  'These foods lack a value that the formula needs. It counts as halfway, so their scores are less sure.';

function getItemType(item: RankingItem): string {
  return item === 'partial-heading' ? 'heading' : 'row';
}

export interface RankingListHandle {
  scrollToFood(food: Food): void;
}

interface Props extends RankingRowActions {
  result: RankingResult | undefined;
  /** Dims and disables the rows, which belong to an earlier query. */
  isStale: boolean;
  header: ReactElement;
  getSourceLabel: (food: Food) => string | null;
  showsLocalName: boolean;
  onScroll: (offset: number) => void;
  ref: Ref<RankingListHandle>;
}

export function RankingList({
  result,
  header,
  onScroll,
  ref,
  getSourceLabel,
  showsLocalName,
  isStale,
  onOpen,
  onOpenForms,
  onAddToCompare,
}: Props): ReactNode {
  const listRef = useRef<FlashListRef<RankingItem>>(null);
  const items = useMemo(() => (result ? listRankingItems(result.ranking) : []), [result]);

  useImperativeHandle(ref, () => ({
    scrollToFood(food) {
      const index = result ? items.indexOf(result.ranking.foodIndexes.indexOf(food.index)) : -1;
      if (index >= 0) listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
    },
  }));

  const rowProps = result && {
    result,
    getSourceLabel,
    showsLocalName,
    isStale,
    onOpen,
    onOpenForms,
    onAddToCompare,
  };
  // A new ranking starts at the top, so the mounted rows below the viewport update after it.
  const deferredRowProps = useDeferredValue(rowProps);
  const deferredRowCount = deferredRowProps?.result.ranking.foodIndexes.length ?? 0;
  const visibleRowCount = Math.ceil((useLayout().height - MIN_CONTROLS_HEIGHT) / MIN_ROW_HEIGHT);

  function renderItem(item: RankingItem): ReactNode {
    if (item === 'partial-heading') return <Section title="Partial data" footnote={PARTIAL_NOTE} />;
    const isInFirstViewport = item - (result?.ranking.firstPosition ?? 0) < visibleRowCount;
    const props = isInFirstViewport || item >= deferredRowCount ? rowProps : deferredRowProps;
    // Lower bars would animate whenever scrolling recycles them.
    return props && <RankingRow position={item} isAnimated={item < visibleRowCount} {...props} />;
  }

  return (
    <VirtualList
      testID="ranking-list"
      listRef={listRef}
      items={items}
      header={header}
      renderItem={renderItem}
      getItemType={getItemType}
      scrollResetKey={result?.view}
      onScroll={(event) => onScroll(event.nativeEvent.contentOffset.y)}
    />
  );
}

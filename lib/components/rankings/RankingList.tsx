import type { FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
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

import { listRankingItems, type RankingItem } from './listRankingItems';
import { RankingRow, type RankingRowActions } from './RankingRow';
import { Section } from '../ui/Section';
import { VirtualList } from '../ui/VirtualList';

/** A new ranking starts at the top. Lower bars would only animate when scrolling recycles them. */
const ANIMATED_ROW_COUNT = 8;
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
  isStale,
  header,
  getSourceLabel,
  showsLocalName,
  onOpen,
  onOpenForms,
  onAddToCompare,
  onScroll,
  ref,
}: Props): ReactNode {
  const listRef = useRef<FlashListRef<RankingItem>>(null);
  const items = useMemo(() => (result ? listRankingItems(result.ranking) : []), [result]);

  useImperativeHandle(ref, () => ({
    scrollToFood(food) {
      const index = result ? items.indexOf(result.ranking.foodIndexes.indexOf(food.index)) : -1;
      if (index >= 0) listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
    },
  }));

  const renderItem = useCallback(
    (item: RankingItem) => {
      if (!result) return null;
      if (item === 'partial-heading') {
        return <Section title="Partial data" footnote={PARTIAL_NOTE} />;
      }
      const row = getRankedRow(result.ranking, item);
      return (
        <RankingRow
          row={row}
          result={result}
          sourceLabel={getSourceLabel(row.food)}
          showsLocalName={showsLocalName}
          isAnimated={item < ANIMATED_ROW_COUNT}
          isStale={isStale}
          onOpen={onOpen}
          onOpenForms={onOpenForms}
          onAddToCompare={onAddToCompare}
        />
      );
    },
    [result, isStale, getSourceLabel, showsLocalName, onOpen, onOpenForms, onAddToCompare]
  );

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

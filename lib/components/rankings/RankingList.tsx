import type { FlashListRef } from '@shopify/flash-list';
import {
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';

import type { Food } from '@/lib/nutrition/food';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';

import { listRankingItems, type RankingItem } from './listRankingItems';
import { RankingCell, RowPropsProvider } from './RankingCell';
import type { SharedRowProps } from './RankingRow';
import { Section } from '../ui/Section';
import { VirtualList } from '../ui/VirtualList';

const PARTIAL_NOTE =
  'These foods lack a value that the formula needs. It counts as halfway, so their scores are less sure.';

function getItemType(item: RankingItem): string {
  return item === 'partial-heading' ? 'heading' : 'row';
}

export interface RankingListHandle {
  scrollToFood(food: Food): void;
}

interface Props extends Omit<SharedRowProps, 'result'> {
  result: RankingResult | undefined;
  header: ReactElement;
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
      const index = result
        ? items.indexOf(result.ranking.listFoodIndexes().indexOf(food.index))
        : -1;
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
  const firstPosition = result?.ranking.firstPosition ?? 0;
  const renderItem = (item: RankingItem): ReactNode =>
    item === 'partial-heading' ? (
      <Section title="Partial data" footnote={PARTIAL_NOTE} />
    ) : (
      <RankingCell position={item} firstPosition={firstPosition} />
    );

  return (
    <RowPropsProvider value={rowProps}>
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
    </RowPropsProvider>
  );
}

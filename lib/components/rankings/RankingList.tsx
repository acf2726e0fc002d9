import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';

import type { Food } from '@/lib/nutrition/food';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';

import { listRankingItems, type RankingItem } from './listRankingItems';
import { RankingRow, type SharedRowProps } from './RankingRow';
import { Section } from '../ui/Section';
import { useVisibleRowCount } from '../ui/useVisibleRowCount';
import { ViewportFirstList, type ViewportFirstListHandle } from '../ui/ViewportFirstList';

const MIN_ROW_HEIGHT = 84;
const MIN_CONTROLS_HEIGHT = 260;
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
  const listRef = useRef<ViewportFirstListHandle>(null);
  const leadingCount = useVisibleRowCount(MIN_ROW_HEIGHT, MIN_CONTROLS_HEIGHT);
  const listItems = (maxCount: number): RankingItem[] =>
    result ? listRankingItems(result.ranking, maxCount) : [];

  useImperativeHandle(ref, () => ({
    scrollToFood(food) {
      const position = result?.ranking.listFoodIndexes().indexOf(food.index) ?? -1;
      const index = listItems(Infinity).indexOf(position);
      if (index >= 0) listRef.current?.scrollToIndex(index);
    },
  }));

  function renderItem(item: RankingItem): ReactNode {
    if (item === 'partial-heading') return <Section title="Partial data" footnote={PARTIAL_NOTE} />;
    return (
      result && (
        <RankingRow
          result={result}
          position={item}
          // A lower bar would animate whenever scrolling recycles it.
          isAnimated={item < result.ranking.firstPosition + leadingCount}
          getSourceLabel={getSourceLabel}
          showsLocalName={showsLocalName}
          isStale={isStale}
          onOpen={onOpen}
          onOpenForms={onOpenForms}
          onAddToCompare={onAddToCompare}
        />
      )
    );
  }

  return (
    <ViewportFirstList
      ref={listRef}
      testID="ranking-list"
      listItems={listItems}
      leadingCount={leadingCount}
      header={header}
      renderItem={renderItem}
      getItemType={getItemType}
      scrollResetKey={result?.view}
      onScroll={(event) => onScroll(event.nativeEvent.contentOffset.y)}
    />
  );
}

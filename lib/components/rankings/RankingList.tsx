import type { FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';

import type { Food } from '@/lib/nutrition/food';
import { getFormRow, getRankedRow } from '@/lib/nutrition/ranking/rankedRow';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';
import { canBeNegative } from '@/lib/nutrition/ranking/rankingSubject';

import { listRankingItems, type RankingItem } from './listRankingItems';
import { RankingRow, type RankingRowActions } from './RankingRow';
import { Section } from '../ui/Section';
import { toggleItem } from '../ui/toggleItem';
import { VirtualList } from '../ui/VirtualList';

/** A new ranking starts at the top. Lower bars would only animate when scrolling recycles them. */
const ANIMATED_ROW_COUNT = 8;
const NO_GROUPS: readonly number[] = [];
const PARTIAL_NOTE =
  'These foods lack a value that the formula needs. It counts as halfway, so their scores are less sure.';

function getItemType(item: RankingItem): string {
  return item === 'partial-heading' ? 'heading' : 'row';
}

export type RankingListRef = FlashListRef<RankingItem>;

interface Props extends RankingRowActions {
  result: RankingResult | undefined;
  header: ReactElement;
  listRef: RefObject<RankingListRef | null>;
  getSourceLabel: (food: Food) => string | null;
}

export function RankingList({
  result,
  getSourceLabel,
  onOpen,
  onAddToCompare,
  ...listProps
}: Props): ReactNode {
  const view = result?.view;
  // A new view starts with every variant group collapsed.
  const [expansion, setExpansion] = useState({ view, groups: NO_GROUPS });
  const expandedGroups = expansion.view === view ? expansion.groups : NO_GROUPS;

  const items = useMemo(
    () => (result ? listRankingItems(result.ranking, expandedGroups) : []),
    [result, expandedGroups]
  );

  const renderItem = useCallback(
    (item: RankingItem) => {
      if (!result) return null;
      if (item === 'partial-heading')
        return <Section title="Partial data" footnote={PARTIAL_NOTE} />;
      const row =
        typeof item === 'number'
          ? getRankedRow(result.ranking, item)
          : getFormRow(result.ranking, item.formIndex);
      return (
        <RankingRow
          row={row}
          sourceLabel={getSourceLabel(row.food)}
          isPerServing={result.isPerServing}
          isDiverging={canBeNegative(result.subject)}
          // A range of dry-matter percentages can be too long to share a line with the bar.
          hasShortFormsText={result.view.groupVariants && row.quantity.unit !== '%'}
          isAnimated={typeof item === 'number' && item < ANIMATED_ROW_COUNT}
          isExpanded={expandedGroups.includes(row.food.variantGroup)}
          onOpen={onOpen}
          onAddToCompare={onAddToCompare}
          onToggleForms={({ variantGroup }) =>
            setExpansion({ view: result.view, groups: toggleItem(expandedGroups, variantGroup) })
          }
        />
      );
    },
    [result, expandedGroups, getSourceLabel, onOpen, onAddToCompare]
  );

  return (
    <VirtualList
      testID="ranking-list"
      items={items}
      renderItem={renderItem}
      getItemType={getItemType}
      scrollResetKey={view}
      {...listProps}
    />
  );
}

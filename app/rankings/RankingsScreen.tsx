import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactNode } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { useRanking } from '@/hooks/useRanking';
import { RankingList, type RankingListRef } from '@/lib/components/rankings/RankingList';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';
import type { Food } from '@/lib/nutrition/food';
import { addToComparison } from '@/lib/state/compareStore';
import { showToast } from '@/lib/state/toastStore';

import { RankingsHeader } from './RankingsHeader';
import { RankingsSheet, type RankingsSheetName } from './RankingsSheet';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function RankingsScreen(): ReactNode {
  const { getSourceLabel } = useCatalog();
  const { openFood, openTab } = useAppNavigation();
  const state = useRanking();
  const [sheet, setSheet] = useState<RankingsSheetName | null>(null);
  const listRef = useRef<RankingListRef>(null);
  useScrollToTop(listRef);

  const isScore = state.result?.subject.kind !== 'nutrient';
  const openRow = useCallback(
    (food: Food) => (isScore ? setSheet({ breakdownFood: food }) : openFood(food.id)),
    [isScore, openFood]
  );

  const addToCompare = useCallback(
    (food: Food) => {
      const { slot, wasPresent } = addToComparison(food.id);
      showToast(`${food.title} is ${wasPresent ? 'already' : 'now'} food ${slot}.`, {
        label: 'Open Compare',
        onPress: () => openTab('Compare'),
      });
    },
    [openTab]
  );

  return (
    <ScreenFrame>
      <RankingList
        listRef={listRef}
        result={state.result}
        header={<RankingsHeader state={state} onOpenSheet={setSheet} />}
        getSourceLabel={getSourceLabel}
        onOpen={openRow}
        onAddToCompare={addToCompare}
      />
      {sheet && <RankingsSheet name={sheet} state={state} onClose={() => setSheet(null)} />}
    </ScreenFrame>
  );
}

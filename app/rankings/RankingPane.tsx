import { memo, useCallback, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useRankingLabels } from '@/hooks/useFoodLabels';
import { useProfilePreload } from '@/hooks/useProfilePreload';
import { useRanking } from '@/hooks/useRanking';
import { RankingBar } from '@/lib/components/rankings/RankingBar';
import { RankingList, type RankingListHandle } from '@/lib/components/rankings/RankingList';
import { useIsSlow } from '@/lib/components/ui/useIsSlow';
import type { Food } from '@/lib/nutrition/food';
import { formatPersonParams } from '@/lib/nutrition/person/person';
import { listTopRows } from '@/lib/nutrition/ranking/rankedRow';
import type { RankingView } from '@/lib/nutrition/ranking/rankingView';
import { getScopeChanges, type ViewUpdate } from '@/lib/nutrition/ranking/viewChanges';
import { isChartView } from '@/lib/nutrition/scatter/chartView';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { TOUCH_TARGET } from '@/lib/theme/tokens';

import { ChartPane } from './chart/ChartPane';
import { RankingHeader } from './RankingHeader';
import { RankingSheet, type RankingSheetState, type SheetName } from './RankingSheet';
import { StandingBar } from './StandingBar';
import { useAddToCompare } from './useAddToCompare';
import { useAppNavigation } from '../navigation/useAppNavigation';

const TITLE_HEIGHT = TOUCH_TARGET;
/** A ranking that is replaced within this time preloads no food. */
const PRELOAD_DELAY_MS = 300;

interface Props {
  view: RankingView;
  onChange: (update: ViewUpdate) => void;
  /** A food whose standing is shown below the list. */
  focusedFood?: Food;
  onBack?: () => void;
}

/** A whole ranking screen, for whoever owns its view. */
export const RankingPane = memo(function RankingPane({
  view: requestedView,
  onChange,
  focusedFood,
  onBack,
}: Props): ReactNode {
  const { openFood } = useAppNavigation();
  const addToCompare = useAddToCompare();
  const state = useRanking(requestedView, focusedFood?.index);
  const { query, result, isPending } = state;
  const { view } = query;
  const foodLabels = useRankingLabels(result?.ranking);
  const [sheet, setSheet] = useState<RankingSheetState | null>(null);
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  const listRef = useRef<RankingListHandle>(null);
  useProfilePreload(
    (maxCount) => (result ? listTopRows(result.ranking, maxCount).map(({ food }) => food.id) : []),
    PRELOAD_DELAY_MS
  );

  // The list and the chart each start at their top.
  const isChart = isChartView(view);
  const [wasChart, setWasChart] = useState(isChart);
  if (isChart !== wasChart) {
    setWasChart(isChart);
    setIsTitleHidden(false);
  }

  // The title changes together with the rows: when they arrive, or when they are shown as stale.
  const isStale = useIsSlow(isPending);
  const { subject, context } = isStale || !result ? query : result;
  const { person } = context;

  const openSheet = useCallback((name: SheetName) => setSheet({ name }), []);
  const openForms = useCallback(
    (food: Food) => result && setSheet({ name: 'forms', food, result }),
    [result]
  );
  const openRow = useCallback(
    (food: Food) =>
      result?.ranking.metric.getBreakdown
        ? setSheet({ name: 'breakdown', food, result })
        : openFood(food.id, formatPersonParams(person)),
    [result, openFood, person]
  );

  // The controls and the first rows are drawn in one render, unless the rows are slow.
  if (!result && !isStale) return null;

  const scrollProps = {
    ref: listRef,
    header: (
      <RankingHeader
        state={state}
        subject={subject}
        person={person}
        onChange={onChange}
        onOpenSheet={openSheet}
      />
    ),
    onScroll: (offset: number) => setIsTitleHidden(offset > TITLE_HEIGHT),
  };

  return (
    <>
      <RankingBar
        subject={subject}
        person={person}
        isEveryday={view.everydayOnly}
        isCollapsed={isTitleHidden}
        onChangeScope={(isEveryday) => onChange((current) => getScopeChanges(current, isEveryday))}
        onOpenSheet={openSheet}
        onBack={onBack}
      />
      <View aria-busy={isPending} style={layoutStyles.fill}>
        {isChart ? (
          <ChartPane
            state={state}
            foodLabels={foodLabels}
            focusedFood={focusedFood}
            onChange={onChange}
            {...scrollProps}
          />
        ) : (
          <RankingList
            result={result}
            isStale={isStale}
            onOpen={openRow}
            onOpenForms={openForms}
            onAddToCompare={addToCompare}
            {...foodLabels}
            {...scrollProps}
          />
        )}
      </View>
      {focusedFood && result && (
        <StandingBar
          food={focusedFood}
          result={result}
          isPending={isPending}
          onLocate={() => listRef.current?.scrollToFood(focusedFood)}
          onChange={onChange}
        />
      )}
      {sheet && (
        <RankingSheet
          sheet={sheet}
          state={state}
          onChange={onChange}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
});

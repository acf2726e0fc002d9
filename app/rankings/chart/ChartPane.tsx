import type { FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';

import type { useFoodLabels } from '@/hooks/useFoodLabels';
import type { RankingState } from '@/hooks/useRanking';
import { useScatterPlot } from '@/hooks/useScatterPlot';
import type { RankingListHandle } from '@/lib/components/rankings/RankingList';
import { listMarkedItems, type MarkedItem } from '@/lib/components/scatter/listMarkedItems';
import { MarkedFoodRow } from '@/lib/components/scatter/MarkedFoodRow';
import { PointCard } from '@/lib/components/scatter/PointCard';
import type { ScatterChartHandle } from '@/lib/components/scatter/ScatterChart';
import { PendingContent } from '@/lib/components/ui/PendingContent';
import { Section } from '@/lib/components/ui/Section';
import { useIsSlow } from '@/lib/components/ui/useIsSlow';
import { VirtualList } from '@/lib/components/ui/VirtualList';
import type { Food } from '@/lib/nutrition/food';
import { uncapitalizeName } from '@/lib/nutrition/nutrientNames';
import { formatPersonParams } from '@/lib/nutrition/person/person';
import type { ViewUpdate } from '@/lib/nutrition/ranking/viewChanges';
import { isPlotted } from '@/lib/nutrition/scatter/scatterPlot';
import { useValueAfterPaint } from '@/lib/scheduling/useValueAfterPaint';
import { showToast } from '@/lib/state/toastStore';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { spacing } from '@/lib/theme/tokens';

import { ChartPanel } from './ChartPanel';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAddToCompare } from '../useAddToCompare';

function getItemType(item: MarkedItem): string {
  return 'heading' in item ? 'heading' : 'row';
}

interface Selection {
  food: Food | null;
  /** The position in the window of the tap that selected the food. */
  windowY?: number;
}

interface Props {
  state: RankingState;
  header: ReactNode;
  foodLabels: ReturnType<typeof useFoodLabels>;
  focusedFood?: Food;
  onChange: (update: ViewUpdate) => void;
  onScroll: (offset: number) => void;
  ref: Ref<RankingListHandle>;
}

/** Takes the list's place in a ranking: the chart, its marked foods as rows, and a food's card. */
export function ChartPane({
  state,
  header,
  foodLabels,
  focusedFood,
  onChange,
  onScroll,
  ref,
}: Props): ReactNode {
  const { openFood } = useAppNavigation();
  const { person } = state.query.context;
  const onOpen = useCallback(
    (food: Food) => openFood(food.id, formatPersonParams(person)),
    [openFood, person]
  );
  const foodActions = { onOpen, onAddToCompare: useAddToCompare() };
  const plotState = useScatterPlot(state, focusedFood);
  const { plot, favourites, isPending } = plotState;
  const isStale = useIsSlow(isPending);
  const latestRows = useMemo(
    () => plot && { plot, foodLabels, items: listMarkedItems(plot, favourites) },
    [plot, foodLabels, favourites]
  );
  // The rows are below the chart, so they follow its paint.
  const rows = useValueAfterPaint(latestRows, undefined);

  const [selection, setSelection] = useState<Selection>({ food: null });
  const selectFood = useCallback(
    (food: Food | null, windowY?: number) => setSelection({ food, windowY }),
    []
  );
  // An edit or a deletion among the user's foods replaces the selected food, and can move it.
  const selectedIndex =
    plot && selection.food ? plot.foods.getField('id').listValues().indexOf(selection.food.id) : -1;
  const currentFood = selectedIndex < 0 ? undefined : plot?.foods.get(selectedIndex);
  const selectedFood = plot && currentFood && isPlotted(plot, currentFood) ? currentFood : null;

  const listRef = useRef<FlashListRef<MarkedItem>>(null);
  const chartRef = useRef<ScatterChartHandle>(null);
  const cardRef = useRef<View>(null);
  const headerHeight = useRef(0);

  // On a short screen the card can cover the tapped point, which then scrolls clear of it.
  useEffect(() => {
    const { windowY } = selection;
    if (windowY === undefined) return;
    cardRef.current?.measureInWindow((_, cardTop) => {
      const overlap = windowY + spacing.xl - cardTop;
      const list = listRef.current;
      if (overlap > 0)
        list?.scrollToOffset({
          offset: list.getAbsoluteLastScrollOffset() + overlap,
          animated: true,
        });
    });
  }, [selection]);

  useImperativeHandle(ref, () => ({
    scrollToFood(food) {
      if (!plot) return;
      if (!isPlotted(plot, food)) {
        showToast(
          `${food.title} is not in the chart: it has no value for ${uncapitalizeName(plot.x.subject.name)}.`
        );
        return;
      }
      selectFood(food);
      chartRef.current?.zoomToFood(food);
      listRef.current?.scrollToOffset({ offset: headerHeight.current, animated: true });
    },
  }));

  function renderItem(item: MarkedItem): ReactNode {
    if ('heading' in item) return <Section title={item.heading} footnote={item.note} />;
    return (
      rows && (
        <MarkedFoodRow
          plot={rows.plot}
          food={item}
          isStale={isStale}
          {...rows.foodLabels}
          {...foodActions}
        />
      )
    );
  }

  return (
    <>
      <VirtualList
        testID="chart-list"
        listRef={listRef}
        items={rows?.items ?? []}
        header={
          <>
            <View onLayout={(event) => (headerHeight.current = event.nativeEvent.layout.height)}>
              {header}
            </View>
            {state.result?.ranking.rowCount !== 0 && (
              <ChartPanel
                ref={chartRef}
                query={state.query}
                plotState={plotState}
                isStale={isStale}
                selectedFood={selectedFood}
                onSelect={selectFood}
                onChange={onChange}
              />
            )}
          </>
        }
        renderItem={renderItem}
        getItemType={getItemType}
        onScroll={(event) => onScroll(event.nativeEvent.contentOffset.y)}
      />
      {plot && selectedFood && (
        <View ref={cardRef} collapsable={false} style={[layoutStyles.column, styles.card]}>
          <PendingContent isPending={isPending}>
            <PointCard
              plot={plot}
              food={selectedFood}
              onSelect={selectFood}
              {...foodLabels}
              {...foodActions}
            />
          </PendingContent>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The list ends behind the card's rounded corners.
  card: { marginTop: -spacing.md, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});

import { useCallback, useMemo } from 'react';

import type { Food } from '@/lib/nutrition/food';
import { isChartView } from '@/lib/nutrition/scatter/chartView';
import { listMarkers, type Marker } from '@/lib/nutrition/scatter/listMarkers';
import {
  createCachedScatterPlot,
  isPlotted,
  loadScatterPlot,
  type ScatterPlot,
} from '@/lib/nutrition/scatter/scatterPlot';
import { useUserDataStore } from '@/lib/state/userDataStore';

import { useCatalog } from './useCatalog';
import { useCatalogQuery } from './useCatalogQuery';
import type { RankingState } from './useRanking';

export interface ScatterPlotState {
  /** Belongs to an earlier query while `isPending` is true. */
  plot: ScatterPlot | undefined;
  /** The user's favourites that are plotted. */
  favourites: readonly Food[];
  markers: readonly Marker[];
  isPending: boolean;
}

export function useScatterPlot(ranking: RankingState, focusedFood?: Food): ScatterPlotState {
  const { repository, findFood } = useCatalog();
  const favouriteRecords = useUserDataStore((data) => data.favourites);
  // Just after a switch to the chart, the result can still be the list's.
  const result = ranking.result && isChartView(ranking.result.view) ? ranking.result : undefined;
  const loadPlot = useCallback(
    async () => result && loadScatterPlot(repository, result),
    [repository, result]
  );
  const { data: plot, isPending } = useCatalogQuery(
    loadPlot,
    () => result && createCachedScatterPlot(repository, result)
  );

  const marks = useMemo(() => {
    if (!plot) return { favourites: [], markers: [] };
    const favourites = favouriteRecords
      .flatMap(({ foodId }) => findFood(foodId) ?? [])
      .filter((food) => isPlotted(plot, food));
    const plottedFocus = focusedFood && isPlotted(plot, focusedFood) ? focusedFood : undefined;
    return { favourites, markers: listMarkers(plot, favourites, plottedFocus) };
  }, [plot, favouriteRecords, findFood, focusedFood]);

  return { plot, ...marks, isPending: isPending || ranking.isPending };
}

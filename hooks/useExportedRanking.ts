import { useCallback } from 'react';

import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';
import { appendSecondAxisColumn } from '@/lib/nutrition/scatter/appendSecondAxisColumn';
import { isChartView } from '@/lib/nutrition/scatter/chartView';

import { useCatalog } from './useCatalog';
import { useCatalogQuery } from './useCatalogQuery';
import type { RankingState } from './useRanking';

/** Returns the ranking with every nutrient that its list or chart shows, or undefined while loading. */
export function useExportedRanking({ result, isPending }: RankingState): RankingResult | undefined {
  const { repository } = useCatalog();
  const chartResult = result && isChartView(result.view) ? result : undefined;
  const chart = useCatalogQuery(
    useCallback(
      async () => chartResult && appendSecondAxisColumn(repository, chartResult),
      [repository, chartResult]
    )
  );
  if (isPending) return undefined;
  if (!chartResult) return result;
  return chart.isPending ? undefined : chart.data;
}

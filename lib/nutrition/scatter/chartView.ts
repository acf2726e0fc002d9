import { SUGGESTED_AXIS_ID, type RankingView } from '../ranking/rankingView';

export function isChartView({ againstId, hidesChart }: RankingView): boolean {
  return againstId !== '' && !hidesChart;
}

/** Returns the changes for "List" or "Chart". The list keeps a second nutrient that the user chose. */
export function getChartChanges(
  { againstId, skipLeadingTie }: RankingView,
  isChart: boolean
): Partial<RankingView> {
  if (againstId !== '' && againstId !== SUGGESTED_AXIS_ID) {
    return { hidesChart: !isChart, skipLeadingTie };
  }
  return { againstId: isChart ? SUGGESTED_AXIS_ID : '', hidesChart: false, skipLeadingTie };
}

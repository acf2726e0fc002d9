import type { Food } from '@/lib/nutrition/food';
import { formatCount } from '@/lib/nutrition/numbers';
import type { ScatterPlot } from '@/lib/nutrition/scatter/scatterPlot';

import { describeFront } from './describePlot';

const GESTURE_HINT = 'Tap any point for its food, and zoom in to see more names.';

export type MarkedItem = Food | { heading: string; note?: string };

function listSection(title: string, foods: readonly Food[], note?: string): MarkedItem[] {
  if (foods.length === 0) return [];
  return [{ heading: `${title} · ${formatCount(foods.length, 'food')}`, note }, ...foods];
}

export function listMarkedItems(plot: ScatterPlot, favourites: readonly Food[]): MarkedItem[] {
  const front = plot.frontIndexes.map((index) => plot.foods.get(index));
  return [
    ...listSection('Best on both', front, `${describeFront(plot)} ${GESTURE_HINT}`),
    ...listSection('Your favourites', favourites),
  ];
}

import Flatbush from 'flatbush';

import type { Food } from '@/lib/nutrition/food';
import type { Marker } from '@/lib/nutrition/scatter/listMarkers';
import type { ScatterPlot } from '@/lib/nutrition/scatter/scatterPlot';

import { FULL_VIEWPORT, projectFood, type Point, type Size, type Viewport } from './viewport';

const MAX_TAP_DISTANCE = 28;
/** Within this distance a marker takes the tap, even if a plain point is nearer. */
const MARKER_TAP_DISTANCE = 12;

type FoodFinder = (tap: Point, viewport: Viewport) => Food | null;

function buildIndex(plot: ScatterPlot, size: Size): Flatbush {
  const index = new Flatbush(plot.foodIndexes.length);
  plot.foodIndexes.forEach((foodIndex) => {
    const { x, y } = projectFood(plot, foodIndex, FULL_VIEWPORT, size);
    index.add(x, y);
  });
  index.finish();
  return index;
}

/** Returns a function that finds the food nearest to a tap. Its first call builds the index. */
export function createFoodFinder(
  plot: ScatterPlot,
  markers: readonly Marker[],
  size: Size
): FoodFinder {
  const markedIndexes = new Set(markers.map((marker) => marker.food.index));
  const isMarked = (position: number): boolean => markedIndexes.has(plot.foodIndexes[position]);
  let index: Flatbush | undefined;

  return (tap, viewport) => {
    index ??= buildIndex(plot, size);
    const { zoom } = viewport;
    const [x, y] = [(viewport.x + tap.x) / zoom, (viewport.y + tap.y) / zoom];
    const positions = [
      ...index.neighbors(x, y, 1, MARKER_TAP_DISTANCE / zoom, isMarked),
      ...index.neighbors(x, y, 1, MAX_TAP_DISTANCE / zoom),
    ];
    return positions.length === 0 ? null : plot.foods.get(plot.foodIndexes[positions[0]]);
  };
}

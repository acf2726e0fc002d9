import type { Marker } from '@/lib/nutrition/scatter/listMarkers';
import type { ScatterPlot } from '@/lib/nutrition/scatter/scatterPlot';

import { estimateTextWidth } from './estimateTextWidth';
import { placeLabels, type LabelPlacement } from './placeLabels';
import { containsPoint, projectFood, type Point, type Size, type Viewport } from './viewport';

export const LABEL_PADDING = 3;
const LABEL_HEIGHT_EM = 1.4;
const MAX_LABEL_WIDTH_EM = 13;

export interface PlacedMarker extends Marker {
  anchor: Point;
  text: string;
  label: LabelPlacement | null;
}

/** Positions the markers that are in the viewport, and their labels. */
export function layOutMarkers(
  plot: ScatterPlot,
  markers: readonly Marker[],
  viewport: Viewport,
  size: Size,
  fontSize: number
): PlacedMarker[] {
  const visibleMarkers = markers
    .map((marker) => ({
      ...marker,
      anchor: projectFood(plot, marker.food.index, viewport, size),
      text: marker.food.title + (marker.foodCount > 1 ? ` +${marker.foodCount - 1}` : ''),
    }))
    .filter(({ anchor }) => containsPoint(size, anchor));
  const requests = visibleMarkers.map(({ anchor, text, isFavourite, isOnFront }) => ({
    anchor,
    hasPriority: isFavourite || !isOnFront,
    width:
      Math.min(estimateTextWidth(text, fontSize), MAX_LABEL_WIDTH_EM * fontSize) +
      2 * LABEL_PADDING,
    height: LABEL_HEIGHT_EM * fontSize,
  }));
  // No food lies on the better side of the front, so a label there covers none.
  const labels = placeLabels(requests, size, plot.x.order === 'asc' ? 180 : 0);
  return visibleMarkers.map((marker, index) => ({ ...marker, label: labels[index] }));
}

export function findLabelledMarker(
  markers: readonly PlacedMarker[],
  tap: Point
): PlacedMarker | undefined {
  return markers.find(
    ({ label }) =>
      label && containsPoint(label.rect, { x: tap.x - label.rect.x, y: tap.y - label.rect.y })
  );
}

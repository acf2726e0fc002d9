import type { ScatterPlot } from '@/lib/nutrition/scatter/scatterPlot';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

/** The visible part of a plot. `x` and `y` are its scroll offset within the zoomed plot. */
export interface Viewport extends Point {
  zoom: number;
}

export const FULL_VIEWPORT: Viewport = { zoom: 1, x: 0, y: 0 };
export const MAX_ZOOM = 32;

export function panViewport({ zoom, x, y }: Viewport, change: Point, size: Size): Viewport {
  'worklet';
  return {
    zoom,
    x: Math.min(Math.max(x - change.x, 0), (zoom - 1) * size.width),
    y: Math.min(Math.max(y - change.y, 0), (zoom - 1) * size.height),
  };
}

/** Multiplies the zoom by `factor`, keeping in place whatever is at `focus`. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focus: Point,
  size: Size
): Viewport {
  'worklet';
  const zoom = Math.min(Math.max(viewport.zoom * factor, 1), MAX_ZOOM);
  const ratio = zoom / viewport.zoom;
  const x = (viewport.x + focus.x) * ratio;
  const y = (viewport.y + focus.y) * ratio;
  return panViewport({ zoom, x, y }, focus, size);
}

/** Returns a food's position relative to the viewport's top left corner. */
export function projectFood(
  plot: ScatterPlot,
  foodIndex: number,
  { zoom, x, y }: Viewport,
  size: Size
): Point {
  return {
    x: plot.x.fractions[foodIndex] * size.width * zoom - x,
    y: (1 - plot.y.fractions[foodIndex]) * size.height * zoom - y,
  };
}

export function containsPoint({ width, height }: Size, { x, y }: Point): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

import type { ScatterPlot } from '@/lib/nutrition/scatter/scatterPlot';

import type { Point, Size, Viewport } from './viewport';

export const TILE_SIZE = 192;
/** Tiles are drawn this far beyond the viewport, so that a pan finds them ready. */
export const OVERSCAN = 160;
/** A prime above any food count. Steps of it visit every position once, in a scattered order. */
const SHUFFLE_STRIDE = 1_000_003;
/** The side of a cell that holds one point, as a multiple of the point's radius. */
const CELL_SIZE_FACTOR = 1.8;

/** A square of the zoomed plot. `x` and `y` are its top left corner. */
export interface Tile extends Point {
  foodIndexes: number[];
}

/** Points grow as fewer of them share the viewport. */
export function getPointRadius(foodCount: number, zoom: number, size: Size): number {
  const areaPerPoint = (size.width * size.height * zoom ** 2) / foodCount;
  return Math.min(Math.max(1.05 * areaPerPoint ** 0.2, 2.2), 4.5);
}

/**
 * Splits the zoomed plot into tiles, keeping one food for each cell of a fine grid. The number of
 * points to draw is then bounded by the area. An isolated point is always kept.
 */
export function createTiles({ foodIndexes, x, y }: ScatterPlot, zoom: number, size: Size): Tile[] {
  const [width, height] = [size.width * zoom, size.height * zoom];
  const cellSize = CELL_SIZE_FACTOR * getPointRadius(foodIndexes.length, zoom, size);
  const cellsPerRow = Math.ceil(width / cellSize);
  const tilesPerRow = Math.ceil(width / TILE_SIZE);
  const occupiedCells = new Set<number>();
  const tilesByKey = new Map<number, Tile>();

  for (let step = 0; step < foodIndexes.length; step++) {
    // In rank order, each cell would keep its top point, and the points would form stripes.
    const foodIndex = foodIndexes[(step * SHUFFLE_STRIDE) % foodIndexes.length];
    const left = x.fractions[foodIndex] * width;
    const top = (1 - y.fractions[foodIndex]) * height;
    const cell = Math.floor(top / cellSize) * cellsPerRow + Math.floor(left / cellSize);
    if (occupiedCells.has(cell)) continue;
    occupiedCells.add(cell);

    const column = Math.floor(left / TILE_SIZE);
    const row = Math.floor(top / TILE_SIZE);
    const key = row * tilesPerRow + column;
    const tile = tilesByKey.get(key);
    if (tile) tile.foodIndexes.push(foodIndex);
    else
      tilesByKey.set(key, { x: column * TILE_SIZE, y: row * TILE_SIZE, foodIndexes: [foodIndex] });
  }
  return [...tilesByKey.values()];
}

export function isNearViewport(tile: Tile, viewport: Viewport, size: Size): boolean {
  const isInRange = (offset: number, length: number): boolean =>
    offset > -TILE_SIZE - OVERSCAN && offset < length + OVERSCAN;
  return isInRange(tile.x - viewport.x, size.width) && isInRange(tile.y - viewport.y, size.height);
}

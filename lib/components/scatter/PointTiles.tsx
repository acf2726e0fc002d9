import { memo, useMemo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { FOOD_GROUPS, type FoodGroup } from '@/lib/nutrition/food';
import type { ScatterPlot } from '@/lib/nutrition/scatter/scatterPlot';

import { formatSymbolPath, GROUP_SHAPES } from './geometry/symbolPaths';
import {
  createTiles,
  getPointRadius,
  isNearViewport,
  TILE_SIZE,
  type Tile,
} from './geometry/tiles';
import { projectFood, type Point, type Size, type Viewport } from './geometry/viewport';
import { useGroupColor } from './useGroupColor';

/** Room for the symbols that reach over a tile's edge. */
const TILE_MARGIN = 8;
const CANVAS_SIZE = TILE_SIZE + 2 * TILE_MARGIN;
export const PARTIAL_OPACITY = 0.22;

/** One path for each, bottom first. "Other" is the largest group, so it is lowest and lightest. */
const SERIES = [true, false].flatMap((isPartial) =>
  [...FOOD_GROUPS].reverse().map((group) => {
    const fullOpacity = group === 'other' ? 0.45 : 0.8;
    return { group, isPartial, opacity: isPartial ? PARTIAL_OPACITY : fullOpacity };
  })
);

interface TileProps {
  plot: ScatterPlot;
  tile: Tile;
  zoom: number;
  size: Size;
}

/** Symbols have no stroke: for a stroked path, both platforms also compute its outline. */
const PointTile = memo(function PointTile({ plot, tile, zoom, size }: TileProps): ReactNode {
  const getGroupColor = useGroupColor();
  const origin = { zoom, x: tile.x - TILE_MARGIN, y: tile.y - TILE_MARGIN };
  const radius = getPointRadius(plot.foodIndexes.length, zoom, size);
  const completeCenters = new Map<FoodGroup, Point[]>();
  const partialCenters = new Map<FoodGroup, Point[]>();
  tile.foodIndexes.forEach((index) => {
    const group = plot.foods.getField('group').readValue(index);
    const centersByGroup = plot.y.metric.partialFlags?.[index] ? partialCenters : completeCenters;
    if (!centersByGroup.has(group)) centersByGroup.set(group, []);
    centersByGroup.get(group)?.push(projectFood(plot, index, origin, size));
  });
  return (
    <Svg
      width={CANVAS_SIZE}
      height={CANVAS_SIZE}
      style={{ position: 'absolute', left: origin.x, top: origin.y }}
    >
      {SERIES.map(({ group, isPartial, opacity }) => {
        const centers = (isPartial ? partialCenters : completeCenters).get(group);
        return (
          centers && (
            <Path
              key={`${group} ${isPartial}`}
              d={formatSymbolPath(GROUP_SHAPES[group], radius, centers)}
              fill={getGroupColor(group)}
              fillOpacity={opacity}
            />
          )
        );
      })}
    </Svg>
  );
});

interface Props {
  plot: ScatterPlot;
  viewport: Viewport;
  size: Size;
}

/** Each `Svg` is a bitmap on a phone. Tiles keep those small, and a pan draws only the new ones. */
export const PointTiles = memo(function PointTiles({ plot, viewport, size }: Props): ReactNode {
  const { zoom } = viewport;
  const tiles = useMemo(() => createTiles(plot, zoom, size), [plot, zoom, size]);
  return tiles
    .filter((tile) => isNearViewport(tile, viewport, size))
    .map((tile) => (
      <PointTile key={`${tile.x} ${tile.y}`} plot={plot} tile={tile} zoom={zoom} size={size} />
    ));
});

import { SLOTS, type Slot } from './compareView';
import type { RadarAxis } from './radar';

const RING_FRACTIONS = [0.25, 0.5, 0.75, 1];
const MARKER_RADIUS = 4;
const CAP_MARKER_SPACING = 9;

export interface Point {
  x: number;
  y: number;
}

/** SVG path data for one food, centred on the origin. */
export interface RadarSeriesPaths {
  area: string;
  /** Omits the edges beside a missing value, so that it cannot be read as zero. */
  outline: string;
  /** A circle or a square at each value. */
  markers: string;
  /** An arrowhead outside the rim for each capped value. */
  capMarkers: string;
}

/** Slots alternate between circles with solid lines and squares with dashed ones. */
export function hasRoundMarker(slot: Slot): boolean {
  return SLOTS.indexOf(slot) % 2 === 0;
}

/** Returns the point at `distance` along an axis and `offset` across it. Axis 0 points up. */
export function getAxisPoint(
  axisIndex: number,
  axisCount: number,
  distance: number,
  offset = 0
): Point {
  const angle = (2 * Math.PI * axisIndex) / axisCount;
  return {
    x: distance * Math.sin(angle) + offset * Math.cos(angle),
    y: offset * Math.sin(angle) - distance * Math.cos(angle),
  };
}

function formatPath(points: readonly Point[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

function formatPolygon(points: readonly Point[]): string {
  return points.length === 0 ? '' : `${formatPath(points)}Z`;
}

function formatMarker({ x, y }: Point, slot: Slot): string {
  const radius = MARKER_RADIUS;
  const diameter = radius * 2;
  const arc = `a${radius} ${radius} 0 1 0`;
  return hasRoundMarker(slot)
    ? `${formatPath([{ x: x - radius, y }])}${arc} ${diameter} 0${arc} ${-diameter} 0Z`
    : `${formatPath([{ x: x - radius, y: y - radius }])}h${diameter}v${diameter}h${-diameter}Z`;
}

/** Centres the arrows of an axis's capped foods on it, side by side. */
function getCapMarkerOffset({ values }: RadarAxis, foodIndex: number): number {
  const cappedIndexes = values.flatMap((value, index) => (value?.isCapped ? [index] : []));
  return (cappedIndexes.indexOf(foodIndex) - (cappedIndexes.length - 1) / 2) * CAP_MARKER_SPACING;
}

function formatCapMarker(
  axisIndex: number,
  axisCount: number,
  radius: number,
  offset: number
): string {
  return formatPolygon([
    getAxisPoint(axisIndex, axisCount, radius + 7, offset - MARKER_RADIUS),
    getAxisPoint(axisIndex, axisCount, radius + 10, offset),
    getAxisPoint(axisIndex, axisCount, radius + 7, offset + MARKER_RADIUS),
    getAxisPoint(axisIndex, axisCount, radius + 17, offset),
  ]);
}

export function createGridPath(axes: readonly RadarAxis[], radius: number): string {
  const listRingPoints = (fraction: number): Point[] =>
    axes.map((_, index) => getAxisPoint(index, axes.length, radius * fraction));
  const rings = RING_FRACTIONS.map((fraction) => formatPolygon(listRingPoints(fraction)));
  const spokes = listRingPoints(1).map((point) => formatPath([{ x: 0, y: 0 }, point]));
  return [...rings, ...spokes].join('');
}

export function createSeriesPaths(
  axes: readonly RadarAxis[],
  foodIndex: number,
  slot: Slot,
  radius: number
): RadarSeriesPaths {
  const values = axes.map((axis) => axis.values[foodIndex]);
  const points = values.map(
    (value, index) => value && getAxisPoint(index, axes.length, radius * value.fraction)
  );
  const measuredPoints = points.filter((point) => point !== null);
  const edges = points.map((point, index) => {
    const nextPoint = points[(index + 1) % points.length];
    return point && nextPoint ? formatPath([point, nextPoint]) : '';
  });
  const capMarkers = values.map((value, index) =>
    value?.isCapped
      ? formatCapMarker(index, axes.length, radius, getCapMarkerOffset(axes[index], foodIndex))
      : ''
  );
  return {
    area: formatPolygon(measuredPoints),
    outline: edges.join(''),
    markers: measuredPoints.map((point) => formatMarker(point, slot)).join(''),
    capMarkers: capMarkers.join(''),
  };
}

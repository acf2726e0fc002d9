import { containsPoint, type Point, type Rect, type Size } from './viewport';

export const MARKER_RADIUS = 6;
/** From a marker's centre to its label. Beyond the first distance, a leader line joins them. */
const DISTANCES = [MARKER_RADIUS + 4, 18, 26, 36, 48, 64];
/** Without a leader line, a label reads as that of the marker on its own row. */
const ADJACENT_ANGLE_OFFSETS = [0, 180];
/** In degrees from the preferred direction. */
const ANGLE_OFFSETS = [0, 180, 90, 45, 135, 22.5, 157.5, 67.5, 112.5].flatMap((angle) =>
  angle % 180 === 0 ? [angle] : [angle, -angle]
);
const LEADER_SAMPLE_INTERVAL = 5;
/** More labels than this do not fit in a plot, so no time is spent on the rest. */
const MAX_LABEL_COUNT = 48;

export interface LabelRequest extends Size {
  anchor: Point;
  /** True for a label that takes its room before any without priority. */
  hasPriority: boolean;
}

export interface LabelPlacement {
  rect: Rect;
  /** Where the leader line meets the label. Null if the label is adjacent to its marker. */
  leaderEnd: Point | null;
}

/** One for each request. Null where there is no room. */
type Placements = (LabelPlacement | null)[];

export function hasOverlap(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function isClear(rect: Rect, obstacles: readonly Rect[]): boolean {
  return !obstacles.some((obstacle) => hasOverlap(rect, obstacle));
}

function createSquare({ x, y }: Point, radius: number): Rect {
  return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
}

function createPlacement(
  { anchor, width, height }: LabelRequest,
  angle: number,
  distance: number
): LabelPlacement {
  const cosine = Math.cos((angle * Math.PI) / 180);
  const sine = Math.sin((angle * Math.PI) / 180);
  const end = { x: anchor.x + distance * cosine, y: anchor.y + distance * sine };
  // The label extends away from the anchor: each side is -1, 0 or 1.
  const horizontalSide = Math.sign(Math.round(2 * cosine));
  const verticalSide = Math.round(sine);
  const x = end.x + ((horizontalSide - 1) * width) / 2;
  const y = end.y + ((verticalSide - 1) * height) / 2;
  return { rect: { x, y, width, height }, leaderEnd: distance === DISTANCES[0] ? null : end };
}

/** Approximates the part of a leader line that is outside its marker by small squares. */
function sampleLeader(start: Point, end: Point | null): Rect[] {
  if (!end) return [];
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const squares: Rect[] = [];
  for (let distance = DISTANCES[0]; distance < length; distance += LEADER_SAMPLE_INTERVAL) {
    const x = start.x + ((end.x - start.x) * distance) / length;
    const y = start.y + ((end.y - start.y) * distance) / length;
    squares.push(createSquare({ x, y }, LEADER_SAMPLE_INTERVAL / 3));
  }
  return squares;
}

/**
 * Places each batch of request indexes in turn: all its adjacent labels first, then those with ever
 * longer leader lines.
 */
function placeBatches(
  requests: readonly LabelRequest[],
  batches: readonly number[][],
  bounds: Size,
  preferredAngle: number
): Placements {
  const labelObstacles = requests.map(({ anchor }) => createSquare(anchor, MARKER_RADIUS + 1));
  const leaderObstacles = requests.map(({ anchor }) => createSquare(anchor, MARKER_RADIUS / 2));

  function canHoldLabel(rect: Rect): boolean {
    return (
      containsPoint(bounds, rect) &&
      containsPoint(bounds, { x: rect.x + rect.width, y: rect.y + rect.height }) &&
      isClear(rect, labelObstacles)
    );
  }

  function placeLabel(request: LabelRequest, distance: number): LabelPlacement | null {
    const angleOffsets = distance === DISTANCES[0] ? ADJACENT_ANGLE_OFFSETS : ANGLE_OFFSETS;
    for (const angleOffset of angleOffsets) {
      const placement = createPlacement(request, preferredAngle + angleOffset, distance);
      if (!canHoldLabel(placement.rect)) continue;
      const leaderRects = sampleLeader(request.anchor, placement.leaderEnd);
      if (!leaderRects.every((rect) => isClear(rect, leaderObstacles))) continue;
      labelObstacles.push(placement.rect, ...leaderRects);
      leaderObstacles.push(placement.rect, ...leaderRects);
      return placement;
    }
    return null;
  }

  const placements: Placements = requests.map(() => null);
  for (const batch of batches) {
    for (const distance of DISTANCES) {
      for (const index of batch) placements[index] ??= placeLabel(requests[index], distance);
    }
  }
  return placements;
}

/**
 * Places labels inside `bounds`, so that none overlaps a marker, a leader line or another label.
 *
 * @param preferredAngle In degrees, clockwise from the right.
 */
export function placeLabels(
  requests: readonly LabelRequest[],
  bounds: Size,
  preferredAngle: number
): Placements {
  const indexes = requests.slice(0, MAX_LABEL_COUNT).map((_, index) => index);
  const priorityIndexes = indexes.filter((index) => requests[index].hasPriority);
  const firstAttempt = placeBatches(requests, [priorityIndexes, indexes], bounds, preferredAngle);
  const unplacedIndexes = indexes.filter((index) => firstAttempt[index] === null);
  if (unplacedIndexes.length === 0) return firstAttempt;

  // Labels that were blocked often fit if they are placed before their neighbours.
  const secondAttempt = placeBatches(
    requests,
    [priorityIndexes, unplacedIndexes, indexes],
    bounds,
    preferredAngle
  );
  const countPlaced = (placements: Placements): number => placements.filter(Boolean).length;
  return countPlaced(secondAttempt) > countPlaced(firstAttempt) ? secondAttempt : firstAttempt;
}

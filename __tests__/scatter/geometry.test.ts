import fc from 'fast-check';

import { createFoodFinder } from '@/lib/components/scatter/geometry/createFoodFinder';
import { hasOverlap, placeLabels } from '@/lib/components/scatter/geometry/placeLabels';
import { createTiles } from '@/lib/components/scatter/geometry/tiles';
import {
  FULL_VIEWPORT,
  MAX_ZOOM,
  panViewport,
  projectFood,
  zoomViewport,
} from '@/lib/components/scatter/geometry/viewport';
import { listMarkers } from '@/lib/nutrition/scatter/listMarkers';
import type { ScatterPlot } from '@/lib/nutrition/scatter/scatterPlot';

import { getFood, loadTestPlot } from './loadTestPlot';

const SIZE = { width: 300, height: 300 };
let plot: ScatterPlot;

beforeAll(async () => {
  plot = await loadTestPlot([
    ['Cod', { protein: 29.9, sodium: 1 }],
    ['Ham', { protein: 15, sodium: 150 }],
    ['Olive', { protein: 0, sodium: 300 }],
    ['Tuna', { protein: 30, sodium: 0 }],
  ]);
});

function locateFood(name: string, viewport = FULL_VIEWPORT) {
  return projectFood(plot, getFood(plot, name).index, viewport, SIZE);
}

describe('the viewport', () => {
  it('keeps the focus in place while zooming', () => {
    const focus = locateFood('Olive');

    const viewport = zoomViewport(FULL_VIEWPORT, 4, focus, SIZE);

    expect(locateFood('Olive', viewport)).toEqual({
      x: expect.closeTo(focus.x),
      y: expect.closeTo(focus.y),
    });
  });

  it('stops a pan at the edges of the plot', () => {
    expect(panViewport({ zoom: 2, x: 100, y: 100 }, { x: 999, y: -999 }, SIZE)).toEqual({
      zoom: 2,
      x: 0,
      y: 300,
    });
  });

  it('zooms out no further than the whole plot', () => {
    expect(zoomViewport({ zoom: 2, x: 80, y: 250 }, 0.1, { x: 10, y: 10 }, SIZE)).toEqual(
      FULL_VIEWPORT
    );
  });
});

describe('thinning', () => {
  const countPoints = (zoom: number) =>
    createTiles(plot, zoom, SIZE).flatMap((tile) => tile.foodIndexes).length;

  it('draws one of two points that cover each other', () => {
    expect(countPoints(1)).toBe(3);
  });

  it('draws both once a zoom separates them', () => {
    expect(countPoints(MAX_ZOOM)).toBe(4);
  });
});

describe('a tap', () => {
  function findNameAt(x: number, y: number, viewport = FULL_VIEWPORT) {
    return createFoodFinder(plot, listMarkers(plot, []), SIZE)({ x, y }, viewport)?.name;
  }

  it('selects a food 20 points away', () => {
    expect(findNameAt(170, 150)).toBe('Ham');
  });

  it('selects nothing 40 points away', () => {
    expect(findNameAt(190, 150)).toBeUndefined();
  });

  it('prefers a marker to the point under it', () => {
    const { x, y } = locateFood('Cod');

    expect(findNameAt(x, y)).toBe('Tuna');
  });

  it('reaches that point after a zoom', () => {
    const { x, y } = locateFood('Cod');

    expect(findNameAt(x, y, zoomViewport(FULL_VIEWPORT, MAX_ZOOM, { x, y }, SIZE))).toBe('Cod');
  });
});

describe('labels', () => {
  const coordinate = fc.integer({ min: 0, max: 300 });
  const request = fc.record({
    anchor: fc.record({ x: coordinate, y: coordinate }),
    width: fc.integer({ min: 20, max: 150 }),
    height: fc.constant(16),
    hasPriority: fc.boolean(),
  });
  const placedRects = fc
    .array(request, { maxLength: 40, size: 'max' })
    .map((requests) => placeLabels(requests, SIZE, 0).flatMap((label) => label?.rect ?? []));

  it('never overlap', () => {
    fc.assert(
      fc.property(placedRects, (rects) => {
        const overlapping = rects.filter((rect) =>
          rects.some((other) => other !== rect && hasOverlap(rect, other))
        );

        expect(overlapping).toEqual([]);
      }),
      { seed: 1, numRuns: 30 }
    );
  });

  it('stay inside the plot', () => {
    fc.assert(
      fc.property(placedRects, (rects) => {
        const edges = rects.flatMap(({ x, y, width, height }) => [x, y, x + width, y + height]);

        expect(edges.filter((edge) => edge < 0 || edge > 300)).toEqual([]);
      }),
      { seed: 1, numRuns: 30 }
    );
  });

  it('have a leader line unless they are level with their marker', () => {
    const requests = [150, 156, 162].map((y) => ({
      anchor: { x: 10, y },
      width: 70,
      height: 16,
      hasPriority: false,
    }));

    const leaderEnds = placeLabels(requests, SIZE, 0).map((label) => label?.leaderEnd);

    expect(leaderEnds).toEqual([null, expect.anything(), expect.anything()]);
  });

  it('are all placed for six adjacent markers', () => {
    const requests = Array.from({ length: 6 }, (_, index) => ({
      anchor: { x: 150 + index, y: 150 - 4 * index },
      width: 70,
      height: 16,
      hasPriority: false,
    }));

    expect(placeLabels(requests, SIZE, 0)).not.toContain(null);
  });
});

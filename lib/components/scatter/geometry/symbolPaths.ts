import type { FoodGroup } from '@/lib/nutrition/food';

import type { Point } from './viewport';

/** A polygon's vertices around the origin, with about the area of a unit circle. */
export type SymbolShape = readonly Point[] | 'circle';

/** `radii` repeat around the polygon, clockwise from `startAngle` degrees past the top. */
function createPolygon(vertexCount: number, radii: readonly number[], startAngle = 0): Point[] {
  return Array.from({ length: vertexCount }, (_, index) => {
    const angle = 2 * Math.PI * (index / vertexCount + startAngle / 360);
    const radius = radii[index % radii.length];
    return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
  });
}

const CROSS_RADII = [1.4, 1.4, 0.55];

export const STAR_SHAPE = createPolygon(10, [1.5, 0.75]);

export const GROUP_SHAPES: Record<FoodGroup, SymbolShape> = {
  vegetable: createPolygon(3, [1.45]),
  fruit: createPolygon(12, CROSS_RADII, -15),
  meat: createPolygon(4, [1.22], 45),
  seafood: createPolygon(4, [1.45, 1.05]),
  dairy: createPolygon(3, [1.45], 180),
  nut: createPolygon(12, CROSS_RADII, 30),
  grain: createPolygon(8, [1.55, 0.9, 0.7, 0.9], 45),
  other: 'circle',
};

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Returns relative path commands that draw `shape` around the current point. */
function formatOutline(shape: SymbolShape, radius: number): string {
  if (shape === 'circle') {
    const rounded = Math.round(radius * 10) / 10;
    const arc = `a${rounded} ${rounded} 0 1 1`;
    return `m${-rounded} 0${arc} ${2 * rounded} 0${arc} ${-2 * rounded} 0z`;
  }
  const steps = shape.map(({ x, y }, index) => {
    const previous = shape[index - 1] ?? { x: 0, y: 0 };
    return formatPoint(radius * (x - previous.x), radius * (y - previous.y));
  });
  return `m${steps.join('l')}z`;
}

/** Returns the data of one SVG path that has `shape` at each of `centers`. */
export function formatSymbolPath(
  shape: SymbolShape,
  radius: number,
  centers: readonly Point[]
): string {
  const outline = formatOutline(shape, radius);
  return centers.map(({ x, y }) => `M${formatPoint(x, y)}${outline}`).join('');
}

export function formatLinePath(points: readonly Point[]): string {
  return points.map(({ x, y }, index) => (index === 0 ? 'M' : 'L') + formatPoint(x, y)).join('');
}

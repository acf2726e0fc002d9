import { isAtLeast } from '../numbers';
import type { CompareBasis } from './compareBasis';
import type { ComparisonCell, ComparisonRow } from './comparisonRow';

export const RADAR_SCALE_NOTE =
  'Only the richest 5% of all foods reach the outer edge. An arrow means even more than that.';

export interface RadarValue {
  /** The value ÷ the axis's 95th percentile, capped at 1. */
  fraction: number;
  isCapped: boolean;
}

export interface RadarAxis {
  row: ComparisonRow;
  /** One for each food, in slot order. Null where the food has no value on this basis. */
  values: (RadarValue | null)[];
}

function getRadarValue({ quantity }: ComparisonCell, scale: number): RadarValue | null {
  if (!quantity) return null;
  const { value } = quantity;
  return {
    fraction: value === 0 ? 0 : Math.min(1, value / scale),
    isCapped: !isAtLeast(scale, value),
  };
}

export function createRadarAxis(row: ComparisonRow, basis: CompareBasis): RadarAxis {
  const scale = row.nutrient.radarScales?.[basis] ?? 0;
  return { row, values: row.cells.map((cell) => getRadarValue(cell, scale)) };
}

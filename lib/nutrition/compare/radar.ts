import { scaleToPortion } from '../basis';
import { loadBasisColumn } from '../basisColumn';
import type { ColumnSource, NutrientColumn } from '../column';
import { computeQuantile } from '../computeQuantile';
import { isAtLeast } from '../numbers';
import { getEqualProteinGrams, type CompareBasis } from './compareBasis';
import type { ComparisonCell, ComparisonRow } from './comparisonRow';

const SCALE_QUANTILE = 0.95;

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

/** A scale costs a sort of the catalog, so it is kept for as long as its column is cached. */
const scalesByColumn = new WeakMap<NutrientColumn, Partial<Record<CompareBasis, number>>>();

async function loadCatalogValues(
  source: ColumnSource,
  nutrientId: string,
  basis: CompareBasis
): Promise<Float64Array> {
  if (basis !== 'protein') return (await loadBasisColumn(source, nutrientId, basis)).values;
  const column = await source.loadColumn(nutrientId);
  const protein = await source.loadColumn('protein');
  return column.amounts.map((amount, index) =>
    scaleToPortion(amount, getEqualProteinGrams(protein.amounts[index]))
  );
}

async function loadScale(
  source: ColumnSource,
  nutrientId: string,
  basis: CompareBasis
): Promise<number> {
  const column = await source.loadColumn(nutrientId);
  const scale =
    scalesByColumn.get(column)?.[basis] ??
    computeQuantile(await loadCatalogValues(source, nutrientId, basis), SCALE_QUANTILE);
  scalesByColumn.set(column, { ...scalesByColumn.get(column), [basis]: scale });
  return scale;
}

function getRadarValue({ quantity }: ComparisonCell, scale: number): RadarValue | null {
  if (!quantity) return null;
  const { value } = quantity;
  return {
    fraction: value === 0 ? 0 : Math.min(1, value / scale),
    isCapped: !isAtLeast(scale, value),
  };
}

export function loadRadarAxes(
  source: ColumnSource,
  rows: readonly ComparisonRow[],
  basis: CompareBasis
): Promise<RadarAxis[]> {
  async function loadAxis(row: ComparisonRow): Promise<RadarAxis> {
    const scale = await loadScale(source, row.nutrient.id, basis);
    return { row, values: row.cells.map((cell) => getRadarValue(cell, scale)) };
  }
  return Promise.all(rows.filter((row) => row.nutrient.isRadarAxis).map(loadAxis));
}

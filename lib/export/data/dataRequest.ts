import type { CompareBasis } from '@/lib/nutrition/compare/compareBasis';
import type { Food } from '@/lib/nutrition/food';
import { formatCount } from '@/lib/nutrition/numbers';
import type { Nutrient } from '@/lib/nutrition/nutrient';

import type { CsvCell } from '../formatCsv';

export interface DataRow {
  /** Its `serving` is the portion that the view shows. */
  food: Food;
  rank: number | null;
}

export interface NutrientColumnKey {
  nutrientId: string;
  basis: CompareBasis;
}

export interface DataColumn {
  name: string;
  getCell(row: DataRow): CsvCell;
}

/** What a screen offers to the full-data export. */
export interface DataRequest {
  /** What the file is named after. */
  nameParts: readonly string[];
  rowCount: number;
  listRows(): readonly DataRow[];
  /** The bases that the user can select. */
  bases: readonly CompareBasis[];
  /** The view's basis. */
  basis: CompareBasis;
  /** The nutrients in the view, each on the basis that the view shows it on. */
  viewColumns: readonly NutrientColumnKey[];
  /** Columns that follow the rank, such as a score. */
  extraColumns?: readonly DataColumn[];
}

export interface DataSelection {
  nutrientIds: ReadonlySet<string>;
  basis: CompareBasis;
}

export function getDefaultSelection(
  { viewColumns, basis }: DataRequest,
  nutrients: readonly Nutrient[]
): DataSelection {
  const viewIds = new Set(viewColumns.map((column) => column.nutrientId));
  return {
    nutrientIds: new Set(nutrients.map(({ id }) => id).filter((id) => viewIds.has(id))),
    basis,
  };
}

/**
 * Lists the view's selected columns, then the other selected nutrients in display order. A basis
 * other than the view's applies to every column.
 */
export function listSelectedColumns(
  request: DataRequest,
  { nutrientIds, basis }: DataSelection,
  nutrients: readonly Nutrient[]
): NutrientColumnKey[] {
  const viewColumns = request.viewColumns.map((column) =>
    basis === request.basis ? column : { ...column, basis }
  );
  const viewIds = new Set(viewColumns.map((column) => column.nutrientId));
  const otherColumns = nutrients
    .filter(({ id }) => !viewIds.has(id))
    .map(({ id }) => ({ nutrientId: id, basis }));
  const columnsByKey = new Map(
    [...viewColumns, ...otherColumns]
      .filter((column) => nutrientIds.has(column.nutrientId))
      .map((column) => [`${column.nutrientId} ${column.basis}`, column])
  );
  return [...columnsByKey.values()];
}

/** Returns text such as "1,200 foods × 3 nutrients". */
export function describeSelection(
  { rowCount }: DataRequest,
  { nutrientIds }: DataSelection
): string {
  return `${formatCount(rowCount, 'food')} × ${formatCount(nutrientIds.size, 'nutrient')}`;
}

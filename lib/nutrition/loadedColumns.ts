import type { ColumnSource, NutrientColumn } from './column';

/** A source with some of its columns in memory, for a synchronous calculation. */
export interface LoadedColumns extends Pick<ColumnSource, 'foods' | 'nutrients' | 'hasEstimates'> {
  /** Throws if `nutrientId` was not requested. */
  getColumn(nutrientId: string): NutrientColumn;
}

function createLoadedColumns(
  { foods, nutrients, hasEstimates }: ColumnSource,
  nutrientIds: readonly string[],
  columns: readonly NutrientColumn[]
): LoadedColumns {
  function getColumn(nutrientId: string): NutrientColumn {
    const position = nutrientIds.indexOf(nutrientId);
    if (position < 0) throw new Error(`Column "${nutrientId}" is not among [${nutrientIds}]`);
    return columns[position];
  }
  return { foods, nutrients, hasEstimates, getColumn };
}

export async function loadColumns(
  source: ColumnSource,
  nutrientIds: readonly string[]
): Promise<LoadedColumns> {
  const columns = await Promise.all(nutrientIds.map((id) => source.loadColumn(id)));
  return createLoadedColumns(source, nutrientIds, columns);
}

/** Returns undefined unless every column is cached. */
export function findCachedColumns(
  source: ColumnSource,
  nutrientIds: readonly string[]
): LoadedColumns | undefined {
  const columns = nutrientIds.flatMap((id) => source.findCachedColumn(id) ?? []);
  if (columns.length < nutrientIds.length) return undefined;
  return createLoadedColumns(source, nutrientIds, columns);
}

import type { Source, SourceTable } from './source';
import { labelTables } from './taxonomy/labelTables';

/** Reads and labels the table of each of `sources` whose files are in `dataDirectory`. */
export async function readTables(
  sources: readonly Source[],
  dataDirectory: string
): Promise<SourceTable[]> {
  const tables = await Promise.all(sources.map((source) => source.readTable(dataDirectory)));
  return labelTables(tables.filter((table) => table !== null));
}

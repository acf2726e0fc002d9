import type { SQLiteDatabase } from 'expo-sqlite';

import { hasAllTables, readSchema } from './inspectDatabase';
import { TABLES_BY_VERSION } from './migrations';
import type { RecordRow } from './recordRows';

export interface Salvage {
  rows: RecordRow[];
  /** True if every row was read, as when only an index is corrupt. */
  isComplete: boolean;
}

interface RowId {
  id: number;
}

/** Resolves to null if the query reaches a corrupt page. */
function tryQuery<Row>(database: SQLiteDatabase, sql: string): Promise<Row[] | null> {
  return database.getAllAsync<Row>(sql).catch(() => null);
}

/** A corrupt page can yield rows whose columns are null. */
function hasTextColumns({ kind, key, content }: RecordRow): boolean {
  return [kind, key, content].every((value) => typeof value === 'string');
}

/** Lists the rowids before the table's first corrupt page. */
async function listLeadingRowIds(database: SQLiteDatabase, table: string): Promise<RowId[]> {
  const rowIds: RowId[] = [];
  for (;;) {
    const lastId = rowIds.at(-1)?.id ?? 0;
    const sql = `SELECT rowid AS id FROM ${table} WHERE rowid > ${lastId} ORDER BY rowid LIMIT 1`;
    const [rowId] = (await tryQuery<RowId>(database, sql)) ?? [];
    // A corrupt page can yield a rowid that is out of order.
    if (!rowId || rowId.id <= lastId) return rowIds;
    rowIds.push(rowId);
  }
}

/** Scans the table. If that fails, looks up each row on its own. */
async function salvageTable(
  database: SQLiteDatabase,
  table: string,
  columns: string
): Promise<Salvage> {
  const selectSql = `SELECT ${columns} FROM ${table} NOT INDEXED`;
  const indexSql = `SELECT rowid AS id FROM ${table} INDEXED BY sqlite_autoindex_${table}_1`;
  const indexedIds = await tryQuery<RowId>(database, indexSql);
  const scannedRows = await tryQuery<RecordRow>(database, selectSql);
  if (scannedRows) {
    const rows = scannedRows.filter(hasTextColumns);
    const expectedCount = Math.max(scannedRows.length, indexedIds?.length ?? 0);
    return { rows, isComplete: rows.length === expectedCount };
  }

  const rows: RecordRow[] = [];
  for (const { id } of indexedIds ?? (await listLeadingRowIds(database, table))) {
    rows.push(...((await tryQuery<RecordRow>(database, `${selectSql} WHERE rowid = ${id}`)) ?? []));
  }
  return { rows: rows.filter(hasTextColumns), isComplete: false };
}

/** Reads what it can from a corrupt database of any schema version, and writes nothing. */
export async function salvageRows(database: SQLiteDatabase): Promise<Salvage> {
  try {
    // With writable_schema, SQLite reads a file that is shorter than its header says.
    await database.execAsync('PRAGMA writable_schema = ON; PRAGMA query_only = ON;');
    const schema = await readSchema(database);
    const salvages: Salvage[] = [];
    for (const [table, columns] of TABLES_BY_VERSION.flatMap((tables) => Object.entries(tables))) {
      if (schema.tableNames.includes(table))
        salvages.push(await salvageTable(database, table, columns));
    }
    return {
      rows: salvages.flatMap((salvage) => salvage.rows),
      isComplete: hasAllTables(schema) && salvages.every((salvage) => salvage.isComplete),
    };
  } catch {
    return { rows: [], isComplete: false };
  }
}

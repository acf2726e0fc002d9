import initSqlJs, { type Database } from 'sql.js';

import { CATALOG_SCHEMA } from '@/lib/catalog/schema';
import type { CatalogDetails } from '@/lib/nutrition/table';
import { buildFoodIndex } from '@/lib/search/indexing/buildFoodIndex';
import { buildNameIndex } from '@/lib/search/indexing/nameIndex';

import { assertValidValues } from './assertValidValues';
import {
  createFoodFieldRows,
  createFoodRows,
  createGenericFoodRows,
  createNutrientRows,
  createSearchIndexRows,
  type Row,
} from './createRows';
import { createFoodValueRows, createTopAmountRows, createValueColumnRows } from './createValueRows';
import { mergeFoods } from './mergeFoods';
import { computeSha256 } from '../computeSha256';
import { UNLISTED_NUTRIENT_IDS } from '../nutrients/baseNutrients';
import { listNutrients } from '../nutrients/listNutrients';
import { readLexicon } from '../search/readLexicon';
import type { SourceTable } from '../source';

const VERSION_LENGTH = 12;

export interface BuiltDatabase {
  /** The content of an SQLite file. */
  bytes: Uint8Array;
  details: CatalogDetails;
}

/** Builds a catalog in memory. Equal `tables` give equal bytes. */
export async function buildDatabase(tables: readonly SourceTable[]): Promise<BuiltDatabase> {
  tables.forEach(assertValidValues);
  const tableDetails = tables.map((table) => table.details);

  const sqlJs = await initSqlJs();
  const database = new sqlJs.Database();
  try {
    database.exec(CATALOG_SCHEMA);
    database.run('BEGIN');
    insertRows(database, 'catalog', [{ version: '', tables: JSON.stringify(tableDetails) }]);
    insertContent(database, tables);
    database.run('COMMIT');

    const version = computeSha256(database.export()).slice(0, VERSION_LENGTH);
    database.run('UPDATE catalog SET version = ?', [version]);
    return { bytes: database.export(), details: { version, tables: tableDetails } };
  } finally {
    database.close();
  }
}

function insertContent(database: Database, tables: readonly SourceTable[]): void {
  const foods = mergeFoods(tables);
  const nutrients = listNutrients(tables, foods);

  insertRows(database, 'generic_food', createGenericFoodRows(foods));
  insertRows(database, 'food', createFoodRows(foods));
  insertRows(database, 'food_field', createFoodFieldRows(foods));
  insertRows(database, 'nutrient', createNutrientRows(nutrients));
  const nutrientIds = [...nutrients.map(({ id }) => id), ...UNLISTED_NUTRIENT_IDS];
  insertRows(database, 'food_value', createFoodValueRows(nutrientIds, foods));
  insertRows(database, 'value_column', createValueColumnRows(nutrientIds, foods));
  insertRows(database, 'top_amounts', createTopAmountRows(nutrientIds, foods));
  const indexParts = { ...buildFoodIndex(foods, readLexicon(foods)), ...buildNameIndex(foods) };
  insertRows(database, 'search_index', createSearchIndexRows(indexParts));
}

function insertRows(database: Database, tableName: string, rows: readonly Row[]): void {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const placeholders = columns.map(() => '?');
  const statement = database.prepare(
    `INSERT INTO ${tableName} (${columns.join()}) VALUES (${placeholders.join()})`
  );
  for (const row of rows) statement.run(columns.map((column) => row[column]));
  statement.free();
}

import type { SQLiteDatabase } from 'expo-sqlite';

/** Text that is not JSON is carried over as a string, so that the record is kept, as invalid. */
function embedJson(column: string): string {
  return `json(CASE WHEN json_valid(${column}) THEN ${column} ELSE json_quote(${column}) END)`;
}

const VERSION_1_TABLES = {
  formula: `'formulas' AS kind, id AS key, json_object('id', id, 'name', name,
    'terms', ${embedJson('terms')}, 'createdAt', created_at, 'updatedAt', updated_at) AS content`,
  saved_ranking: `'savedRankings' AS kind, id AS key, json_object('id', id, 'name', name,
    'params', ${embedJson('params')}, 'createdAt', created_at) AS content`,
  favourite: `'favourites' AS kind, food_id AS key,
    json_object('foodId', food_id, 'addedAt', added_at) AS content`,
  recent_view: `'recentViews' AS kind, food_id AS key,
    json_object('foodId', food_id, 'viewedAt', viewed_at) AS content`,
  setting: `'settings' AS kind, key,
    json_object('key', key, 'value', ${embedJson('value')}, 'updatedAt', updated_at) AS content`,
};

/** For each `user_version`, its tables with the result columns that read a row as a `RecordRow`. */
export const TABLES_BY_VERSION: readonly Record<string, string>[] = [
  {},
  VERSION_1_TABLES,
  { record: 'kind, key, content' },
];

/** Entry N takes `user_version` from N to N + 1. Never edit a released entry; append another. */
const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE formula (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    terms TEXT NOT NULL, -- JSON array of { nutrientId, weight }
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );
  CREATE TABLE saved_ranking (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    params TEXT NOT NULL, -- JSON object of link parameters
    created_at TEXT NOT NULL
  );
  CREATE TABLE favourite (food_id TEXT PRIMARY KEY NOT NULL, added_at TEXT NOT NULL);
  CREATE TABLE recent_view (food_id TEXT PRIMARY KEY NOT NULL, viewed_at TEXT NOT NULL);
  CREATE TABLE setting (
    key TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL, -- JSON
    updated_at TEXT NOT NULL
  );
  `,
  `
  CREATE TABLE record (
    kind TEXT NOT NULL,
    key TEXT NOT NULL,
    content TEXT NOT NULL, -- JSON, as in a backup
    PRIMARY KEY (kind, key)
  );
  ${Object.entries(VERSION_1_TABLES)
    .map(
      ([table, columns]) =>
        `INSERT INTO record SELECT ${columns} FROM ${table}; DROP TABLE ${table};`
    )
    .join('\n')}
  `,
];

export const LATEST_SCHEMA_VERSION = MIGRATIONS.length;

async function readSchemaVersion(database: SQLiteDatabase): Promise<number> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version');
  return row.user_version;
}

/** Brings an older schema up to date. `insertInitialRows` runs in the same transaction. */
export async function migrateDatabase(
  database: SQLiteDatabase,
  insertInitialRows?: () => Promise<void>
): Promise<void> {
  const script = MIGRATIONS.slice(await readSchemaVersion(database)).join('');
  if (script === '') return;
  await database.withTransactionAsync(async () => {
    await database.execAsync(`${script} PRAGMA user_version = ${LATEST_SCHEMA_VERSION};`);
    await insertInitialRows?.();
  });
}

import type { SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';

import { applyChanges } from './applyChanges';
import { migrateDatabase } from './migrations';
import { EMPTY_USER_DATA, MAX_RECENT_VIEW_COUNT, userDataSchema, type UserData } from './userData';
import type { UserChange, UserStore } from './userStore';

type Statement = [sql: string, ...params: string[]];

// Without json(), some SQLite versions embed a subquery's result as a string.
const LOAD_QUERY = `
  SELECT json_object(
    'formulas', json((
      SELECT json_group_array(json_object('id', id, 'name', name, 'terms', json(terms),
        'createdAt', created_at, 'updatedAt', updated_at))
      FROM (SELECT * FROM formula ORDER BY created_at DESC, id DESC))),
    'savedRankings', json((
      SELECT json_group_array(json_object('id', id, 'name', name, 'params', json(params),
        'createdAt', created_at))
      FROM (SELECT * FROM saved_ranking ORDER BY created_at DESC, id DESC))),
    'favourites', json((
      SELECT json_group_array(json_object('foodId', food_id, 'addedAt', added_at))
      FROM (SELECT * FROM favourite ORDER BY added_at DESC, food_id DESC))),
    'recentViews', json((
      SELECT json_group_array(json_object('foodId', food_id, 'viewedAt', viewed_at))
      FROM (SELECT * FROM recent_view ORDER BY viewed_at DESC, food_id DESC))),
    'settings', json((
      SELECT json_group_array(json_object('key', key, 'value', json(value), 'updatedAt', updated_at))
      FROM (SELECT * FROM setting ORDER BY key DESC)))
  ) AS json`;

const TRIM_RECENT_VIEWS = `
  DELETE FROM recent_view WHERE food_id NOT IN (
    SELECT food_id FROM recent_view
    ORDER BY viewed_at DESC, food_id DESC LIMIT ${MAX_RECENT_VIEW_COUNT})`;

function createStatement(change: UserChange): Statement {
  switch (change.type) {
    case 'putFormula': {
      const { id, name, terms, createdAt, updatedAt } = change.formula;
      const sql = 'REPLACE INTO formula VALUES (?, ?, ?, ?, ?)';
      return [sql, id, name, JSON.stringify(terms), createdAt, updatedAt];
    }
    case 'deleteFormula':
      return ['DELETE FROM formula WHERE id = ?', change.id];
    case 'putSavedRanking': {
      const { id, name, params, createdAt } = change.savedRanking;
      const sql = 'REPLACE INTO saved_ranking VALUES (?, ?, ?, ?)';
      return [sql, id, name, JSON.stringify(params), createdAt];
    }
    case 'deleteSavedRanking':
      return ['DELETE FROM saved_ranking WHERE id = ?', change.id];
    case 'putFavourite': {
      const { foodId, addedAt } = change.favourite;
      return ['REPLACE INTO favourite VALUES (?, ?)', foodId, addedAt];
    }
    case 'deleteFavourite':
      return ['DELETE FROM favourite WHERE food_id = ?', change.foodId];
    case 'putRecentView': {
      const { foodId, viewedAt } = change.recentView;
      return ['REPLACE INTO recent_view VALUES (?, ?)', foodId, viewedAt];
    }
    case 'putSetting': {
      const { key, value, updatedAt } = change.setting;
      return ['REPLACE INTO setting VALUES (?, ?, ?)', key, JSON.stringify(value), updatedAt];
    }
  }
}

async function readUserData(database: SQLiteDatabase): Promise<UserData> {
  const [{ json }] = await database.getAllAsync<{ json: string }>(LOAD_QUERY);
  return userDataSchema.parse(JSON.parse(json));
}

/** One invalid row would make `readUserData` reject the whole database at the next launch. */
function assertValidRecords(changes: readonly UserChange[]): void {
  userDataSchema.parse(applyChanges(EMPTY_USER_DATA, changes));
}

async function writeChanges(
  database: SQLiteDatabase,
  changes: readonly UserChange[]
): Promise<void> {
  assertValidRecords(changes);
  await database.withTransactionAsync(async () => {
    for (const change of changes) await database.runAsync(...createStatement(change));
    if (changes.some((change) => change.type === 'putRecentView')) {
      await database.runAsync(TRIM_RECENT_VIEWS);
    }
  });
}

export async function createSqliteUserStore(database: SQLiteDatabase): Promise<UserStore> {
  await migrateDatabase(database);
  // A transaction includes every statement that runs on the connection meanwhile. Without this
  // queue, one call's rollback could undo another call's confirmed write.
  const enqueueTask = pLimit(1);
  return {
    load: () => enqueueTask(() => readUserData(database)),
    apply: (changes) => enqueueTask(() => writeChanges(database, changes)),
  };
}

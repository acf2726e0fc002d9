import { createSqliteUserStore } from '@/lib/user/database/sqliteUserStore';
import { listPlannedChanges, planRestore } from '@/lib/user/merge/planRestore';
import type { UserFormula } from '@/lib/user/records/formulaKind';
import type { SavedRanking } from '@/lib/user/records/savedRankingKind';
import { EMPTY_USER_DATA, type UserData } from '@/lib/user/userData';
import type { UserStore } from '@/lib/user/userStore';

import { readFixture } from '../support/readFixture';
import { openSqlJsDatabase } from '../support/sqlJsDatabase';

export function createUuid(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function createTimestamp(minute: number): string {
  return new Date(Date.UTC(2027, 0, 1, 0, minute)).toISOString();
}

export function createFormula(index: number, overrides?: Partial<UserFormula>): UserFormula {
  return {
    id: createUuid(index),
    name: `Formula ${index}`,
    terms: [
      { nutrientId: 'protein', weight: 1 },
      { nutrientId: 'sodium', weight: -0.8 },
    ],
    createdAt: createTimestamp(index),
    updatedAt: createTimestamp(index),
    ...overrides,
  };
}

export function createSavedRanking(index: number, overrides?: Partial<SavedRanking>): SavedRanking {
  return {
    id: createUuid(1000 + index),
    name: `Ranking ${index}`,
    params: { by: 'iron' },
    createdAt: createTimestamp(index),
    ...overrides,
  };
}

export function saveFormula(store: UserStore, record: UserFormula): Promise<void> {
  return store.apply([{ type: 'put', kind: 'formulas', record }]);
}

export function createUserData(lists: Partial<UserData>): UserData {
  return { ...EMPTY_USER_DATA, ...lists };
}

export async function openSqliteStore(bytes?: Uint8Array): Promise<UserStore> {
  return createSqliteUserStore(await openSqlJsDatabase(bytes));
}

export async function restoreData(store: UserStore, incoming: UserData): Promise<void> {
  let nextIndex = 5000;
  const createId = () => createUuid(nextIndex++);
  await store.apply(listPlannedChanges(planRestore(await store.load(), incoming, createId)));
}

/** Returns the file content of a fixture database after `sql` has run on it. */
export async function createFixtureBytes(sql = '', version = 1): Promise<Uint8Array> {
  const database = await openSqlJsDatabase();
  await database.execAsync(readFixture(`userDatabaseV${version}.sql`) + sql);
  return database.serializeAsync();
}

/** Returns a copy of the database `bytes` with the root page of a table or index zeroed. */
export async function zeroRootPage(bytes: Uint8Array, name: string): Promise<Uint8Array> {
  const database = await openSqlJsDatabase(bytes);
  const sql = 'SELECT rootpage, page_size FROM sqlite_master, pragma_page_size WHERE name = ?';
  const { rootpage, page_size } = await database.getFirstAsync(sql, name);
  return bytes.slice().fill(0, (rootpage - 1) * page_size, rootpage * page_size);
}

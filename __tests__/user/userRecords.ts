import { planRestore } from '@/lib/user/planRestore';
import { createSqliteUserStore } from '@/lib/user/sqliteUserStore';
import { EMPTY_USER_DATA, type UserData, type UserFormula } from '@/lib/user/userData';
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

export function createUserData(lists: Partial<UserData>): UserData {
  return { ...EMPTY_USER_DATA, ...lists };
}

export async function openSqliteStore(bytes?: Uint8Array): Promise<UserStore> {
  return createSqliteUserStore(await openSqlJsDatabase(bytes));
}

export async function restoreData(store: UserStore, incoming: UserData): Promise<void> {
  await store.apply(planRestore(await store.load(), incoming));
}

/** Returns the file content of the version 1 fixture database after `sql` has run on it. */
export async function createFixtureBytes(sql = ''): Promise<Uint8Array> {
  const database = await openSqlJsDatabase();
  await database.execAsync(readFixture('userDatabaseV1.sql') + sql);
  return database.serializeAsync();
}

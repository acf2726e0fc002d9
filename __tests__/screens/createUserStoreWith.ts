import { createMemoryUserStore } from '@/dev/memoryUserStore';
import { diffUserData } from '@/lib/user/diffRecords';
import { EMPTY_USER_DATA, type UserData } from '@/lib/user/userData';

export const TIMESTAMP = '2026-01-01T00:00:00.000Z';

export async function createUserStoreWith(lists: Partial<UserData>) {
  const userStore = createMemoryUserStore();
  await userStore.apply(diffUserData(EMPTY_USER_DATA, { ...EMPTY_USER_DATA, ...lists }));
  return userStore;
}

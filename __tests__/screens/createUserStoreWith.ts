import { createMemoryUserStore } from '@/dev/memoryUserStore';
import type { UserChange } from '@/lib/user/userStore';

export const TIMESTAMP = '2026-01-01T00:00:00.000Z';

export async function createUserStoreWith(...changes: UserChange[]) {
  const userStore = createMemoryUserStore();
  await userStore.apply(changes);
  return userStore;
}

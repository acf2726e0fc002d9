import { applyChanges } from '@/lib/user/applyChanges';
import { EMPTY_USER_DATA } from '@/lib/user/userData';
import type { UserStore } from '@/lib/user/userStore';

export function createMemoryUserStore(): UserStore {
  let data = EMPTY_USER_DATA;
  return {
    load: async () => data,
    async apply(changes) {
      data = applyChanges(data, changes);
    },
  };
}

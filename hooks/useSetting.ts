import { useUserDataStore } from '@/lib/state/userDataStore';
import type { SettingKey, SettingValues } from '@/lib/user/settings';
import { getSetting } from '@/lib/user/userData';

export function useSetting<Key extends SettingKey>(key: Key): SettingValues[Key] {
  return useUserDataStore((data) => getSetting(data, key));
}

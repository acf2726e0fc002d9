import { useUserDataStore } from '@/lib/state/userDataStore';
import { getSetting, type SettingValues } from '@/lib/user/userData';

export function useSetting<Key extends keyof SettingValues>(key: Key): SettingValues[Key] {
  return useUserDataStore((data) => getSetting(data, key));
}

import { create } from 'zustand';

import { applyChanges } from '@/lib/user/applyChanges';
import {
  EMPTY_USER_DATA,
  type Setting,
  type SettingValues,
  type UserData,
} from '@/lib/user/userData';
import type { UserChange } from '@/lib/user/userStore';

import { selectUser, useServicesStore } from './services';
import { showWriteFailure } from './toastStore';

/** Mirrors the user database. It changes only after a write is confirmed. */
export const useUserDataStore = create<UserData>(() => EMPTY_USER_DATA);

/** Rejects, with nothing changed, if the write fails. */
export async function commitChanges(changes: readonly UserChange[]): Promise<void> {
  await selectUser(useServicesStore.getState()).store.apply(changes);
  useUserDataStore.setState((data) => applyChanges(data, changes));
}

/** Commits one change without waiting. A failure shows a toast. */
function submitChange(change: UserChange): void {
  commitChanges([change]).catch(showWriteFailure);
}

export function createTimestamp(): string {
  return new Date().toISOString();
}

export function saveSetting<Key extends Setting['key']>(key: Key, value: SettingValues[Key]): void {
  const setting = { key, value, updatedAt: createTimestamp() } as Setting;
  submitChange({ type: 'putSetting', setting });
}

export function setFavourite(foodId: string, isFavourite: boolean): void {
  submitChange(
    isFavourite
      ? { type: 'putFavourite', favourite: { foodId, addedAt: createTimestamp() } }
      : { type: 'deleteFavourite', foodId }
  );
}

export function recordFoodView(foodId: string): void {
  submitChange({ type: 'putRecentView', recentView: { foodId, viewedAt: createTimestamp() } });
}

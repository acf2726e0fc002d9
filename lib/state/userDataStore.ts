import { create } from 'zustand';

import { applyChanges } from '@/lib/user/applyChanges';
import { diffRecords } from '@/lib/user/diffRecords';
import { prependRecentView } from '@/lib/user/records/recentViewKind';
import type { SettingKey, SettingValues } from '@/lib/user/settings';
import { EMPTY_USER_DATA, type UserData } from '@/lib/user/userData';
import type { ProgressListener, UserChange } from '@/lib/user/userStore';

import { selectUser, useServicesStore } from './services';
import { showUndoToast, showWriteFailure } from './toastStore';

/** Mirrors the user database. It changes only after a write is confirmed. */
export const useUserDataStore = create<UserData>(() => EMPTY_USER_DATA);

/** Rejects, with nothing changed, if the write fails. */
export async function commitChanges(
  changes: readonly UserChange[],
  onProgress?: ProgressListener
): Promise<void> {
  await selectUser(useServicesStore.getState()).store.apply(changes, onProgress);
  useUserDataStore.setState((data) => applyChanges(data, changes));
}

/** Commits without waiting. A failure shows a toast. */
function submitChanges(changes: readonly UserChange[]): void {
  commitChanges(changes).catch(showWriteFailure);
}

export function createTimestamp(): string {
  return new Date().toISOString();
}

export function saveSetting<Key extends Exclude<SettingKey, 'theme'>>(
  key: Key,
  value: NonNullable<SettingValues[Key]>
): void {
  const record = { key, value, updatedAt: createTimestamp() };
  submitChanges([{ type: 'put', kind: 'settings', record }]);
}

async function removeFavourite(foodId: string): Promise<void> {
  const record = useUserDataStore.getState().favourites.find((other) => other.foodId === foodId);
  await commitChanges([{ type: 'delete', kind: 'favourites', key: foodId }]);
  if (!record) return;
  showUndoToast('Removed from favourites.', () =>
    commitChanges([{ type: 'put', kind: 'favourites', record }])
  );
}

export function setFavourite(foodId: string, isFavourite: boolean): void {
  if (isFavourite) {
    const record = { foodId, addedAt: createTimestamp() };
    submitChanges([{ type: 'put', kind: 'favourites', record }]);
  } else {
    removeFavourite(foodId).catch(showWriteFailure);
  }
}

export function recordFoodView(foodId: string): void {
  const { recentViews } = useUserDataStore.getState();
  const nextViews = prependRecentView(recentViews, { foodId, viewedAt: createTimestamp() });
  submitChanges(diffRecords('recentViews', recentViews, nextViews));
}

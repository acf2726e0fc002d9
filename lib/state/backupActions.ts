import { applyChanges } from '@/lib/user/applyChanges';
import { formatBackup } from '@/lib/user/backup/formatBackup';
import { listPlannedChanges, type RestorePlan } from '@/lib/user/merge/planRestore';
import { SETTINGS } from '@/lib/user/settings';
import { getSetting, type UserData } from '@/lib/user/userData';
import type { ProgressListener, UserChange } from '@/lib/user/userStore';

import { restoreCompareView } from './compareStore';
import { setThemeChoice, usePreferencesStore } from './preferencesStore';
import { restoreRankingView } from './rankingStore';
import { commitChanges, useUserDataStore } from './userDataStore';

/** Returns all that a backup holds: the user database, and the theme as one more setting. */
export function getBackupData(): UserData {
  const data = useUserDataStore.getState();
  const { themeChoice } = usePreferencesStore.getState();
  if (themeChoice === SETTINGS.theme.defaultValue) return data;
  const record = { key: 'theme', value: themeChoice } as const;
  return applyChanges(data, [{ type: 'put', kind: 'settings', record }]);
}

function isThemeChange(change: UserChange): boolean {
  return change.type === 'put' && change.kind === 'settings' && change.record.key === 'theme';
}

/**
 * Applies all of `plan` or, if it rejects, none of it. Rejects with `InvalidBackupError` if the
 * result would be too large to back up.
 */
export async function applyRestorePlan(
  plan: RestorePlan,
  onProgress: ProgressListener
): Promise<void> {
  const changes = listPlannedChanges(plan);
  const mergedData = applyChanges(getBackupData(), changes);
  // Throws if the merged data exceeds the size limit.
  formatBackup(mergedData, new Date());

  const databaseChanges = changes.filter((change) => !isThemeChange(change));
  await commitChanges(databaseChanges, onProgress);
  if (changes.some(isThemeChange)) setThemeChoice(getSetting(mergedData, 'theme'));
  if (databaseChanges.some((change) => change.kind === 'settings')) {
    restoreRankingView();
    restoreCompareView();
  }
}

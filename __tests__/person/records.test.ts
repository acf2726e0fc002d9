import { applyChanges } from '@/lib/user/applyChanges';
import { formatBackup } from '@/lib/user/backup/formatBackup';
import { parseBackup } from '@/lib/user/backup/parseBackup';
import { listPlannedChanges, planRestore } from '@/lib/user/merge/planRestore';
import { getSetting, type UserData } from '@/lib/user/userData';

import { createTestProfile } from '../support/testPerson';
import { createTimestamp, createUserData, createUuid } from '../user/userRecords';

const COPY_ID = createUuid(9);
const profile = createTestProfile({
  excludedIngredients: ['milk', 'egg'],
  customTargets: [{ nutrientId: 'potassium', amount: 2000, isCeiling: true }],
});
const BACKUP_DATA = createUserData({
  profiles: [profile],
  hiddenFoods: [{ foodId: 'usda-11457', profileId: profile.id, hiddenAt: createTimestamp(1) }],
  settings: [{ key: 'activeProfileId', value: profile.id }],
});

function restoreBackup(lists: Partial<UserData>): UserData {
  const current = createUserData(lists);
  return applyChanges(
    current,
    listPlannedChanges(planRestore(current, BACKUP_DATA, () => COPY_ID))
  );
}

test('a backup holds profiles and hidden foods', async () => {
  expect(await parseBackup(formatBackup(BACKUP_DATA, new Date()))).toEqual(BACKUP_DATA);
});

test('a backup with an unknown exclusion is refused', async () => {
  const text = formatBackup(BACKUP_DATA, new Date()).replace('"milk"', '"celery"');
  await expect(parseBackup(text)).rejects.toMatchObject({ fault: { noun: 'profile' } });
});

test('a restore on an empty device activates the profile', () => {
  expect(getSetting(restoreBackup({}), 'activeProfileId')).toBe(profile.id);
});

test('a profile whose exclusions differ only in order is not duplicated', () => {
  const { profiles } = restoreBackup({
    profiles: [{ ...profile, excludedIngredients: ['egg', 'milk'] }],
  });
  expect(profiles).toHaveLength(1);
});

test('hidden foods follow a profile that is restored as a copy', () => {
  const { hiddenFoods } = restoreBackup({ profiles: [{ ...profile, age: 31 }] });
  expect(hiddenFoods).toMatchObject([{ profileId: COPY_ID }]);
});

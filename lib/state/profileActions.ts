import type { Food } from '@/lib/nutrition/food';
import type { CustomTarget } from '@/lib/nutrition/person/profile';
import type { ProfileDetails } from '@/lib/nutrition/person/profileForm';
import { listOtherNames } from '@/lib/nutrition/recordName';
import { diffRecords } from '@/lib/user/diffRecords';
import type { HiddenFood } from '@/lib/user/records/hiddenFoodKind';
import type { UserProfile } from '@/lib/user/records/profileKind';
import type { UserChange } from '@/lib/user/userStore';

import { selectActiveProfile } from './activePerson';
import { deleteNamedRecord } from './deleteNamedRecord';
import { updateRankingView } from './rankingStore';
import { showUndoToast } from './toastStore';
import { commitChanges, createTimestamp, useUserDataStore } from './userDataStore';

/** Commits `changes` with the switch, and ends the life stage that a link may have set. */
export async function activateProfile(
  profileId: string | null,
  changes: readonly UserChange[] = []
): Promise<void> {
  const record = {
    key: 'activeProfileId',
    value: profileId ?? '',
    updatedAt: createTimestamp(),
  } as const;
  await commitChanges([...changes, { type: 'put', kind: 'settings', record }]);
  updateRankingView({ stageId: null });
}

export function listOtherProfileNames(id: string): string[] {
  const { profiles } = useUserDataStore.getState();
  return listOtherNames(profiles, id);
}

/** Creates or updates the profile `id`, and makes it the active one. */
export function saveProfile(id: string, details: ProfileDetails): Promise<void> {
  const existing = useUserDataStore.getState().profiles.find((profile) => profile.id === id);
  const record = { id, customTargets: [], createdAt: createTimestamp(), ...existing, ...details };
  return activateProfile(id, [{ type: 'put', kind: 'profiles', record }]);
}

/** A `target` of null returns the nutrient to its standard's value. */
export function saveCustomTarget(
  profile: UserProfile,
  nutrientId: string,
  target: Omit<CustomTarget, 'nutrientId'> | null
): Promise<void> {
  const otherTargets = profile.customTargets.filter((other) => other.nutrientId !== nutrientId);
  const customTargets = target ? [...otherTargets, { nutrientId, ...target }] : otherTargets;
  return commitChanges([{ type: 'put', kind: 'profiles', record: { ...profile, customTargets } }]);
}

export function deleteProfile(profile: UserProfile): Promise<void> {
  const hiddenFoods = useUserDataStore
    .getState()
    .hiddenFoods.filter((record) => record.profileId === profile.id);
  return deleteNamedRecord('profiles', profile, { hiddenFoods });
}

/** Hides `food` for the active profile, or for everyone if there is none. */
export async function hideFood(food: Food): Promise<void> {
  const profile = selectActiveProfile(useUserDataStore.getState());
  const record = { foodId: food.id, profileId: profile?.id ?? null, hiddenAt: createTimestamp() };
  await commitChanges(diffRecords('hiddenFoods', [], [record]));
  showUndoToast(`Hid “${food.title}”${profile ? ` for ${profile.name}` : ''}.`, () =>
    commitChanges(diffRecords('hiddenFoods', [record], []))
  );
}

export async function unhideFood(records: readonly HiddenFood[], title: string): Promise<void> {
  await commitChanges(diffRecords('hiddenFoods', records, []));
  showUndoToast(`“${title}” can be suggested again.`, () =>
    commitChanges(diffRecords('hiddenFoods', [], records))
  );
}

import { shallow } from 'zustand/shallow';

import { createPerson } from '@/lib/nutrition/person/createPerson';
import { DEFAULT_PERSON, type Person } from '@/lib/nutrition/person/person';
import { listHiddenFoods } from '@/lib/user/records/hiddenFoodKind';
import type { UserProfile } from '@/lib/user/records/profileKind';
import { getSetting, type UserData } from '@/lib/user/userData';

import type { Catalog } from './createCatalog';

export function selectActiveProfile(data: UserData): UserProfile | undefined {
  const activeId = getSetting(data, 'activeProfileId');
  return data.profiles.find((profile) => profile.id === activeId);
}

let cache: { inputs: unknown[]; person: Person } | undefined;

/** Every caller gets one object until the person changes, so that they share what is cached by it. */
export function selectActivePerson(data: UserData, catalog: Catalog): Person {
  const profile = selectActiveProfile(data);
  const inputs = [profile, data.hiddenFoods, catalog];
  if (cache && shallow(cache.inputs, inputs)) return cache.person;

  const genericIds = listHiddenFoods(data.hiddenFoods, profile?.id).flatMap(
    ({ foodId }) => catalog.findFood(foodId)?.genericId ?? []
  );
  const basePerson = profile ? createPerson(profile) : DEFAULT_PERSON;
  cache = { inputs, person: { ...basePerson, hiddenGenericIds: new Set(genericIds) } };
  return cache.person;
}

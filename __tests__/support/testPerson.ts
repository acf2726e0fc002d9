import { createPerson } from '@/lib/nutrition/person/createPerson';
import type { Person } from '@/lib/nutrition/person/person';
import type { UserProfile } from '@/lib/user/records/profileKind';

/** Returns a woman of 30 on the US standard, with `changes` applied. */
export function createTestProfile(changes: Partial<UserProfile> = {}): UserProfile {
  return {
    id: '7d1f0c3a-5b2e-4c8d-9f60-0a1b2c3d4e5f',
    name: 'Mina',
    age: 30,
    sex: 'female',
    maternalStatus: 'none',
    weightKg: null,
    energyKcal: null,
    diet: 'any',
    excludedIngredients: [],
    standardId: 'us',
    customTargets: [],
    createdAt: '2027-01-02T08:00:00.000Z',
    ...changes,
  };
}

export function createTestPerson(changes?: Partial<UserProfile>): Person {
  return createPerson(createTestProfile(changes));
}

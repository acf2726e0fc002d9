import fc from 'fast-check';

import { applyChanges } from '@/lib/user/applyChanges';
import { EMPTY_USER_DATA } from '@/lib/user/userData';
import type { UserChange } from '@/lib/user/userStore';

import { createTimestamp, createUuid } from './userRecords';

// Small ranges make keys and timestamps collide.
const id = fc.nat(5).map(createUuid);
const foodId = fc.nat(40).map((code) => `usda-${code}`);
const timestamp = fc.nat(10).map(createTimestamp);

const name = fc
  .oneof(fc.string({ maxLength: 40 }), fc.string({ unit: 'grapheme' }))
  .map((text) => text.trim())
  .filter((text) => text !== '' && [...text].length <= 40);
const params = fc.dictionary(
  fc.constantFrom('by', 'with', 'limits'),
  fc.string({ unit: 'binary' })
);
const term = fc.record({
  nutrientId: fc.constantFrom('protein', 'sodium', 'iodine', 'vitamin-c'),
  weight: fc.constantFrom(-1, -0.7, -0.1, 0.3, 0.6, 1),
});
const terms = fc.uniqueArray(term, {
  minLength: 1,
  maxLength: 4,
  selector: ({ nutrientId }) => nutrientId,
});

function createSettingArbitrary(key: string, value: fc.Arbitrary<unknown>) {
  return fc.record({ key: fc.constant(key), value, updatedAt: timestamp });
}

const setting = fc.oneof(
  createSettingArbitrary('defaultBasis', fc.constantFrom('eaten', 'dry', 'kcal', 'serving')),
  createSettingArbitrary('energyUnit', fc.constantFrom('kcal', 'kJ')),
  createSettingArbitrary('csvFormat', fc.constantFrom('comma', 'semicolon')),
  createSettingArbitrary('rankingView', params),
  createSettingArbitrary('compareView', params)
);

function createChangeArbitrary(
  type: UserChange['type'],
  fields: Record<string, fc.Arbitrary<unknown>>
) {
  return fc.record({ type: fc.constant(type), ...fields }) as fc.Arbitrary<UserChange>;
}

export const anyFormula = fc.record({
  id,
  name,
  terms,
  createdAt: timestamp,
  updatedAt: timestamp,
});

export const anyChanges = fc.array(
  fc.oneof(
    createChangeArbitrary('putFormula', { formula: anyFormula }),
    createChangeArbitrary('deleteFormula', { id }),
    createChangeArbitrary('putSavedRanking', {
      savedRanking: fc.record({ id, name, params, createdAt: timestamp }),
    }),
    createChangeArbitrary('deleteSavedRanking', { id }),
    createChangeArbitrary('putFavourite', { favourite: fc.record({ foodId, addedAt: timestamp }) }),
    createChangeArbitrary('deleteFavourite', { foodId }),
    createChangeArbitrary('putRecentView', {
      recentView: fc.record({ foodId, viewedAt: timestamp }),
    }),
    createChangeArbitrary('putSetting', { setting })
  ),
  { maxLength: 300, size: 'max' }
);

export const anyUserData = anyChanges.map((changes) => applyChanges(EMPTY_USER_DATA, changes));

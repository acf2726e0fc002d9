import fc from 'fast-check';

import { applyChanges } from '@/lib/user/applyChanges';
import { EMPTY_USER_DATA, repairUserData, type KindName } from '@/lib/user/userData';
import type { UserChange } from '@/lib/user/userStore';

import { createTimestamp, createUuid } from './userRecords';

// Small ranges make keys and timestamps collide.
const id = fc.nat(5).map(createUuid);
const foodId = fc.nat(40).map((code) => `usda-${code}`);
const viewedFoodId = fc.nat(19).map((code) => `usda-${code}`);
const timestamp = fc.nat(10).map(createTimestamp);

const name = fc
  .oneof(
    fc.constantFrom('Lean', 'lean', 'Lean (2)', '\u200B'),
    fc.string({ maxLength: 40 }),
    fc.string({ unit: 'grapheme' })
  )
  .map((text) => text.trim())
  .filter((text) => text !== '' && [...text].length <= 40);
const params = fc.dictionary(
  fc.constantFrom('by', 'with', 'limits'),
  fc.string({ unit: 'binary' })
);
const rankingParams = fc.oneof(params, fc.record({ formula: id }));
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

function createPutArbitrary(kind: KindName, record: fc.Arbitrary<unknown>) {
  return record.map((value) => ({ type: 'put', kind, record: value }) as UserChange);
}

function createDeleteArbitrary(kind: KindName, key: fc.Arbitrary<string>) {
  return key.map((value): UserChange => ({ type: 'delete', kind, key: value }));
}

export const anyFormula = fc.record({
  id,
  name,
  terms,
  createdAt: timestamp,
  updatedAt: timestamp,
});

export const anyOwnFood = fc.record({
  id,
  name: fc.constantFrom('Whey', 'whey', 'Whey (2)', 'ヨーグルト', 'Творог '.repeat(20).trim()),
  group: fc.constant('dairy' as const),
  amounts: fc.dictionary(
    fc.constantFrom('protein', 'salt'),
    fc.constantFrom(0, 2.5, 'trace' as const)
  ),
  createdAt: timestamp,
  updatedAt: timestamp,
});

export const anyChanges = fc.array(
  fc.oneof(
    createPutArbitrary('formulas', anyFormula),
    createDeleteArbitrary('formulas', id),
    createPutArbitrary('ownFoods', anyOwnFood),
    createDeleteArbitrary('ownFoods', id),
    createPutArbitrary(
      'savedRankings',
      fc.record({ id, name, params: rankingParams, createdAt: timestamp })
    ),
    createDeleteArbitrary('savedRankings', id),
    createPutArbitrary('favourites', fc.record({ foodId, addedAt: timestamp })),
    createDeleteArbitrary('favourites', foodId),
    createPutArbitrary('recentViews', fc.record({ foodId: viewedFoodId, viewedAt: timestamp })),
    createPutArbitrary('settings', setting)
  ),
  { maxLength: 300, size: 'max' }
);

export const anyUserData = anyChanges.map((changes) =>
  repairUserData(applyChanges(EMPTY_USER_DATA, changes))
);

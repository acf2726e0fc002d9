import { createStagePerson } from '@/lib/nutrition/person/createPerson';
import { DEFAULT_PERSON } from '@/lib/nutrition/person/person';
import { SEXES, type ProfileDraft } from '@/lib/nutrition/person/profile';
import {
  getRegionalStandardId,
  STANDARD_IDS,
} from '@/lib/nutrition/person/standards/intakeStandards';
import { loadIntakeTable } from '@/lib/nutrition/person/standards/intakeTable';
import { findStageIndex } from '@/lib/nutrition/person/standards/lifeStages';
import { getRecommendations } from '@/lib/nutrition/person/standards/recommendations';

import { createTestPerson, createTestProfile } from '../support/testPerson';

type TargetCase = [
  description: string,
  changes: Partial<ProfileDraft>,
  nutrientId: string,
  amount?: number,
];

function getTarget(changes: Partial<ProfileDraft>, nutrientId: string) {
  return createTestPerson(changes).targets.byNutrientId.get(nutrientId);
}

test.each([
  ['US', 'us'],
  ['CA', 'us'],
  ['DE', 'efsa'],
  ['KR', 'korea'],
  [null, 'us'],
])('the region %s picks the standard %s', (regionCode, expected) => {
  expect(getRegionalStandardId(regionCode)).toBe(expected);
});

test.each(STANDARD_IDS)('%s has exactly one life stage for each age and sex', (standardId) => {
  const { lifeStages } = loadIntakeTable(standardId);
  const stageCounts = SEXES.flatMap((sex) =>
    Array.from({ length: 120 }, (_, index) => {
      const profile = createTestProfile({ sex, age: index + 1 });
      return lifeStages.filter((stageId) => findStageIndex([stageId], profile) === 0).length;
    })
  );
  expect(new Set(stageCounts)).toEqual(new Set([1]));
});

test.each<TargetCase>([
  ['US iron for a vegetarian is 1.8 times as high', { diet: 'vegetarian' }, 'iron', 32.4],
  ['US iron for a vegan is 1.8 times as high', { diet: 'vegan' }, 'iron', 32.4],
  ['US iron for a pescatarian is not raised', { diet: 'pescatarian' }, 'iron', 18],
  ['EFSA iron for a vegan is not raised', { standardId: 'efsa', diet: 'vegan' }, 'iron', 16],
  ['US protein without a weight is the tabulated amount', {}, 'protein', 46],
  ['US protein for an adult follows the weight', { weightKg: 80 }, 'protein', 64],
  [
    'US protein in pregnancy ignores the adult rate',
    { weightKg: 60, maternalStatus: 'pregnancy' },
    'protein',
    71,
  ],
  [
    'EFSA protein for an adult follows the weight',
    { standardId: 'efsa', weightKg: 60 },
    'protein',
    49.8,
  ],
  [
    'EFSA protein for a child follows the age',
    { standardId: 'efsa', age: 5, weightKg: 20 },
    'protein',
    17,
  ],
  ['EFSA thiamin follows the energy need', { standardId: 'efsa', energyKcal: 2390 }, 'thiamin', 1],
  ['the niacin target applies to niacin equivalents', {}, 'niacin-equivalents', 14],
  ['the energy need is a target', { energyKcal: 2200 }, 'energy', 2200],
  ['Korean vitamin E counts all forms', { standardId: 'korea' }, 'total-vitamin-e', 12],
])('%s', (_, changes, nutrientId, expected) => {
  expect(getTarget(changes, nutrientId)).toEqual({ amount: expected, isCeiling: false });
});

test.each<[string, Partial<ProfileDraft>, string]>([
  ['saturated fat in the US', {}, 'saturated-fat'],
  ['EFSA protein without a weight', { standardId: 'efsa' }, 'protein'],
  [
    'EFSA protein in pregnancy',
    { standardId: 'efsa', weightKg: 60, maternalStatus: 'pregnancy' },
    'protein',
  ],
  ['EFSA thiamin without an energy need', { standardId: 'efsa' }, 'thiamin'],
  ['Korean iron in lactation', { standardId: 'korea', maternalStatus: 'lactation' }, 'iron'],
  ['Korean sodium at age 2', { standardId: 'korea', age: 2 }, 'sodium'],
])('there is no target for %s', (_, changes, nutrientId) => {
  expect(getTarget(changes, nutrientId)).toBeUndefined();
});

test.each([
  ['us', 2300],
  ['efsa', 2000],
  ['korea', 2300],
] as const)('sodium on the standard %s is a ceiling of %d mg', (standardId, amount) => {
  expect(getTarget({ standardId }, 'sodium')).toEqual({ amount, isCeiling: true });
});

test('a stored sodium goal is read as a ceiling', () => {
  const customTargets = [{ nutrientId: 'sodium', amount: 3000, isCeiling: false }];
  expect(getTarget({ customTargets }, 'sodium')).toEqual({ amount: 3000, isCeiling: true });
});

test('a custom ceiling replaces the goal of the standard', () => {
  const customTargets = [{ nutrientId: 'potassium', amount: 2000, isCeiling: true }];
  expect(getTarget({ customTargets }, 'potassium')).toEqual({ amount: 2000, isCeiling: true });
});

test('the upper level of iron is the same for a vegan', () => {
  expect(createTestPerson({ diet: 'vegan' }).maximums).toContainEqual({
    nutrientId: 'iron',
    amount: 45,
    kind: 'upper-level',
  });
});

test('a ceiling above the upper level does not lift that level', () => {
  const customTargets = [{ nutrientId: 'iron', amount: 100, isCeiling: true }];
  const { maximums } = createTestPerson({ customTargets });
  expect(maximums.find(({ nutrientId }) => nutrientId === 'iron')?.amount).toBe(45);
});

test('a life stage has the targets of a profile within it', () => {
  const expected = createTestPerson({ age: 25, maternalStatus: 'pregnancy' }).targets;
  expect(createStagePerson('pregnancy-19-30', DEFAULT_PERSON).targets).toEqual(expected);
});

test("explains the absence of EFSA's protein target in pregnancy", () => {
  const profile = createTestProfile({ standardId: 'efsa', maternalStatus: 'pregnancy' });
  expect(getRecommendations(profile).notes.get('protein')).toMatch(/no value from this standard/);
});

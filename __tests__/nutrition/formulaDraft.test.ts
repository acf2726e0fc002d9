import { createCopyName } from '@/lib/nutrition/recordName';
import { formulaDraftSchema, snapWeight, stepWeight } from '@/lib/nutrition/scores/formula';

const TERM = { nutrientId: 'protein', weight: 1 };

test.each([
  ['a blank name', { name: '  ' }],
  ['a name of 41 characters', { name: 'a'.repeat(41) }],
  ['an unpaired surrogate in its name', { name: 'Gains \ud83c' }],
  ['no terms', { terms: [] }],
  ['a repeated nutrient', { terms: [TERM, TERM] }],
  ['a weight of 0', { terms: [{ ...TERM, weight: 0 }] }],
  ['a weight of −1.1', { terms: [{ ...TERM, weight: -1.1 }] }],
  ['a weight between steps', { terms: [{ ...TERM, weight: 0.25 }] }],
])('a formula with %s is invalid', (_description, changes) => {
  const draft = { name: 'Test', terms: [TERM], ...changes };
  expect(formulaDraftSchema.safeParse(draft).success).toBe(false);
});

test('a name of 40 emoji is valid', () => {
  const draft = { name: '🥦'.repeat(40), terms: [TERM] };
  expect(formulaDraftSchema.parse(draft)).toEqual(draft);
});

test.each([
  [0.2, 1, 0.3],
  [0.1, -1, -0.1],
  [-0.1, 1, 0.1],
  [1, 1, 1],
  [-1, -1, -1],
] as const)('a step from %d in direction %d gives %d', (weight, direction, expectedWeight) => {
  expect(stepWeight(weight, direction)).toBe(expectedWeight);
});

test('a slider value of 0 keeps the sign of the current weight', () => {
  expect(snapWeight(0, -0.5)).toBe(-0.1);
});

test('copies of a 40-character name are distinct and fit in 40 characters', () => {
  const names = ['a'.repeat(40)];
  for (let index = 0; index < 12; index++) names.push(createCopyName(names[0], names));
  expect(new Set(names).size).toBe(13);
  expect(names.filter((name) => name.length > 40)).toEqual([]);
});

import { createCopyName, createNameSchema } from '@/lib/nutrition/recordName';
import { NameAllocator } from '@/lib/user/records/NameAllocator';

const getNameError = (name: string) =>
  createNameSchema(['Café lunch'], 'formula').safeParse(name).error?.issues[0].message;

test.each(['\u200B', '\u3164', '\u2800', '\u00AD \u200D', '\u0301', '\uFE0F', '\u0007'])(
  'the name %j has no visible character',
  (name) => {
    expect(getNameError(name)).toBe('Give it a name that can be seen.');
  }
);

test.each(['Café lunch', 'CAFÉ  Lunch', 'Cafe\u0301 lunch', 'Café\u00A0lunch\u200B'])(
  'the name %j reads the same as a used one',
  (name) => {
    expect(getNameError(name)).toBe('Another formula has this name.');
  }
);

test.each(['Cafe lunch', '👩‍🍳', '고단백', '.', '💪'.repeat(40)])('the name %j is valid', (name) => {
  expect(getNameError(name)).toBeUndefined();
});

test('a copy name skips one that differs only in case', () => {
  expect(createCopyName('Lean', ['Lean', 'lean COPY'])).toBe('Lean copy 2');
});

test('a numbered name stays within 40 characters', () => {
  const name = 'a'.repeat(40);
  expect(new NameAllocator([name]).allocateName(name)).toBe(`${'a'.repeat(36)} (2)`);
});

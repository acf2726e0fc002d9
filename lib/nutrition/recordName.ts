import { z } from 'zod';

/** In code points. */
export const MAX_NAME_LENGTH = 40;

/** Characters that draw nothing. U+2800 is the blank Braille pattern. */
const INVISIBLE_PATTERN = /[\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** Returns a key that is equal for names that read the same. */
export function getNameKey(name: string): string {
  const words = name.normalize('NFC').toLowerCase().split(/\s/);
  return words
    .map((word) => word.replace(INVISIBLE_PATTERN, ''))
    .filter(Boolean)
    .join(' ');
}

export function hasVisibleCharacter(name: string): boolean {
  return /[^ \p{M}]/u.test(getNameKey(name));
}

export function truncateName(name: string, maxLength = MAX_NAME_LENGTH): string {
  return [...name].slice(0, maxLength).join('').trimEnd();
}

/** A name in a database or a file. Version 1 of both allowed names that are invisible. */
export const storedNameSchema = z
  .string()
  .trim()
  .min(1, 'Give it a name.')
  .refine(
    (name) => [...name].length <= MAX_NAME_LENGTH,
    `Use ${MAX_NAME_LENGTH} characters or fewer.`
  )
  .refine(
    (name) => !/[\0\uD800-\uDFFF]/u.test(name),
    'Remove the invisible character from the name.'
  );

/** Returns the schema of a name that the user types. `noun` is what has the `usedNames`. */
export function createNameSchema(usedNames: readonly string[], noun: string): z.ZodString {
  const isUnused = (name: string): boolean => !usedNames.map(getNameKey).includes(getNameKey(name));
  return storedNameSchema
    .refine(hasVisibleCharacter, 'Give it a name that can be seen.')
    .refine(isUnused, `Another ${noun} has this name.`);
}

/** Returns "<name> copy" or "<name> copy <n>": unused, and within the length limit. */
export function createCopyName(name: string, usedNames: readonly string[]): string {
  const usedKeys = new Set(usedNames.map(getNameKey));
  const baseName = name.replace(/ copy( \d+)?$/, '');
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const copyName = truncateName(baseName, MAX_NAME_LENGTH - suffix.length) + suffix;
    if (!usedKeys.has(getNameKey(copyName))) return copyName;
  }
}

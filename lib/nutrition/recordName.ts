import { z } from 'zod';

/** In code points. */
export const MAX_NAME_LENGTH = 40;
/** In code points. It fits every name in the catalog, so that any food can be copied. */
export const MAX_FOOD_NAME_LENGTH = 200;

/** Characters that draw nothing. U+2800 is the blank Braille pattern. */
const INVISIBLE_PATTERN = /[\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** Returns a key that is equal for names that read the same. */
export function getNameKey(name: string): string {
  return name
    .normalize('NFC')
    .toLowerCase()
    .replace(/\s/g, ' ')
    .replace(INVISIBLE_PATTERN, '')
    .replace(/  +/g, ' ')
    .trim();
}

export function hasVisibleCharacter(name: string): boolean {
  return /[^\s\p{M}]/u.test(name.replace(INVISIBLE_PATTERN, ''));
}

export function truncateName(name: string, maxLength = MAX_NAME_LENGTH): string {
  return [...name].slice(0, maxLength).join('').trimEnd();
}

/** `maxLength` is in code points. */
export function createStoredNameSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, 'Give it a name.')
    .refine((name) => [...name].length <= maxLength, `Use ${maxLength} characters or fewer.`)
    .refine(
      (name) => !/[\0\uD800-\uDFFF]/u.test(name),
      'Remove the invisible character from the name.'
    );
}

/** A name in a database or a file. Version 1 of both allowed names that are invisible. */
export const storedNameSchema = createStoredNameSchema(MAX_NAME_LENGTH);

/** Lists the names of `records`, except that of the record with `id`. */
export function listOtherNames(
  records: readonly { id: string; name: string }[],
  id: string
): string[] {
  return records.filter((record) => record.id !== id).map((record) => record.name);
}

/** Returns the schema of a name that the user types. `noun` is what has the `usedNames`. */
export function createNameSchema(
  usedNames: readonly string[],
  noun: string,
  maxLength = MAX_NAME_LENGTH
): z.ZodString {
  const usedKeys = new Set(usedNames.map(getNameKey));
  const isUnused = (name: string): boolean => !usedKeys.has(getNameKey(name));
  return createStoredNameSchema(maxLength)
    .refine(hasVisibleCharacter, 'Give it a name that can be seen.')
    .refine(isUnused, `Another ${noun} has this name.`);
}

/** Returns "<name> copy" or "<name> copy <n>": unused, and within the length limit. */
export function createCopyName(
  name: string,
  usedNames: readonly string[],
  maxLength = MAX_NAME_LENGTH
): string {
  const usedKeys = new Set(usedNames.map(getNameKey));
  const baseName = name.replace(/ copy( \d+)?$/, '');
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const copyName = truncateName(baseName, maxLength - suffix.length) + suffix;
    if (!usedKeys.has(getNameKey(copyName))) return copyName;
  }
}

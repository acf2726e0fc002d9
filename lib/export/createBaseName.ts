export const MAX_PART_BYTES = 60;

export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Reduces `text` to lower-case letters, marks, digits and hyphens, within `maxBytes` of UTF-8. */
export function createSlug(text: string, maxBytes = MAX_PART_BYTES): string {
  const slug = text
    .normalize('NFC')
    .toLowerCase()
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/([^\p{L}\p{M}\p{N}]\p{M}*)+/gu, '-')
    .replace(/^-/, '');
  const characters = [...slug].slice(0, maxBytes);
  while (countBytes(characters.join('')) > maxBytes) characters.pop();
  return characters.join('').replace(/-$/, '');
}

function formatLocalDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

/** Returns a name such as "pith-protein-per-100-g-2027-01-08", safe on every file system. */
export function createBaseName(parts: readonly string[], date: Date): string {
  const slugs = parts.map((part) => createSlug(part)).filter((slug) => slug !== '');
  return ['pith', ...slugs, formatLocalDate(date)].join('-');
}

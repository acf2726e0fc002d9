const MAX_PART_BYTES = 60;

/** Reduces `text` to lower-case letters, digits and hyphens, within `MAX_PART_BYTES` of UTF-8. */
function createSlug(text: string): string {
  const slug = text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, '-')
    .replace(/^-/, '');
  const characters = [...slug].slice(0, MAX_PART_BYTES);
  const encoder = new TextEncoder();
  while (encoder.encode(characters.join('')).length > MAX_PART_BYTES) characters.pop();
  return characters.join('').replace(/-$/, '');
}

function formatLocalDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

/** Returns a name such as "pith-protein-per-100-g-2027-01-08", safe on every file system. */
export function createBaseName(parts: readonly string[], date: Date): string {
  const slugs = parts.map(createSlug).filter((slug) => slug !== '');
  return ['pith', ...slugs, formatLocalDate(date)].join('-');
}

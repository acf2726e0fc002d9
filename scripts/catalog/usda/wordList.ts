/** Splits a comma-separated list, which may span lines, into its entries. */
export function splitList(list: string): string[] {
  return list
    .split(',')
    .map((entry) => entry.trim().replace(/\s+/g, ' '))
    .filter(Boolean);
}

/** Returns a regular expression source that matches any entry of `list`, longest first. */
export function buildAlternation(list: string): string {
  return splitList(list)
    .sort((first, second) => second.length - first.length)
    .map((entry) => entry.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'))
    .join('|');
}

/** Compiles `list` to a pattern that finds any entry as whole words, singular or plural. */
export function compileWords(list: string, flags = 'i'): RegExp {
  return new RegExp(`(?<![a-z])(${buildAlternation(list)})(?:e?s)?(?![a-z])`, flags);
}

/** Returns the form of `text` that word lists match: lower case, with spaces for punctuation. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[\s,;()/-]+/g, ' ')
    .trim();
}

const patternsByList = new Map<string, RegExp>();

function getPattern(list: string): RegExp {
  let pattern = patternsByList.get(list);
  if (!pattern) {
    pattern = compileWords(list);
    patternsByList.set(list, pattern);
  }
  return pattern;
}

/** Tests whether `text`, a result of `normalizeText`, contains an entry of `list`. */
export function containsAny(text: string, list: string): boolean {
  return getPattern(list).test(text);
}

/** Tests whether `text`, a result of `normalizeText`, starts with an entry of `list`. */
export function startsWithAny(text: string, list: string): boolean {
  return text.search(getPattern(list)) === 0;
}

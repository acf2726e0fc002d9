import { normalizeText } from './normalizeText';

const MIN_INFLECTED_LENGTH = 4;
const HANGUL = /[\u1100-\u11ff\u3131-\u318e\uac00-\ud7a3]/;

/** Neither a query nor a name needs these to match: "leg of lamb" equals "lamb leg". */
export const STOP_WORDS = [
  'a',
  'an',
  'and',
  'for',
  'in',
  'n',
  'of',
  'on',
  'or',
  'the',
  'w',
  'with',
];

/** Suffix replacements that map a singular and its plural to one stem. The first match applies. */
const STEM_RULES: readonly (readonly [RegExp, string])[] = [
  [/(..)ies?$/, '$1y'],
  [/(lea|loa|al)ves$/, '$1f'],
  [/(o|ch|sh|ss|x)es?$/, '$1'],
  [/([^su])s$/, '$1'],
];

export function splitWords(text: string): string[] {
  const normalizedText = normalizeText(text);
  return normalizedText === '' ? [] : normalizedText.split(' ');
}

export function hasHangul(text: string): boolean {
  return HANGUL.test(text);
}

export function isLatinWord(word: string): boolean {
  return /^[a-z0-9.%]+$/.test(word);
}

/** Returns the key that the singular and the plural of `word` share. It need not be a word. */
export function getStem(word: string): string {
  if (word.length < MIN_INFLECTED_LENGTH) return word;
  const rule = STEM_RULES.find(([suffix]) => suffix.test(word));
  return rule ? word.replace(rule[0], rule[1]) : word;
}

/** Returns every spelling that has the same stem as `word`, including `word`. */
export function listInflections(word: string): string[] {
  const stem = getStem(word);
  const spellings = new Set([
    word,
    stem,
    `${stem}s`,
    `${stem}e`,
    `${stem}es`,
    stem.replace(/y$/, 'ie'),
    stem.replace(/y$/, 'ies'),
    stem.replace(/f$/, 'ves'),
  ]);
  return Array.from(spellings).filter((spelling) => getStem(spelling) === stem);
}

/** Returns a key for normalized `words` that ignores plurals and stop words. */
export function getPhraseKey(words: readonly string[]): string {
  return words
    .filter((word) => !STOP_WORDS.includes(word))
    .map(getStem)
    .join(' ');
}

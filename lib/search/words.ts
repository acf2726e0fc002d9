import { normalizeText } from './normalizeText';

const MIN_INFLECTED_LENGTH = 4;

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

/** Returns the length of `word` in letters. One Hangul character holds two or three. */
export function countLetters(word: string): number {
  return word.normalize('NFD').length;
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

/** Returns the index term for a sequence of two or more words. */
export function getPhraseTerm(words: readonly string[]): string {
  return words.map(getStem).join(' ');
}

import { normalizeText } from './normalizeText';

const MIN_INFLECTED_LENGTH = 4;
const HANGUL_SYLLABLE = /[\uac00-\ud7a3]/;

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

/** Returns `word` with one character for each letter. A Hangul syllable has two or three. */
export function decomposeSyllables(word: string): string {
  return HANGUL_SYLLABLE.test(word) ? word.normalize('NFD') : word;
}

export function countLetters(word: string): number {
  return decomposeSyllables(word).length;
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

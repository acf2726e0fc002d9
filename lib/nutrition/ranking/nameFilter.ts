import { normalizeText } from '@/lib/search/normalizeText';

import type { Food } from '../food';

export const MAX_WORDS_LENGTH = 100;

/** Matches a Latin word as a word's prefix or as its singular or plural, other scripts anywhere. */
function createWordPattern(word: string): RegExp {
  if (!/^[a-z0-9]+$/.test(word)) return new RegExp(word.replace(/[^\p{L}\p{N}]/gu, '\\$&'), 'i');
  const stem = word.length > 3 ? word.replace(/(ies|es|s|y)$/, '') : word;
  return new RegExp(`\\b(${word}|${stem}(e|y|ies)?\\b)`, 'i');
}

/** Returns one predicate for each word of `text`. */
export function createWordMatchers(text: string): ((food: Food) => boolean)[] {
  return normalizeText(text)
    .split(' ')
    .filter((word) => word !== '')
    .map(createWordPattern)
    .map(
      (pattern) =>
        ({ name, title, localName }) =>
          pattern.test(name) ||
          pattern.test(title) ||
          (localName !== null && pattern.test(localName))
    );
}

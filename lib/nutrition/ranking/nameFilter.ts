import { normalizeText } from '@/lib/search/normalizeText';

import type { Food } from '../food';

export const MAX_WORDS_LENGTH = 100;

type MatchMode = 'prefix' | 'whole-word';

/** Matches a Latin word by `mode` or as its singular or plural, other scripts anywhere. */
function createWordPattern(word: string, mode: MatchMode): RegExp {
  if (!/^[a-z0-9]+$/.test(word)) return new RegExp(word.replace(/[^\p{L}\p{N}]/gu, '\\$&'), 'i');
  const stem = word.length > 3 ? word.replace(/(ies|es|s|y)$/, '') : word;
  const ending = mode === 'whole-word' ? '(e?s|ed)?\\b' : '';
  return new RegExp(`\\b(${word}${ending}|${stem}(e|y|ies)?\\b)`, 'i');
}

/** Returns one predicate for each word of `text`. */
export function createWordMatchers(
  text: string,
  mode: MatchMode = 'prefix'
): ((food: Food) => boolean)[] {
  return normalizeText(text)
    .split(' ')
    .filter((word) => word !== '')
    .map((word) => createWordPattern(word, mode))
    .map(
      (pattern) =>
        ({ name, title, localName }) =>
          pattern.test(name) ||
          pattern.test(title) ||
          (localName !== null && pattern.test(localName))
    );
}

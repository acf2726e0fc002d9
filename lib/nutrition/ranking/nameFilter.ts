import { normalizeText } from '@/lib/search/normalizeText';
import { listInflections } from '@/lib/search/words';

import type { Food } from '../food';

export const MAX_WORDS_LENGTH = 100;
/** A shorter word must match whole, so that "pea" does not find peaches. */
const MIN_PREFIX_LENGTH = 4;

type FoodPredicate = (food: Food) => boolean;

/** Matches a Latin word as its singular or plural, and a word in another script anywhere. */
function createWordPattern(word: string, canBePrefix: boolean): RegExp {
  if (!/^[a-z0-9]+$/.test(word)) return new RegExp(word.replace(/[^\p{L}\p{N}]/gu, '\\$&'), 'i');
  const alternatives = listInflections(word).map((inflection) => `${inflection}\\b`);
  if (canBePrefix && word.length >= MIN_PREFIX_LENGTH) alternatives.push(word);
  return new RegExp(`\\b(${alternatives.join('|')})`, 'i');
}

function createWordPatterns(text: string, canBePrefix: boolean): RegExp[] {
  const words = normalizeText(text).split(' ');
  return words.filter((word) => word !== '').map((word) => createWordPattern(word, canBePrefix));
}

function hasWord({ name, title, localName }: Food, pattern: RegExp): boolean {
  return (
    pattern.test(name) || pattern.test(title) || (localName !== null && pattern.test(localName))
  );
}

/** Matches a food that has all the words of any comma-separated part. Null if `text` has no word. */
export function createRequiredWordsFilter(text: string): FoodPredicate | null {
  const alternatives = text
    .split(',')
    .map((part) => createWordPatterns(part, true))
    .filter((patterns) => patterns.length > 0);
  if (alternatives.length === 0) return null;
  return (food) =>
    alternatives.some((patterns) => patterns.every((pattern) => hasWord(food, pattern)));
}

/** Matches a food that has none of the words. Null if `text` has no word. */
export function createExcludedWordsFilter(text: string): FoodPredicate | null {
  const patterns = createWordPatterns(text, false);
  if (patterns.length === 0) return null;
  return (food) => !patterns.some((pattern) => hasWord(food, pattern));
}

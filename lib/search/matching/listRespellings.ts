import { distance as getEditDistance } from 'fastest-levenshtein';

import type { SearchIndex } from '../indexing/searchIndex';
import { getStem, isLatinWord } from '../words';

export interface Respelling {
  word: string;
  /** How unlikely the misspelling is, on the scale of match costs. */
  cost: number;
}

const MIN_WORD_LENGTH = 3;
const MAX_EDIT_DISTANCE = 3;
const MAX_RESPELLING_COUNT = 4;
const LIKELY_EDIT_COST = 15;
const EDIT_COST = 35;
const INFLECTION_COST = 1;
/** A shorter word is one arbitrary edit away from many other foods' names. */
const MIN_LENGTH_FOR_ANY_EDIT = 7;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
const KEYBOARD_ROWS = 'qwertyuiop asdfghjkl zxcvbnm';
const SIMILAR_INITIALS = ['ckqs', 'fp', 'gj', 'sz'];

/** Returns a key that ignores doubled letters, inner vowels and like-sounding consonants. */
function getPhoneticKey(word: string): string {
  return word
    .replace(/ph/g, 'f')
    .replace(/(ew|oo)$/, 'u')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/[cq]/g, 'k')
    .replace(/\Bh|e$/g, '')
    .replace(/(ey|y|e)$/, 'i')
    .replace(/\B[aeiouwy]+\B/g, 'a')
    .replace(/(.)\1+/g, '$1');
}

function areAdjacentKeys(first: string, second: string): boolean {
  return (
    first === second ||
    KEYBOARD_ROWS.includes(first + second) ||
    KEYBOARD_ROWS.includes(second + first)
  );
}

/** Detects one transposed, omitted or doubled letter, or one press of an adjacent key. */
function isTypingError(word: string, term: string): boolean {
  let offset = 0;
  while (offset < word.length && word[offset] === term[offset]) offset += 1;
  const typed = word.slice(offset);
  const expected = term.slice(offset);
  if (typed === expected.slice(1) || typed === expected[1] + expected[0] + expected.slice(2))
    return true;
  if (word.length <= MIN_WORD_LENGTH || offset === 0) return false;
  if (typed.slice(1) === expected.slice(1))
    return areAdjacentKeys(typed[0], expected[0] ?? word[offset - 1]);
  return (
    typed.slice(1) === expected &&
    [word[offset - 1], typed[1]].some((key) => areAdjacentKeys(typed[0], key))
  );
}

function getMisspellingCost(word: string, term: string): number {
  const distance = getEditDistance(word, term);
  if (distance === 0 || distance > MAX_EDIT_DISTANCE) return Infinity;
  // Two Hangul letters are a whole syllable.
  if (!isLatinWord(word) && distance > 1) return Infinity;
  if (isTypingError(word, term)) return LIKELY_EDIT_COST;
  if (distance < word.length / 2 && getPhoneticKey(word) === getPhoneticKey(term)) {
    return distance * LIKELY_EDIT_COST;
  }
  const length = Math.max(word.length, term.length);
  const isPlausible =
    distance <= 2 &&
    length >= (distance === 1 ? MIN_LENGTH_FOR_ANY_EDIT : MIN_LENGTH_FOR_TWO_EDITS);
  return isPlausible ? distance * EDIT_COST : Infinity;
}

/** Lists the words of names and the descriptors that `word` may be a misspelling of, likeliest first. */
export function listRespellings(index: SearchIndex, word: string): Respelling[] {
  if (word.length < MIN_WORD_LENGTH || /\d/.test(word)) return [];
  const { vocabulary, wordRules } = index;
  const stem = getStem(word);
  const isNear = (term: string): boolean =>
    Math.abs(term.length - word.length) <= MAX_EDIT_DISTANCE &&
    getEditDistance(word, term.slice(0, word.length + 1)) <=
      Math.min(MAX_EDIT_DISTANCE, word.length / 3) + 1;
  const initials = SIMILAR_INITIALS.find((letters) => letters.includes(word[0])) ?? word[0];
  const nameWords = [...initials]
    .flatMap((initial) =>
      vocabulary.findByPrefix(initial === word[0] ? initial : initial + word[1])
    )
    .filter((termId) => isNear(vocabulary.terms[termId]) && index.getPosting(termId)[1].length > 0)
    .map((termId) => vocabulary.terms[termId]);
  const ruleWords = [...wordRules.keys()].filter(
    (typed) => typed[0] === word[0] && !typed.includes(' ')
  );

  return [...new Set([...nameWords, ...ruleWords])]
    .map((term) => ({
      word: term,
      cost: Math.min(
        getMisspellingCost(word, term),
        getMisspellingCost(stem, getStem(term)) + INFLECTION_COST
      ),
    }))
    .filter(({ cost }) => cost < Infinity)
    .sort((a, b) => a.cost - b.cost)
    .filter(
      ({ word: term }, position, sorted) =>
        sorted.findIndex((other) => getStem(other.word) === getStem(term)) === position
    )
    .slice(0, MAX_RESPELLING_COUNT);
}

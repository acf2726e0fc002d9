import { MAX_SEQUENCE_LENGTH } from './scoreDocuments';
import type { TermDictionary } from './termDictionary';
import { countLetters, getStem, splitWords } from './words';

export interface Correction {
  words: string[];
  /** How unlikely the misspelling is, on the scale of document costs. */
  cost: number;
}

const MIN_CORRECTED_LENGTH = 3;
const MAX_CORRECTED_LENGTH = 30;
const MAX_UNKNOWN_WORD_COUNT = 3;
/** Longer queries are not searched for a misspelling that is itself a word. */
const MAX_REAL_WORD_QUERY_LENGTH = 4;
const MAX_CORRECTION_COUNT = 5;

const EDIT_COST = 70;
const FIRST_LETTER_COST = 35;
const OMISSION_COST = 45;
const TRANSPOSITION_COST = 35;
const PHONETIC_EDIT_COST = 25;
const SPLIT_COST = 45;
const MIN_SPLIT_PART_LENGTH = 3;
const DESCRIPTOR_REMOVAL_COST = 85;

/** Descriptors that a food table assumes, so that the few names that have them are misleading. */
const IMPLIED_DESCRIPTORS = splitWords(
  'fresh plain natural organic ripe regular large medium small'
);
/** Words that people add and a food table often leaves out, as in "tuna steak". */
const ALL_DESCRIPTORS = IMPLIED_DESCRIPTORS.concat(
  splitWords(`
    whole wild homemade baby red green yellow white black brown purple
    leaf leaves fillet fillets steak slice slices sliced chopped grated diced shredded
    florets stalk stalks clove cloves piece pieces cup cups glass bowl tbsp tsp of
  `)
);
/** An amount at the start of a query, as in "2 eggs" or "100g rice". */
const QUANTITY = /^\d{1,3}(g|ml|oz)?$/;

/** Returns the words that start no term, alone or in sequence with their neighbours. */
export function findUnknownWords(dictionary: TermDictionary, words: readonly string[]): string[] {
  return words.filter(
    (word, wordIndex) =>
      !dictionary.hasPrefix(word) &&
      !dictionary.hasWord(word) &&
      !isInMatchedSequence(dictionary, words, wordIndex)
  );
}

/** Returns the likeliest queries in which all of `unknownWords` are respelled. */
export function correctUnknownWords(
  dictionary: TermDictionary,
  words: readonly string[],
  unknownWords: readonly string[]
): Correction[] {
  if (unknownWords.length > MAX_UNKNOWN_WORD_COUNT) return [];
  return words.reduce<Correction[]>(
    (corrections, word) =>
      combineCorrections(
        corrections,
        unknownWords.includes(word) ? correctWord(dictionary, word) : [{ words: [word], cost: 0 }]
      ),
    [{ words: [], cost: 0 }]
  );
}

/** Returns the likeliest queries in which one known word is respelled, as in "wheat flower". */
export function correctOneWord(dictionary: TermDictionary, words: readonly string[]): Correction[] {
  if (words.length > MAX_REAL_WORD_QUERY_LENGTH) return [];
  return selectLowestCostCorrections(
    words.flatMap((word, wordIndex) =>
      correctWord(dictionary, word)
        .filter((correction) => correction.cost <= EDIT_COST)
        .map((correction) => ({
          words: [...words.slice(0, wordIndex), ...correction.words, ...words.slice(wordIndex + 1)],
          cost: correction.cost,
        }))
    )
  );
}

/** Returns the query without its descriptors, if it has both descriptors and other words. */
export function removeDescriptors(words: readonly string[], hasMatches: boolean): Correction[] {
  const descriptors = hasMatches ? IMPLIED_DESCRIPTORS : ALL_DESCRIPTORS;
  const remainingWords = words.filter(
    (word, wordIndex) => !descriptors.includes(word) && !(wordIndex === 0 && QUANTITY.test(word))
  );
  const isApplicable = remainingWords.length > 0 && remainingWords.length < words.length;
  return isApplicable ? [{ words: remainingWords, cost: DESCRIPTOR_REMOVAL_COST }] : [];
}

/** Returns the query without its one word that is not a term, as in "heirloom tomatoes". */
export function removeUnknownWord(
  dictionary: TermDictionary,
  words: readonly string[]
): Correction[] {
  const knownWords = words.filter((word) => dictionary.hasWord(word));
  const isApplicable = knownWords.length > 0 && knownWords.length === words.length - 1;
  return isApplicable ? [{ words: knownWords, cost: DESCRIPTOR_REMOVAL_COST }] : [];
}

function isInMatchedSequence(
  dictionary: TermDictionary,
  words: readonly string[],
  wordIndex: number
): boolean {
  for (let length = 2; length <= MAX_SEQUENCE_LENGTH; length += 1) {
    const lastStart = Math.min(wordIndex, words.length - length);
    for (let start = Math.max(0, wordIndex + 1 - length); start <= lastStart; start += 1) {
      if (dictionary.matchSequence(words.slice(start, start + length)).length > 0) return true;
    }
  }
  return false;
}

function combineCorrections(heads: Correction[], tails: Correction[]): Correction[] {
  return selectLowestCostCorrections(
    heads.flatMap((head) =>
      tails.map((tail) => ({ words: [...head.words, ...tail.words], cost: head.cost + tail.cost }))
    )
  );
}

function selectLowestCostCorrections(corrections: Correction[]): Correction[] {
  const sorted = [...corrections].sort((first, second) => first.cost - second.cost);
  return sorted
    .slice(0, MAX_CORRECTION_COUNT)
    .filter((correction) => correction.cost <= sorted[0].cost + EDIT_COST);
}

function correctWord(dictionary: TermDictionary, word: string): Correction[] {
  const isNumber = /^\d+$/.test(word);
  if (isNumber || word.length < MIN_CORRECTED_LENGTH || word.length > MAX_CORRECTED_LENGTH) {
    return [];
  }
  const respellings = dictionary
    .findSimilarWords(word, word.length < 7 ? 2 : 3)
    .filter(({ entry }) => getStem(entry.term) !== getStem(word))
    .map(({ entry, distance }) => ({ entry, cost: getEditCost(word, entry.term, distance) }))
    .filter(({ cost }) => cost <= getMaxEditCost(word))
    // Of equally near words, the one in more documents is likelier.
    .map(({ entry, cost }) => ({
      words: [entry.term],
      cost: cost - Math.log2(entry.documentIndexes.length),
    }));
  const corrections = [...respellings, ...splitJoinedWord(dictionary, word)];
  // A plural's "s" would count as one more edit from a name in the singular.
  const isUncorrectedPlural = corrections.length === 0 && word.length > 6 && /[^s]s$/.test(word);
  return isUncorrectedPlural ? correctWord(dictionary, word.slice(0, -1)) : corrections;
}

/** A short word is near many unrelated words, so it is allowed fewer edits. */
function getMaxEditCost(word: string): number {
  if (word.length <= 3) return OMISSION_COST;
  if (word.length <= 4) return EDIT_COST;
  return word.length <= 6 ? EDIT_COST + FIRST_LETTER_COST : 2 * EDIT_COST;
}

function getEditCost(word: string, term: string, distance: number): number {
  if (isTransposition(getStem(word), getStem(term)) || isTransposition(word, term)) {
    return TRANSPOSITION_COST;
  }
  if (getPhoneticKey(word) === getPhoneticKey(term)) return distance * PHONETIC_EDIT_COST;
  const isOmission = term.length - word.length === distance;
  const isPluralOfWord = term.length > word.length && term.endsWith('s') && !word.endsWith('s');
  const editCount = isPluralOfWord ? distance - 1 : distance;
  const firstLetterCost = word[0] === term[0] ? 0 : FIRST_LETTER_COST;
  return editCount * (isOmission ? OMISSION_COST : EDIT_COST) + firstLetterCost;
}

function isTransposition(word: string, term: string): boolean {
  if (word.length !== term.length) return false;
  const index = word.split('').findIndex((letter, offset) => letter !== term[offset]);
  return term === word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2);
}

/** Returns a key that ignores doubled letters, the choice of vowel and like-sounding consonants. */
function getPhoneticKey(word: string): string {
  return getStem(word)
    .replace(/ph/g, 'f')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/[cq]/g, 'k')
    .replace(/\B[aeiouy]+/g, 'a')
    .replace(/(.)\1+/g, '$1');
}

/** Returns each way to read `word` as two terms, as in "peanutbutter" or "omega3". */
function splitJoinedWord(dictionary: TermDictionary, word: string): Correction[] {
  const corrections: Correction[] = [];
  for (let offset = 1; offset < word.length; offset += 1) {
    const head = word.slice(0, offset);
    const tail = word.slice(offset);
    if (countLetters(head) < MIN_SPLIT_PART_LENGTH) continue;
    if (dictionary.hasWord(head) && dictionary.hasWord(tail)) {
      const cost = countLetters(tail) < MIN_SPLIT_PART_LENGTH ? 2 * SPLIT_COST : SPLIT_COST;
      corrections.push({ words: [head, tail], cost });
    }
  }
  return corrections;
}

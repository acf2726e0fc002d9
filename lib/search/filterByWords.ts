import { selectByField } from '@/lib/nutrition/foodField';
import { partitionByFlag, setFlags, type FoodIndexes } from '@/lib/nutrition/foodIndexes';
import type { FoodList } from '@/lib/nutrition/foodList';
import type { WordFilters } from '@/lib/nutrition/ranking/rankingView';

import {
  flagNameMatches,
  NAME_FIELDS,
  type NameIndex,
  type WordPattern,
} from './indexing/nameIndex';
import type { SearchIndex } from './indexing/searchIndex';
import { getPhraseKey, isLatinWord, listInflections, splitWords, STOP_WORDS } from './words';

/** A shorter word must match whole, so that "pea" does not find peaches. */
const MIN_PREFIX_LENGTH = 4;
const MAX_ALIAS_WORD_COUNT = 4;

export interface WordFilterSource {
  foods: FoodList;
  loadSearchIndex(): Promise<SearchIndex>;
  loadNameIndex(): Promise<NameIndex>;
}

interface MatchContext {
  searchIndex: SearchIndex;
  nameIndex: NameIndex;
  foods: FoodList;
  canBePrefix: boolean;
}

function parsePhrases(text: string): string[][] {
  return text
    .split(/[,;、，]/)
    .map(splitWords)
    .filter((words) => words.length > 0);
}

function createSubstringPattern(text: string): WordPattern {
  const substring = text.normalize('NFC');
  return { substring, regExp: new RegExp(substring) };
}

/** Matches a Latin word as its singular or plural, and a word in another script anywhere. */
function createWordPattern(word: string, canBePrefix: boolean): WordPattern {
  if (!isLatinWord(word)) return createSubstringPattern(word);
  const alternatives = listInflections(word).map(
    (inflection) => `${inflection.replace(/s$/, "'?s")}(?!\\w)`
  );
  if (canBePrefix && word.length >= MIN_PREFIX_LENGTH) alternatives.push(word);
  const isShared = (offset: number): boolean =>
    alternatives.every((alternative) => alternative[offset] === word[offset]);
  let sharedLength = 1;
  while (sharedLength < word.length && isShared(sharedLength)) sharedLength++;
  return {
    substring: word.slice(0, sharedLength),
    regExp: new RegExp(`\\b(${alternatives.join('|')})`),
  };
}

/** The name index has single words, so for a phrase it only narrows the names to test. */
function flagSynonymMatches(
  synonym: string,
  { foods, nameIndex }: MatchContext,
  flags: Uint8Array
): void {
  const pattern = createWordPattern(synonym, false);
  if (!synonym.includes(' ')) return flagNameMatches(nameIndex, pattern, flags);
  let candidates = foods.listIndexes();
  for (const word of synonym.split(' ')) {
    const wordFlags = new Uint8Array(foods.length);
    flagNameMatches(nameIndex, createSubstringPattern(word), wordFlags);
    [candidates] = partitionByFlag(candidates, wordFlags);
  }
  const hasSynonym = (text: string | null): boolean =>
    text !== null && pattern.regExp.test(text.toLowerCase());
  for (const key of NAME_FIELDS) {
    setFlags(flags, selectByField(candidates, foods.getField(key), hasSynonym));
  }
}

/** Flags the foods that Search knows by the name `words`. */
function flagAliasMatches(
  words: readonly string[],
  context: MatchContext,
  flags: Uint8Array
): void {
  const { vocabulary, wordRules, getPosting, getHead } = context.searchIndex;
  const phraseKey = getPhraseKey(words);
  const keyWordCount = words.filter((word) => !STOP_WORDS.includes(word)).length;
  // Most names fail the first test, which costs less than stemming them.
  const isPhrase = (termIds: number[]): boolean =>
    termIds.filter((termId) => !vocabulary.stopWordIds.has(termId)).length === keyWordCount &&
    getPhraseKey(termIds.map((termId) => vocabulary.terms[termId])) === phraseKey;
  const namedIndexes = vocabulary
    .findWord(words[0])
    .flatMap((termId) => getPosting(termId)[1])
    .map(getHead)
    .flatMap(([names, formIndexes]) => (names.some(isPhrase) ? formIndexes : []));
  setFlags(flags, namedIndexes);

  const rule = wordRules.get(words.join(' '));
  for (const synonym of rule?.role === 'required' ? rule.synonyms : []) {
    flagSynonymMatches(synonym, context, flags);
  }
}

/** Flags the foods whose name has `words[wordIndex]`, or that an alias with that word names. */
function flagWordMatches(
  words: readonly string[],
  wordIndex: number,
  context: MatchContext
): Uint8Array {
  const flags = new Uint8Array(context.foods.length);
  const pattern = createWordPattern(words[wordIndex], context.canBePrefix);
  flagNameMatches(context.nameIndex, pattern, flags);
  for (let start = 0; start <= wordIndex; start++) {
    const maxEnd = Math.min(words.length, start + MAX_ALIAS_WORD_COUNT);
    for (let end = wordIndex + 1; end <= maxEnd; end++) {
      flagAliasMatches(words.slice(start, end), context, flags);
    }
  }
  return flags;
}

/** Flags the foods that match all words of some phrase, in any order, as source names invert it. */
function flagPhraseMatches(
  foodIndexes: FoodIndexes,
  phrases: readonly string[][],
  context: MatchContext
): Uint8Array {
  const flags = new Uint8Array(context.foods.length);
  for (const words of phrases) {
    let matches = foodIndexes;
    for (const wordIndex of words.keys()) {
      [matches] = partitionByFlag(matches, flagWordMatches(words, wordIndex, context));
    }
    setFlags(flags, matches);
  }
  return flags;
}

/**
 * Keeps those of `foodIndexes` that match any required phrase and no excluded one. The search and
 * name indexes are loaded only if a filter has a word.
 */
export async function filterByWords(
  foodIndexes: FoodIndexes,
  { foods, loadSearchIndex, loadNameIndex }: WordFilterSource,
  { requiredWords, excludedWords }: WordFilters
): Promise<FoodIndexes> {
  const requiredPhrases = parsePhrases(requiredWords);
  const excludedPhrases = parsePhrases(excludedWords);
  if (requiredPhrases.length === 0 && excludedPhrases.length === 0) return foodIndexes;

  const [searchIndex, nameIndex] = await Promise.all([loadSearchIndex(), loadNameIndex()]);
  const context = { searchIndex, nameIndex, foods };
  let matches = foodIndexes;
  if (requiredPhrases.length > 0) {
    const flags = flagPhraseMatches(matches, requiredPhrases, { ...context, canBePrefix: true });
    [matches] = partitionByFlag(matches, flags);
  }
  const excludedFlags = flagPhraseMatches(matches, excludedPhrases, {
    ...context,
    canBePrefix: false,
  });
  return partitionByFlag(matches, excludedFlags)[1];
}

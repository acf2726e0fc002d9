import type { FoodList } from '@/lib/nutrition/foodList';
import type { WordFilters } from '@/lib/nutrition/ranking/rankingView';

import type { SearchIndex } from './indexing/searchIndex';
import { getPhraseKey, isLatinWord, listInflections, splitWords } from './words';

/** A shorter word must match whole, so that "pea" does not find peaches. */
const MIN_PREFIX_LENGTH = 4;
const MAX_ALIAS_WORD_COUNT = 4;

interface MatchContext {
  foods: FoodList;
  searchIndex: SearchIndex;
  canBePrefix: boolean;
}

function parsePhrases(text: string): string[][] {
  return text
    .split(/[,;、，]/)
    .map(splitWords)
    .filter((words) => words.length > 0);
}

/** Matches a Latin word as its singular or plural, and a word in another script anywhere. */
function createWordPattern(word: string, canBePrefix: boolean): RegExp {
  if (!isLatinWord(word)) return new RegExp(word.normalize('NFC'), 'i');
  const alternatives = listInflections(word).map(
    (inflection) => `${inflection.replace(/s$/, "'?s")}(?!\\w)`
  );
  if (canBePrefix && word.length >= MIN_PREFIX_LENGTH) alternatives.push(word);
  return new RegExp(`\\b(${alternatives.join('|')})`, 'i');
}

/** Returns the indexes of the foods that have `word` in their own name. */
function findByName(word: string, { foods, canBePrefix }: MatchContext): number[] {
  const pattern = createWordPattern(word, canBePrefix);
  const names = foods.getField('name');
  const titles = foods.getField('title');
  const localNames = foods.getField('localName');
  const hasWord = (text: string | null): boolean => text !== null && pattern.test(text);
  return foods
    .getField('index')
    .filter(
      (_, position) =>
        hasWord(names[position]) || hasWord(titles[position]) || hasWord(localNames[position])
    );
}

/** Returns the indexes of the foods that Search knows by the name `words`. */
function findByAlias(words: readonly string[], context: MatchContext): number[] {
  const { vocabulary, wordRules, getPosting, getHead } = context.searchIndex;
  const phraseKey = getPhraseKey(words);
  const isPhrase = (termIds: number[]): boolean =>
    getPhraseKey(termIds.map((termId) => vocabulary.terms[termId])) === phraseKey;
  const namedIndexes = vocabulary
    .findWord(words[0])
    .flatMap((termId) => getPosting(termId)[1])
    .map(getHead)
    .flatMap(([names, formIndexes]) => (names.some(isPhrase) ? formIndexes : []));

  const rule = wordRules.get(words.join(' '));
  if (rule?.role !== 'required') return namedIndexes;
  const synonymIndexes = rule.synonyms.flatMap((synonym) =>
    findByName(synonym, { ...context, canBePrefix: false })
  );
  return [...namedIndexes, ...synonymIndexes];
}

/** Returns the indexes of the foods that match all of `words`. Source names invert word order. */
function findByPhrase(words: readonly string[], context: MatchContext): number[] {
  const matchesByWord = words.map((word) => new Set(findByName(word, context)));
  for (let start = 0; start < words.length; start++) {
    const maxEnd = Math.min(words.length, start + MAX_ALIAS_WORD_COUNT);
    for (let end = start + 1; end <= maxEnd; end++) {
      const foodIndexes = findByAlias(words.slice(start, end), context);
      for (const matches of matchesByWord.slice(start, end)) {
        foodIndexes.forEach((index) => matches.add(index));
      }
    }
  }
  return [...matchesByWord[0]].filter((index) =>
    matchesByWord.every((matches) => matches.has(index))
  );
}

/**
 * Returns the indexes of the `foods` that match any required phrase and no excluded one. Their
 * search index is loaded only if a filter has a word.
 */
export async function filterByWords(
  foods: FoodList,
  getIndex: () => Promise<SearchIndex>,
  { requiredWords, excludedWords }: WordFilters
): Promise<readonly number[]> {
  const requiredPhrases = parsePhrases(requiredWords);
  const excludedPhrases = parsePhrases(excludedWords);
  if (requiredPhrases.length === 0 && excludedPhrases.length === 0) return foods.getField('index');

  const searchIndex = await getIndex();
  const findMatches = (phrases: string[][], canBePrefix: boolean): Set<number> =>
    new Set(phrases.flatMap((words) => findByPhrase(words, { foods, searchIndex, canBePrefix })));
  const requiredIndexes = findMatches(requiredPhrases, true);
  const excludedIndexes = findMatches(excludedPhrases, false);
  return foods
    .getField('index')
    .filter(
      (index) =>
        (requiredPhrases.length === 0 || requiredIndexes.has(index)) && !excludedIndexes.has(index)
    );
}

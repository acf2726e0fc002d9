import { buildIndex } from './indexing/buildIndex';
import { EMPTY_LEXICON, openIndex, type SearchIndex } from './indexing/searchIndex';
import { compileQuery, listHighlightTerms, splitQuery } from './matching/compileQuery';
import { findCandidates } from './matching/findCandidates';
import { listCorrections } from './matching/listCorrections';
import { matchNames } from './matching/matchNames';

interface NamedItem {
  name: string;
  synonyms: readonly string[];
}

export interface NameSearchResult<T> {
  /** The matching items, best first. */
  items: T[];
  /** The query is a whole name of the first item. */
  isExact: boolean;
  isCorrected: boolean;
  /** The terms to pass to `splitByMatches`. */
  matchedTerms: readonly string[];
}

/** A note such as "(total)" need not be typed. */
function listNames({ name, synonyms }: NamedItem): string[] {
  return [name.replace(/ \(.*\)/, ''), name, ...synonyms];
}

const indexesByItems = new WeakMap<readonly NamedItem[], SearchIndex>();

/** Builds the index on the first search of `items`, by any screen. */
function getIndex(items: readonly NamedItem[]): SearchIndex {
  const cachedIndex = indexesByItems.get(items);
  if (cachedIndex) return cachedIndex;
  const documents = items.map((item) => ({ names: listNames(item), forms: [] }));
  const index = openIndex(buildIndex(documents, EMPTY_LEXICON));
  indexesByItems.set(items, index);
  return index;
}

function matchItems<T>(
  items: readonly T[],
  index: SearchIndex,
  words: readonly string[]
): NameSearchResult<T> {
  const query = compileQuery(index, words);
  const matches = findCandidates(index, query)
    .map((itemIndex) => ({ itemIndex, ...matchNames(index.getHead(itemIndex)[0], query) }))
    .sort((a, b) => a.cost - b.cost || a.itemIndex - b.itemIndex);
  return {
    items: matches.map(({ itemIndex }) => items[itemIndex]),
    isExact: matches.length > 0 && matches[0].isExact,
    isCorrected: false,
    matchedTerms: listHighlightTerms(query),
  };
}

/** Returns a search over a short list. A blank query gives all of `items`, in their own order. */
export function createNameSearch<T extends NamedItem>(
  items: readonly T[]
): (query: string) => NameSearchResult<T> {
  return (query) => {
    const words = splitQuery(query);
    if (words.length === 0) {
      return {
        items: query.trim() === '' ? [...items] : [],
        isExact: false,
        isCorrected: false,
        matchedTerms: [],
      };
    }
    const index = getIndex(items);
    const literalResult = matchItems(items, index, words);
    if (literalResult.items.length > 0) return literalResult;
    for (const correction of listCorrections(index, words)) {
      const result = matchItems(items, index, correction.words);
      if (result.items.length > 0)
        return { ...result, isCorrected: correction.respelledWords.length > 0 };
    }
    return literalResult;
  };
}

import type { SearchIndex } from './scoreDocuments';
import { parseQuery, searchDocuments } from './searchDocuments';
import { TermDictionary } from './termDictionary';
import { buildTermEntries } from './termEntries';
import { splitWords } from './words';

export interface NameSearchResult<T> {
  /** The matching items, best first. */
  items: T[];
  /** The terms to pass to `splitByMatches`. */
  matchedTerms: readonly string[];
}

/** One name or synonym of an item. Each label is a document of the index. */
interface Label<T> {
  item: T;
  words: string[];
  isSynonym: boolean;
}

const UNMATCHED_WORD_COST = 4;
const SYNONYM_COST = 3;

/** Returns a search over a short list. A blank query gives all of `items`, in their own order. */
export function createNameSearch<T extends { name: string; synonyms: readonly string[] }>(
  items: readonly T[]
): (query: string) => NameSearchResult<T> {
  let labels: Label<T>[] | null = null;
  let index: SearchIndex | null = null;

  return (query) => {
    if (query.trim() === '') return { items: [...items], matchedTerms: [] };
    const words = parseQuery(query);
    if (words.length === 0) return { items: [], matchedTerms: [] };

    const allLabels = (labels ??= items.flatMap(listLabels));
    index ??= buildLabelIndex(allLabels);
    const { documentIndexes, matchedTerms } = searchDocuments(index, words);
    const matches = new Set(documentIndexes.map((labelIndex) => allLabels[labelIndex].item));
    return { items: Array.from(matches), matchedTerms };
  };
}

function listLabels<T extends { name: string; synonyms: readonly string[] }>(item: T): Label<T>[] {
  return [
    { item, words: splitWords(item.name), isSynonym: false },
    ...item.synonyms.map((synonym) => ({ item, words: splitWords(synonym), isSynonym: true })),
  ];
}

function buildLabelIndex(labels: readonly Label<{ name: string }>[]): SearchIndex {
  const labelGains = labels.map((label) => {
    // A query can combine a synonym with words of the name, as in "thiamin b1".
    const gains = new Map(splitWords(label.item.name).map((word) => [word, 0]));
    label.words.forEach((word) => gains.set(word, UNMATCHED_WORD_COST));
    return gains;
  });
  const dictionary = new TermDictionary();
  dictionary.addEntries(buildTermEntries(labelGains));
  const baseCosts = labels.map(
    (label) => label.words.length * UNMATCHED_WORD_COST + (label.isSynonym ? SYNONYM_COST : 0)
  );
  return { dictionary, baseCosts: new Float64Array(baseCosts) };
}

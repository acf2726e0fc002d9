import { openChunkedArray } from '@/lib/nutrition/chunkedArray';
import type { FoodGroup } from '@/lib/nutrition/food';

import { findSimilarTitles, type MissingFood } from './missingFoods';
import { Vocabulary } from './vocabulary';

/**
 * A food must match a `required` word. It may lack an `optional` one such as "grilled", and is
 * assumed to fit an `implied` one such as "organic".
 */
export const WORD_ROLES = ['required', 'optional', 'implied'] as const;

export interface WordRule {
  /** A normalized word or phrase of a query. */
  typed: string;
  /** The normalized phrases that `typed` also matches, the closest first. */
  synonyms: readonly string[];
  role: (typeof WORD_ROLES)[number];
  /** Outside these groups, the word is required. Empty means all groups. */
  groups: readonly FoodGroup[];
}

/** What search knows about words, apart from the documents. */
export interface Lexicon {
  wordRules: readonly WordRule[];
  missingFoods: readonly MissingFood[];
}

export const EMPTY_LEXICON: Lexicon = { wordRules: [], missingFoods: [] };

/** Examples: "raw", "with raisins", "prepared with milk", "Salmo salar" and "Alaska Native". */
export const DETAIL_KINDS = {
  attribute: 0,
  addition: 1,
  incidental: 2,
  alias: 3,
  remark: 4,
} as const;

/** `isName` is 1 if the term alone is some document's name. The lists hold document indexes. */
export type Posting = [isName: 0 | 1, inNames: number[], inDetailsOnly: number[]];
/** Each name is a list of term ids, and the title is first. Forms are in order of typicality. */
export type DocumentHead = [names: number[][], formIndexes: number[]];
/** A phrase that describes the forms at `formOffsets` in the document's `formIndexes`. */
export type Detail = [kind: number, termIds: number[], formOffsets: number[]];

/** `terms` has a line for each term. The next three are chunked arrays, by term or document. */
export const INDEX_PART_KEYS = [
  'terms',
  'postings',
  'heads',
  'details',
  'lexicon',
  'missingFoods',
] as const;

/** A query reads scattered entries, so each is parsed by itself. */
export const INDEX_CHUNK_SIZE = 1;

export type IndexParts = Record<(typeof INDEX_PART_KEYS)[number], string>;

export interface SearchIndex {
  vocabulary: Vocabulary;
  wordRules: ReadonlyMap<string, WordRule>;
  /** Returns null unless normalized `words` name a food that the index is known to lack. */
  findSimilarTitles(words: readonly string[]): string[] | null;
  getPosting(termId: number): Posting;
  getHead(documentIndex: number): DocumentHead;
  getDetails(documentIndex: number): Detail[];
}

export function openIndex(parts: IndexParts): SearchIndex {
  const { wordRules } = JSON.parse(parts.lexicon) as Pick<Lexicon, 'wordRules'>;
  return {
    vocabulary: new Vocabulary(parts.terms),
    wordRules: new Map(wordRules.map((rule) => [rule.typed, rule])),
    findSimilarTitles: (words) => findSimilarTitles(parts.missingFoods, words),
    getPosting: openChunkedArray<Posting>(parts.postings, INDEX_CHUNK_SIZE).readValue,
    getHead: openChunkedArray<DocumentHead>(parts.heads, INDEX_CHUNK_SIZE).readValue,
    getDetails: openChunkedArray<Detail[]>(parts.details, INDEX_CHUNK_SIZE).readValue,
  };
}

import {
  correctOneWord,
  correctUnknownWords,
  findUnknownWords,
  removeDescriptors,
  removeUnknownWord,
  type Correction,
} from './corrections';
import { scoreDocuments, type DocumentScores, type SearchIndex } from './scoreDocuments';
import { splitWords } from './words';

export interface DocumentSearchResult {
  /** The matching documents, best first. */
  documentIndexes: number[];
  correctedQuery: string | null;
  matchedTerms: string[];
}

/** Both limits exceed the longest food name. The rest of a query is ignored. */
const MAX_QUERY_LENGTH = 200;
const MAX_WORD_COUNT = 30;

/** The first letter of a Hangul syllable that the keyboard is still composing. */
const INCOMPLETE_SYLLABLE = /[\u3131-\u318e]$/;

/** Returns the distinct normalized words of `query`, in order. */
export function parseQuery(query: string): string[] {
  const text = query.trim().slice(0, MAX_QUERY_LENGTH).replace(INCOMPLETE_SYLLABLE, '');
  return Array.from(new Set(splitWords(text))).slice(0, MAX_WORD_COUNT);
}

/** Ranks the documents that match `words`, which must not be empty, or a corrected spelling. */
export function searchDocuments(
  index: SearchIndex,
  words: readonly string[]
): DocumentSearchResult {
  const scores = scoreDocuments(index, words);
  const documentIndexes = sortByCost(scores.costs);
  const hasMatches = documentIndexes.length > 0;
  const corrections = [
    ...listRespellings(index, words, hasMatches),
    ...removeDescriptors(words, hasMatches),
  ];
  const best =
    findBestCorrection(index, corrections, scores.minCost) ??
    (hasMatches
      ? null
      : findBestCorrection(index, removeUnknownWord(index.dictionary, words), Infinity));
  if (best === null) {
    return { documentIndexes, correctedQuery: null, matchedTerms: scores.matchedTerms };
  }
  // The query as typed can still have matches ("aple" in "maple"). They come last.
  const remainingIndexes = documentIndexes.filter(
    (documentIndex) => best.scores.costs[documentIndex] === Infinity
  );
  return {
    documentIndexes: sortByCost(best.scores.costs).concat(remainingIndexes),
    correctedQuery: best.words.join(' '),
    matchedTerms: Array.from(new Set([...best.scores.matchedTerms, ...scores.matchedTerms])),
  };
}

function listRespellings(
  { dictionary }: SearchIndex,
  words: readonly string[],
  hasMatches: boolean
): Correction[] {
  const unknownWords = findUnknownWords(dictionary, words);
  if (unknownWords.length > 0) return correctUnknownWords(dictionary, words, unknownWords);
  return hasMatches ? [] : correctOneWord(dictionary, words);
}

/** Returns the correction with the lowest sum of edit and document cost below `costLimit`. */
function findBestCorrection(
  index: SearchIndex,
  corrections: readonly Correction[],
  costLimit: number
): { words: string[]; scores: DocumentScores } | null {
  let best = null;
  let bestCost = costLimit;
  for (const { words, cost } of corrections) {
    const scores = scoreDocuments(index, words);
    if (cost + scores.minCost < bestCost) {
      best = { words, scores };
      bestCost = cost + scores.minCost;
    }
  }
  return best;
}

/** Returns the indexes of the finite `costs`, ordered by cost and then by index. */
function sortByCost(costs: Float64Array): number[] {
  // Costs are small integers, so a bucket sort avoids a comparator call for each document.
  const buckets = new Map<number, number[]>();
  for (let index = 0, count = costs.length; index < count; index += 1) {
    const cost = costs[index];
    if (cost === Infinity) continue;
    const bucket = buckets.get(cost);
    if (bucket) bucket.push(index);
    else buckets.set(cost, [index]);
  }
  return Array.from(buckets)
    .sort((first, second) => first[0] - second[0])
    .flatMap(([, indexes]) => indexes);
}

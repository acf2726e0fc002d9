import type { Query } from './compileQuery';
import { COSTS } from './costs';
import { MIN_SUBSTRING_LENGTH } from './findTerms';
import type { SearchIndex } from '../indexing/searchIndex';

/** Returns the indexes of the documents that have a term for each required word of `query`. */
export function findCandidates(index: SearchIndex, query: Query): number[] {
  const { words, requiredMask, patternsByTermId } = query;
  // One or two letters start some detail of nearly every document.
  const isInitial = words.length === 1 && words[0].text.length < MIN_SUBSTRING_LENGTH;
  const wordMasks = new Map<number, number>();
  patternsByTermId.forEach((patterns, termId) => {
    const termMask = patterns.reduce((mask, { wordMask }) => mask | wordMask, 0) & requiredMask;
    if (termMask === 0) return;
    const addDocument = (documentIndex: number): void => {
      wordMasks.set(documentIndex, (wordMasks.get(documentIndex) ?? 0) | termMask);
    };
    const [, inNames, inDetailsOnly] = index.getPosting(termId);
    inNames.forEach(addDocument);
    if (!isInitial || patterns[0].cost < COSTS.prefix) inDetailsOnly.forEach(addDocument);
  });

  const documentIndexes: number[] = [];
  wordMasks.forEach((wordMask, documentIndex) => {
    if (wordMask === requiredMask) documentIndexes.push(documentIndex);
  });
  return documentIndexes;
}

import type { Pattern } from './buildPatterns';
import type { Query } from './compileQuery';
import type { Field } from './findTerms';

export interface PhraseMatch {
  /** The query words that the phrase matches. */
  wordMask: number;
  cost: number;
  /** The number of the phrase's terms, other than stop words, that the query lacks. */
  unmatchedCount: number;
  unmatchedStopWordCount: number;
  /** The matched terms are in the query's order. */
  isOrdered: boolean;
  /** An unmatched term lies between two matched ones. */
  hasGap: boolean;
}

interface Hit {
  pattern: Pattern;
  start: number;
  end: number;
}

/** Returns null in place of an empty list: most phrases have no hit, and this is the inner loop. */
function listHits(termIds: readonly number[], field: Field, query: Query): Hit[] | null {
  let hits: Hit[] | null = null;
  for (let start = 0; start < termIds.length; start += 1) {
    const patterns = query.patternsByTermId.get(termIds[start]);
    for (let index = 0; patterns && index < patterns.length; index += 1) {
      const pattern = patterns[index];
      const end = start + 1 + pattern.nextTermIds.length;
      if (pattern.fields.includes(field) && hasNextTerms(termIds, start, pattern)) {
        (hits ??= []).push({ pattern, start, end });
      }
    }
  }
  return hits;
}

function hasNextTerms(termIds: readonly number[], start: number, pattern: Pattern): boolean {
  return pattern.nextTermIds.every((ids, offset) => ids.includes(termIds[start + 1 + offset]));
}

/** Selects the cheapest hits that share no word and no term, in the phrase's order. */
function selectDisjointHits(hits: Hit[]): Hit[] {
  if (hits.length === 1) return hits;
  const selectedHits: Hit[] = [];
  hits
    .sort((a, b) => a.pattern.cost - b.pattern.cost || a.start - b.start)
    .forEach((hit) => {
      const overlaps = ({ pattern, start, end }: Hit): boolean =>
        (pattern.wordMask & hit.pattern.wordMask) !== 0 || (start < hit.end && hit.start < end);
      if (!selectedHits.some(overlaps)) selectedHits.push(hit);
    });
  return selectedHits.sort((a, b) => a.start - b.start);
}

/** Matches one name or detail against `query`. Returns null if they have no word in common. */
export function matchPhrase(
  termIds: readonly number[],
  field: Field,
  query: Query
): PhraseMatch | null {
  const hits = listHits(termIds, field, query);
  if (!hits) return null;

  const match = {
    wordMask: 0,
    cost: 0,
    unmatchedCount: 0,
    unmatchedStopWordCount: 0,
    isOrdered: true,
    hasGap: false,
  };
  let position = 0;
  let matchedCount = 0;
  selectDisjointHits(hits).forEach(({ pattern, start, end }) => {
    const skippedCount = countContentTerms(termIds, position, start, query);
    if (skippedCount > 0 && position > 0) match.hasGap = true;
    if (pattern.wordMask < match.wordMask) match.isOrdered = false;
    match.wordMask |= pattern.wordMask;
    match.cost += pattern.cost;
    match.unmatchedCount += skippedCount;
    matchedCount += end - start;
    position = end;
  });
  match.unmatchedCount += countContentTerms(termIds, position, termIds.length, query);
  match.unmatchedStopWordCount = termIds.length - matchedCount - match.unmatchedCount;
  return match;
}

function countContentTerms(
  termIds: readonly number[],
  start: number,
  end: number,
  query: Query
): number {
  let count = 0;
  for (let position = start; position < end; position += 1) {
    if (!query.stopWordIds.has(termIds[position])) count += 1;
  }
  return count;
}

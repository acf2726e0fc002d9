import { compileQuery, type Query } from './compileQuery';
import { listCorrections, type Correction } from './listCorrections';
import { matchFoods, type DocumentMatch } from './matchFoods';
import type { SearchScope } from './searchScope';
import { splitWords } from '../words';

export interface Interpretation {
  /** The query that `matches` are for, which may be a corrected one. */
  query: Query;
  matches: DocumentMatch[];
  isRespelled: boolean;
  /** Foods that are close to the query but are no match. */
  nearMatches: DocumentMatch[];
}

/** A shorter word that is only a part of a title is too weak a reason to correct a query. */
const MIN_FRAGMENT_LENGTH = 7;

/** Returns the titles of similar foods if `query` names a food that the index is known to lack. */
function findMissingFood({ index }: SearchScope, { words }: Query): string[] | null {
  const requiredWords = words.filter(({ role }) => role === 'required');
  return (
    index.findSimilarTitles(words.map(({ text }) => text)) ??
    index.findSimilarTitles(requiredWords.map(({ text }) => text))
  );
}

export function matchWords(scope: SearchScope, words: readonly string[]): DocumentMatch[] {
  return matchFoods(scope, compileQuery(scope.index, words));
}

function interpretLiterally(scope: SearchScope, words: readonly string[]): Interpretation {
  const query = compileQuery(scope.index, words);
  const matches = matchFoods(scope, query);
  const similarTitles = findMissingFood(scope, query);
  if (!similarTitles || matches[0]?.name.isExact)
    return { query, matches, isRespelled: false, nearMatches: [] };

  // Without sushi in the index, "sushi rice" is no match for "sushi". A title speaks for itself.
  const hasQueryInTitle = ({ name }: DocumentMatch): boolean =>
    name.isFragment && query.words.every(({ mask }) => mask & name.titleMask);
  const similarMatches = similarTitles.flatMap((title) =>
    matchWords(scope, splitWords(title)).slice(0, 1)
  );
  return {
    query,
    matches: similarTitles.length > 0 ? [] : matches.filter(hasQueryInTitle),
    isRespelled: false,
    nearMatches: [...similarMatches, ...matches],
  };
}

/** A misspelling is corrected only toward the whole name or a title's word of a common food. */
function isAcceptable(
  { respelledWords, replacesKnownWord }: Correction,
  { food, name }: DocumentMatch,
  query: Query
): boolean {
  if (replacesKnownWord && !name.isExact) return false;
  const isInTitle = name.isFragment && !(query.requiredMask & ~name.titleMask);
  const isNamed =
    name.isComplete ||
    (isInTitle && respelledWords.every((word) => word.length >= MIN_FRAGMENT_LENGTH));
  return isNamed && (respelledWords.length === 0 || food.commonness !== 'rare');
}

/** Matches normalized `words` as typed or, if that finds no name, as corrected. */
export function interpretQuery(scope: SearchScope, words: readonly string[]): Interpretation {
  const literal = interpretLiterally(scope, words);
  const literalBest: DocumentMatch | undefined = literal.matches[0];
  // A match that needs a detail may be a source's own misspelling, such as "brwon" rice.
  if (literalBest?.isNamed && literalBest.name.isAtWordStart) return literal;
  if (findMissingFood(scope, literal.query)) return literal;

  let best = literal;
  let bestCost = literalBest?.cost ?? Infinity;
  for (const correction of listCorrections(scope.index, words)) {
    const corrected = interpretLiterally(scope, correction.words);
    const match: DocumentMatch | undefined = corrected.matches[0];
    if (!match || !isAcceptable(correction, match, corrected.query)) {
      literal.nearMatches.push(...(match?.name.isComplete ? [match] : corrected.nearMatches));
    } else if (correction.cost + match.cost < bestCost) {
      best = {
        ...corrected,
        isRespelled: correction.respelledWords.length > 0,
        matches: corrected.matches.map((other) => ({
          ...other,
          cost: other.cost + correction.cost,
        })),
      };
      bestCost = correction.cost + match.cost;
    }
  }
  if (best === literal) return literal;

  // The query as typed can still have matches, as "aple" has in "maple".
  const genericIds = new Set(best.matches.map(({ food }) => food.genericId));
  const otherMatches = literal.matches.filter(({ food }) => !genericIds.has(food.genericId));
  return { ...best, matches: [...best.matches, ...otherMatches].sort((a, b) => a.cost - b.cost) };
}

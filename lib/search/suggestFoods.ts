import { matchWords, type Interpretation } from './matching/interpretQuery';
import type { FoodMatch } from './matching/matchFoods';
import type { SearchScope } from './matching/searchScope';

const MAX_SUGGESTION_COUNT = 5;
const MAX_WORD_COUNT = 5;

/** Lists the shorter sequences of `words`. Later ones come first, as English names end in their noun. */
function listSubphrases(words: readonly string[]): string[][] {
  const phrases = [];
  for (let length = words.length - 1; length > 0; length -= 1) {
    for (let start = words.length - length; start >= 0; start -= 1) {
      phrases.push(words.slice(start, start + length));
    }
  }
  return phrases;
}

/** Lists foods for a query without a match: its near matches, then those that a part of it names. */
export function suggestFoods(
  scope: SearchScope,
  { query, nearMatches }: Interpretation
): FoodMatch[] {
  const words = query.words.filter(({ role }) => role !== 'stop').map(({ text }) => text);
  const subjectWords = query.words
    .filter(({ mask }) => !(mask & query.clauseMask))
    .map(({ text }) => text);
  const phrases = [subjectWords, ...listSubphrases(words.slice(0, MAX_WORD_COUNT))].filter(
    ({ length }) => length > 0
  );
  const partMatches = phrases.flatMap((phrase) =>
    matchWords(scope, phrase)
      .slice(0, 1)
      .filter(({ name }) => name.isExact)
  );
  const matchesByGenericId = new Map<string, FoodMatch>();
  for (const match of [...nearMatches, ...partMatches]) {
    if (!matchesByGenericId.has(match.food.genericId))
      matchesByGenericId.set(match.food.genericId, match);
  }
  return [...matchesByGenericId.values()].slice(0, MAX_SUGGESTION_COUNT);
}

import type { Query, QueryWord } from './compileQuery';
import { COSTS } from './costs';
import { matchPhrase, type PhraseMatch } from './matchPhrase';
import { DETAIL_KINDS, type Detail } from '../indexing/searchIndex';

const MAX_COUNTED_UNMATCHED_WORDS = 3;

function isOnlyRequiredWord({ wordMask }: PhraseMatch, { words }: Query): boolean {
  const requiredWords = words.filter(({ role }) => role === 'required');
  return requiredWords.length === 1 && (requiredWords[0].mask & wordMask) !== 0;
}

/**
 * Returns the query words that a detail may account for. Words that only happen to occur in one
 * food do not name it: oats "prepared with milk" are not oat milk, nor celery "with salt" celery salt.
 */
function getAcceptedMask(
  kind: number,
  match: PhraseMatch,
  query: Query,
  hasCompleteName: boolean
): number {
  const { requiredMask, clauseMask, subjectMask } = query;
  if (kind === DETAIL_KINDS.remark && isOnlyRequiredWord(match, query)) return 0;
  const isWholeQuery =
    (match.wordMask & requiredMask) === requiredMask && match.isOrdered && !match.hasGap;
  if (isWholeQuery) return match.wordMask;
  if (!hasCompleteName && (match.unmatchedCount > 0 || match.cost >= COSTS.prefix)) return 0;
  const isAttribute = kind === DETAIL_KINDS.attribute || kind === DETAIL_KINDS.remark;
  if (isAttribute && match.cost < COSTS.prefix) return match.wordMask;
  return (
    match.wordMask & (kind === DETAIL_KINDS.incidental ? clauseMask | ~requiredMask : ~subjectMask)
  );
}

/** Returns, for each of `words`, the cost of its best detail in each form that has one, by form offset. */
export function matchDetails(
  details: readonly Detail[],
  words: readonly QueryWord[],
  query: Query,
  hasCompleteName: boolean
): Map<number, number>[] {
  const costsByWord = words.map(() => new Map<number, number>());
  details.forEach((detail) => {
    const match = matchPhrase(detail[1], 'detail', query);
    if (!match) return;
    const [kind, , formOffsets] = detail;
    const acceptedMask = getAcceptedMask(kind, match, query, hasCompleteName);
    const cost =
      match.cost +
      COSTS.detailKinds[kind] +
      COSTS.unmatchedDetailWord * Math.min(match.unmatchedCount, MAX_COUNTED_UNMATCHED_WORDS);
    costsByWord.forEach((costs, position) => {
      if (!(words[position].mask & acceptedMask)) return;
      formOffsets.forEach((offset) => costs.set(offset, Math.min(cost, costs.get(offset) ?? cost)));
    });
  });
  return costsByWord;
}

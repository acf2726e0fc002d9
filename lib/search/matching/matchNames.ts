import type { Query } from './compileQuery';
import { COSTS } from './costs';
import { matchPhrase, type PhraseMatch } from './matchPhrase';

export interface NameMatch {
  /** The query words that the names match. */
  wordMask: number;
  /** The query words that the title matches. The others can select a form. */
  titleMask: number;
  cost: number;
  /** The query is some name and nothing else. */
  isExact: boolean;
  /** The query has every word of some name. */
  isComplete: boolean;
  /** The required words are a part of one name, in its order. */
  isFragment: boolean;
  /** The closest name matches at the start of its words, not inside them. */
  isAtWordStart: boolean;
  /** The closest name, unless that is the title. */
  otherName: readonly number[] | null;
}

function getNameCost(match: PhraseMatch, isTitle: boolean, titleMask: number): number {
  let cost = match.cost + match.unmatchedCount * COSTS.unmatchedNameWord;
  if (match.unmatchedCount > 0) cost += COSTS.incompleteName;
  const inexactCost = titleMask === 0 ? COSTS.inexactUnrelatedName : COSTS.inexactOtherName;
  if (!isTitle) cost += cost < COSTS.incompleteName ? COSTS.otherName : inexactCost;
  cost += match.unmatchedStopWordCount * COSTS.unmatchedStopWord;
  return match.isOrdered ? cost : cost + COSTS.reorderedName;
}

function getRemainderCost({ words }: Query, wordMask: number): number {
  return words.reduce(
    (cost, { mask, role }) =>
      mask & wordMask
        ? cost
        : cost + (role === 'stop' ? COSTS.unmatchedStopWord : COSTS.wordOutsideName),
    0
  );
}

function getClauseCost({ words, clauseMask }: Query, wordMask: number): number {
  const clauseWord = words.find(({ mask }) => mask & clauseMask);
  const spansClause = wordMask & clauseMask && wordMask & ~clauseMask;
  return spansClause && clauseWord && !(clauseWord.mask & wordMask) ? COSTS.skippedClauseWord : 0;
}

/** Matches `query` against a document's `names`, of which the first is the title. */
export function matchNames(names: readonly number[][], query: Query): NameMatch {
  const result: NameMatch = {
    wordMask: 0,
    titleMask: 0,
    cost: Infinity,
    isExact: false,
    isComplete: false,
    isFragment: false,
    isAtWordStart: false,
    otherName: null,
  };
  names.forEach((termIds, nameIndex) => {
    const isTitle = nameIndex === 0;
    const match = matchPhrase(termIds, isTitle ? 'title' : 'otherName', query);
    if (!match) return;
    const requiredMask = match.wordMask & query.requiredMask;
    const isAtWordStart = match.cost < COSTS.compoundSuffix;
    const isComplete = requiredMask !== 0 && isAtWordStart && match.unmatchedCount === 0;
    const isFragment =
      requiredMask === query.requiredMask && match.isOrdered && (isTitle || !match.hasGap);
    if (isTitle && (isAtWordStart || isFragment)) result.titleMask = match.wordMask;
    // A query can have several names of one food, as in "penne pasta".
    if (isComplete || isFragment) result.wordMask |= match.wordMask;
    result.isComplete ||= isComplete;
    result.isFragment ||= isFragment;

    const remainderCost = getRemainderCost(query, match.wordMask);
    const overlapCost =
      !isComplete && remainderCost >= COSTS.wordOutsideName ? COSTS.overlappingName : 0;
    const cost =
      getNameCost(match, isTitle, result.titleMask) +
      remainderCost +
      overlapCost +
      getClauseCost(query, match.wordMask);
    if (requiredMask === 0 || cost >= result.cost) return;
    result.cost = cost;
    result.isAtWordStart = isAtWordStart;
    result.isExact = isComplete && match.isOrdered && cost < COSTS.wordOutsideName;
    result.otherName = isTitle ? null : termIds;
  });
  if (result.cost === Infinity) result.cost = COSTS.noName + getRemainderCost(query, 0);
  result.wordMask |= result.titleMask;
  return result;
}

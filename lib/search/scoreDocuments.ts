import { MATCH_COSTS, type TermDictionary, type TermMatch } from './termDictionary';

export interface SearchIndex {
  dictionary: TermDictionary;
  /** Each document's integer cost before any term is matched. The lowest cost ranks first. */
  baseCosts: Float64Array;
}

export interface DocumentScores {
  /** Each document's cost, or Infinity if it does not match. */
  costs: Float64Array;
  minCost: number;
  matchedTerms: string[];
}

/** The most query words that one joined word or phrase can match. */
export const MAX_SEQUENCE_LENGTH = 4;

/** A document need not match these: "leg of lamb" finds "Lamb, leg". */
const STOP_WORDS = new Set(['a', 'an', 'and', 'in', 'n', 'of', 'on', 'or', 'the', 'with']);

/**
 * Returns the cost of each document that matches all of `words`. A term can match one word or a
 * sequence of words, so this is a shortest path over word offsets, for all documents at once.
 */
export function scoreDocuments(index: SearchIndex, words: readonly string[]): DocumentScores {
  const { dictionary, baseCosts } = index;
  const matchedTerms = new Set<string>();
  const costsByOffset = [baseCosts];
  const minCostByOffset = [0];

  words.forEach((word, wordIndex) => {
    // The last word is always required: it may be the "a" of "vitamin a" or the start of "onion".
    const isLastWord = wordIndex === words.length - 1;
    const isOptional = STOP_WORDS.has(word) && !isLastWord;
    const costs = isOptional
      ? costsByOffset[wordIndex].slice()
      : new Float64Array(baseCosts.length).fill(Infinity);
    let minCost = isOptional ? minCostByOffset[wordIndex] : Infinity;

    const firstStart = Math.max(0, wordIndex + 1 - MAX_SEQUENCE_LENGTH);
    for (let start = firstStart; start <= wordIndex; start += 1) {
      if (minCostByOffset[start] === Infinity) continue;
      for (const match of findMatches(dictionary, words.slice(start, wordIndex + 1), isLastWord)) {
        const matchMinCost = applyMatch(match, costsByOffset[start], costs);
        if (matchMinCost === Infinity) continue;
        minCost = Math.min(minCost, matchMinCost);
        listHighlightTerms(match).forEach((term) => matchedTerms.add(term));
      }
    }
    costsByOffset.push(costs);
    minCostByOffset.push(minCost);
  });

  return {
    costs: costsByOffset[words.length],
    minCost: minCostByOffset[words.length],
    matchedTerms: Array.from(matchedTerms),
  };
}

/** `isQueryEnd` means that the last of `words` may be incomplete. */
function findMatches(
  dictionary: TermDictionary,
  words: readonly string[],
  isQueryEnd: boolean
): TermMatch[] {
  if (words.length > 1) {
    return dictionary
      .matchSequence(words)
      .filter(({ cost }) => isQueryEnd || cost === MATCH_COSTS.exact);
  }
  const [word] = words;
  return STOP_WORDS.has(word) && !isQueryEnd
    ? dictionary.matchWholeWord(word)
    : dictionary.matchWord(word);
}

/** An alias appears in no name, so the words that it stands for are highlighted. */
function listHighlightTerms({ entry, cost, matchedText }: TermMatch): string[] {
  const targetWords = cost === MATCH_COSTS.exact ? (entry.targetWords ?? []) : [];
  return [matchedText, ...targetWords];
}

/** Lowers `outputCosts` for the documents of `match`, and returns the lowest cost among them. */
function applyMatch(match: TermMatch, inputCosts: Float64Array, outputCosts: Float64Array): number {
  const { documentIndexes, gains } = match.entry;
  let minCost = Infinity;
  for (let offset = 0; offset < documentIndexes.length; offset += 1) {
    const documentIndex = documentIndexes[offset];
    const cost = inputCosts[documentIndex] + match.cost - gains[offset];
    if (cost < outputCosts[documentIndex]) outputCosts[documentIndex] = cost;
    if (cost < minCost) minCost = cost;
  }
  return minCost;
}

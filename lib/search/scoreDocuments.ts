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
    const isOptional = STOP_WORDS.has(word) && wordIndex < words.length - 1;
    const costs = isOptional
      ? costsByOffset[wordIndex].slice()
      : new Float64Array(baseCosts.length).fill(Infinity);
    let minCost = isOptional ? minCostByOffset[wordIndex] : Infinity;

    const firstStart = Math.max(0, wordIndex + 1 - MAX_SEQUENCE_LENGTH);
    for (let start = firstStart; start <= wordIndex; start += 1) {
      if (minCostByOffset[start] === Infinity) continue;
      const isSingleWord = start === wordIndex;
      const isExactOnly = isSingleWord && isOptional;
      const matches = isSingleWord
        ? dictionary.matchWord(word)
        : dictionary.matchSequence(words.slice(start, wordIndex + 1));
      for (const match of matches) {
        if (isExactOnly && match.cost !== MATCH_COSTS.exact) continue;
        const matchMinCost = applyMatch(match, costsByOffset[start], costs);
        if (matchMinCost === Infinity) continue;
        minCost = Math.min(minCost, matchMinCost);
        matchedTerms.add(match.matchedText);
        if (match.cost === MATCH_COSTS.exact) {
          match.entry.targetWords?.forEach((targetWord) => matchedTerms.add(targetWord));
        }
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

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

const STOP_WORDS = new Set(['a', 'an', 'and', 'in', 'n', 'of', 'on', 'or', 'the', 'with']);
/** Descriptions that a food table usually leaves unstated. */
const OPTIONAL_WORDS = new Set(
  'fresh plain natural organic ripe regular large medium small fillet fillets slice slices sliced chopped grated homemade'.split(
    ' '
  )
);
const STOP_WORD_OMISSION_COST = 5;
const OPTIONAL_WORD_OMISSION_COST = 30;

/**
 * Returns the cost of each document that matches all of `words`. A term can match one word or a
 * sequence of words, so this is a shortest path over word offsets, for all documents at once.
 */
export function scoreDocuments(index: SearchIndex, words: readonly string[]): DocumentScores {
  const { dictionary, baseCosts } = index;
  const hasRequiredWord = words.some((word) => getOmissionCost(word) === null);
  const matchedTerms = new Set<string>();
  const costsByOffset = [baseCosts];
  const minCostByOffset = [0];

  words.forEach((word, wordIndex) => {
    const omissionCost = hasRequiredWord ? getOmissionCost(word) : null;
    const costs =
      omissionCost === null
        ? new Float64Array(baseCosts.length).fill(Infinity)
        : costsByOffset[wordIndex].map((cost) => cost + omissionCost);
    let minCost = minCostByOffset[wordIndex] + (omissionCost ?? Infinity);

    const firstStart = Math.max(0, wordIndex + 1 - MAX_SEQUENCE_LENGTH);
    for (let start = firstStart; start <= wordIndex; start += 1) {
      if (minCostByOffset[start] === Infinity) continue;
      const isSingleWord = start === wordIndex;
      // The last word may be incomplete: "on" can be the start of "onion".
      const isExactOnly = isSingleWord && omissionCost !== null && wordIndex < words.length - 1;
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

/** Returns the cost for a document that lacks `word`, or null if `word` is required. */
function getOmissionCost(word: string): number | null {
  if (STOP_WORDS.has(word)) return STOP_WORD_OMISSION_COST;
  return OPTIONAL_WORDS.has(word) ? OPTIONAL_WORD_OMISSION_COST : null;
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

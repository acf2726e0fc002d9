import { COSTS } from './costs';
import { isName, MIN_DISTINCTIVE_LENGTH, MIN_SUBSTRING_LENGTH } from './findTerms';
import { listRespellings } from './listRespellings';
import type { SearchIndex } from '../indexing/searchIndex';

export interface Correction {
  words: string[];
  cost: number;
  /** The new words that differ from typed ones by more than a space. */
  respelledWords: string[];
  replacesKnownWord?: boolean;
}

const MAX_WORD_COUNT = 6;
const MAX_CORRECTION_COUNT = 6;

function isKnownWord(index: SearchIndex, word: string): boolean {
  return index.wordRules.has(word) || index.vocabulary.findWord(word).length > 0;
}

/** A name, a descriptor or a missing food is never respelled: "beet jerky" does not mean beef. */
function isCorrectlySpelled(index: SearchIndex, word: string): boolean {
  return (
    isName(index, word) || index.wordRules.has(word) || index.findSimilarTitles([word]) !== null
  );
}

/** Lists each way to read `word` as two, as in "peanutbutter" or "omega3". */
function listSplits(index: SearchIndex, word: string): Correction[] {
  const splits = [];
  for (let offset = MIN_SUBSTRING_LENGTH; offset < word.length; offset += 1) {
    const words = [word.slice(0, offset), word.slice(offset)];
    const isDistinctive =
      words[1].length >= MIN_SUBSTRING_LENGTH || offset >= MIN_DISTINCTIVE_LENGTH;
    if (isDistinctive && words.every((part) => isKnownWord(index, part))) {
      const cost = words[1].length < MIN_SUBSTRING_LENGTH ? COSTS.substring : COSTS.joinedWords;
      splits.push({ words, cost, respelledWords: [] });
    }
  }
  return splits;
}

function selectCheapest(corrections: Correction[]): Correction[] {
  return corrections.sort((a, b) => a.cost - b.cost).slice(0, MAX_CORRECTION_COUNT);
}

function correctWords(
  index: SearchIndex,
  words: readonly string[],
  wrongWords: readonly string[]
): Correction[] {
  const listOptions = (word: string): Correction[] =>
    wrongWords.includes(word)
      ? [
          ...listSplits(index, word),
          ...(isCorrectlySpelled(index, word) ? [] : listRespellings(index, word)).map(
            ({ word: term, cost }) => ({
              words: [term],
              cost,
              respelledWords: [term],
            })
          ),
        ]
      : [{ words: [word], cost: 0, respelledWords: [] }];
  return words.map(listOptions).reduce((heads, tails) =>
    selectCheapest(
      heads.flatMap((head) =>
        tails.map((tail) => ({
          words: [...head.words, ...tail.words],
          cost: head.cost + tail.cost,
          respelledWords: [...head.respelledWords, ...tail.respelledWords],
        }))
      )
    )
  );
}

/**
 * Lists the likeliest corrections of all unknown `words`. If all are known, as in "wheat flower",
 * one word is corrected.
 */
export function listCorrections(index: SearchIndex, words: readonly string[]): Correction[] {
  if (words.length > MAX_WORD_COUNT) return [];
  const unknownWords = words.filter((word) => !isKnownWord(index, word));
  // The last of several unknown words may be a correct prefix.
  const wordSets =
    unknownWords.length > 0
      ? [unknownWords, unknownWords.slice(0, -1)].filter((wrongWords) => wrongWords.length > 0)
      : words.map((word) => [word]);
  const corrections = wordSets.flatMap((wrongWords) => correctWords(index, words, wrongWords));
  const replacesKnownWord = unknownWords.length === 0;
  return selectCheapest(corrections).map((correction) => ({ ...correction, replacesKnownWord }));
}

import { countLetters, getPhraseTerm, getStem, splitWords } from '@/lib/search/words';

import { BRITISH_AND_AUSTRALIAN_ALIASES } from './aliases/britishAndAustralian';
import { EVERYDAY_ALIASES } from './aliases/everyday';
import { INDIAN_ALIASES } from './aliases/indian';
import { addName, sumGains, type FoodDocument } from './foodDocument';
import type { NameSegment } from './parseName';

/** `words` match every food that has all of `targetWords`. */
interface Alias {
  words: string[];
  targetWords: string[];
}

/** A food that has the query's own word wins a tie with one that has it as an alias. */
const ALIAS_COST = 4;
const MIN_COMPOUND_PART_LENGTH = 3;

/** Returns the alias tables' rows, and the compounds that `names` spell both split and joined. */
export function listAliases(
  documents: readonly FoodDocument[],
  names: readonly (readonly NameSegment[])[]
): Alias[] {
  const tableAliases = [EVERYDAY_ALIASES, BRITISH_AND_AUSTRALIAN_ALIASES, INDIAN_ALIASES]
    .flatMap((table) => Object.entries(table))
    .flatMap(([target, aliases]) =>
      aliases.map((alias) => ({ words: splitWords(alias), targetWords: splitWords(target) }))
    );
  return [...tableAliases, ...listCompounds(documents, names)];
}

export function addAliases(documents: readonly FoodDocument[], aliases: readonly Alias[]): void {
  const findDocuments = createDocumentFinder(documents);
  for (const { words, targetWords } of aliases) {
    for (const document of findDocuments(targetWords)) {
      addName(document, words, sumGains(document, targetWords) - ALIAS_COST);
    }
  }
}

/** Returns the target words of each alias term that is not also a word in `names`. */
export function listTargetWords(
  aliases: readonly Alias[],
  names: readonly (readonly NameSegment[])[]
): Map<string, string[]> {
  const nameStems = new Set(
    names.flat().flatMap(({ words }) => words.map(({ word }) => getStem(word)))
  );
  const wordsByTerm = new Map<string, string[]>();
  for (const { words, targetWords } of aliases) {
    const term = words.length === 1 ? words[0] : getPhraseTerm(words);
    if (nameStems.has(getStem(term))) continue;
    wordsByTerm.set(term, [...(wordsByTerm.get(term) ?? []), ...targetWords]);
  }
  return wordsByTerm;
}

/** Returns "soymilk" as an alias of "soy milk", if some food spells it as one word. */
function listCompounds(
  documents: readonly FoodDocument[],
  names: readonly (readonly NameSegment[])[]
): Alias[] {
  const stems = new Set(documents.flatMap((document) => Array.from(document.gainsByStem.keys())));
  const compounds = new Map<string, Alias>();
  for (const { words } of names.flat()) {
    for (let index = 1; index < words.length; index += 1) {
      const targetWords = [words[index - 1].word, words[index].word];
      const compound = targetWords.join('');
      const hasShortPart = targetWords.some(
        (word) => countLetters(word) < MIN_COMPOUND_PART_LENGTH
      );
      if (!hasShortPart && stems.has(getStem(compound))) {
        compounds.set(compound, { words: [compound], targetWords });
      }
    }
  }
  return Array.from(compounds.values());
}

/** Returns a function that finds the documents that have all the given words. */
function createDocumentFinder(
  documents: readonly FoodDocument[]
): (words: readonly string[]) => FoodDocument[] {
  const documentsByStem = new Map<string, FoodDocument[]>();
  documents.forEach((document) => {
    document.gainsByStem.forEach((_, stem) => {
      const stemDocuments = documentsByStem.get(stem) ?? [];
      stemDocuments.push(document);
      documentsByStem.set(stem, stemDocuments);
    });
  });
  return (words) => {
    const stems = words.map(getStem);
    return (documentsByStem.get(stems[0]) ?? []).filter((document) =>
      stems.every((stem) => document.gainsByStem.has(stem))
    );
  };
}

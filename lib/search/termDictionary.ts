import SearchableMap from 'minisearch/SearchableMap';

import { countLetters, decomposeSyllables, getPhraseTerm, listInflections } from './words';

export interface TermEntry {
  /** A normalized word, or a phrase from `getPhraseTerm`. */
  term: string;
  /** The documents that the term matches. */
  documentIndexes: number[];
  /** For each of `documentIndexes`, the amount by which a match lowers the document's cost. */
  gains: number[];
  /** For an alias, the words of the names that it stands for. */
  targetWords?: string[];
}

export interface TermMatch {
  entry: TermEntry;
  cost: number;
  /** The part of the term that the query matched. */
  matchedText: string;
}

export const MATCH_COSTS = { exact: 0, prefix: 50, suffix: 65, infix: 95 } as const;
/** Added for a partial match on an alias: "ban" is bananas before "bangers". */
const PARTIAL_ALIAS_COST = 35;

/** A shorter suffix is rarely the head of a compound: "berry" in "blueberry", not "oat" in "goat". */
const MIN_SUFFIX_LENGTH = 4;

/** Finds index terms by exact, prefix, substring and fuzzy match. */
export class TermDictionary {
  // The trees' keys are decomposed: a node searches its edges linearly, and hundreds of Hangul
  // syllables can start a word.
  private readonly wordTree = new SearchableMap<TermEntry>();
  private readonly phraseTree = new SearchableMap<TermEntry>();
  private readonly wordEntries: TermEntry[] = [];

  addEntries(entries: readonly TermEntry[]): void {
    for (const entry of entries) {
      const key = decomposeSyllables(entry.term);
      if (key.includes(' ')) {
        this.phraseTree.set(key, entry);
      } else {
        this.wordTree.set(key, entry);
        this.wordEntries.push(entry);
      }
    }
  }

  /** Returns whether the singular or the plural of `word` is a term. */
  hasWord(word: string): boolean {
    return this.matchWholeWord(word).length > 0;
  }

  hasPrefix(prefix: string): boolean {
    return !this.wordTree.atPrefix(decomposeSyllables(prefix)).values().next().done;
  }

  /** Returns the terms that are the singular or the plural of `word`. */
  matchWholeWord(word: string): TermMatch[] {
    return findExactMatches(this.wordTree, listInflections(word));
  }

  /** Returns the terms that contain `word`, or that end with its singular or plural. */
  matchWord(word: string): TermMatch[] {
    return this.matchWholeWord(word).concat(
      findPrefixMatches(this.wordTree, word),
      this.findSubstringMatches(word)
    );
  }

  /** Returns the terms that start with consecutive `words`, as one joined word or as a phrase. */
  matchSequence(words: readonly string[]): TermMatch[] {
    const joinedWord = words.join('');
    const phrase = getPhraseTerm(words);
    return this.matchWholeWord(joinedWord).concat(
      findPrefixMatches(this.wordTree, joinedWord),
      findExactMatches(this.phraseTree, [phrase]),
      findPrefixMatches(this.phraseTree, phrase)
    );
  }

  /** Returns the words within Levenshtein distance `maxDistance` of `word`. */
  findSimilarWords(word: string, maxDistance: number): { entry: TermEntry; distance: number }[] {
    const matches = Array.from(
      this.wordTree.fuzzyGet(decomposeSyllables(word), maxDistance).values()
    );
    return matches.map(([entry, distance]) => ({ entry, distance }));
  }

  /** A radix tree cannot match inside a term, so this scans the vocabulary. */
  private findSubstringMatches(word: string): TermMatch[] {
    const suffixes = listInflections(word).filter(
      (inflection) => countLetters(inflection) >= MIN_SUFFIX_LENGTH
    );
    const commonPrefix = suffixes.reduce(getCommonPrefix, word);
    const matches: TermMatch[] = [];
    this.wordEntries
      .filter((entry) => entry.term.includes(commonPrefix, 1))
      .forEach((entry) => {
        const suffix = suffixes.find((candidate) => entry.term.endsWith(candidate));
        if (suffix !== undefined) {
          matches.push(createPartialMatch(entry, MATCH_COSTS.suffix, suffix));
        } else if (entry.term.includes(word)) {
          matches.push(createPartialMatch(entry, MATCH_COSTS.infix, word));
        }
      });
    return matches;
  }
}

function findExactMatches(tree: SearchableMap<TermEntry>, terms: readonly string[]): TermMatch[] {
  return terms.flatMap((term) => {
    const entry = tree.get(decomposeSyllables(term));
    return entry ? [{ entry, cost: MATCH_COSTS.exact, matchedText: term }] : [];
  });
}

function findPrefixMatches(tree: SearchableMap<TermEntry>, prefix: string): TermMatch[] {
  const entries = Array.from(tree.atPrefix(decomposeSyllables(prefix)).values());
  return entries.map((entry) => createPartialMatch(entry, MATCH_COSTS.prefix, prefix));
}

function createPartialMatch(entry: TermEntry, cost: number, matchedText: string): TermMatch {
  return { entry, cost: cost + (entry.targetWords ? PARTIAL_ALIAS_COST : 0), matchedText };
}

function getCommonPrefix(first: string, second: string): string {
  let length = 0;
  while (length < first.length && first[length] === second[length]) length += 1;
  return first.slice(0, length);
}

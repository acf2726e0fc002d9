import { buildPatterns, PERCENTAGE, type Pattern, type Phrase } from './buildPatterns';
import { isName } from './findTerms';
import type { SearchIndex, WordRule } from '../indexing/searchIndex';
import { listInflections, splitWords, STOP_WORDS } from '../words';

/** The rest of a longer query is ignored. A word mask has a bit for each word. */
const MAX_QUERY_LENGTH = 200;
const MAX_WORD_COUNT = 30;
const MAX_PHRASE_LENGTH = 3;
/** Two words meet by chance, as "coconut sugar" does in "coconut, sugar free". */
const MIN_EXCERPT_WORD_COUNT = 3;
const CLAUSE_WORDS = ['with', 'w', 'in', 'without', 'no', 'not', 'made', 'prepared'];

export interface QueryWord extends Pick<WordRule, 'groups'> {
  text: string;
  mask: number;
  role: WordRule['role'] | 'stop';
}

export interface Query {
  words: readonly QueryWord[];
  requiredMask: number;
  /** The words from the first clause word on, such as "with milk". */
  clauseMask: number;
  /** The last word before any clause, if it is a name: the "milk" of "oat milk". */
  subjectMask: number;
  patternsByTermId: ReadonlyMap<number, readonly Pattern[]>;
  stopWordIds: ReadonlySet<number>;
  /** Tests for the words in sequence, across punctuation. Null for a query that is too short. */
  isInSourceName: ((food: { name: string }) => boolean) | null;
}

export function truncateQuery(text: string): string {
  return text.trim().slice(0, MAX_QUERY_LENGTH);
}

export function splitQuery(text: string): string[] {
  return splitWords(truncateQuery(text)).slice(0, MAX_WORD_COUNT);
}

export function combineMasks(words: readonly QueryWord[]): number {
  return words.reduce((mask, word) => mask | word.mask, 0);
}

/** Lists the sequences of consecutive `words`, the longest first. */
function listPhrases(index: SearchIndex, words: readonly string[]): Phrase[] {
  const phrases = [];
  for (let length = MAX_PHRASE_LENGTH; length > 0; length -= 1) {
    for (let start = 0; start + length <= words.length; start += 1) {
      const phraseWords = words.slice(start, start + length);
      phrases.push({
        words: phraseWords,
        wordMask: ((1 << length) - 1) << start,
        isLast: start + length === words.length,
        rule: index.wordRules.get(phraseWords.join(' ')),
      });
    }
  }
  return phrases;
}

function assignRoles(texts: readonly string[], phrases: readonly Phrase[]): QueryWord[] {
  const words = texts.map((text, position): QueryWord => {
    const mask = 1 << position;
    const rule = phrases.find((phrase) => phrase.rule && phrase.wordMask & mask)?.rule;
    if (rule) return { text, mask, role: rule.role, groups: rule.groups };
    // A last word may be the "a" of "vitamin a" or the start of "onion".
    const isStopWord = STOP_WORDS.includes(text) && position < texts.length - 1;
    if (isStopWord) return { text, mask, role: 'stop', groups: [] };
    return { text, mask, role: PERCENTAGE.test(text) ? 'optional' : 'required', groups: [] };
  });
  // A query of descriptors, such as "grilled steak", is about its last word.
  if (!words.some((word) => word.role === 'required')) words[words.length - 1].role = 'required';
  return words;
}

function locateSubject(
  index: SearchIndex,
  words: readonly QueryWord[]
): Pick<Query, 'clauseMask' | 'subjectMask'> {
  const clauseStart = words.findIndex(({ text }) => CLAUSE_WORDS.includes(text));
  const subjectEnd = clauseStart < 0 ? words.length : clauseStart;
  const subject: QueryWord | undefined = words[subjectEnd - 1];
  return {
    clauseMask: combineMasks(words.slice(subjectEnd)),
    subjectMask: subject && isName(index, subject.text) ? subject.mask : 0,
  };
}

function createExcerptTest(texts: readonly string[]): Query['isInSourceName'] {
  if (texts.length < MIN_EXCERPT_WORD_COUNT) return null;
  const pattern = new RegExp(texts.map((text) => text.replace(/s$/, "'?s")).join('\\W+'), 'i');
  return ({ name }) => pattern.test(name);
}

/** Resolves normalized `texts`, of which there must be at least one, to the terms that they match. */
export function compileQuery(index: SearchIndex, texts: readonly string[]): Query {
  const phrases = listPhrases(index, texts);
  const words = assignRoles(texts, phrases);
  const requiredMask = combineMasks(words.filter((word) => word.role === 'required'));
  return {
    words,
    requiredMask,
    ...locateSubject(index, words),
    patternsByTermId: buildPatterns(index, phrases, requiredMask),
    stopWordIds: index.vocabulary.stopWordIds,
    isInSourceName: createExcerptTest(texts),
  };
}

/** Lists the terms to pass to `splitByMatches`. */
export function listHighlightTerms({ words }: Query): string[] {
  return words.filter(({ role }) => role !== 'stop').flatMap(({ text }) => listInflections(text));
}

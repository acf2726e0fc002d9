import { COSTS } from './costs';
import { FIELDS, findPartialTerms, NAME_FIELDS, type Field, type TermMatches } from './findTerms';
import type { SearchIndex, WordRule } from '../indexing/searchIndex';
import { listInflections } from '../words';

export const PERCENTAGE = /^[\d.]+%$/;

/** One way in which a term, or a sequence that starts with it, matches words of the query. */
export interface Pattern {
  wordMask: number;
  cost: number;
  /** The accepted term ids at each following position. */
  nextTermIds: readonly number[][];
  fields: readonly Field[];
}

/** Consecutive words of a query. */
export interface Phrase {
  words: readonly string[];
  wordMask: number;
  isLast: boolean;
  rule: WordRule | undefined;
}

type Alternative = TermMatches & Partial<Pattern>;

/** Lists the single terms that `phrase` matches, with its words joined. */
function listTermAlternatives(
  index: SearchIndex,
  { words, isLast }: Phrase,
  isRequired: boolean
): Alternative[] {
  const { vocabulary } = index;
  const text = words.join('');
  const isJoined = words.length > 1;
  const alternatives = listInflections(text).map((inflection): Alternative => ({
    termIds: vocabulary.findTerm(inflection),
    cost: (isJoined ? COSTS.joinedWords : 0) + (inflection === text ? 0 : COSTS.inflection),
  }));
  if (isJoined && isLast) {
    alternatives.push({ termIds: vocabulary.findByPrefix(text), cost: COSTS.prefixOfLongerName });
  }
  if (!isJoined && isRequired) alternatives.push(...findPartialTerms(index, text, isLast));
  if (PERCENTAGE.test(text)) {
    // A source writes a range as "70-85%".
    const termIds = vocabulary.findTerm(text.slice(0, -1));
    alternatives.push({ termIds, cost: COSTS.omittedNameWord, fields: ['detail'] });
  }
  return alternatives;
}

/** Lists the sequences of terms that a phrase with a rule matches: itself, then its synonyms. */
function listRuleAlternatives(
  { vocabulary }: SearchIndex,
  rule: WordRule,
  isRequired: boolean
): Alternative[] {
  // A descriptor's synonyms only select a form: "raw pasta" is dry, but "raw milk" is not "dry milk".
  const isDescriptor = rule.role !== 'required';
  const synonyms = isDescriptor && isRequired ? [] : rule.synonyms;
  return [rule.typed, ...synonyms].map((text, rank) => {
    const [termIds, ...nextTermIds] = text.split(' ').map((word) => vocabulary.findWord(word));
    return {
      termIds,
      nextTermIds,
      cost: COSTS.synonym * rank,
      fields: isDescriptor || rank === 0 ? ['detail'] : FIELDS,
    };
  });
}

export function buildPatterns(
  index: SearchIndex,
  phrases: readonly Phrase[],
  requiredMask: number
): Map<number, Pattern[]> {
  // These words describe a form only together: "no sugar" must not select one "with sugar".
  const idiomMask = phrases.reduce(
    (mask, { words, rule, wordMask }) => (rule && words.length > 1 ? mask | wordMask : mask),
    0
  );
  const patternsByTermId = new Map<number, Pattern[]>();
  for (const phrase of phrases) {
    const { words, wordMask, rule } = phrase;
    const isRequired = (wordMask & requiredMask) !== 0;
    const isInIdiom = words.length === 1 && (wordMask & idiomMask) !== 0 && !rule;
    const alternatives = [
      ...listTermAlternatives(index, phrase, isRequired),
      ...(rule ? listRuleAlternatives(index, rule, isRequired) : []),
    ];
    for (const {
      termIds,
      cost,
      nextTermIds = [],
      fields = isInIdiom ? NAME_FIELDS : FIELDS,
    } of alternatives) {
      const pattern = { wordMask, cost, nextTermIds, fields };
      termIds.forEach((termId) => {
        const patterns = patternsByTermId.get(termId);
        if (patterns) patterns.push(pattern);
        else patternsByTermId.set(termId, [pattern]);
      });
    }
  }
  return patternsByTermId;
}

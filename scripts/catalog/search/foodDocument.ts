import { sumValues } from '@/lib/nutrition/numbers';
import { MAX_SEQUENCE_LENGTH } from '@/lib/search/scoreDocuments';
import { getPhraseTerm, getStem, splitWords } from '@/lib/search/words';

import type { SearchableFood } from './foodCost';
import { ROLE_COSTS, type NameSegment, type NameWord } from './parseName';

/** A food's names, as index terms. */
export interface FoodDocument {
  /** The cost of the name when the query matches none of its words. */
  nameCost: number;
  gainsByTerm: Map<string, number>;
  /** The food's own words, with the gain that each passes on to an alias of it. */
  gainsByStem: Map<string, number>;
}

/** Breaks ties in favour of the shorter name. */
const WORD_COUNT_COST = 0.3;
const INCIDENTAL_MATCH_COST = 20;
const NEUTRAL_MATCH_COST = 8;
const NEGATED_MATCH_COST = 50;
/** Lets "fish" rank "Fish, cod" above "Fish oil", although it leaves the subject unmatched. */
const CLASS_HEADING_GAIN = 36;
const TITLE_ORDER_GAIN = 20;
/** The fraction of a word's gain that a synonym in parentheses has. */
const SYNONYM_GAIN_RATIO = 0.8;
/** A source's aliases also name related foods, such as "lasagna" for dry pasta. */
const SOURCE_ALIAS_GAIN_RATIO = 0.3;
/** The fraction of a source alias's gain that its words share when matched separately. */
const SEPARATE_WORD_GAIN_RATIO = 0.3;
/** For a match on one word of a longer alias: "salad" does not mean "salad onions". */
const PARTIAL_PHRASE_COST = 40;

export function buildFoodDocument(
  food: SearchableFood,
  segments: readonly NameSegment[]
): FoodDocument {
  const document = buildNameDocument(segments);

  for (const segment of segments) {
    const gain = Math.min(getSegmentCost(segment), ROLE_COSTS.subject) * SYNONYM_GAIN_RATIO;
    segment.synonyms.forEach((synonym) => addOwnName(document, splitWords(synonym), gain));
  }
  const subjectCost = sumValues(
    segments.filter(({ kind }) => kind !== 'qualifier').map(getSegmentCost)
  );
  for (const alias of food.aliasList) {
    addOwnName(document, splitWords(alias), subjectCost * SOURCE_ALIAS_GAIN_RATIO);
  }
  food.localName?.split(',').forEach((segment, segmentIndex) => {
    const gain = segmentIndex === 0 ? subjectCost : ROLE_COSTS.qualifier;
    addOwnName(document, splitWords(segment), gain);
  });
  splitWords(`${food.name} ${food.title} ${food.subtitle}`)
    .filter((word) => !document.gainsByTerm.has(word))
    .forEach((word) => addOwnName(document, [word], 0));
  if (!food.formTags.includes('branded')) addTitlePhrase(document, splitWords(food.title));
  return document;
}

/** Makes `words` match the document: in sequence with `gain`, and separately at a cost. */
export function addName(document: FoodDocument, words: readonly string[], gain: number): void {
  if (words.length === 1) {
    addTerm(document, words[0], gain);
    return;
  }
  if (words.length > 0 && words.length <= MAX_SEQUENCE_LENGTH) {
    addTerm(document, getPhraseTerm(words), gain);
  }
  const newWords = words.filter((word) => !document.gainsByTerm.has(word));
  newWords.forEach((word) => addTerm(document, word, -PARTIAL_PHRASE_COST));
}

/** Returns the total gain of those of `words` that are the food's own. */
export function sumGains(document: FoodDocument, words: readonly string[]): number {
  const stems = Array.from(new Set(words.map(getStem)));
  return sumValues(stems.map((stem) => document.gainsByStem.get(stem) ?? 0));
}

function buildNameDocument(segments: readonly NameSegment[]): FoodDocument {
  const document: FoodDocument = { nameCost: 0, gainsByTerm: new Map(), gainsByStem: new Map() };
  for (const segment of segments) {
    for (const nameWord of segment.words) {
      // A repeated word counts once, in the role of its first occurrence.
      const stem = getStem(nameWord.word);
      if (!document.gainsByStem.has(stem)) {
        document.nameCost += ROLE_COSTS[nameWord.role] + WORD_COUNT_COST;
        document.gainsByStem.set(stem, ROLE_COSTS[nameWord.role]);
        addTerm(document, nameWord.word, getWordGain(nameWord, segment));
      } else if (!document.gainsByTerm.has(nameWord.word)) {
        addTerm(document, nameWord.word, 0);
      }
    }
  }
  document.nameCost -= getRepeatedCookingCost(segments);
  return document;
}

/** "Cooked, boiled" is one preparation. Counted twice, it would cost more than another variety. */
function getRepeatedCookingCost(segments: readonly NameSegment[]): number {
  const cookingWords = segments
    .flatMap((segment) => segment.words)
    .filter(({ role }) => role === 'cooking')
    .map(({ word }) => word);
  return Math.max(0, new Set(cookingWords).size - 1) * ROLE_COSTS.cooking;
}

/** Adds a name that comes from the food's source, so that aliases can refer to its words. */
function addOwnName(document: FoodDocument, words: readonly string[], gain: number): void {
  const wordGain = (gain * SEPARATE_WORD_GAIN_RATIO) / words.length;
  const newWords = words.filter((word) => !document.gainsByStem.has(getStem(word)));
  for (const word of newWords) {
    document.gainsByStem.set(getStem(word), wordGain);
    addTerm(document, word, wordGain);
  }
  addName(document, words, gain);
}

/** Sets the gain of `term`, unless it already has a higher one. */
function addTerm(document: FoodDocument, term: string, gain: number): void {
  document.gainsByTerm.set(term, Math.max(gain, document.gainsByTerm.get(term) ?? -Infinity));
}

/** Only word order distinguishes "chocolate milk" from "milk chocolate". */
function addTitlePhrase(document: FoodDocument, titleWords: readonly string[]): void {
  if (titleWords.length !== 2) return;
  addTerm(document, getPhraseTerm(titleWords), sumGains(document, titleWords) + TITLE_ORDER_GAIN);
}

function getWordGain({ role, isIncidental, isNegated }: NameWord, segment: NameSegment): number {
  if (role === 'classHeading') return CLASS_HEADING_GAIN / segment.words.length;
  if (isNegated) return -NEGATED_MATCH_COST;
  const gain = role === 'neutral' ? -NEUTRAL_MATCH_COST : ROLE_COSTS[role];
  return gain - (isIncidental ? INCIDENTAL_MATCH_COST : 0);
}

function getSegmentCost(segment: NameSegment): number {
  return sumValues(segment.words.map(({ role }) => ROLE_COSTS[role]));
}

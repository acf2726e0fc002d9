import { MAX_SEQUENCE_LENGTH } from '@/lib/search/scoreDocuments';
import { getPhraseTerm, getStem, splitWords } from '@/lib/search/words';

import { getFoodCost, type SearchableFood } from './foodCost';
import { ROLE_COSTS, type NameSegment, type NameWord } from './parseName';

/** A food in the index. Its cost for a query is `baseCost` less the matched terms' gains. */
export interface FoodDocument {
  baseCost: number;
  gainsByTerm: Map<string, number>;
  /** The food's own words, with the gain that each passes on to an alias of it. */
  gainsByStem: Map<string, number>;
}

/** Breaks ties in favour of the shorter name. */
const WORD_COUNT_COST = 0.3;
const INCIDENTAL_MATCH_COST = 20;
const NEGATED_MATCH_COST = 50;
/** Lets "fish" rank "Fish, cod" above "Fish oil", although it leaves the subject unmatched. */
const CLASS_HEADING_GAIN = 36;
const TITLE_ORDER_GAIN = 10;
/** The fraction of a word's gain that a synonym in parentheses has. */
const SYNONYM_GAIN_RATIO = 0.8;
/** A source's aliases also name related foods, such as "lasagna" for dry pasta. */
const SOURCE_ALIAS_GAIN_RATIO = 0.3;
/** The fraction of a phrase's gain that its words share when they are matched separately. */
const PHRASE_WORD_GAIN_RATIO = 0.3;

export function buildFoodDocument(
  food: SearchableFood,
  segments: readonly NameSegment[]
): FoodDocument {
  const document = buildNameDocument(segments);
  document.baseCost += getFoodCost(food);

  for (const segment of segments) {
    const gain = Math.min(getSegmentCost(segment), ROLE_COSTS.subject) * SYNONYM_GAIN_RATIO;
    segment.synonyms.forEach((synonym) => addOwnName(document, splitWords(synonym), gain));
  }
  const subjectCost = sum(segments.filter(({ kind }) => kind !== 'qualifier').map(getSegmentCost));
  for (const alias of food.aliasList) {
    addOwnName(document, splitWords(alias), subjectCost * SOURCE_ALIAS_GAIN_RATIO);
  }
  splitWords(food.localName ?? '').forEach((word, wordIndex) => {
    addOwnName(document, [word], wordIndex === 0 ? subjectCost : ROLE_COSTS.qualifier);
  });
  splitWords(`${food.title} ${food.subtitle}`).forEach((word) => addOwnName(document, [word], 0));
  if (!food.isBranded) addTitlePhrase(document, splitWords(food.title));
  return document;
}

/** Makes `words` match the document: in sequence with `gain`, and separately with less. */
export function addName(document: FoodDocument, words: readonly string[], gain: number): void {
  if (words.length === 1) {
    addTerm(document, words[0], gain);
    return;
  }
  if (words.length > 0 && words.length <= MAX_SEQUENCE_LENGTH) {
    addTerm(document, getPhraseTerm(words), gain);
  }
  const newWords = words.filter((word) => !document.gainsByTerm.has(word));
  const wordGain = (gain * PHRASE_WORD_GAIN_RATIO) / words.length;
  newWords.forEach((word) => addTerm(document, word, wordGain));
}

/** Returns the total gain of those of `words` that are the food's own. */
export function sumGains(document: FoodDocument, words: readonly string[]): number {
  const stems = Array.from(new Set(words.map(getStem)));
  return sum(stems.map((stem) => document.gainsByStem.get(stem) ?? 0));
}

function buildNameDocument(segments: readonly NameSegment[]): FoodDocument {
  const document: FoodDocument = { baseCost: 0, gainsByTerm: new Map(), gainsByStem: new Map() };
  for (const segment of segments) {
    for (const nameWord of segment.words) {
      // A repeated word counts once, in the role of its first occurrence.
      const stem = getStem(nameWord.word);
      if (!document.gainsByStem.has(stem)) {
        document.baseCost += ROLE_COSTS[nameWord.role] + WORD_COUNT_COST;
        document.gainsByStem.set(stem, ROLE_COSTS[nameWord.role]);
        addTerm(document, nameWord.word, getWordGain(nameWord, segment));
      } else if (!document.gainsByTerm.has(nameWord.word)) {
        addTerm(document, nameWord.word, 0);
      }
    }
  }
  return document;
}

/** Adds a name that comes from the food's source, so that aliases can refer to its words. */
function addOwnName(document: FoodDocument, words: readonly string[], gain: number): void {
  addName(document, words, gain);
  for (const word of words) {
    const stem = getStem(word);
    if (!document.gainsByStem.has(stem)) document.gainsByStem.set(stem, gain / words.length);
  }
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
  return ROLE_COSTS[role] - (isIncidental ? INCIDENTAL_MATCH_COST : 0);
}

function getSegmentCost(segment: NameSegment): number {
  return sum(segment.words.map(({ role }) => ROLE_COSTS[role]));
}

function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

import { normalizeText } from '@/lib/search/normalizeText';
import { getStem, splitWords } from '@/lib/search/words';

import {
  CLASS_HEADING,
  CLAUSE_WORDS,
  COOKING_WORDS,
  DERIVATIVE_WORDS,
  DRIED_FOOD_CATEGORY,
  DRIED_FOOD_WORDS,
  IMPLIED_WORDS,
  NEGATION_WORDS,
  NEUTRAL_PHRASES,
  NEUTRAL_WORDS,
  PROCESSING_WORDS,
  STOP_WORDS,
  VARIETY_HEADING,
} from './wordClasses';

/** The cost of a word that the query omits, by its role in the name. */
export const ROLE_COSTS = {
  subject: 60,
  derivative: 42,
  varietyHeading: 24,
  processing: 20,
  ingredient: 14,
  qualifier: 9,
  cooking: 5,
  classHeading: 4,
  implied: 4,
  clause: 4,
  neutral: 0,
} as const;

type WordRole = keyof typeof ROLE_COSTS;

export interface NameWord {
  word: string;
  role: WordRole;
  /** In a clause such as "with salt", which says little about what the food is. */
  isIncidental: boolean;
  /** In a clause such as "no broth". */
  isNegated: boolean;
}

/** The text between two commas of a name. */
export interface NameSegment {
  kind: 'classHeading' | 'varietyHeading' | 'subject' | 'qualifier';
  words: NameWord[];
  /** Other names for the segment, from its parentheses: "Yambean (jicama)". */
  synonyms: string[];
}

const SEGMENT = /(?:\([^)]*\)?|[^,;(])+/g;
const PARENTHESES = /\([^)]*\)?/g;
const SYNONYM_SEPARATOR = /,| or | and /;

/**
 * Splits `name` into segments and gives each word a role. `ingredientStems` are the words that name
 * a food of their own, so that "Bread, banana" is not read as a variety like "Bread, pita".
 */
export function parseName(
  name: string,
  category: string,
  ingredientStems: ReadonlySet<string>
): NameSegment[] {
  const sourceTexts: string[] = name.match(SEGMENT) ?? [];
  const texts = sourceTexts.map((text) => normalizeText(text.replace(PARENTHESES, ' ')));
  const context = { ingredientStems, isSoldDried: DRIED_FOOD_CATEGORY.test(category) };
  return texts.map((text, segmentIndex) => {
    const kind = getSegmentKind(texts, segmentIndex, ingredientStems);
    const parentheses: string[] = sourceTexts[segmentIndex].match(PARENTHESES) ?? [];
    return {
      kind,
      words: parseWords(text, kind, context),
      synonyms: parentheses.flatMap((content) => content.split(SYNONYM_SEPARATOR)),
    };
  });
}

interface NameContext {
  ingredientStems: ReadonlySet<string>;
  isSoldDried: boolean;
}

function getSegmentKind(
  texts: readonly string[],
  segmentIndex: number,
  ingredientStems: ReadonlySet<string>
): NameSegment['kind'] {
  if (texts.length === 1) return 'subject';
  if (segmentIndex > 1) return 'qualifier';
  if (CLASS_HEADING.test(texts[0])) return segmentIndex === 0 ? 'classHeading' : 'subject';
  if (segmentIndex === 1) return 'qualifier';
  const isVariety = VARIETY_HEADING.test(texts[0]) && !ingredientStems.has(getStem(texts[1]));
  return isVariety ? 'varietyHeading' : 'subject';
}

function parseWords(text: string, kind: NameSegment['kind'], context: NameContext): NameWord[] {
  const neutralWords = (text.match(NEUTRAL_PHRASES) ?? []).flatMap(splitWords);
  let isIncidental = false;
  let isNegated = false;
  let isAlternative = false;
  return splitWords(text).map((word) => {
    const stem = getStem(word);
    // In a subject, "with" joins the parts of a dish: "Chili with beans".
    isIncidental ||= word === 'made' || (kind === 'qualifier' && CLAUSE_WORDS.has(stem));
    isNegated ||= kind === 'qualifier' && NEGATION_WORDS.has(stem);
    isAlternative ||= word === 'or';
    const isNeutral = isNegated || isAlternative || neutralWords.includes(word);
    const role = isNeutral ? 'neutral' : getWordRole(stem, kind, isIncidental, context);
    return { word, role, isIncidental, isNegated };
  });
}

function getWordRole(
  stem: string,
  kind: NameSegment['kind'],
  isIncidental: boolean,
  { ingredientStems, isSoldDried }: NameContext
): WordRole {
  if (STOP_WORDS.has(stem) || CLAUSE_WORDS.has(stem) || NEUTRAL_WORDS.has(stem)) return 'neutral';
  if (kind === 'classHeading' || kind === 'varietyHeading') return kind;
  if (isSoldDried && DRIED_FOOD_WORDS.has(stem)) return 'implied';
  if (kind === 'subject' && !isIncidental) return IMPLIED_WORDS.has(stem) ? 'implied' : 'subject';
  if (COOKING_WORDS.has(stem)) return 'cooking';
  if (ingredientStems.has(stem) && !DERIVATIVE_WORDS.has(stem)) return 'ingredient';
  if (isIncidental) return 'clause';
  if (DERIVATIVE_WORDS.has(stem)) return 'derivative';
  return PROCESSING_WORDS.has(stem) ? 'processing' : 'qualifier';
}

import type { Measure } from '@/lib/nutrition/food';

import {
  MEAL_NOUNS,
  PIECE_NOUNS,
  pluralizeNoun,
  PREPARATION_WORDS,
  SINGLE_SERVING_NOUNS,
  SIZE_WORDS,
  TEASPOONS_PER_VOLUME_UNIT,
} from './householdUnits';

/** One unit of a household measure. */
export interface HouseholdUnit {
  /** A standard unit ("cup"), a singular noun ("slice") or a size without a noun ("large"). */
  name: string;
  /** The preparation of a volume ("chopped") or the size of a noun ("thin"). */
  modifier: string | null;
  grams: number;
  /** The source lists half a unit, as in "1/2 breast". */
  isListedAsHalf: boolean;
}

const GRAMS_PER_OUNCE = 28.35;
const OUNCE_TOLERANCE_GRAMS = 1;

const NOUNS = [...MEAL_NOUNS, ...SINGLE_SERVING_NOUNS, ...PIECE_NOUNS, 'cup'];
const UNIT_NAMES_BY_WORD = new Map<string, string>([
  ...NOUNS.map((noun) => [noun, noun] as const),
  ...NOUNS.map((noun) => [pluralizeNoun(noun), noun] as const),
  ['tablespoon', 'tbsp'],
  ['tablespoons', 'tbsp'],
  ['tbsp', 'tbsp'],
  ['teaspoon', 'tsp'],
  ['tsp', 'tsp'],
  ['fl', 'fl oz'],
  ['oz', 'oz'],
]);

/** Words that mark a volume of the food in another state, as in "1 cup, dry, yields". */
const OTHER_STATE_WORDS = new Set(['yield', 'yields', 'shell', 'hulls', 'whipped']);

const MINI_SIZE = /\b(miniature|(fun|snack|bite)[ -]size)\b/;
const JUMBO_SIZE = /\b(king size|extra[ -]large)\b/;

const QUANTITY_AND_TEXT = /^(\d+ \d+\/\d+|\d+\/\d+|\d*\.?\d+) (.+)$/;

/** Converts text such as "2", "0.5", "1/2" or "1 1/2" to a number. */
export function parseQuantity(text: string): number {
  return text.split(' ').reduce((sum, term) => {
    const [numerator, denominator = 1] = term.split('/').map(Number);
    return sum + numerator / denominator;
  }, 0);
}

function parseUnitName(words: readonly string[]): Pick<HouseholdUnit, 'name' | 'modifier'> | null {
  const [firstWord, secondWord] = words;
  if (SIZE_WORDS.has(firstWord)) {
    const noun = UNIT_NAMES_BY_WORD.get(secondWord);
    return noun ? { name: noun, modifier: firstWord } : { name: firstWord, modifier: null };
  }

  const name = UNIT_NAMES_BY_WORD.get(firstWord);
  if (!name) return null;
  const isVolume = TEASPOONS_PER_VOLUME_UNIT.has(name);
  if (isVolume && words.some((word) => OTHER_STATE_WORDS.has(word))) return null;
  const modifiers = isVolume ? PREPARATION_WORDS : SIZE_WORDS;
  return { name, modifier: modifiers.has(secondWord) ? secondWord : null };
}

function parseLabel(label: string, totalGrams: number): HouseholdUnit | null {
  const match = QUANTITY_AND_TEXT.exec(label);
  if (!match) return null;
  const [, quantityText, text] = match;
  const quantity = parseQuantity(quantityText);
  const grams = totalGrams / quantity;
  const unit = parseUnitName(text.split(/[\s,()/]+/).filter((word) => word !== 'each'));
  if (!unit || !Number.isFinite(grams) || grams <= 0) return null;

  // An ounce with another weight is the edible part of an ounce with bone or shell.
  if (unit.name === 'oz' && Math.abs(grams - GRAMS_PER_OUNCE) > OUNCE_TOLERANCE_GRAMS) return null;
  return { ...unit, grams, isListedAsHalf: quantity === 0.5 };
}

/** Returns one unit of `measure`, or null if it cannot name a serving, as "1 roast" cannot. */
export function parseMeasure(measure: Measure): HouseholdUnit | null {
  // In "6 inch sub" the number is a length, and in "1 serving 1/2 cup" the unit comes second.
  const label = measure.label
    .toLowerCase()
    .replace(/^6 inch sub/, '1 sub')
    .replace(MINI_SIZE, 'mini')
    .replace(JUMBO_SIZE, 'jumbo');
  const innerLabel = label
    .replace(/^1 serving [\d.]+ oz bar/, '1 bar')
    .replace(/^1 serving,? \(?/, '');
  return parseLabel(innerLabel, measure.grams) ?? parseLabel(label, measure.grams);
}

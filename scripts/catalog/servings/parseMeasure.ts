import type { Measure } from '@/lib/nutrition/food';

import {
  GRAMS_PER_OUNCE,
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

const OUNCE_TOLERANCE_GRAMS = 1;

const COUNT_NOUNS = [...MEAL_NOUNS, ...SINGLE_SERVING_NOUNS, ...PIECE_NOUNS];
const LAST_NOUN = new RegExp(` (${COUNT_NOUNS.join('|')})$`);
const NOUNS = [...COUNT_NOUNS, 'cup'];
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

/** Replacements that put a known size and unit at the start of a label, applied in order. */
const LABEL_REWRITES: readonly (readonly [RegExp, string])[] = [
  [/^6 inch sub/, '1 sub'],
  [/\b(miniature|(fun|snack|bite)[ -]size)\b/, 'mini'],
  [/\b(king size|extra[ -]large)\b/, 'jumbo'],
  [/small\/regular/, 'regular'],
  [/^1 (double (?=\w+burger)|(hot dog|hamburger) (?=bun)|bun-size or griller )/, '1 '],
  [/^1 [a-z' ]+ (meal|dinner) \(/, '1 meal ('],
  [/^1 (sicle|single stick)/, '1 pop'],
  [/doughnut hole/, 'piece'],
  [/egg white/, 'white'],
  [/pretzel (?=stick|chip)|cracker jack /, ''],
  [/egg jumbo/, 'cookie'],
  [/full circle/, 'item'],
];

const QUANTITY_AND_TEXT = /^(\d+ \d+\/\d+|\d+\/\d+|\d*\.?\d+) (.+)$/;

/** Converts text such as "2", "0.5", "1/2" or "1 1/2" to a number. */
export function parseQuantity(text: string): number {
  return text.split(' ').reduce((sum, term) => {
    const [numerator, denominator = 1] = term.split('/').map(Number);
    return sum + numerator / denominator;
  }, 0);
}

function parseUnitName(text: string): Pick<HouseholdUnit, 'name' | 'modifier'> | null {
  const words = text.split(/[\s,()/]+/).filter((word) => word !== 'each');
  const [firstWord, secondWord] = words;
  if (SIZE_WORDS.has(firstWord)) {
    // Other words may precede the noun, as in "large or thick slice".
    const noun = UNIT_NAMES_BY_WORD.get(secondWord) ?? text.match(LAST_NOUN)?.[1];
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
  const unit = parseUnitName(text);
  if (!unit || !Number.isFinite(grams) || grams <= 0) return null;

  // An ounce with another weight is the edible part of an ounce with bone or shell.
  if (unit.name === 'oz' && Math.abs(grams - GRAMS_PER_OUNCE) > OUNCE_TOLERANCE_GRAMS) return null;
  return { ...unit, grams, isListedAsHalf: quantity === 0.5 };
}

/** Returns one unit of `measure`, or null if it cannot name a serving, as "1 roast" cannot. */
export function parseMeasure(measure: Measure): HouseholdUnit | null {
  const label = LABEL_REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    measure.label.toLowerCase()
  );
  // In "1 serving 1/2 cup" the unit comes second.
  const innerLabel = label
    .replace(/^1 serving,? [\d.]+ oz bar/, '1 bar')
    .replace(/^1 serving,? \(?/, '');
  return parseLabel(innerLabel, measure.grams) ?? parseLabel(label, measure.grams);
}

import { listPortions, MAX_PORTION_G } from './portion';
import type { FoodProfile, Serving } from '../food';
import { formatInteger, SOURCE_DIGITS } from '../numbers';
import { splitAmount } from '../parseAmount';
import { parseNumber, UNKNOWN_LOCALE, type NumberLocale } from '../parseNumber';
import { convertTypedUnit, normalizeUnitName } from '../typedUnits';

export type ParsedPortion =
  { portion: Serving; error?: never } | { portion?: never; error: string };

const CONVERTED_GRAMS_DIGITS = 4;
/** A note such as "(8 fl oz)", which is true only of the measure's own count. */
const MEASURE_NOTE = / ?\([^)]*\)/g;
const WORDS_WITH_SEPARATORS = /[\s,]*[^\s,]+/g;
const LEADING_UNIT = /^fl oz|^\w+/;

/** One of a household measure's units, such as a cup for the measure "0.5 cup, chopped". */
interface MeasureUnit {
  name: string;
  grams: number;
}

function listMeasureUnits(food: FoodProfile): MeasureUnit[] {
  return [food.serving, ...food.measures].flatMap(({ label, grams }) => {
    const { numberText, unitText } = splitAmount((label ?? '').replace(MEASURE_NOTE, ''));
    const count = parseNumber(numberText, UNKNOWN_LOCALE).value;
    return count ? [{ name: unitText, grams: grams / count }] : [];
  });
}

function splitUnitWords(name: string): string[] {
  return name
    .split(/[\s,]+/)
    .filter(Boolean)
    .map(normalizeUnitName);
}

/** Matches "cups" to the measure "cup, mashed", and names the result "cups, mashed". */
function findNamedUnit(units: readonly MeasureUnit[], unitText: string): MeasureUnit | null {
  const typedWords = splitUnitWords(unitText);
  const unit = units.find(({ name }) => {
    const words = splitUnitWords(name);
    return typedWords.every((word, index) => word === words[index]);
  });
  if (!unit) return null;
  const untypedWords = unit.name.match(WORDS_WITH_SEPARATORS)?.slice(typedWords.length) ?? [];
  return { name: unitText + untypedWords.join(''), grams: unit.grams };
}

/** Tries a weight, then a measure with the same words, then any measure of volume. */
function resolveUnit(food: FoodProfile, unitText: string): MeasureUnit | null {
  const weightGrams = convertTypedUnit(1, unitText, 'g');
  if (weightGrams !== null) return { name: unitText, grams: weightGrams };

  const units = listMeasureUnits(food);
  const namedUnit = findNamedUnit(units, unitText);
  if (namedUnit) return namedUnit;

  for (const { name, grams } of units) {
    const unitCount = convertTypedUnit(1, unitText, LEADING_UNIT.exec(name)?.[0] ?? name);
    if (unitCount !== null) return { name: unitText, grams: unitCount * grams };
  }
  return null;
}

function validatePortion(portion: Serving): ParsedPortion {
  if (portion.grams > 0 && portion.grams <= MAX_PORTION_G) return { portion };
  return { error: `A portion is more than 0 g and at most ${formatInteger(MAX_PORTION_G)} g.` };
}

/** Parses grams, another weight such as "4 oz", or a household measure such as "1/2 cup". */
export function parsePortion(food: FoodProfile, text: string, locale: NumberLocale): ParsedPortion {
  const listedPortion = listPortions(food).find(({ label }) => label === text.trim());
  if (listedPortion) return { portion: listedPortion };

  const { numberText, unitText } = splitAmount(text);
  if (numberText === '') return { error: 'Type an amount, such as 150 or 4 oz.' };
  const { value: count, error } = parseNumber(numberText, locale);
  if (error !== undefined) return { error };

  if (unitText === '' || convertTypedUnit(1, unitText, 'g') === 1) {
    return validatePortion({ label: null, grams: Number(count.toPrecision(SOURCE_DIGITS)) });
  }
  const unit = resolveUnit(food, unitText);
  if (!unit) {
    return { error: `This food has no weight for “${unitText}”. Type grams or ounces.` };
  }
  const grams = Number((count * unit.grams).toPrecision(CONVERTED_GRAMS_DIGITS));
  return validatePortion({ label: `${numberText} ${unit.name}`, grams });
}

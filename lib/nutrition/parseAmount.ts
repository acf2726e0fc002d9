import { parseNumber, UNKNOWN_LOCALE, type NumberLocale, type ParsedNumber } from './parseNumber';
import { convertTypedUnit } from './typedUnits';

export type ParsedAmount = ParsedNumber;

const FULL_WIDTH_CHARACTERS = /[！-～]/g;
/** A letter, a percent sign or a square unit such as ㎎. */
const UNIT_START = /[a-zµμ%㎀-㏟]/i;

/** Parses a typed amount such as "1 1/2 oz" and converts it to `unit`, which is also the default. */
export function parseAmount(
  input: string,
  unit: string,
  locale: NumberLocale = UNKNOWN_LOCALE
): ParsedAmount {
  // NFKC on the whole input would turn "10²" into "102" and "1½" into "11⁄2".
  const text = input.replace(FULL_WIDTH_CHARACTERS, (match) => match.normalize('NFKC')).trim();
  const [numberText] = text.split(UNIT_START);
  const typedUnit = text.slice(numberText.length);
  if (numberText === '' || /\d/.test(typedUnit)) {
    return { error: `Type one amount, such as 1.5 ${unit}.` };
  }

  const parsed = parseNumber(numberText, locale);
  if (parsed.error !== undefined || typedUnit === '') return parsed;
  const value = convertTypedUnit(parsed.value, typedUnit, unit);
  return value === null ? { error: `“${typedUnit}” cannot be converted to ${unit}.` } : { value };
}

/**
 * Parses an amount in a link, whose author's locale is unknown. A number in the form that the app
 * writes, such as "113.398", is never ambiguous.
 */
export function parseLinkAmount(text: string, unit: string): ParsedAmount {
  const value = Number(text);
  const isCanonical = Number.isFinite(value) && value >= 0 && String(value) === text;
  return isCanonical ? { value } : parseAmount(text, unit, UNKNOWN_LOCALE);
}

import { parseNumber, UNKNOWN_LOCALE, type NumberLocale, type ParsedNumber } from './parseNumber';
import { convertTypedUnit } from './typedUnits';

export type ParsedAmount = ParsedNumber;

const FULL_WIDTH_CHARACTERS = /[！-～]/g;
/** A letter, a percent sign or a square unit such as ㎎. */
const UNIT_START = /[a-zµμ%㎀-㏟]/i;

/** Splits "1 1/2 cups" into its number and its unit. Either can be empty. */
export function splitAmount(input: string): { numberText: string; unitText: string } {
  // NFKC on the whole input would turn "10²" into "102" and "1½" into "11⁄2".
  const text = input.replace(FULL_WIDTH_CHARACTERS, (match) => match.normalize('NFKC')).trim();
  const [numberText] = text.split(UNIT_START);
  return { numberText: numberText.trim(), unitText: text.slice(numberText.length) };
}

/** Parses a typed amount such as "1 1/2 oz" and converts it to `unit`, which is also the default. */
export function parseAmount(
  input: string,
  unit: string,
  locale: NumberLocale = UNKNOWN_LOCALE
): ParsedAmount {
  const { numberText, unitText } = splitAmount(input);
  if (numberText === '' || /\d/.test(unitText)) {
    return { error: `Type one amount, such as 1.5 ${unit}.` };
  }

  const parsed = parseNumber(numberText, locale);
  if (parsed.error !== undefined || unitText === '') return parsed;
  const value = convertTypedUnit(parsed.value, unitText, unit);
  return value === null ? { error: `“${unitText}” cannot be converted to ${unit}.` } : { value };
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

export type ParsedAmount = { value: number; error?: never } | { value?: never; error: string };

const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;
// The app itself shows values such as 1.086, so a point is in doubt only before a round hundred.
const AMBIGUOUS_POINT = /^[1-9]\d{0,2}\.\d00$/;
const COMMA_THOUSANDS = /^[1-9]\d{0,2}(,\d{3})+\.\d+$/;
const POINT_THOUSANDS = /^[1-9]\d{0,2}(\.\d{3})+,\d+$/;
const PLAIN_DECIMAL = /^(\d+[.,]?\d{0,12}|[.,]\d{1,12})$/;

function removeThousandsSeparators(text: string): string {
  if (COMMA_THOUSANDS.test(text)) return text.replace(/,/g, '');
  if (POINT_THOUSANDS.test(text)) return text.replace(/\./g, '');
  return text;
}

/** Parses a typed non-negative number with either decimal mark, optionally followed by `unit`. */
export function parseAmount(input: string, unit: string): ParsedAmount {
  const compact = input
    .normalize('NFKC')
    .trim()
    .replace(/\s+(?=\d{3}|\D)/g, '')
    .toLowerCase();
  const text = compact.endsWith(unit.toLowerCase()) ? compact.slice(0, -unit.length) : compact;

  if (AMBIGUOUS_COMMA.test(text) || AMBIGUOUS_POINT.test(text)) {
    const asInteger = text.replace(/[.,]/, '');
    const asDecimal = Number(text.replace(',', '.'));
    return { error: `“${text}” can be read two ways. Type ${asInteger} or ${asDecimal}.` };
  }
  if (/^[-−]/.test(text)) return { error: 'An amount cannot be negative.' };

  const decimal = removeThousandsSeparators(text);
  if (!PLAIN_DECIMAL.test(decimal)) return { error: `Type an amount in ${unit}, such as 1.5.` };
  return { value: Number(decimal.replace(',', '.')) };
}

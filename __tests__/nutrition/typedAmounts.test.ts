import fc from 'fast-check';

import { parseAmount, parseLinkAmount } from '@/lib/nutrition/parseAmount';
import { formatEditableNumber, UNKNOWN_LOCALE } from '@/lib/nutrition/parseNumber';

const LOCALES = {
  'en-US': { decimalSeparator: '.', digitGroupingSeparator: ',' },
  'de-DE': { decimalSeparator: ',', digitGroupingSeparator: '.' },
  'fr-FR': { decimalSeparator: ',', digitGroupingSeparator: '\u202f' },
  unknown: UNKNOWN_LOCALE,
};

describe.each(Object.entries(LOCALES))('in the %s locale', (_name, locale) => {
  test.each([
    ['1.5', 1.5],
    ['1,5', 1.5],
    [',5', 0.5],
    ['0', 0],
    ['0,125', 0.125],
    ['140.', 140],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1,000,000', 1_000_000],
    ['1 500', 1500],
    ['1\u202f500', 1500],
    ['１２．５', 12.5],
    ['1/2', 0.5],
    ['1/3', 1 / 3],
    ['1 1/2', 1.5],
    ['½', 0.5],
    ['1½', 1.5],
  ])('"%s" is parsed as %d', (text, expected) => {
    expect(parseAmount(text, 'mg', locale)).toEqual({ value: expected });
  });

  test.each([
    ...['', '.', 'abc', '-1', '1e3', '0x10', 'Infinity', '1.2.3', '1,2,3', '1,000,5', '1 5'],
    ...['10²', '1/0', '1/', '1/2/3', '1.5/2', '2-3', '1 lb 4 oz', '9'.repeat(400)],
  ])('"%s" is rejected', (text) => {
    expect(parseAmount(text, 'mg', locale)).toEqual({ error: expect.any(String) });
  });
});

describe('a separator before three digits', () => {
  test.each([
    ['1,000', 'en-US', 1000],
    ['1.130', 'en-US', 1.13],
    ['1.130', 'de-DE', 1130],
    ['1,500', 'de-DE', 1.5],
    ['1,500', 'fr-FR', 1.5],
  ] as const)('"%s" in %s is %d', (text, localeName, expected) => {
    expect(parseAmount(text, 'g', LOCALES[localeName])).toEqual({ value: expected });
  });

  test.each([
    ['1.130', 'unknown', '1130 or 1.13'],
    ['1,500', 'unknown', '1500 or 1.5'],
    ['1.500', 'fr-FR', '1500 or 1.5'],
  ] as const)('"%s" in the %s locale is rejected with both readings', (text, name, expected) => {
    expect(parseAmount(text, 'g', LOCALES[name]).error).toContain(expected);
  });
});

describe('units', () => {
  test.each([
    [' 140 MG ', 'mg', 140],
    ['4 oz', 'g', 113.3980925],
    ['4 oz.', 'g', 113.3980925],
    ['1/2 lb', 'g', 226.796185],
    ['2 pounds', 'g', 907.18474],
    ['1.1kg', 'g', 1100],
    ['2.3 g', 'mg', 2300],
    ['400 \u00b5g', 'mcg', 400],
    ['400 \u03bcg', 'mg', 0.4],
    ['400 ug', 'mcg', 400],
    ['140㎎', 'mg', 140],
    ['418.4 kJ', 'kcal', 100],
    ['5 %', '%', 5],
  ])('"%s" in %s is %d', (text, unit, expected) => {
    expect(parseAmount(text, unit)).toEqual({ value: expected });
  });

  test.each([
    ['8 fl oz', 'g', 'fl oz'],
    ['400 IU', 'mcg', 'IU'],
    ['140 mg', '%', 'mg'],
    ['5 kcal', 'g', 'kcal'],
  ])('"%s" in %s is rejected, naming its unit', (text, unit, typedUnit) => {
    expect(parseAmount(text, unit).error).toBe(`“${typedUnit}” cannot be converted to ${unit}.`);
  });
});

describe('an amount in a link', () => {
  test.each([
    ['113.398', 113.398],
    ['140mg', 140],
    ['0.14g', 140],
    ['1,5', 1.5],
  ])('"%s" is %d mg', (text, expected) => {
    expect(parseLinkAmount(text, 'mg')).toEqual({ value: expected });
  });

  test.each(['1,000', '1.500', '-5', 'NaN', 'Infinity', ''])('"%s" is rejected', (text) => {
    expect(parseLinkAmount(text, 'mg')).toEqual({ error: expect.any(String) });
  });
});

test.each(['en-US', 'de-DE', 'fr-FR'] as const)('editable text round-trips in %s', (name) => {
  const locale = LOCALES[name];
  const property = fc.property(fc.integer({ min: 0, max: 999_999 }), (thousandths) => {
    const value = thousandths / 1000;
    expect(parseAmount(formatEditableNumber(value, locale), 'g', locale)).toEqual({ value });
  });
  fc.assert(property, { seed: 1 });
});

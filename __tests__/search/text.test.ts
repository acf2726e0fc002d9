import fc from 'fast-check';

import { splitByMatches } from '@/lib/search/highlight';
import { normalizeText } from '@/lib/search/normalizeText';

function bracketMatches(text: string, terms: string[]): string {
  return splitByMatches(text, terms.map(normalizeText))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('normalizeText', () => {
  it.each([
    ['Crème Fraîche', 'creme fraiche'],
    ['  Beef, 1/8" fat (raw) ', 'beef 1 8 fat raw'],
    ['김치, 배추', '김치 배추'.normalize('NFD')],
    ['Milk, 3.25 percent.', 'milk 3.25%'],
    ['M & M’s', 'mms'],
    ['🥦*_', ''],
  ])('maps "%s" to "%s"', (text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });
});

describe('splitByMatches', () => {
  it.each([
    ['a prefix', 'Spinach', ['spin'], '[Spin]ach'],
    ['a substring', 'Strawberries', ['berr'], 'Straw[berr]ies'],
    ['word starts in preference to substrings', 'Duck egg, fresh', ['e'], 'Duck [e]gg, fresh'],
    ['accented letters', 'Pâté, liver', ['pate', 'liver'], '[Pâté], [liver]'],
    ['overlapping terms as one segment', 'Soymilk', ['soy', 'soymilk'], '[Soymilk]'],
    ['Hangul', '배추김치', ['김치'], '배추[김치]'],
    ['a match after an emoji', '🥦 Broccoli', ['broc'], '🥦 [Broc]coli'],
    ['nothing for an empty term', 'Egg', [''], 'Egg'],
  ])('marks %s', (_, text, terms, expected) => {
    expect(bracketMatches(text, terms)).toBe(expected);
  });

  it('preserves any text', () => {
    const anyText = fc.string({ unit: 'grapheme' });
    fc.assert(
      fc.property(anyText, fc.array(fc.string({ maxLength: 2 })), (text, terms) => {
        expect(
          splitByMatches(text, terms)
            .map((segment) => segment.text)
            .join('')
        ).toBe(text);
      })
    );
  });
});

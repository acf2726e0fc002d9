const NON_ASCII = /[^\x20-\x7e]/;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
/** Everything except digits, Latin and Greek letters, Hangul and Chinese characters. */
const SEPARATORS =
  /[^a-z0-9\u00df-\u00f6\u00f8-\u024f\u03b1-\u03c9\u3131-\u318e\u4e00-\u9fff\uac00-\ud7a3]+/g;

/** Returns `text` in lower case, without accents, with single spaces in place of punctuation. */
export function normalizeText(text: string): string {
  // Decomposition also splits Hangul syllables into letters, which NFC composes again.
  const unaccented = NON_ASCII.test(text)
    ? text.normalize('NFD').replace(COMBINING_ACCENTS, '').normalize('NFC')
    : text;
  return unaccented.toLowerCase().replace(SEPARATORS, ' ').trim();
}

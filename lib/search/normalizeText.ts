const NON_ASCII = /[^\x20-\x7e]/;
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'`‘’]/g;
/** An ampersand inside an abbreviation, such as "m&ms" or "pb & j". */
const JOINING_AMPERSAND = /\b([a-z]{1,2}) ?& ?([a-z]{1,2})\b/g;
/** Punctuation, symbols and emoji. Any other character is part of a word, whatever its script. */
const SEPARATORS =
  /(?:[\0-$&-\-/:-@[-`{-¿×÷،؛؟।॥\u2000-\u2bff\u3000-\u3004\u3008-\u303f・\ufe00-\ufe6f]|[\ud83c-\ud83e][\udc00-\udfff]?|\.(?!\d))+/g;

/** Lower-cases `text`, removes accents and apostrophes, and splits Hangul syllables into letters. */
export function foldCharacters(text: string): string {
  const decomposedText = NON_ASCII.test(text) ? text.normalize('NFKD') : text;
  return decomposedText.toLowerCase().replace(ACCENTS_AND_APOSTROPHES, '');
}

/** Returns the folded words of `text`, separated by single spaces. "3.25%" is one word. */
export function normalizeText(text: string): string {
  return foldCharacters(text)
    .replace(JOINING_AMPERSAND, '$1$2')
    .replace(/(\d) ?(%|per ?cent\b)/g, '$1% ')
    .replace(SEPARATORS, ' ')
    .trim();
}

import { normalizeText } from './normalizeText';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` into consecutive segments and marks those that equal one of `matchedTerms`. */
export function splitByMatches(text: string, matchedTerms: readonly string[]): TextSegment[] {
  const characters = text.split('');
  const normalized = characters.map((character) => normalizeText(character)[0] ?? ' ').join('');
  const matchFlags = characters.map(() => false);
  for (const term of matchedTerms) {
    const start = normalized.indexOf(term);
    if (start >= 0) matchFlags.fill(true, start, start + term.length);
  }
  const segments: TextSegment[] = [];
  characters.forEach((character, index) => {
    if (index > 0 && matchFlags[index] === matchFlags[index - 1]) {
      segments[segments.length - 1].text += character;
    } else {
      segments.push({ text: character, isMatch: matchFlags[index] });
    }
  });
  return segments;
}

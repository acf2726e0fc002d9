import { foldCharacters } from './normalizeText';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/**
 * Splits `text` into consecutive segments. A term is marked wherever it starts a word, or else at
 * its first occurrence inside a word.
 */
export function splitByMatches(text: string, matchedTerms: readonly string[]): TextSegment[] {
  if (matchedTerms.length === 0) return [{ text, isMatch: false }];
  const { foldedText, textOffsets } = foldWithOffsets(text);
  const matchFlags = new Array<boolean>(text.length).fill(false);
  for (const term of matchedTerms) {
    for (const offset of findMatchOffsets(foldedText, term)) {
      matchFlags.fill(true, textOffsets[offset], textOffsets[offset + term.length - 1] + 1);
    }
  }

  const segments: TextSegment[] = [];
  let start = 0;
  for (let end = 1; end <= text.length; end += 1) {
    if (end === text.length || matchFlags[end] !== matchFlags[start]) {
      segments.push({ text: text.slice(start, end), isMatch: matchFlags[start] });
      start = end;
    }
  }
  return segments;
}

/** `textOffsets` holds the offset in `text` of each character of `foldedText`. */
function foldWithOffsets(text: string): { foldedText: string; textOffsets: number[] } {
  let foldedText = '';
  const textOffsets: number[] = [];
  for (let offset = 0; offset < text.length; offset += 1) {
    foldedText += foldCharacters(text[offset]);
    while (textOffsets.length < foldedText.length) textOffsets.push(offset);
  }
  return { foldedText, textOffsets };
}

function findMatchOffsets(text: string, term: string): number[] {
  if (term === '') return [];
  const offsets: number[] = [];
  for (let offset = text.indexOf(term); offset >= 0; offset = text.indexOf(term, offset + 1)) {
    offsets.push(offset);
  }
  const wordStartOffsets = offsets.filter((offset) => offset === 0 || /\W/.test(text[offset - 1]));
  return wordStartOffsets.length > 0 ? wordStartOffsets : offsets.slice(0, 1);
}

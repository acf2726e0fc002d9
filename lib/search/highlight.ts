import { normalizeText } from './normalizeText';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/**
 * Splits `text` into consecutive segments. A term is marked wherever it starts a word, or else at
 * its first occurrence inside a word.
 */
export function splitByMatches(text: string, matchedTerms: readonly string[]): TextSegment[] {
  const normalizedText = normalizeEachCharacter(text);
  const matchFlags = new Array<boolean>(text.length).fill(false);
  for (const term of matchedTerms) {
    for (const offset of findMatchOffsets(normalizedText, term)) {
      matchFlags.fill(true, offset, offset + term.length);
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

/** Normalizes `text` without changing the offset of any character. */
function normalizeEachCharacter(text: string): string {
  return text
    .replace(/[^A-Za-z0-9 ]/g, (character) => normalizeText(character).charAt(0) || ' ')
    .toLowerCase();
}

function findMatchOffsets(text: string, term: string): number[] {
  if (term === '') return [];
  const offsets: number[] = [];
  for (let offset = text.indexOf(term); offset >= 0; offset = text.indexOf(term, offset + 1)) {
    offsets.push(offset);
  }
  const wordStartOffsets = offsets.filter((offset) => offset === 0 || text[offset - 1] === ' ');
  return wordStartOffsets.length > 0 ? wordStartOffsets : offsets.slice(0, 1);
}

/** The mean width of a character in the caption font. */
const CHARACTER_WIDTH = 5.9;

/** Counts a Hangul syllable as two characters, since it is twice as wide as a Latin one. */
export function measureLength(text: string): number {
  return text.length + (text.match(/[\uac00-\ud7a3]/g)?.length ?? 0);
}

/** Estimates how many characters fit on one caption line of `width`. */
export function estimateMaxLength(width: number, fontScale: number): number {
  return width / (CHARACTER_WIDTH * fontScale);
}

/** Returns the first of `candidates` that is within `maxLength`, or else the last one. */
export function selectFittingText(candidates: readonly string[], maxLength: number): string {
  return (
    candidates.find((text) => measureLength(text) <= maxLength) ?? candidates[candidates.length - 1]
  );
}

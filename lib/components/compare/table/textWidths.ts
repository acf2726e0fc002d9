import { sumValues } from '@/lib/nutrition/numbers';

/** Advance widths of Inter Semibold in ems, rounded up. Digits are tabular. */
const CHARACTER_CLASSES: readonly [characters: string, width: number][] = [
  ["iljI.,:’' ", 0.29],
  ['tfr()/', 0.4],
  ['abcdeghknopqsuvxyz', 0.6],
  ['0123456789', 0.65],
  ['ABCDEFGHJKLNOPQRSTUVXYZ', 0.72],
];
const DEFAULT_CHARACTER_WIDTH = 0.95;

const CHARACTER_WIDTHS = new Map(
  CHARACTER_CLASSES.flatMap(([characters, width]) =>
    Array.from(characters, (character) => [character, width] as const)
  )
);

/** The font size and letter spacing of the text styles that the table uses. */
const TEXT_METRICS = {
  cell: { fontSize: 13, letterSpacing: -0.4 },
  // The regular weight is narrower than the semibold one.
  small: { fontSize: 13, letterSpacing: -0.3 },
  tiny: { fontSize: 11, letterSpacing: 0 },
};

/**
 * Estimates the width of the widest of `texts`, before font scaling. A layout that waited for
 * measurements would paint once with broken words.
 */
export function estimateMaxWidth(
  texts: readonly string[],
  variant: keyof typeof TEXT_METRICS
): number {
  const { fontSize, letterSpacing } = TEXT_METRICS[variant];
  const getAdvance = (character: string): number =>
    (CHARACTER_WIDTHS.get(character) ?? DEFAULT_CHARACTER_WIDTH) * fontSize + letterSpacing;
  return Math.max(0, ...texts.map((text) => sumValues(Array.from(text, getAdvance))));
}

/** Splits `text` where a line can break. */
export function splitAtBreaks(text: string): string[] {
  return text.split(/[ -]/);
}

/** Character widths of Inter SemiBold in em, rounded up. The first match applies. */
const CHARACTER_WIDTHS: readonly [RegExp, number][] = [
  [/[ijlI.,'’ ]/, 0.29],
  [/[frt()-]/, 0.42],
  [/[mwMW%]/, 0.96],
  [/[a-z]/, 0.61],
  [/[\d+−]/, 0.67],
  [/[ -ÿ]/, 0.74],
];

/** A phone measures text only after it is mounted, which is too late for placing labels. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) {
    width += CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? 1;
  }
  return Math.ceil(width * fontSize);
}

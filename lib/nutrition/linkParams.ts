/** The query parameters of a link. */
export type LinkParams = Readonly<Record<string, string | undefined>>;

export interface ParsedLink<View> {
  view: View;
  /** The parts that were not applied, each as the link wrote it: "basis=wet". */
  ignoredParams: string[];
}

const TRAILING_PUNCTUATION = /[.,;!)\s]{1,8}$/;

export function formatFlag(isEnabled: boolean): string {
  return isEnabled ? '1' : '';
}

export function parseFlag(text: string | undefined): boolean {
  return parseOption(text, ['1', 'true']) !== undefined;
}

/** Ignores case, spaces, and punctuation that a link picks up from the sentence around it. */
export function parseId(text: string | undefined): string {
  return text?.replace(TRAILING_PUNCTUATION, '').trim().toLowerCase() ?? '';
}

/** Matches `text` to one of `options`, as `parseId` normalises it. */
export function parseOption<T extends string>(
  text: string | undefined,
  options: readonly T[]
): T | undefined {
  return options.find((option) => parseId(option) === parseId(text));
}

/** Returns the `options` that `text` lists, in the order of `options`. */
export function parseOptionList<T extends string>(
  text: string | undefined,
  options: readonly T[],
  separator = ','
): T[] {
  const listed = (text ?? '').split(separator).map(parseId);
  return options.filter((option) => listed.includes(parseId(option)));
}

export function omitEmptyParams(params: LinkParams): Record<string, string> {
  const entries = Object.entries(params).flatMap(([key, value]) => (value ? [[key, value]] : []));
  return Object.fromEntries(entries);
}

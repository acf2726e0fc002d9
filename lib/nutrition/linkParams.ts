/** The query parameters of a link. */
export type LinkParams = Readonly<Record<string, string | undefined>>;

export function formatFlag(isEnabled: boolean): string {
  return isEnabled ? '1' : '';
}

export function parseFlag(text: string | undefined): boolean {
  return parseOption(text, ['1', 'true']) !== undefined;
}

export function parseId(text: string | undefined): string {
  return text?.trim().toLowerCase() ?? '';
}

/** Matches `text` to one of `options`, ignoring case and surrounding spaces. */
export function parseOption<T extends string>(
  text: string | undefined,
  options: readonly T[]
): T | undefined {
  return options.find((option) => option.toLowerCase() === parseId(text));
}

/** Returns the `options` that `text` lists, in the order of `options`. */
export function parseOptionList<T extends string>(
  text: string | undefined,
  options: readonly T[],
  separator = ','
): T[] {
  const listed = (text ?? '').split(separator).map(parseId);
  return options.filter((option) => listed.includes(option.toLowerCase()));
}

export function omitEmptyParams(params: LinkParams): Record<string, string> {
  const entries = Object.entries(params).flatMap(([key, value]) => (value ? [[key, value]] : []));
  return Object.fromEntries(entries);
}

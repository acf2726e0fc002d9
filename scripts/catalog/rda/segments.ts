/** Splits a name at each comma that is outside parentheses. */
export function splitSegments(name: string): string[] {
  return name.split(/,(?![^(]*\))/).map((segment) => segment.trim());
}

/** "Oat (gwiri)" gives "Oat". */
export function removeParenthetical(segment: string): string {
  return segment.replace(/ ?\(.*\)/, '');
}

/** "Oat (gwiri)" gives "gwiri". */
export function getParenthetical(segment: string): string | null {
  return /\((.*)\)/.exec(segment)?.[1] ?? null;
}

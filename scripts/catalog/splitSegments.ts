/** Splits a name at each comma or semicolon that is outside parentheses. */
export function splitSegments(name: string): string[] {
  return name
    .split(/[,;](?![^(]*\))/)
    .map((segment) => segment.trim())
    .filter(Boolean);
}

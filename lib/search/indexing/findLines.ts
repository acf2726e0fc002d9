/** Returns the lines of `text` that contain `substring`, which must not be empty. */
export function findLines(text: string, substring: string): string[] {
  const lines: string[] = [];
  let offset = text.indexOf(substring);
  while (offset >= 0) {
    const lineEnd = text.indexOf('\n', offset);
    const end = lineEnd < 0 ? text.length : lineEnd;
    lines.push(text.slice(text.lastIndexOf('\n', offset) + 1, end));
    offset = text.indexOf(substring, end);
  }
  return lines;
}

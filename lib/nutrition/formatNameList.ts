import { formatInteger } from './numbers';

/** Returns a text such as “A”, “B” and 3 more. */
export function formatNameList(names: readonly string[], maxCount = 10): string {
  const parts = names.slice(0, maxCount).map((name) => `“${name}”`);
  if (names.length > maxCount) parts.push(`${formatInteger(names.length - maxCount)} more`);
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts.join('');
}

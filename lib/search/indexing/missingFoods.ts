import { getPhraseKey } from '../words';

/** A known food that an index lacks, with the titles of similar foods. */
export type MissingFood = readonly [nameKey: string, similarTitles: readonly string[]];

/** Returns a key for normalized `words` that ignores spaces, which vary in Korean and in loanwords. */
export function getNameKey(words: readonly string[]): string {
  return getPhraseKey(words).replace(/ /g, '');
}

/** Writes a line for each list of titles: its keys, each between tabs, and then the list as JSON. */
export function serializeMissingFoods(missingFoods: readonly MissingFood[]): string {
  const keysByTitles = new Map<string, string>();
  for (const [nameKey, similarTitles] of missingFoods) {
    const titles = JSON.stringify(similarTitles);
    keysByTitles.set(titles, `${keysByTitles.get(titles) ?? '\t'}${nameKey}\t`);
  }
  return Array.from(keysByTitles, ([titles, keys]) => `${keys}${titles}\n`).join('');
}

/** Looks `words` up in the serialized `text`. Returns null unless they name a missing food. */
export function findSimilarTitles(text: string, words: readonly string[]): string[] | null {
  const offset = text.indexOf(`\t${getNameKey(words)}\t`);
  if (offset < 0) return null;
  return JSON.parse(text.slice(text.indexOf('[', offset), text.indexOf('\n', offset))) as string[];
}

import type { TermEntry } from './termDictionary';

/** Inverts each document's gains by term into one entry for each term, sorted by term. */
export function buildTermEntries(
  documentGains: readonly ReadonlyMap<string, number>[]
): TermEntry[] {
  const entries = new Map<string, TermEntry>();
  documentGains.forEach((gains, documentIndex) => {
    gains.forEach((gain, term) => {
      const entry = entries.get(term) ?? { term, documentIndexes: [], gains: [] };
      entry.documentIndexes.push(documentIndex);
      entry.gains.push(Math.round(gain));
      entries.set(term, entry);
    });
  });
  return Array.from(entries.values()).sort((first, second) => (first.term < second.term ? -1 : 1));
}

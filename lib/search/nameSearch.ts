import { normalizeText } from './normalizeText';

export interface NameSearchResult<T> {
  items: T[];
  matchedTerms: readonly string[];
}

export function createNameSearch<T extends { name: string; synonyms: readonly string[] }>(
  items: readonly T[]
): (query: string) => NameSearchResult<T> {
  const texts = items.map((item) => normalizeText([item.name, ...item.synonyms].join(' ')));
  return (query) => {
    const matchedTerms = normalizeText(query).split(' ').filter(Boolean);
    return {
      items: items.filter((_, index) => matchedTerms.every((term) => texts[index].includes(term))),
      matchedTerms,
    };
  };
}

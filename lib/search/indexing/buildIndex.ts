import { formatChunkedArray } from '@/lib/nutrition/chunkedArray';

import { serializeMissingFoods } from './missingFoods';
import {
  INDEX_CHUNK_SIZE,
  type Detail,
  type DocumentHead,
  type IndexParts,
  type Lexicon,
  type Posting,
} from './searchIndex';
import { splitWords } from '../words';

export interface DetailText {
  kind: number;
  text: string;
}

/** One search result, such as a generic food. */
export interface SearchDocument {
  /** The title, then its other names. */
  names: readonly string[];
  /** In order of typicality. `index` identifies the form to the caller. */
  forms: readonly { index: number; details: readonly DetailText[] }[];
}

interface DetailWords {
  kind: number;
  words: string[];
  formOffsets: Set<number>;
}

/** Lists each distinct detail once, unless it only repeats words of the title. */
function mergeDetails({ names, forms }: SearchDocument): DetailWords[] {
  const titleWords = splitWords(names[0]);
  const detailsByKey = new Map<string, DetailWords>();
  forms.forEach(({ details }, formOffset) => {
    for (const { kind, text } of details) {
      const words = splitWords(text);
      if (words.every((word) => titleWords.includes(word))) continue;
      const key = `${kind} ${words.join(' ')}`;
      const detail = detailsByKey.get(key) ?? { kind, words, formOffsets: new Set() };
      detail.formOffsets.add(formOffset);
      detailsByKey.set(key, detail);
    }
  });
  return [...detailsByKey.values()];
}

function formatEntries(entries: readonly unknown[]): string {
  const entryTexts = entries.map((entry) => JSON.stringify(entry));
  return formatChunkedArray(entryTexts, INDEX_CHUNK_SIZE);
}

export function buildIndex(documents: readonly SearchDocument[], lexicon: Lexicon): IndexParts {
  const namesByDocument = documents.map(({ names }) => names.map(splitWords));
  const detailsByDocument = documents.map(mergeDetails);

  const postings = new Map<string, Posting>();
  namesByDocument.forEach((names, documentIndex) => {
    const nameWords = names.flat();
    const detailWords = detailsByDocument[documentIndex].flatMap(({ words }) => words);
    for (const word of new Set([...nameWords, ...detailWords])) {
      const [wasName, inNames, inDetailsOnly]: Posting = postings.get(word) ?? [0, [], []];
      (nameWords.includes(word) ? inNames : inDetailsOnly).push(documentIndex);
      const isName = names.some((words) => words.length === 1 && words[0] === word);
      postings.set(word, [isName ? 1 : wasName, inNames, inDetailsOnly]);
    }
  });

  const terms = [...postings.keys()].sort();
  const termIds = new Map(terms.map((term, termId) => [term, termId]));
  const encodeWords = (words: string[]): number[] =>
    words.flatMap((word) => termIds.get(word) ?? []);
  const heads = documents.map(({ forms }, documentIndex): DocumentHead => [
    namesByDocument[documentIndex].map(encodeWords),
    forms.map((form) => form.index),
  ]);
  const details = detailsByDocument.map((documentDetails) =>
    documentDetails.map(({ kind, words, formOffsets }): Detail => [
      kind,
      encodeWords(words),
      [...formOffsets],
    ])
  );
  return {
    terms: terms.join('\n'),
    postings: formatEntries(terms.map((term) => postings.get(term))),
    heads: formatEntries(heads),
    details: formatEntries(details),
    lexicon: JSON.stringify({ wordRules: lexicon.wordRules }),
    missingFoods: serializeMissingFoods(lexicon.missingFoods),
  };
}

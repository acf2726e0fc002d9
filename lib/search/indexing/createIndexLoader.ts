import { INDEX_PART_KEYS, openIndex, type IndexParts, type SearchIndex } from './searchIndex';

export type ReadIndexPart = (partKey: keyof IndexParts) => Promise<string>;

async function loadIndex(readIndexPart: ReadIndexPart): Promise<SearchIndex> {
  const entries = await Promise.all(
    INDEX_PART_KEYS.map(async (partKey) => [partKey, await readIndexPart(partKey)])
  );
  return openIndex(Object.fromEntries(entries) as IndexParts);
}

/** Returns a function that loads the index once. If that fails, the next call retries. */
export function createIndexLoader(readIndexPart: ReadIndexPart): () => Promise<SearchIndex> {
  let indexPromise: Promise<SearchIndex> | null = null;
  return () => {
    indexPromise ??= loadIndex(readIndexPart).catch((error: unknown) => {
      indexPromise = null;
      throw error;
    });
    return indexPromise;
  };
}

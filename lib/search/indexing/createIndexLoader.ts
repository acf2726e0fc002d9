import { NAME_INDEX_PART_KEYS, type NameIndex } from './nameIndex';
import { INDEX_PART_KEYS, openIndex, type IndexParts, type SearchIndex } from './searchIndex';

export type ReadIndexPart<Key = keyof IndexParts | keyof NameIndex> = (
  partKey: Key
) => Promise<string>;

async function readParts<Key extends string>(
  partKeys: readonly Key[],
  readIndexPart: ReadIndexPart<Key>
): Promise<Record<Key, string>> {
  const entries = await Promise.all(
    partKeys.map(async (partKey) => [partKey, await readIndexPart(partKey)])
  );
  return Object.fromEntries(entries) as Record<Key, string>;
}

/** Returns a function that calls `loadIndex` once. If that fails, the next call retries. */
function cacheIndex<Index>(loadIndex: () => Promise<Index>): () => Promise<Index> {
  let indexPromise: Promise<Index> | null = null;
  return () => {
    indexPromise ??= loadIndex().catch((error: unknown) => {
      indexPromise = null;
      throw error;
    });
    return indexPromise;
  };
}

export function createIndexLoader(
  readIndexPart: ReadIndexPart<keyof IndexParts>
): () => Promise<SearchIndex> {
  return cacheIndex(async () => openIndex(await readParts(INDEX_PART_KEYS, readIndexPart)));
}

export function createNameIndexLoader(
  readIndexPart: ReadIndexPart<keyof NameIndex>
): () => Promise<NameIndex> {
  return cacheIndex(() => readParts(NAME_INDEX_PART_KEYS, readIndexPart));
}

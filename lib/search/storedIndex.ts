import type { SearchIndex } from './scoreDocuments';
import { TermDictionary, type TermEntry } from './termDictionary';

interface IndexHeader {
  baseCosts: readonly number[];
  termPartCount: number;
}

const HEADER_PART_KEY = 'header';
/** Small enough that one part loads within a frame on Hermes. */
const TERMS_PER_PART = 400;

const getTermPartKey = (partIndex: number): string => `terms-${partIndex}`;

/** Returns the index as JSON parts by part key. */
export function serializeIndex(
  baseCosts: readonly number[],
  entries: readonly TermEntry[]
): Map<string, string> {
  const termPartCount = Math.ceil(entries.length / TERMS_PER_PART);
  const header: IndexHeader = { baseCosts, termPartCount };
  const parts = new Map([[HEADER_PART_KEY, JSON.stringify(header)]]);
  for (let partIndex = 0; partIndex < termPartCount; partIndex += 1) {
    const partEntries = entries.slice(partIndex * TERMS_PER_PART, (partIndex + 1) * TERMS_PER_PART);
    parts.set(getTermPartKey(partIndex), JSON.stringify(partEntries));
  }
  return parts;
}

/** Loads the parts that `serializeIndex` wrote, yielding to the event loop between them. */
export async function loadIndex(
  readIndexPart: (partKey: string) => Promise<string>
): Promise<SearchIndex> {
  const header = JSON.parse(await readIndexPart(HEADER_PART_KEY)) as IndexHeader;
  const termParts = await Promise.all(
    Array.from({ length: header.termPartCount }, (_, partIndex) =>
      readIndexPart(getTermPartKey(partIndex))
    )
  );
  const dictionary = new TermDictionary();
  for (let partIndex = 0; partIndex < termParts.length; partIndex += 1) {
    if (partIndex > 0) await yieldToEventLoop();
    dictionary.addEntries(JSON.parse(termParts[partIndex]) as TermEntry[]);
  }
  return { dictionary, baseCosts: new Float64Array(header.baseCosts) };
}

/** Returns a function that loads the index once. If that fails, the next call retries. */
export function createIndexLoader(
  readIndexPart: (partKey: string) => Promise<string>
): () => Promise<SearchIndex> {
  let indexPromise: Promise<SearchIndex> | null = null;
  return () => {
    indexPromise ??= loadIndex(readIndexPart).catch((error: unknown) => {
      indexPromise = null;
      throw error;
    });
    return indexPromise;
  };
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

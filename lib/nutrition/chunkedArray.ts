// A chunked array is a text from which a few values can be parsed without scanning the others. It
// has the offset of each chunk and of the text's end as fixed-width numbers, and then a JSON array.

const OFFSET_RADIX = 36;
const OFFSET_WIDTH = 5;
/** A shorter text is parsed whole. */
const MAX_UNCHUNKED_LENGTH = 2000;

export interface ChunkedArray<Value> {
  /** Parses the chunk that holds the value, on its first use. */
  readValue(index: number): Value;
  listValues(): readonly Value[];
}

/** Each of `valueTexts` is the JSON of one value. */
export function formatChunkedArray(valueTexts: readonly string[], chunkSize: number): string {
  const formatOffset = (offset: number): string =>
    offset.toString(OFFSET_RADIX).padStart(OFFSET_WIDTH, '0');
  const chunkCount = Math.ceil(valueTexts.length / chunkSize);
  let header = '';
  let offset = (chunkCount + 1) * OFFSET_WIDTH + '['.length;
  valueTexts.forEach((text, index) => {
    if (index % chunkSize === 0) header += formatOffset(offset);
    offset += text.length + ','.length;
  });
  return `${header}${formatOffset(offset)}[${valueTexts.join()}]`;
}

export function openChunkedArray<Value>(text: string, chunkSize: number): ChunkedArray<Value> {
  const chunksByIndex = new Map<number, Value[]>();
  let allValues: Value[] | undefined;

  function readOffset(chunkIndex: number): number {
    const start = chunkIndex * OFFSET_WIDTH;
    return parseInt(text.slice(start, start + OFFSET_WIDTH), OFFSET_RADIX);
  }

  function parseChunk(chunkIndex: number): Value[] {
    const chunkText = text.slice(readOffset(chunkIndex), readOffset(chunkIndex + 1) - 1);
    const chunk = JSON.parse('[' + chunkText + ']') as Value[];
    chunksByIndex.set(chunkIndex, chunk);
    return chunk;
  }

  function listValues(): Value[] {
    return (allValues ??= JSON.parse(text.slice(readOffset(0) - 1)) as Value[]);
  }

  function readValue(index: number): Value {
    if (allValues) return allValues[index];
    if (text.length <= MAX_UNCHUNKED_LENGTH) return listValues()[index];
    const chunkIndex = (index / chunkSize) | 0;
    const chunk = chunksByIndex.get(chunkIndex) ?? parseChunk(chunkIndex);
    return chunk[index - chunkIndex * chunkSize];
  }

  return { readValue, listValues };
}

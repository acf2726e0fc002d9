/** Small enough for one SQL statement, and for validation not to block a frame for long. */
const BATCH_SIZE = 500;

export function splitIntoBatches<T>(items: readonly T[]): T[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE)
  );
}

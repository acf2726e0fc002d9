/** A long render waits one more frame, in which animations start. */
export const LONG_RENDER_DELAY_MS = 20;

/** The callbacks for the next frame share one task, so that React batches their updates. */
let nextBatch: Set<() => void> | undefined;

function scheduleBatch(): Set<() => void> {
  const batch = new Set<() => void>();
  requestAnimationFrame(() => {
    nextBatch = undefined;
    setTimeout(() => batch.forEach((runTask) => runTask()));
  });
  return batch;
}

/** Runs `callback` `delayMs` after the next frame is drawn. Returns a function that cancels it. */
export function runAfterPaint(callback: () => void, delayMs = 0): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  function runTask(): void {
    if (delayMs > 0) timeout = setTimeout(callback, delayMs);
    else callback();
  }

  const batch = (nextBatch ??= scheduleBatch());
  batch.add(runTask);
  return () => {
    batch.delete(runTask);
    clearTimeout(timeout);
  };
}

/** Runs `callback` `delayMs` after the next frame is drawn. Returns a function that cancels it. */
export function runAfterPaint(callback: () => void, delayMs = 0): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const frameRequestId = requestAnimationFrame(() => {
    timeout = setTimeout(callback, delayMs);
  });
  return () => {
    cancelAnimationFrame(frameRequestId);
    clearTimeout(timeout);
  };
}

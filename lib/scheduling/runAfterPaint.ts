/** Runs `callback` once the next frame is drawn. Returns a function that cancels it. */
export function runAfterPaint(callback: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const frameRequestId = requestAnimationFrame(() => {
    timeout = setTimeout(callback);
  });
  return () => {
    cancelAnimationFrame(frameRequestId);
    clearTimeout(timeout);
  };
}

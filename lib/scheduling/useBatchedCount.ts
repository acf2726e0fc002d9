import { startTransition, useEffect, useState } from 'react';

import { runAfterPaint } from './runAfterPaint';

/**
 * Returns how many of `totalCount` items to mount: `initialCount`, and `batchSize` more after each
 * paint. It settles one batch above `totalCount`, so that a small insertion unmounts no item.
 */
export function useBatchedCount(
  totalCount: number,
  initialCount: number,
  batchSize: number
): number {
  const [count, setCount] = useState(initialCount);
  const nextCount = Math.min(count, totalCount) + batchSize;
  useEffect(() => {
    if (nextCount === count) return;
    return runAfterPaint(() => startTransition(() => setCount(nextCount)));
  }, [count, nextCount]);
  return count;
}

import { useEffect, useState } from 'react';

import { runAfterPaint } from './runAfterPaint';

/** Follows `value` `delayMs` after its paint. Unlike with `useDeferredValue`, that render always commits. */
export function useValueAfterPaint<T>(value: T, initialValue: T, delayMs = 0): T {
  const [paintedValue, setPaintedValue] = useState(initialValue);
  useEffect(() => {
    if (value === paintedValue) return;
    return runAfterPaint(() => setPaintedValue(value), delayMs);
  }, [value, paintedValue, delayMs]);
  return paintedValue;
}

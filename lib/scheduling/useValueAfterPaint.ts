import { useEffect, useState } from 'react';

import { runAfterPaint } from './runAfterPaint';

/** Like `useDeferredValue`, whose render can commit before the frame that it is deferred for. */
export function useValueAfterPaint<T>(value: T, initialValue: T): T {
  const [paintedValue, setPaintedValue] = useState(initialValue);
  useEffect(() => {
    if (value === paintedValue) return;
    return runAfterPaint(() => setPaintedValue(value));
  }, [value, paintedValue]);
  return paintedValue;
}
